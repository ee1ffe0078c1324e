import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Animated } from 'react-native';
import { getButton } from '../../../test/queries';
import { advanceTime, renderApp } from '../../../test/renderApp';

/** Opens Reset and advances one second at a time, because each phase schedules the next one when it renders. */
async function openResetFor(secondCount) {
  const { user } = await renderApp();
  await user.press(getButton('Reset'));
  for (let second = 0; second < secondCount; second += 1) {
    await advanceTime(1000);
  }
  return user;
}

it.each([
  [3, 'Breathe in'],
  [4, 'Breathe out'],
  [9, 'Reset · Breath 1 of 4'],
  [10, 'Reset · Breath 2 of 4'],
  [39, 'Reset · Breath 4 of 4'],
  [40, 'Be still'],
])('after %i seconds shows "%s"', async (secondCount, text) => {
  await openResetFor(secondCount);

  expect(screen.getByText(text)).toBeOnTheScreen();
});

it('restarts from the end state', async () => {
  const user = await openResetFor(40);

  await user.press(getButton('Breathe again'));

  expect(screen.getByText('Reset · Breath 1 of 4')).toBeOnTheScreen();
});

it('announces each phase to a screen reader', async () => {
  await openResetFor(4);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Breathe out',
  );
});

it.each([
  [false, 1],
  [true, 0],
])(
  'with Reduce Motion %s animates the first breath %i times',
  async (isMotionReduced, expectedCount) => {
    jest
      .mocked(AccessibilityInfo.isReduceMotionEnabled)
      .mockResolvedValueOnce(isMotionReduced);
    const timing = jest.spyOn(Animated, 'timing').mockClear();

    await openResetFor(1);

    expect(
      timing.mock.calls.filter(([, { duration }]) => duration === 4000),
    ).toHaveLength(expectedCount);
  },
);
