import {
  buildContext,
  buildProfile,
  buildRule,
  buildUserData,
} from '../../../test/builders';
import { matchRejection } from '../../../test/rejections';
import { listActiveCommitments } from '../rule/commitments';
import { completeReview, isReviewDue } from './weeklyReview';

const SUNDAY = '2027-01-10';
const WALK = { text: 'Walk', frequency: 'daily' };
const DROP_ROSARY = { commitmentId: 'rosary', choice: 'drop' };

function applyReview(
  input = {},
  { today = SUNDAY, data = buildUserData() } = {},
) {
  return {
    ...data,
    ...completeReview(
      data,
      { decisions: [], additions: [], ...input },
      buildContext(today),
    ),
  };
}

describe('isReviewDue', () => {
  it.each([
    ['2027-01-10', '2027-01-10', true],
    ['2027-01-10', '2027-01-16', true],
    ['2027-01-11', '2027-01-16', false],
    ['2027-01-11', '2027-01-17', true],
  ])(
    'after onboarding on %s, on %s returns %s',
    (startDate, today, expected) => {
      expect(
        isReviewDue(
          buildUserData({ profile: buildProfile({ startDate }) }),
          today,
        ),
      ).toBe(expected);
    },
  );

  it.each([
    ['2027-01-16', false],
    ['2027-01-17', true],
  ])(
    'after a review saved on Monday 2027-01-11, on %s returns %s',
    (today, expected) => {
      expect(isReviewDue(applyReview({}, { today: '2027-01-11' }), today)).toBe(
        expected,
      );
    },
  );
});

describe('completeReview', () => {
  it('records a decision for each active commitment', () => {
    expect(
      applyReview({ decisions: [DROP_ROSARY], additions: [WALK] }).reviews[0]
        .decisions,
    ).toEqual([
      { commitmentId: 'offering', choice: 'keep' },
      { commitmentId: 'rosary', choice: 'drop' },
      { commitmentId: 'confession', choice: 'keep' },
    ]);
  });

  it('validates only the final count', () => {
    const { commitments } = applyReview({
      decisions: [DROP_ROSARY],
      additions: [WALK],
    });

    expect(listActiveCommitments(commitments).map(({ text }) => text)).toEqual([
      'Morning offering',
      'Go to Confession',
      'Walk',
    ]);
  });

  it('links a replaced commitment to its replacement', () => {
    const decision = {
      commitmentId: 'offering',
      choice: 'replace',
      replacement: WALK,
    };
    const [replaced, replacement] = applyReview({
      decisions: [decision],
    }).commitments;

    expect(replacement).toMatchObject({
      id: replaced.replacedById,
      text: 'Walk',
    });
  });

  it('refuses a result of two commitments', () => {
    expect(() => applyReview({ decisions: [DROP_ROSARY] })).toThrow(
      matchRejection('tooFewCommitments'),
    );
  });

  it('refuses a result of six commitments', () => {
    const data = buildUserData({ commitments: buildRule(5) });

    expect(() => applyReview({ additions: [WALK] }, { data })).toThrow(
      matchRejection('tooManyCommitments'),
    );
  });

  it('refuses a second review of the same week', () => {
    expect(() => applyReview({}, { data: applyReview() })).toThrow(
      matchRejection('reviewNotDue'),
    );
  });
});
