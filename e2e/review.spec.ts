import { expect } from '@playwright/test';
import { buildRule } from '../test/builders';
import { openApp, test, pressButtons, storeUserData } from './fixtures';
import { openReview, openRule, pressReviewChoice } from './ruleSteps';

const SUNDAY = '2025-07-13';

test('acceptance check 7: a Sunday review drops one commitment and replaces another', async ({
  page,
}) => {
  await storeUserData(page, { commitments: buildRule(4) });
  await openApp(page, { date: SUNDAY });

  await openReview(page);
  await pressReviewChoice(page, 'Morning offering', 'Drop');
  await pressReviewChoice(page, 'Pray the Rosary', 'Replace');
  await page.getByLabel('Replace with').fill('Holy hour');
  await pressButtons(page, 'Save review');
  await expect(page.getByRole('alert')).toContainText('Review saved.');
  await page.reload();
  await openRule(page);

  await expect(
    page.getByLabel('Holy hour, Weekly · Starts this week'),
  ).toBeVisible();
  await expect(
    page.getByLabel('Morning offering, Daily · Mar 5 to Jul 13'),
  ).toBeVisible();
});

test('saving scrolls an invalid replacement into view', async ({ page }) => {
  await openApp(page, { scenario: 'long-rule', date: SUNDAY });
  await openReview(page);
  await pressReviewChoice(page, 'Kneel beside the bed', 'Replace');
  await page.getByText('Add a commitment').scrollIntoViewIfNeeded();

  await pressButtons(page, 'Save review');

  await expect(page.getByText('Write at least 3 characters.')).toBeInViewport();
});
