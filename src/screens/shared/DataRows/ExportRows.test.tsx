import { fireEvent, screen } from '@testing-library/react-native';
import { getButton } from '../../../../test/queries';
import { advanceTime } from '../../../../test/renderApp';
import { openSettings, TWO_ENTRIES } from '../../../../test/settingsSteps';

const data = { journal: TWO_ENTRIES };

it('disables the export of an empty journal', async () => {
  await openSettings();

  expect(getButton('Export journal, Nothing to export')).toBeDisabled();
});

it.each(['shared', 'cancelled'])(
  'changes and announces nothing when the outcome is %s',
  async outcome => {
    const { user, exporter, storage } = await openSettings({ data });
    const previousValues = new Map(storage.values);
    exporter.outcome = outcome;

    await user.press(getButton('Export journal, 2 entries, as plain text'));

    expect(storage.values).toEqual(previousValues);
    expect(screen.UNSAFE_queryAllByProps({ role: 'alert' })).toEqual([]);
  },
);

it('shows the save error when the file write fails', async () => {
  const { user, exporter } = await openSettings({ data });
  exporter.outcome = 'failed';

  await user.press(getButton(/^Export journal/));

  expect(screen.getByText("Couldn't save. Try again.")).toBeOnTheScreen();
});

it('shares one file after a double tap', async () => {
  const { exporter } = await openSettings();

  fireEvent.press(getButton(/^Export rule history/));
  fireEvent.press(getButton(/^Export rule history/));
  await advanceTime();

  expect(exporter.sharedFiles.map(file => file.fileName)).toEqual([
    'rule-history-2025-07-15.txt',
  ]);
});

it('explains why an unreadable journal is not exported', async () => {
  const { user } = await openSettings({ data, unreadableKeys: ['journal'] });

  await user.press(getButton(/^Export journal/));

  expect(screen.getByText(/the file would be incomplete/)).toBeOnTheScreen();
});
