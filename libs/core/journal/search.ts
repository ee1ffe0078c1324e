import type { JournalEntry } from '../../common/models';
import { foldText, getSourceIndex } from './foldText';

/** A text split around a search match. Without a match, `after` holds all of it. */
export interface MatchParts {
  before: string;
  match: string;
  after: string;
}

// In UTF-16 code units.
const MAX_LENGTH_BEFORE_MATCH = 32;
const MAX_LENGTH_AFTER_MATCH = 240;

/** An edit replaces the entry object, so a cached value is never stale. */
const foldedTextCache = new WeakMap<JournalEntry, string>();

function getFoldedText(entry: JournalEntry): string {
  let foldedText = foldedTextCache.get(entry);
  if (foldedText === undefined) {
    foldedText = foldText(`${entry.title ?? ''}\n${entry.body}`);
    foldedTextCache.set(entry, foldedText);
  }
  return foldedText;
}

function listTerms(query: string): string[] {
  return foldText(query).match(/\S+/g) ?? [];
}

/** Returns the entries whose title and body together contain every word of `query`. */
export function searchEntries(
  entries: JournalEntry[],
  query: string,
): JournalEntry[] {
  const terms = listTerms(query);
  return entries.filter(entry =>
    terms.every(term => getFoldedText(entry).includes(term)),
  );
}

/** Splits `text` around the whole `query`, or else around the longest word of `query` that it contains. */
export function splitAtMatch(text: string, query: string): MatchParts {
  const terms = listTerms(query);
  const unmatchedParts = { before: '', match: '', after: text };
  if (terms.length === 0) {
    return unmatchedParts;
  }

  const foldedText = foldText(text);
  const matchedTerm = [terms.join(' '), ...terms]
    .sort((first, second) => second.length - first.length)
    .find(term => foldedText.includes(term));
  if (matchedTerm === undefined) {
    return unmatchedParts;
  }

  const foldedIndex = foldedText.indexOf(matchedTerm);
  const startIndex = getSourceIndex(text, foldedIndex);
  const endIndex = getSourceIndex(text, foldedIndex + matchedTerm.length);
  return {
    before: text.slice(0, startIndex),
    match: text.slice(startIndex, endIndex),
    after: text.slice(endIndex),
  };
}

// Each cut drops the partial word, or else the half of a surrogate pair, that it leaves.
function truncateStart(text: string): string {
  return text.length > MAX_LENGTH_BEFORE_MATCH
    ? `…${text.slice(-MAX_LENGTH_BEFORE_MATCH).replace(/^\S*\s+|^[\udc00-\udfff]/, '')}`
    : text;
}

function truncateEnd(text: string): string {
  return text.length > MAX_LENGTH_AFTER_MATCH
    ? `${text.slice(0, MAX_LENGTH_AFTER_MATCH).replace(/\s+\S*$|[\ud800-\udbff]$/, '')}…`
    : text;
}

/** Returns one short paragraph of `text` that starts near the match of `query`, or at the start without one. */
export function getExcerpt(text: string, query: string): MatchParts {
  const { before, match, after } = splitAtMatch(text.trim(), query);
  return {
    before: truncateStart(before).replace(/\s+/g, ' '),
    match,
    after: truncateEnd(after).replace(/\s+/g, ' '),
  };
}
