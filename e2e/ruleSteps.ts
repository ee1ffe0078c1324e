import type { Page } from '@playwright/test';
import { pressButtons, pressControl } from './fixtures';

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

export function pressReviewChoice(
  page: Page,
  commitmentText: string,
  choice: 'Keep' | 'Drop' | 'Replace',
) {
  return page
    .getByRole('radiogroup', { name: commitmentText })
    .getByRole('radio', { name: choice })
    .click();
}
