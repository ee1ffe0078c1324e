import { screen } from '@testing-library/react-native';
import {
  buildCheckIns,
  buildRule,
  buildUserData,
} from '../../../test/builders';
import { FakeStorage } from '../../../test/fakes/fakeStorage';
import { toggleOptions } from '../../../test/onboardingSteps';
import { getButton, getCheckbox } from '../../../test/queries';
import { advanceTime, renderApp } from '../../../test/renderApp';

const CHECK_INS = buildCheckIns('offering', ['2025-07-13', '2025-07-14']);

function renderWithUnreadableKey(key) {
  return renderApp({ data: { checkins: CHECK_INS }, unreadableKeys: [key] });
}

describe('while the launch read is pending', () => {
  async function renderPendingApp() {
    const storage = new FakeStorage(buildUserData());
    jest.spyOn(storage, 'getItem').mockReturnValueOnce(new Promise(() => {}));
    await renderApp({ storage });
    await advanceTime(60_000);
    return storage;
  }

  it('writes nothing', async () => {
    const storage = await renderPendingApp();

    expect(storage.writeCount).toBe(0);
  });

  it('shows no control', async () => {
    await renderPendingApp();

    expect(screen.queryAllByRole('button')).toEqual([]);
  });
});

describe('when a collection is unreadable', () => {
  it('names it in a notice', async () => {
    await renderWithUnreadableKey('checkins');

    expect(screen.getByText(/couldn’t read your check-ins/)).toBeOnTheScreen();
  });

  it('does not overwrite it', async () => {
    const { user, storage } = await renderWithUnreadableKey('checkins');

    await user.press(getCheckbox('Morning offering'));

    expect(storage.readJson('checkins')).toEqual(CHECK_INS);
  });

  it('shows it after Try again succeeds', async () => {
    const { user, storage } = await renderWithUnreadableKey('checkins');
    storage.unreadableKeys.clear();

    await user.press(getButton('Try again'));

    expect(screen.getByText('Kept 2 of the last 7 days')).toBeOnTheScreen();
  });

  it('says so when Try again fails', async () => {
    const { user } = await renderWithUnreadableKey('checkins');

    await user.press(getButton('Try again'));

    expect(screen.getByText(/It still won’t open/)).toBeOnTheScreen();
  });

  it.each(['commitments', 'checkins', 'reviews'])(
    'offers no review without %s',
    async key => {
      await renderWithUnreadableKey(key);

      expect(screen.queryByText('Weekly review')).toBeNull();
    },
  );

  it('does not offer the rule builder for an unread rule', async () => {
    await renderWithUnreadableKey('commitments');

    expect(screen.queryByText('Choose your rule')).toBeNull();
  });
});

describe('when the profile is unreadable', () => {
  it('does not start onboarding', async () => {
    await renderWithUnreadableKey('profile');

    expect(
      screen.getByRole('heading', { name: 'Couldn’t open your data' }),
    ).toBeOnTheScreen();
  });

  it('exports the collections that were read', async () => {
    const { user, exporter } = await renderWithUnreadableKey('profile');

    await user.press(getButton('Export rule history'));

    expect(exporter.sharedFiles[0].contents).toContain('Morning offering');
  });

  it('opens Today after Try again succeeds', async () => {
    const { user, storage } = await renderWithUnreadableKey('profile');
    storage.unreadableKeys.clear();

    await user.press(getButton('Try again'));

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });
});

describe('when data is corrupt', () => {
  it('names each corrupt collection', async () => {
    await renderApp({ data: { checkins: '[', reviews: '[', journal: '[' } });

    expect(
      screen.getByText(/damage in your check-ins, weekly reviews and journal/),
    ).toBeOnTheScreen();
  });

  it('does not repeat an acknowledged notice', async () => {
    const { user, relaunchApp } = await renderApp({ data: { journal: '[' } });
    await user.press(getButton('Got it'));

    await relaunchApp();

    expect(screen.queryByText('Some saved data was damaged')).toBeNull();
  });

  it('offers no review of an incomplete rule', async () => {
    await renderApp({ data: { commitments: '[' } });

    expect(screen.queryByText('Weekly review')).toBeNull();
  });

  it('completes a rule of two in the rule builder', async () => {
    const { user, storage } = await renderApp({
      data: { commitments: [...buildRule(2), {}] },
    });
    await user.press(getButton('Choose your rule'));
    await toggleOptions(user, ['Examen before bed']);

    await user.press(getButton('Save rule'));

    expect(storage.readJson('commitments')).toMatchObject([
      { id: 'offering' },
      { id: 'rosary' },
      { text: 'Examen before bed' },
    ]);
  });
});

describe('when the schema version is newer', () => {
  const data = { settings: { schemaVersion: 2 } };

  it('asks for an update', async () => {
    await renderApp({ data });

    expect(screen.getByText('Please update the app')).toBeOnTheScreen();
  });

  it('writes nothing', async () => {
    const { user, storage } = await renderApp({ data });

    await user.press(getCheckbox('Morning offering'));

    expect(storage.writeCount).toBe(0);
  });

  it('does not start onboarding for a profile of an unknown shape', async () => {
    await renderApp({ data: { ...data, profile: { version: 2 } } });

    expect(
      screen.getByRole('heading', { name: 'Please update the app' }),
    ).toBeOnTheScreen();
  });
});
