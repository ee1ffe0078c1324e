import { expect } from '@playwright/test';
import { buildCheckIns, buildRule } from '../test/builders';
import { openApp, SMALL_PHONE, test, storeUserData } from './fixtures';
import { openRule } from './ruleSteps';

test('acceptance check 5: a ten-day-old commitment reads "Kept 5 of the last 7 days"', async ({
  page,
}) => {
  await storeUserData(page, {
    commitments: buildRule(3, { startDate: '2025-07-05' }),
    checkins: buildCheckIns(
      'offering',
      ['06', '09', '10', '12', '13', '15'].map(day => `2025-07-${day}`),
    ),
  });
  await openApp(page, { date: '2025-07-15' });
  await expect(page.getByText('Kept 5 of the last 7 days')).toBeVisible();

  await openRule(page);

  await expect(
    page.getByText('Daily · Kept 5 of the last 7 days'),
  ).toBeVisible();
  await expect(page.getByText(/streak|score|%/i)).toHaveCount(0);
});

test('acceptance check 6: archiving one of 3 commitments is refused', async ({
  page,
}) => {
  await storeUserData(page);
  await openApp(page);

  await openRule(page, /^Morning offering/, 'Archive');

  await expect(page.getByRole('alert')).toContainText(
    'A rule needs 3 to 5 commitments.',
  );
  await expect(page.getByText('Daily · Since March 5')).toBeVisible();
});

test('a year of history scrolls to its first day without rendering every row', async ({
  page,
}) => {
  await openApp(page, { scenario: 'one-year', date: '2025-07-15' });
  await openRule(page, /^Morning offering/);
  await page.getByText('Sunday 13').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText('July 2024')).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [50] });

  await expect(page.getByRole('group').last()).toHaveAccessibleName(
    'Monday 15, Kept',
  );
  expect(await page.getByRole('group').count()).toBeLessThan(150);
});

test.describe('on a small phone', () => {
  test.use(SMALL_PHONE);

  test('every editable cell is a 44 pt target inside its card', async ({
    page,
  }) => {
    await openApp(page, { scenario: 'few-weeks' });
    await openRule(page);
    const cells = page.getByRole('checkbox', {
      name: /, (Today|Yesterday|(This|Last) \w+)$/,
    });
    await expect(cells).toHaveCount(8);

    for (const cell of await cells.all()) {
      const { x, width, height } = await cell.boundingBox();
      expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
      expect(x + width).toBeLessThan(327);
    }
  });
});
