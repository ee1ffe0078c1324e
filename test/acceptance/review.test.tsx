import { screen } from '@testing-library/react-native';
import { buildRule } from '../builders';
import { getButton, getTab } from '../queries';
import { renderApp } from '../renderApp';
import { pressReviewChoice } from '../ruleSteps';
import { pressButtons } from '../steps';

async function enterReviewDecisions(commitmentCount: number) {
  const { user } = await renderApp({
    date: '2025-07-13',
    data: { commitments: buildRule(commitmentCount) },
  });
  await pressButtons(user, /^Weekly review/);
  await pressReviewChoice(user, 'Morning offering', 'Drop');
  await pressReviewChoice(user, 'Pray the Rosary', 'Replace');
  await user.paste(screen.getByLabelText('Replace with'), 'Holy hour');
  return user;
}

describe('acceptance check 7: the Sunday review', () => {
  it('shows the new commitment and archives the dropped one after a Sunday review', async () => {
    const user = await enterReviewDecisions(4);

    await pressButtons(user, 'Save review');
    await user.press(getTab('Rule'));

    expect(getButton('Holy hour, Weekly · Starts this week')).toBeOnTheScreen();
    expect(
      getButton('Morning offering, Daily · Mar 5 to Jul 13'),
    ).toBeOnTheScreen();
  });

  it('drops one of 3 commitments when the review also adds one', async () => {
    const user = await enterReviewDecisions(3);

    await pressButtons(user, 'Add a commitment');
    await user.paste(screen.getByLabelText('New commitment'), 'Angelus');
    await pressButtons(user, 'Save review');
    await user.press(getTab('Rule'));

    expect(getButton('Angelus, Daily · Starts today')).toBeOnTheScreen();
    expect(
      getButton('Morning offering, Daily · Mar 5 to Jul 13'),
    ).toBeOnTheScreen();
  });
});
