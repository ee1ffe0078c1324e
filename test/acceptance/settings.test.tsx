import { screen } from '@testing-library/react-native';
import { openRuleBuilder, toggleOptions } from '../onboardingSteps';
import { getButton, getTab } from '../queries';
import { confirmDeletion, openSettings, TWO_ENTRIES } from '../settingsSteps';

const options = { data: { journal: TWO_ENTRIES } };

describe('acceptance check 8: the journal export', () => {
  it('shares a .txt file with both entries, oldest first', async () => {
    const { user, exporter } = await openSettings(options);

    await user.press(getButton(/^Export journal/));

    expect(exporter.sharedFiles).toEqual([
      {
        fileName: 'journal-2025-07-15.txt',
        mimeType: 'text/plain',
        contents:
          '2025-06-24 — Line for today\nQuiet day.\n\n' +
          '2025-06-30 — Św. Józef 🙏\nHe says nothing.\n\nHe gets up and does it.\n\n',
      },
    ]);
  });
});

describe('acceptance check 11: deleting all data', () => {
  it('returns to onboarding with an empty journal after DELETE', async () => {
    const { user } = await openSettings(options);

    await confirmDeletion(user);
    await openRuleBuilder(user);
    await toggleOptions(user, ['Morning offering', 'Examen', 'Phone away']);
    await user.press(getButton('Continue'));
    await user.press(getTab('Journal'));

    expect(
      screen.getByText('No entries yet. Write one line.'),
    ).toBeOnTheScreen();
  });
});
