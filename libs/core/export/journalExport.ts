import type { EntryKind, JournalEntry } from '../../common/models';
import { sortEntriesNewestFirst } from '../journal/entryOrder';
import { replaceLineBreaks } from '../text/text';

/** Writes each entry, oldest first, as a `YYYY-MM-DD — title` line, its body and a blank line. */
export function formatJournalExport(
  entries: JournalEntry[],
  fallbackTitles: Record<EntryKind, string>,
): string {
  return sortEntriesNewestFirst(entries)
    .reverse()
    .map(({ date, kind, title = '', body }) => {
      const heading = replaceLineBreaks(title).trim() || fallbackTitles[kind];
      return `${date} — ${heading}\n${body}\n\n`;
    })
    .join('');
}
