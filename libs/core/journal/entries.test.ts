import { buildContext } from '../../../test/builders';
import {
  buildLineDraft,
  buildLongDraft,
  buildLongEntry,
} from '../../../test/journalBuilders';
import { matchRejection } from '../../../test/rejections';
import { upsertEntry, validateDraft } from './entries';

const context = buildContext('2025-07-16');

describe('validateDraft', () => {
  it.each([
    [
      '279 letters and an emoji in a line',
      { kind: 'line', body: `${'a'.repeat(279)}🙏` },
      undefined,
    ],
    [
      '281 letters in a line',
      { kind: 'line', body: 'a'.repeat(281) },
      'lineEntryTooLong',
    ],
    [
      'a body of 20,000 letters between spaces',
      { body: ` ${'a'.repeat(20_000)} ` },
      undefined,
    ],
    [
      'a body of 20,001 letters',
      { body: 'a'.repeat(20_001) },
      'longEntryTooLong',
    ],
    ['a title of 100 letters', { title: 'a'.repeat(100) }, undefined],
    ['a title of 101 letters', { title: 'a'.repeat(101) }, 'entryTitleTooLong'],
    ['a title without a body', { body: '' }, undefined],
    ['only whitespace', { title: ' ', body: '\n' }, 'entryEmpty'],
  ])('validates %s', (_name, fields, expectedReason) => {
    expect(validateDraft(buildLongDraft(fields))).toBe(expectedReason);
  });
});

describe('upsertEntry', () => {
  it('adds a trimmed entry on the date of the draft', () => {
    const draft = buildLongDraft({ title: ' A walk ', body: 'One.\n\nTwo.\n' });

    expect(upsertEntry([], draft, context)).toEqual([
      {
        id: 'walk',
        date: '2025-07-15',
        kind: 'long',
        title: 'A walk',
        body: 'One.\n\nTwo.',
        createdAt: '2025-07-16T12:00:00.000Z',
        updatedAt: '2025-07-16T12:00:00.000Z',
      },
    ]);
  });

  it('changes only the text and updatedAt of an existing entry', () => {
    const draft = buildLongDraft({ id: 'neighbor', title: '', body: 'Mowed.' });

    expect(upsertEntry([buildLongEntry()], draft, context)).toEqual([
      {
        id: 'neighbor',
        date: '2025-07-13',
        kind: 'long',
        body: 'Mowed.',
        createdAt: '2025-07-13T12:00:00.000Z',
        updatedAt: '2025-07-16T12:00:00.000Z',
      },
    ]);
  });

  it('replaces a line break in a line entry', () => {
    const draft = buildLineDraft('2025-07-15', 'One.\r\nTwo.');

    expect(upsertEntry([], draft, context)[0].body).toBe('One. Two.');
  });

  it('rejects text over the limit', () => {
    const draft = buildLongDraft({ body: 'a'.repeat(20_001) });

    expect(() => upsertEntry([], draft, context)).toThrow(
      matchRejection('longEntryTooLong'),
    );
  });
});
