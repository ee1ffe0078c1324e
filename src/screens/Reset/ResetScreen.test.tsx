import { screen, within } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { FakeStorage } from '../../../test/fakes/fakeStorage';
import { getButton } from '../../../test/queries';
import { renderApp } from '../../../test/renderApp';

async function openReset(options) {
  const { user } = await renderApp(options);
  await user.press(getButton('Reset'));
  return user;
}

it.each([
  /^Jesus, meek and humble of heart/,
  'Stop',
  'Step away',
  'Speak later',
])('shows %s at once', async text => {
  await openReset();

  expect(screen.getByText(text)).toBeOnTheScreen();
});

it('dismisses the keyboard when it opens', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await openReset();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

it('leads to the temper guide', async () => {
  const user = await openReset();

  await user.press(getButton('Already lost your temper?'));

  expect(
    screen.getByRole('heading', { name: 'After you lose your temper' }),
  ).toBeOnTheScreen();
});

it('offers no guide before onboarding ends', async () => {
  await openReset({ storage: new FakeStorage() });

  expect(screen.queryByText('Already lost your temper?')).toBeNull();
});

it('opens in one tap from a dialog', async () => {
  const { user } = await renderApp();
  await user.press(getButton('Yesterday'));

  await user.press(
    within(screen.getByLabelText('Yesterday')).getByRole('button', {
      name: 'Reset',
    }),
  );

  expect(screen.getByText('Breathe in')).toBeOnTheScreen();
});
