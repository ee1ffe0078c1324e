import { screen } from '@testing-library/react-native';
import backupVersion1 from '../../../test/fixtures/backupVersion1.json';
import { renderJournal } from '../../../test/journalSteps';
import { getButton } from '../../../test/queries';
import { advanceTime } from '../../../test/renderApp';
import { chooseBackupFile, confirmDeletion } from '../../../test/settingsSteps';
import { setFieldText } from '../../../test/steps';

/** Leaves the Journal tab mounted with text that is not written yet. */
async function openSettingsOverDraft() {
  const app = await renderJournal();
  setFieldText('Line for today', 'Unwritten text');
  await app.user.press(getButton('Settings'));
  return app;
}

it('stores no pending line after "Delete all data"', async () => {
  const { user, storage } = await openSettingsOverDraft();

  await confirmDeletion(user);
  await advanceTime(5000);

  expect([...storage.values.keys()]).toEqual([]);
});

it('neither stores nor shows a pending line after a restore', async () => {
  const { user, storage, backupFileReader } = await openSettingsOverDraft();
  await user.press(getButton(/^Back up or restore/));
  await chooseBackupFile({ user, backupFileReader });

  await user.press(getButton('Replace and restore'));
  await advanceTime(1000);

  expect(storage.readJson('drafts')).toEqual(backupVersion1.data.drafts);
  expect(
    screen.queryByDisplayValue('Unwritten text', {
      includeHiddenElements: true,
    }),
  ).toBeNull();
});
