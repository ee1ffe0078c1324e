import { screen } from '@testing-library/react-native';
import { emitAppState } from '../../../test/appState';
import { FakeClock } from '../../../test/fakes/fakeClock';
import { getButton, getCheckbox } from '../../../test/queries';
import { advanceTime, renderApp } from '../../../test/renderApp';

const MINUTE_MS = 60_000;

function renderAppAt(timestamp, timeZone) {
  return renderApp({ clock: new FakeClock(timestamp, timeZone) });
}

describe('in Chicago at 2027-02-10T01:00Z', () => {
  it('writes a check-in to 2027-02-09', async () => {
    const { user, storage } = await renderAppAt(
      '2027-02-10T01:00Z',
      'America/Chicago',
    );

    await user.press(getCheckbox('Morning offering'));

    expect(storage.readJson('checkins')).toMatchObject([
      { periodKey: '2027-02-09' },
    ]);
  });

  it('is not yet Lent', async () => {
    await renderAppAt('2027-02-10T01:00Z', 'America/Chicago');

    expect(screen.getByText('Ordinary Time')).toBeOnTheScreen();
  });
});

it('offers 2027-03-28 as yesterday after that 23-hour day in Berlin', async () => {
  const { user, storage } = await renderAppAt(
    '2027-03-28T22:30Z',
    'Europe/Berlin',
  );
  await user.press(getButton('Yesterday'));

  await user.press(getCheckbox(/Yesterday/));

  expect(storage.readJson('checkins')).toMatchObject([
    { periodKey: '2027-03-28' },
  ]);
});

describe('after a check-in in Tokyo on April 13 and travel to Los Angeles', () => {
  async function checkInAndTravel() {
    const app = await renderAppAt('2027-04-13T00:00Z', 'Asia/Tokyo');
    await app.user.press(getCheckbox('Morning offering'));
    app.clock.timeZone = 'America/Los_Angeles';
    await emitAppState('active');
    return app;
  }

  it('keeps the record', async () => {
    const { storage } = await checkInAndTravel();

    expect(storage.readJson('checkins')).toMatchObject([
      { periodKey: '2027-04-13', kept: true },
    ]);
  });

  it('does not count it on April 12', async () => {
    await checkInAndTravel();

    expect(
      getCheckbox('Morning offering, Kept 0 of the last 7 days'),
    ).not.toBeChecked();
  });

  it('counts it once on April 13', async () => {
    const { clock } = await checkInAndTravel();

    clock.setTimestamp('2027-04-13T19:00Z');
    await emitAppState('active');

    expect(
      getCheckbox('Morning offering, Kept 1 of the last 7 days'),
    ).toBeChecked();
  });
});

describe('across midnight in the foreground', () => {
  it('shows the new date', async () => {
    await renderAppAt('2027-04-13T23:58Z');

    await advanceTime(4 * MINUTE_MS);

    expect(screen.getByText('Wednesday, April 14')).toBeOnTheScreen();
  });

  it('refuses a write to two days back from a row that has not refreshed', async () => {
    const { user, clock, storage } = await renderAppAt('2027-04-13T23:58:01Z');
    await user.press(getButton('Yesterday'));
    clock.setTimestamp('2027-04-14T00:02Z');

    await user.press(getCheckbox('Yesterday · Monday, April 12'));

    expect(
      screen.getByText(/That part of the record is closed/),
    ).toBeOnTheScreen();
    expect(storage.readJson('checkins')).toEqual([]);
  });
});

it('follows a change of time zone in the foreground within a minute', async () => {
  const { clock } = await renderAppAt('2027-04-13T12:00Z');

  clock.timeZone = 'Pacific/Kiritimati';
  await advanceTime(MINUTE_MS);

  expect(screen.getByText('Wednesday, April 14')).toBeOnTheScreen();
});
