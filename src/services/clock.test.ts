import { fakeNativeModules } from '../../test/native/fakeNativeModules';
import { clock } from './clock';

const { getTimeZone } = fakeNativeModules.RNLocalize;

jest.useFakeTimers({ now: new Date('2027-03-19T03:30:00Z') });

it('returns the timestamp in UTC', () => {
  expect(clock.getTimestamp()).toBe('2027-03-19T03:30:00.000Z');
});

it('returns the date in the native time zone', () => {
  getTimeZone.mockReturnValue('America/Chicago');

  expect(clock.getLocalDate()).toBe('2027-03-18');
});

it('reflects a change of time zone without a restart', () => {
  getTimeZone.mockReturnValue('America/Chicago');
  clock.getLocalDate();

  getTimeZone.mockReturnValue('Europe/Rome');

  expect(clock.getLocalDate()).toBe('2027-03-19');
});
