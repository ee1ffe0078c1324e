import { buildCheckIns, buildCommitment } from '../../../test/builders';
import { buildArchivedCommitment } from '../../../test/ruleBuilders';
import { listClosedPeriods } from './history';

function listOutcomes(commitment, checkIns = [], maxCount = 10) {
  return listClosedPeriods(commitment, checkIns, '2027-01-12', maxCount).map(
    ({ key, outcome }) => `${key} ${outcome}`,
  );
}

describe('listClosedPeriods', () => {
  it('lists the periods between the start and the two editable ones', () => {
    const commitment = buildCommitment({
      frequency: 'weekly',
      startDate: '2026-12-21',
    });

    expect(
      listOutcomes(commitment, buildCheckIns('offering', ['2026-W53'])),
    ).toEqual(['2026-W53 kept', '2026-W52 notKept']);
  });

  it.each([
    [
      'an unchecked record',
      buildCheckIns('offering', ['2027-01-10'], { kept: false }),
    ],
    [
      'the check-in of another commitment',
      buildCheckIns('examen', ['2027-01-10']),
    ],
  ])('ignores %s', (_name, checkIns) => {
    expect(listOutcomes(buildCommitment(), checkIns, 1)).toEqual([
      '2027-01-10 notKept',
    ]);
  });

  it('is empty when travel west puts today before the start date', () => {
    expect(listOutcomes(buildCommitment({ startDate: '2027-01-13' }))).toEqual(
      [],
    );
  });

  it('marks the unchecked last period of an archived commitment as archived', () => {
    expect(listOutcomes(buildArchivedCommitment(), [], 2)).toEqual([
      '2025-04-20 archived',
      '2025-04-19 notKept',
    ]);
  });

  it('reports a checked last period as kept', () => {
    const checkIns = buildCheckIns('shower', ['2025-04-20']);

    expect(listOutcomes(buildArchivedCommitment(), checkIns, 1)).toEqual([
      '2025-04-20 kept',
    ]);
  });
});

it('does not report the partial first week as a miss', () => {
  const commitment = buildCommitment({
    frequency: 'weekly',
    startDate: '2027-01-10',
  });

  expect(listClosedPeriods(commitment, [], '2027-01-25', 10)).toMatchObject([
    { key: '2027-W02', outcome: 'notKept' },
    { key: '2027-W01', outcome: 'started' },
  ]);
});
