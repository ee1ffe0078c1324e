import type { Page } from '@playwright/test';
import { pressControl } from './fixtures';

export async function chooseLifeStage(page: Page) {
  await pressControl(page, 'button', 'Begin');
  await pressControl(page, 'radio', /^Father/);
}

/** Walks from the first screen to the rule builder and checks the suggestions in `texts`. */
export async function chooseRule(page: Page, texts: string[]) {
  await chooseLifeStage(page);
  await pressControl(page, 'button', 'Next');
  for (const text of texts) {
    await pressControl(page, 'checkbox', new RegExp(`^${text}`));
  }
}
