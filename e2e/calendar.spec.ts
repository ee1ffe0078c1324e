import { expect } from '@playwright/test';
import { openCalendar } from './calendarSteps';
import { openApp, pressControl, SMALL_PHONE, test } from './fixtures';

test.use(SMALL_PHONE);

test.beforeEach(async ({ page }) => {
  await openApp(page, { scenario: 'few-weeks', date: '2025-03-04' });
  await openCalendar(page);
});

test('each day is a 44 pt target at a width of 360', async ({ page }) => {
  const cells = page.getByRole('radio');
  await expect(cells).toHaveCount(31);

  // The parent is the grid column, which a cell's minimum width could overflow.
  const sizes = await cells.evaluateAll(elements =>
    elements.flatMap(({ parentElement }) => [
      parentElement!.clientWidth,
      parentElement!.clientHeight,
    ]),
  );

  expect(Math.min(...sizes)).toBeGreaterThanOrEqual(44);
});

test('an upcoming day scrolls its month and its card into view', async ({
  page,
}) => {
  await pressControl(page, 'button', /^Easter Sunday,/);

  await expect(
    page.getByRole('heading', { name: 'April 2025' }),
  ).toBeInViewport({ ratio: 1 });
  await expect(
    page.getByRole('heading', { name: 'Easter Sunday' }),
  ).toBeInViewport({ ratio: 1 });
});
