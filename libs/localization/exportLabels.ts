import type { EntryKind } from '../common/models';
import { i18n } from './i18n';

const t = i18n.getFixedT(null, 'settings', 'exportFile');

export function getFallbackEntryTitles(): Record<EntryKind, string> {
  return { line: t('lineTitle'), long: t('untitled') };
}
