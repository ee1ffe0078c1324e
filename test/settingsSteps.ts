import { screen } from '@testing-library/react-native';
import backupVersion1 from './fixtures/backupVersion1.json';
import { getButton } from './queries';
import { renderApp, type User } from './renderApp';

/** Two entries, stored newest first. */
export const TWO_ENTRIES = backupVersion1.data.journal;

export async function openSettings(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await app.user.press(getButton('Settings'));
  return app;
}

export async function confirmDeletion(user: User, text = 'DELETE') {
  await user.press(getButton('Delete all data'));
  await user.paste(screen.getByLabelText('Type DELETE to confirm'), text);
  await user.press(getButton('Delete everything'));
}

export const BACKUP_CONTENTS = JSON.stringify(backupVersion1);

export function buildPickedFile(contents = BACKUP_CONTENTS) {
  return { status: 'picked', contents };
}

export async function chooseBackupFile(
  { user, backupFileReader },
  result = buildPickedFile(),
) {
  backupFileReader.result = result;
  await user.press(getButton(/^Restore from a backup/));
  await user.press(getButton('Choose file'));
}
