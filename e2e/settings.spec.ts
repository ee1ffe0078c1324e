import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { openApp, pressControl, test } from './fixtures';
import { chooseRule } from './onboardingSteps';
import {
  chooseBackupFile,
  openSettings,
  typeDeleteConfirmation,
} from './settingsSteps';

async function downloadFile(page: Page, buttonName: string | RegExp) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressControl(page, 'button', buttonName),
  ]);
  return {
    fileName: download.suggestedFilename(),
    bytes: await readFile(await download.path()),
  };
}

async function deleteAllData(page: Page) {
  await typeDeleteConfirmation(page);
  await pressControl(page, 'button', 'Delete everything');
}

// The fixture has two journal entries.
test.beforeEach(async ({ page }) => {
  await openApp(page);
  await chooseBackupFile(page);
  await pressControl(page, 'button', 'Restore');
  await openSettings(page);
});

test('acceptance check 8: exports both entries, oldest first', async ({
  page,
}) => {
  const { fileName, bytes } = await downloadFile(page, /^Export journal/);

  expect(fileName).toBe('journal-2025-07-15.txt');
  expect(bytes.toString().match(/^\d{4}-.*\n.*/gm)).toEqual([
    '2025-06-24 — Line for today\nQuiet day.',
    '2025-06-30 — Św. Józef 🙏\nHe says nothing.',
  ]);
});

test('exports "Św. Józef" and an emoji as exact UTF-8', async ({ page }) => {
  const { bytes } = await downloadFile(page, /^Export journal/);

  expect(bytes.toString('hex')).toContain('c59a772e204ac3b37a656620f09f998f0a');
});

test('acceptance check 11: DELETE returns to onboarding with an empty journal', async ({
  page,
}) => {
  await deleteAllData(page);
  await chooseRule(page, ['Morning offering', 'Examen', 'Phone away']);
  await pressControl(page, 'button', 'Continue');
  await pressControl(page, 'tab', 'Journal');

  await expect(page.getByText('No entries yet. Write one line.')).toBeVisible();
});

test('a backup restores the journal after all data is deleted', async ({
  page,
}) => {
  await pressControl(page, 'button', /^Back up or restore/);
  const { bytes } = await downloadFile(page, 'Back up');
  await pressControl(page, 'button', 'Back');
  await deleteAllData(page);
  await expect(page.getByRole('button', { name: 'Begin' })).toBeVisible();
  await page.reload();

  await chooseBackupFile(page, bytes);
  await pressControl(page, 'button', 'Restore');
  await expect(page.getByText('Your backup is restored.')).toBeVisible();
  await page.reload();
  await pressControl(page, 'tab', 'Journal');

  await expect(page.getByText('Św. Józef 🙏')).toBeVisible();
});

test('a restore from Settings replaces later changes', async ({ page }) => {
  await pressControl(page, 'radio', 'Father');
  await pressControl(page, 'button', /^Back up or restore/);

  await chooseBackupFile(page);
  await pressControl(page, 'button', 'Replace and restore');
  await openSettings(page);

  await expect(page.getByRole('radio', { name: 'Husband' })).toBeChecked();
});
