import { buildLongEntry } from '../../../test/journalBuilders';
import { getExcerpt, searchEntries, splitAtMatch } from './search';

function countMatches(body, query) {
  return searchEntries([buildLongEntry({ title: 'Title', body })], query)
    .length;
}

describe.each([
  ['jozef', 'Św. Józef', 'Józef'],
  ['JÓZEF', 'Uncle jozef', 'jozef'],
  ['lukasz', 'Met Łukasz.', 'Łukasz'],
  ["didn't", 'I didn’t go', 'didn’t'],
  ['didn’t', "I didn't go", "didn't"],
  ['cafe', 'Jo\u0301zef’s cafe\u0301 opened', 'cafe\u0301'],
  ['strasse', 'Große… Straße 5', 'Straße'],
  ['stras', 'Straße', 'Straß'],
  ['caeli', 'Regina Cæli', 'Cæli'],
  ['ΛΟΓΟΣ', 'ὁ λόγος', 'λόγος'],
  ['🙏', '😀 Amen 🙏', '🙏'],
  ['(1+1)*[', 'Sum (1+1)*[2]', '(1+1)*['],
  ['\\', 'a\\b', '\\'],
])('the query %s in "%s"', (query, text, expectedMatch) => {
  it('finds the entry', () => {
    expect(countMatches(text, query)).toBe(1);
  });

  it('locates the match in the original text', () => {
    expect(splitAtMatch(text, query).match).toBe(expectedMatch);
  });
});

describe('searchEntries', () => {
  it('does not interpret a regular expression', () => {
    expect(countMatches('Quiet day', '.*')).toBe(0);
  });

  it('matches words in any order across the title and the body', () => {
    expect(countMatches('Quiet\nday', 'day title quiet')).toBe(1);
  });

  it('requires every word', () => {
    expect(countMatches('Quiet day', 'quiet night')).toBe(0);
  });

  it('returns every entry for a blank query', () => {
    expect(countMatches('Quiet', '  ')).toBe(1);
  });
});

describe('splitAtMatch', () => {
  it('prefers the whole query to an earlier word of it', () => {
    expect(splitAtMatch('Quiet night, quiet day.', 'quiet day')).toEqual({
      before: 'Quiet night, ',
      match: 'quiet day',
      after: '.',
    });
  });

  it('falls back to the longest word', () => {
    expect(splitAtMatch('My old mower.', 'my mower').match).toBe('mower');
  });
});

describe('getExcerpt', () => {
  it('starts at a word shortly before a distant match', () => {
    expect(
      getExcerpt(
        `${'Another sentence. '.repeat(500)}My\n\nmower broke.`,
        'mower',
      ),
    ).toEqual({
      before: '…Another sentence. My ',
      match: 'mower',
      after: ' broke.',
    });
  });

  it('does not split a surrogate pair at either end', () => {
    const emoji = '🙏'.repeat(200);

    expect(getExcerpt(`${emoji}-amen-${emoji}`, 'amen')).toEqual({
      before: `…${'🙏'.repeat(15)}-`,
      match: 'amen',
      after: `-${'🙏'.repeat(119)}…`,
    });
  });
});
