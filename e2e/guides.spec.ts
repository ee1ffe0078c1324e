import { expect } from '@playwright/test';
import { openApp, pressControl, test } from './fixtures';
import { addExamenToRule, openGuide, openSection } from './guideSteps';

const scenario = 'few-weeks';

test('acceptance check 4: content about children appears only for a father', async ({
  page,
}) => {
  const childrenGuide = page.getByRole('button', { name: /children/ });
  const childrenSection = page.getByRole('heading', {
    name: 'With your children',
  });
  await openApp(page, { scenario, lifeStage: 'youngMan' });
  await openGuide(page, 'The Rosary');
  await expect(page.getByRole('heading', { name: 'Sources' })).toBeVisible();
  await expect(childrenSection).toHaveCount(0);
  await pressControl(page, 'button', 'Back');
  await expect(page.getByRole('heading', { name: 'Guides' })).toBeVisible();
  await expect(childrenGuide).toHaveCount(0);

  await pressControl(page, 'button', 'Settings');
  await pressControl(page, 'radio', 'Father');
  await pressControl(page, 'button', 'Back');

  await expect(childrenGuide).toBeVisible();
  await openGuide(page, 'The Rosary');
  await expect(childrenSection).toBeVisible();
});

test('acceptance check 12: the smoke alarm guide has the banner and the Sources list', async ({
  page,
}) => {
  await openApp(page, { scenario });

  await openGuide(page, 'Smoke alarms');

  await expect(
    page.getByText('In an emergency call your local emergency number first.'),
  ).toBeInViewport();
  await expect(page.getByRole('heading', { name: 'Sources' })).toBeVisible();
  await expect(
    page.getByText('National Fire Alarm and Signaling Code'),
  ).toBeVisible();
});

test('the table of contents scrolls to the selected section', async ({
  page,
}) => {
  await openApp(page, { scenario });
  await openGuide(page, 'The first three minutes');

  await openSection(page, 'Severe bleeding');

  await expect(
    page.getByRole('heading', { name: 'Severe bleeding' }),
  ).toBeInViewport({ ratio: 1 });
});

test('a commitment added from a guide appears on Today', async ({ page }) => {
  await openApp(page, { scenario });

  await addExamenToRule(page);
  await pressControl(page, 'button', 'Back');
  await pressControl(page, 'tab', 'Today');

  await expect(
    page.getByRole('checkbox', { name: /^Examen before bed/ }),
  ).toBeVisible();
});
