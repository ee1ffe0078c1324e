import { screen } from '@testing-library/react-native';
import { FakeClock } from '../../../test/fakes/fakeClock';
import { getButton } from '../../../test/queries';
import { renderApp } from '../../../test/renderApp';

function renderWithThrowingClock() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  return renderApp({
    clock: new FakeClock('2027-01-04T12:00Z', 'Invalid/Zone'),
  });
}

it('replaces a render that throws', async () => {
  await renderWithThrowingClock();

  expect(
    screen.getByRole('heading', { name: 'Something went wrong' }),
  ).toBeOnTheScreen();
});

it('returns to Today when Try again succeeds', async () => {
  const { user, clock } = await renderWithThrowingClock();
  clock.timeZone = 'UTC';

  await user.press(getButton('Try again'));

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});
