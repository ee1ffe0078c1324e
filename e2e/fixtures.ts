import { test as baseTest, expect, type Page } from '@playwright/test';
import { buildUserData, DEFAULT_DATE } from '../test/builders';

export const STANDARD_PHONE = {
  viewport: { width: 390, height: 844 },
  safeAreaInsets: { top: 47, bottom: 34 },
};
export const SMALL_PHONE = {
  viewport: { width: 360, height: 640 },
  safeAreaInsets: { top: 24, bottom: 0 },
};

/**
 * Gives each page a phone's safe area. Fails the test on a console error, an uncaught exception
 * or a request that leaves the preview's origin.
 */
export const test = baseTest.extend<{
  safeAreaInsets: { top: number; bottom: number };
}>({
  safeAreaInsets: [STANDARD_PHONE.safeAreaInsets, { option: true }],
  page: async ({ page, baseURL, safeAreaInsets }, runTest) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: safeAreaInsets,
    });

    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on(
      'console',
      message => message.type() === 'error' && errors.push(message.text()),
    );
    page.on('request', request => {
      if (new URL(request.url()).origin !== baseURL) {
        errors.push(`request left the origin: ${request.url()}`);
      }
    });
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

/** Opens the preview with the query parameters of dev/previewOptions.ts and waits for the first screen. */
export async function openApp(page: Page, query: Record<string, string> = {}) {
  await page.goto(`/?${new URLSearchParams({ date: DEFAULT_DATE, ...query })}`);
  await expect(
    page.getByRole('button', { name: 'Reset', exact: true }),
  ).toBeVisible();
}

/** Presses the control whose accessible name equals the string, or matches the pattern. */
export function pressControl(
  page: Page,
  role: 'button' | 'checkbox' | 'radio' | 'tab',
  name: string | RegExp,
) {
  return page.getByRole(role, { name, exact: true }).click();
}

export async function pressButtons(
  page: Page,
  ...names: Array<string | RegExp>
) {
  for (const name of names) {
    await pressControl(page, 'button', name);
  }
}

/** Fills the preview's storage before its first launch. A reload keeps what the app wrote. */
export function storeUserData(page: Page, overrides = {}) {
  return page.addInitScript(data => {
    if (localStorage.length === 0) {
      Object.entries(data).forEach(([key, value]) =>
        localStorage.setItem(key, JSON.stringify(value)),
      );
    }
  }, buildUserData(overrides));
}
