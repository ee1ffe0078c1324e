import { screen } from '@testing-library/react-native';
import { FakeStorage } from '../fakes/fakeStorage';
import { openRuleBuilder, toggleOptions } from '../onboardingSteps';
import { getButton } from '../queries';
import { renderApp } from '../renderApp';

async function chooseCommitments(texts) {
  const { user } = await renderApp({ storage: new FakeStorage() });
  await openRuleBuilder(user);
  await toggleOptions(user, texts);
  return user;
}

describe('acceptance check 1: the first rule', () => {
  it('opens onboarding on a fresh install', async () => {
    await renderApp({ storage: new FakeStorage() });

    expect(getButton('Begin')).toBeOnTheScreen();
  });

  it('disables Continue with 2 commitments', async () => {
    await chooseCommitments(['Morning offering', 'Examen']);

    expect(getButton('Continue')).toBeDisabled();
  });

  it('continues to Today with 3 commitments', async () => {
    const user = await chooseCommitments([
      'Morning offering',
      'Examen',
      'Go to Confession',
    ]);

    await user.press(getButton('Continue'));

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });
});
