import type { Page } from '@playwright/test';
import { buildUserData } from '../test/builders';
import { pressControl } from './fixtures';

export async function pressButtons(
  page: Page,
  ...names: Array<string | RegExp>
) {
  for (const name of names) {
    await pressControl(page, 'button', name);
  }
}

/** Opens the Rule tab, then presses the buttons in order. */
export async function openRule(
  page: Page,
  ...buttonNames: Array<string | RegExp>
) {
  await pressControl(page, 'tab', 'Rule');
  await pressButtons(page, ...buttonNames);
}

export function openReview(page: Page) {
  return pressControl(page, 'button', /^Weekly review/);
}

export function selectChoice(
  page: Page,
  commitmentText: string,
  choice: 'Keep' | 'Drop' | 'Replace',
) {
  return page
    .getByRole('radiogroup', { name: commitmentText })
    .getByRole('radio', { name: choice })
    .click();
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
