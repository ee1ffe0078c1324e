import { screen } from '@testing-library/react-native';
import { buildProfile } from '../builders';
import { renderGuide } from '../guideSteps';
import { getButton, getRadio } from '../queries';
import { renderApp } from '../renderApp';

describe('acceptance check 4: guide content about children', () => {
  const data = { profile: buildProfile({ lifeStage: 'youngMan' }) };

  async function switchToFather(user) {
    await user.press(getButton('Settings'));
    await user.press(getRadio('Father'));
    await user.press(getButton('Back'));
  }

  it('lists the guide about teaching children only after the switch to father', async () => {
    const { user } = await renderApp({ initialTab: 'Guides', data });
    expect(screen.queryByText(/children/i)).toBeNull();

    await switchToFather(user);

    expect(
      screen.getByText('Teaching your children to pray'),
    ).toBeOnTheScreen();
  });

  it('shows a section about children only after the switch to father', async () => {
    const { user } = await renderGuide('The Rosary', { data });
    expect(screen.queryByText('With your children')).toBeNull();
    await user.press(getButton('Back'));

    await switchToFather(user);
    await user.press(getButton(/^The Rosary,/));

    expect(screen.getByText('With your children')).toBeOnTheScreen();
  });
});

describe('acceptance check 12: the smoke alarm guide', () => {
  it('shows the emergency banner in the smoke alarm guide', async () => {
    await renderGuide('Smoke alarms');

    expect(
      screen.getByText(
        'In an emergency call your local emergency number first.',
      ),
    ).toBeOnTheScreen();
  });

  it('shows the Sources list in the smoke alarm guide', async () => {
    await renderGuide('Smoke alarms');

    expect(screen.getByRole('heading', { name: 'Sources' })).toBeOnTheScreen();
    expect(
      screen.getByText('National Fire Alarm and Signaling Code'),
    ).toBeOnTheScreen();
  });
});
