import type { Page } from '@playwright/test';
import backupVersion1 from '../test/fixtures/backupVersion1.json';
import { pressButtons, pressControl } from './fixtures';

export const BACKUP_CONTENTS = JSON.stringify(backupVersion1);

/** Opens Settings, then presses each button in `names`. */
export async function openSettings(
  page: Page,
  ...names: Array<string | RegExp>
) {
  await pressButtons(page, 'Settings', ...names);
}

/** Starts on the Backup screen or the first step of onboarding. */
export async function chooseBackupFile(
  page: Page,
  contents: string | Buffer = BACKUP_CONTENTS,
) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(page, 'button', /^Restore from a backup/);
  await pressControl(page, 'button', 'Choose file');
  await (
    await fileChooser
  ).setFiles({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(contents),
  });
}

export async function typeDeleteConfirmation(page: Page) {
  await pressControl(page, 'button', 'Delete all data');
  await page
    .getByRole('textbox', { name: 'Type DELETE to confirm' })
    .fill('DELETE');
}
