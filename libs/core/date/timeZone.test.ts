import { getDateInTimeZone } from './timeZone';

it.each([
  ['America/Chicago', '2027-02-10T01:00Z', '2027-02-09'],
  ['Europe/Berlin', '2027-03-28T22:30Z', '2027-03-29'],
  ['Pacific/Kiritimati', '2026-12-31T10:00Z', '2027-01-01'],
  ['Pacific/Pago_Pago', '2027-01-01T10:59Z', '2026-12-31'],
  ['America/Santiago', '2027-09-05T03:59Z', '2027-09-04'],
  ['America/Santiago', '2027-09-05T04:00Z', '2027-09-05'],
])('in %s at %s the date is %s', (timeZone, timestamp, expected) => {
  expect(getDateInTimeZone(new Date(timestamp), timeZone)).toBe(expected);
});
