import { buildCheckIns, buildCommitment } from '../../../test/builders';
import { getEvidenceLabel } from '../../localization/evidenceLabels';
import { listEvidence } from './evidence';

const TODAY = '2027-04-14';

function getLabel(commitmentFields, checkIns = []) {
  const [evidence] = listEvidence(
    [buildCommitment(commitmentFields)],
    checkIns,
    TODAY,
  );
  return getEvidenceLabel(evidence);
}

it.each([
  [
    'daily',
    ['2027-04-07', '2027-04-08', '2027-04-14'],
    'Kept 2 of the last 7 days',
  ],
  [
    'weekly',
    ['2027-W11', '2027-W12', '2027-W15'],
    'Kept 2 of the last 4 weeks',
  ],
  ['monthly', ['2027-01', '2027-02', '2027-04'], 'Kept 2 of the last 3 months'],
])(
  'ends the %s window with the current period',
  (frequency, periodKeys, expected) => {
    expect(getLabel({ frequency }, buildCheckIns('offering', periodKeys))).toBe(
      expected,
    );
  },
);

it.each([
  ['daily', '2027-04-12', 'Kept 0 of the last 3 days'],
  ['weekly', '2027-04-11', 'Kept 0 of the last 2 weeks'],
  ['monthly', '2027-03-31', 'Kept 0 of the last 2 months'],
])(
  'starts the %s window no earlier than the period of %s',
  (frequency, startDate, expected) => {
    expect(getLabel({ frequency, startDate })).toBe(expected);
  },
);

it.each([
  ['daily', [], 'Starts today'],
  ['daily', ['2027-04-14'], 'Kept today'],
  ['weekly', [], 'Starts this week'],
  ['weekly', ['2027-W15'], 'Kept this week'],
  ['monthly', [], 'Starts this month'],
  ['monthly', ['2027-04'], 'Kept this month'],
])(
  'words the first %s period with check-ins %j as "%s"',
  (frequency, periodKeys, expected) => {
    expect(
      getLabel(
        { frequency, startDate: TODAY },
        buildCheckIns('offering', periodKeys),
      ),
    ).toBe(expected);
  },
);

it.each([
  ['an unchecked period', buildCheckIns('offering', [TODAY], { kept: false })],
  ['a future period', buildCheckIns('offering', ['2027-04-15'])],
  ['another commitment', buildCheckIns('examen', [TODAY])],
])('does not count the check-in of %s', (_description, checkIns) => {
  expect(getLabel({}, checkIns)).toBe('Kept 0 of the last 7 days');
});

it('shows the first period when the start date is in the future', () => {
  expect(getLabel({ startDate: '2027-04-15' })).toBe('Starts today');
});
