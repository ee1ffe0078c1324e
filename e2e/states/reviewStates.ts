import type { Page } from '@playwright/test';
import { pressButtons } from '../fixtures';
import { openReview, pressReviewChoice } from '../ruleSteps';
import type { ScreenState } from './screenState';

/** Returns the state that `editReview` reaches from a review opened on a Sunday. */
function createState(
  name: string,
  scenario: string,
  editReview?: (page: Page) => Promise<unknown>,
): ScreenState {
  return {
    name,
    query: { scenario, date: '2025-07-13' },
    prepare: async page => {
      await openReview(page);
      await editReview?.(page);
    },
  };
}

export const REVIEW_STATES: ScreenState[] = [
  createState('review-start', 'sunday-review'),
  createState('review-first-day', 'first-day'),
  createState('review-month-away', 'month-away'),
  createState('review-long', 'long-rule'),
  createState('review-replace', 'sunday-review', async page => {
    await pressReviewChoice(page, 'Phone away at dinner', 'Replace');
    await page
      .getByLabel('Replace with')
      .fill('Read Sunday’s Gospel before Mass');
  }),
  createState('review-duplicate', 'sunday-review', async page => {
    await pressReviewChoice(page, 'Morning offering', 'Replace');
    await page.getByLabel('Replace with').fill('Pray the Rosary');
    await pressButtons(page, 'Save review');
  }),
  createState('review-too-few', 'sunday-review', async page => {
    await pressReviewChoice(page, 'Morning offering', 'Drop');
    await pressReviewChoice(page, 'Phone away at dinner', 'Drop');
  }),
  createState('review-too-many', 'long-rule', async page => {
    await pressButtons(page, 'Add a commitment');
    await page.getByText('Add a commitment').scrollIntoViewIfNeeded();
  }),
  createState('review-save-failed', 'failing-storage', page =>
    pressButtons(page, 'Save review'),
  ),
  createState('review-saved', 'sunday-review', page =>
    pressButtons(page, 'Save review'),
  ),
];
