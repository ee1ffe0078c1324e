import { buildCommitment } from '../../../test/builders';
import { listEvidence } from './evidence';
import { listUpcomingPeriods } from './upcomingPeriods';

it.each([
  ['daily', '2027-01-27', ['2027-02-01', '2027-02-02']],
  ['daily', '2027-01-25', []],
  ['weekly', '2027-01-31', ['2027-W05', '2027-W06', '2027-W07']],
  ['monthly', '2027-01-31', ['2027-02', '2027-03']],
])(
  'on 2027-01-31 completes a %s window that started on %s with %j',
  (frequency, startDate, expectedKeys) => {
    const [evidence] = listEvidence(
      [buildCommitment({ frequency, startDate })],
      [],
      '2027-01-31',
    );

    expect(listUpcomingPeriods(evidence).map(period => period.key)).toEqual(
      expectedKeys,
    );
  },
);
