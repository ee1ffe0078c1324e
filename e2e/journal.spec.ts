import { expect, type Page } from '@playwright/test';
import { openApp, pressControl, test, storeUserData } from './fixtures';

/** The part of a 360 x 640 screen that an open keyboard leaves. */
const KEYBOARD_VIEWPORT = { width: 360, height: 370 };

async function openJournal(page: Page, query?: Record<string, string>) {
  await storeUserData(page);
  await openApp(page, query);
  await pressControl(page, 'tab', 'Journal');
}

function getField(page: Page, label: string) {
  return page.getByRole('textbox', { name: label, exact: true });
}

test('prefills the saved line after a reload', async ({ page }) => {
  await openJournal(page);
  await getField(page, 'Line for today').pressSequentially('Quiet day.');
  await pressControl(page, 'button', 'Save');

  await page.reload();
  await pressControl(page, 'tab', 'Journal');

  await expect(getField(page, 'Line for today')).toHaveValue('Quiet day.');
});

test('wraps a line of 280 characters without overflow', async ({ page }) => {
  await openJournal(page);
  const field = getField(page, 'Line for today');

  await field.fill('A quiet day.  '.repeat(20));

  expect(
    await field.evaluate(input => input.scrollHeight - input.clientHeight),
  ).toBe(0);
});

test('resumes a draft after a reload', async ({ page }) => {
  await openJournal(page);
  await pressControl(page, 'button', 'New entry');
  await page.keyboard.type('One.\nTwo.');
  await page.waitForFunction(() => localStorage.drafts.includes('Two.'));

  await page.reload();
  await pressControl(page, 'tab', 'Journal');
  await pressControl(page, 'button', /^Draft/);

  await expect(getField(page, 'Entry')).toHaveValue('One.\nTwo.');
});

test('keeps the caret position when typing inside the text', async ({
  page,
}) => {
  await openJournal(page);
  await pressControl(page, 'button', 'New entry');
  await page.keyboard.type('day.');

  await page.keyboard.press('Home');
  await page.keyboard.type('Quiet ', { delay: 150 });

  await expect(getField(page, 'Entry')).toHaveValue('Quiet day.');
});

test('starts the caret after the prefill of a Reset note', async ({ page }) => {
  await openJournal(page);
  await pressControl(page, 'button', 'Reset');
  await pressControl(page, 'button', 'Note it in journal');

  await page.keyboard.type('traffic.');

  await expect(getField(page, 'Entry')).toHaveValue(
    /What happened: traffic\.$/,
  );
});

test.describe('at the height above a keyboard', () => {
  test.use({
    viewport: KEYBOARD_VIEWPORT,
    safeAreaInsets: { top: 24, bottom: 0 },
  });

  test('shows the body and Save at 20,000 characters', async ({ page }) => {
    await openJournal(page);
    await pressControl(page, 'button', 'New entry');

    await getField(page, 'Entry').fill('Quiet day.'.repeat(2000));

    await expect(getField(page, 'Entry')).toBeInViewport({ ratio: 1 });
    await expect(
      page.getByRole('button', { name: 'Save', exact: true }),
    ).toBeInViewport({ ratio: 1 });
  });
});

test('mounts only nearby rows while scrolling ten years', async ({ page }) => {
  await openJournal(page, { scenario: 'ten-years' });
  await page.getByRole('heading', { name: 'July 2025' }).hover();

  await page.mouse.wheel(0, 1500);
  await page.getByRole('heading', { name: 'June 2025' }).waitFor();

  expect(await page.getByRole('button').count()).toBeLessThan(100);
});
