import {
  buildCheckIns,
  buildContext,
  buildRule,
  buildUserData,
} from '../../../test/builders';
import { matchRejection } from '../../../test/rejections';
import { toggleCheckIn } from './checkIns';

const context = buildContext('2027-01-04');

it.each([
  ['offering', '2027-01-04'],
  ['offering', '2027-01-03'],
  ['rosary', '2026-W53'],
  ['confession', '2026-12'],
])('checks %s for %s', (commitmentId, periodKey) => {
  const { checkins } = toggleCheckIn(
    buildUserData(),
    commitmentId,
    periodKey,
    context,
  );

  expect(checkins).toMatchObject([{ commitmentId, periodKey, kept: true }]);
});

it.each([
  ['offering', '2027-01-02'],
  ['offering', '2027-01-05'],
  ['offering', '2027-W01'],
  ['rosary', '2026-W52'],
  ['confession', '2026-11'],
])('refuses to check %s for %s', (commitmentId, periodKey) => {
  expect(() =>
    toggleCheckIn(buildUserData(), commitmentId, periodKey, context),
  ).toThrow(matchRejection('periodClosed'));
});

it('updates the existing check-in of a period', () => {
  const data = buildUserData({
    checkins: buildCheckIns('offering', ['2027-01-04']),
  });

  expect(
    toggleCheckIn(data, 'offering', '2027-01-04', context).checkins,
  ).toMatchObject([
    {
      id: 'offering:2027-01-04',
      kept: false,
      updatedAt: '2027-01-04T12:00:00.000Z',
    },
  ]);
});

it('refuses the day before a commitment started', () => {
  const data = buildUserData({
    commitments: buildRule(3, { startDate: '2027-01-04' }),
  });

  expect(() => toggleCheckIn(data, 'offering', '2027-01-03', context)).toThrow(
    matchRejection('periodClosed'),
  );
});

it('refuses an archived commitment', () => {
  const data = buildUserData({
    commitments: buildRule(3, { status: 'archived' }),
  });

  expect(() => toggleCheckIn(data, 'offering', '2027-01-04', context)).toThrow(
    matchRejection('commitmentArchived'),
  );
});

it('moves a future start date back to the day that is checked', () => {
  const data = buildUserData({
    commitments: buildRule(3, { startDate: '2027-01-05' }),
  });

  expect(
    toggleCheckIn(data, 'offering', '2027-01-04', context).commitments[0]
      .startDate,
  ).toBe('2027-01-04');
});

it('refuses a date further before the start than a time zone can explain', () => {
  const data = buildUserData({
    commitments: buildRule(3, { startDate: '2027-01-07' }),
  });

  expect(() => toggleCheckIn(data, 'offering', '2027-01-04', context)).toThrow(
    matchRejection('commitmentNotStarted'),
  );
});
