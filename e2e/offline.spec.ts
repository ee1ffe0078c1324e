import { expect } from '@playwright/test';
import { openApp, pressControl, test } from './fixtures';

test('acceptance check 9: every tab and Reset work offline', async ({
  page,
  context,
}) => {
  await openApp(page, { scenario: 'few-weeks' });
  await context.setOffline(true);

  for (const tabName of ['Rule', 'Guides', 'Journal', 'Today']) {
    await pressControl(page, 'tab', tabName);
    await pressControl(page, 'button', 'Reset');
    await pressControl(page, 'button', 'Done');
    await expect(
      page.getByRole('heading', { name: tabName, exact: true }),
    ).toBeVisible();
  }
});
