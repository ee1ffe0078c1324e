import { expect, type Page } from '@playwright/test';
import { ACTIONS } from '../libs/content/actions';
import { DAILY_TEXTS } from '../libs/content/dailyTexts';
import { openApp, pressControl, SMALL_PHONE, test } from './fixtures';

test('acceptance check 2: Ash Wednesday 2025 is in Lent', async ({ page }) => {
  await openApp(page, { scenario: 'first-day', date: '2025-03-05' });

  await expect(page.getByText('Lent', { exact: true })).toBeVisible();
});

test('acceptance check 10: Done returns from Reset to the same scroll position', async ({
  page,
}) => {
  await openApp(page, { scenario: 'long-rule' });
  const lastCommitment = page.getByRole('checkbox').last();
  await lastCommitment.scrollIntoViewIfNeeded();

  await pressControl(page, 'button', 'Reset');
  await pressControl(page, 'button', 'Done');

  await expect(lastCommitment).toBeInViewport();
});

/** Replaces the text of the element with whichever of `texts` renders tallest in it. */
function showTallestText(page: Page, testId: string, texts: string[]) {
  return page.getByTestId(testId).evaluate((element, candidates) => {
    const heights = candidates.map(text => {
      element.textContent = text;
      return element.clientHeight;
    });
    element.textContent = candidates[heights.indexOf(Math.max(...heights))];
  }, texts);
}

async function openWithTallestTexts(page: Page, { query, isCommitmentAction }) {
  await openApp(page, { scenario: 'long-rule', ...query });
  const actions = ACTIONS.filter(
    ({ pool }) => (pool === 'commitment') === isCommitmentAction,
  );
  await showTallestText(
    page,
    'scripture-text',
    DAILY_TEXTS.map(({ scriptureText }) => scriptureText),
  );
  await showTallestText(
    page,
    'prayer-text',
    DAILY_TEXTS.map(({ prayer }) => prayer),
  );
  await showTallestText(
    page,
    'action-text',
    actions.map(({ text }) => text),
  );
}

const TALLEST_DAYS = [
  {
    name: 'a two-line title and three tags',
    query: { date: '2025-08-15', region: 'general' },
    isCommitmentAction: false,
  },
  {
    name: 'an 80-character commitment in the action',
    query: { date: '2027-04-07', region: 'general' },
    isCommitmentAction: true,
  },
];

for (const day of TALLEST_DAYS) {
  test.describe(`with the tallest texts and ${day.name}`, () => {
    test('a standard phone shows the first commitment', async ({ page }) => {
      await openWithTallestTexts(page, day);

      await expect(
        page.getByRole('checkbox', { name: /^Kneel/ }),
      ).toBeInViewport();
    });

    test.describe(() => {
      test.use(SMALL_PHONE);

      test('a small phone shows the whole action', async ({ page }) => {
        await openWithTallestTexts(page, day);

        await expect(page.getByTestId('action-card')).toBeInViewport({
          ratio: 1,
        });
      });
    });
  });
}
