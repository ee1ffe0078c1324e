import { expect } from '@playwright/test';
import { openApp, pressControl, test } from './fixtures';
import { chooseRule } from './onboardingSteps';

test('acceptance check 1: Continue needs three commitments', async ({
  page,
}) => {
  await openApp(page);
  await chooseRule(page, ['Morning offering', 'Examen']);
  await expect(page.getByRole('button', { name: 'Continue' })).toBeDisabled();

  await pressControl(page, 'checkbox', /^Go to Confession/);
  await pressControl(page, 'button', 'Continue');

  await expect(
    page.getByRole('heading', { name: 'Today', exact: true }),
  ).toBeVisible();
});

test('acceptance check 3: a reload shows the same action and loses nothing', async ({
  page,
}) => {
  await openApp(page);
  await chooseRule(page, ['Morning offering', 'Examen', 'Go to Confession']);
  await pressControl(page, 'button', 'Continue');
  await pressControl(page, 'checkbox', 'Done');
  await pressControl(page, 'checkbox', /^Examen/);
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
  const snapshot = await page.locator('#app').ariaSnapshot();

  await page.reload();

  await expect.poll(() => page.locator('#app').ariaSnapshot()).toBe(snapshot);
});
