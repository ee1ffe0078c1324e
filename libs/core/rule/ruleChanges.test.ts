import {
  buildCommitment,
  buildContext,
  buildRule,
} from '../../../test/builders';
import { matchRejection } from '../../../test/rejections';
import {
  addCommitment,
  archiveCommitment,
  editCommitment,
  replaceRule,
} from './ruleChanges';

const context = buildContext('2027-01-04');

function buildInput(text, frequency = 'daily') {
  return { text, frequency };
}

describe('addCommitment', () => {
  it('appends a commitment that starts today', () => {
    expect(
      addCommitment(buildRule(), buildInput('Walk'), context)[3],
    ).toMatchObject({
      text: 'Walk',
      status: 'active',
      startDate: '2027-01-04',
    });
  });

  it('normalizes pasted whitespace', () => {
    expect(
      addCommitment(
        buildRule(),
        buildInput(' Walk\r\n\tto\u00a0work '),
        context,
      )[3].text,
    ).toBe('Walk to work');
  });

  it('accepts 80 code points', () => {
    expect(
      addCommitment(buildRule(), buildInput('🙏'.repeat(80)), context),
    ).toHaveLength(4);
  });

  it.each([
    ['\u200b\u200b\u200b', 'commitmentTextTooShort'],
    [' ab ', 'commitmentTextTooShort'],
    ['a'.repeat(81), 'commitmentTextTooLong'],
    ['morning  OFFERING', 'duplicateCommitment'],
  ])('refuses the text "%s" with %s', (text, reason) => {
    expect(() => addCommitment(buildRule(), buildInput(text), context)).toThrow(
      matchRejection(reason),
    );
  });

  it('accepts the text of an archived commitment', () => {
    const commitments = [
      ...buildRule(),
      buildCommitment({ id: 'walk', text: 'Walk', status: 'archived' }),
    ];

    expect(
      addCommitment(commitments, buildInput('Walk'), context),
    ).toHaveLength(5);
  });

  it('refuses a sixth commitment', () => {
    expect(() =>
      addCommitment(buildRule(5), buildInput('Walk'), context),
    ).toThrow(matchRejection('tooManyCommitments'));
  });

  it('adds to a rule that is below the minimum', () => {
    expect(
      addCommitment(buildRule(1), buildInput('Walk'), context),
    ).toHaveLength(2);
  });
});

describe('editCommitment', () => {
  it('keeps the id and start date when the text changes', () => {
    expect(
      editCommitment(
        buildRule(),
        'offering',
        buildInput('Offer the day'),
        context,
      )[0],
    ).toEqual(buildCommitment({ text: 'Offer the day' }));
  });

  it('archives the commitment with a link to its successor when the frequency changes', () => {
    const [archived, successor] = editCommitment(
      buildRule(),
      'offering',
      buildInput('Morning offering', 'weekly'),
      context,
    );

    expect(archived).toMatchObject({
      frequency: 'daily',
      status: 'archived',
      replacedById: successor.id,
    });
  });

  it('gives the successor the position of the commitment', () => {
    const commitments = editCommitment(
      buildRule(),
      'offering',
      buildInput('Offer the week', 'weekly'),
      context,
    );

    expect(commitments.map(({ text }) => text)).toEqual([
      'Morning offering',
      'Offer the week',
      'Pray the Rosary',
      'Go to Confession',
    ]);
  });
});

describe('archiveCommitment', () => {
  it('records the end date', () => {
    expect(
      archiveCommitment(buildRule(4), 'offering', context)[0],
    ).toMatchObject({ status: 'archived', endDate: '2027-01-04' });
  });

  it('never ends a commitment before it starts', () => {
    expect(
      archiveCommitment(
        buildRule(4, { startDate: '2027-01-05' }),
        'offering',
        context,
      )[0].endDate,
    ).toBe('2027-01-05');
  });

  it('refuses to archive the third commitment', () => {
    expect(() => archiveCommitment(buildRule(3), 'offering', context)).toThrow(
      matchRejection('tooFewCommitments'),
    );
  });
});

describe('replaceRule', () => {
  const inputs = [
    buildInput('Morning offering'),
    buildInput('Walk'),
    buildInput('Read'),
  ];

  it('keeps a remaining commitment that is chosen again', () => {
    expect(replaceRule(buildRule(2), inputs, context)[0]).toEqual(
      buildCommitment(),
    );
  });

  it('archives a remaining commitment that is not chosen', () => {
    expect(replaceRule(buildRule(2), inputs, context)[1]).toMatchObject({
      id: 'rosary',
      status: 'archived',
    });
  });

  it('refuses two commitments', () => {
    expect(() => replaceRule([], inputs.slice(1), context)).toThrow(
      matchRejection('tooFewCommitments'),
    );
  });
});
