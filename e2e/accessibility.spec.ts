import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { MIN_TARGET_SIZE } from '../libs/styles/layout';
import { SMALL_PHONE, test } from './fixtures';
import { SCREEN_STATES } from './states';
import { openState } from './states/screenState';

const CONTROL_SELECTOR =
  ':is([role=button], [role=checkbox], [role=radio], [role=tab], input, textarea):visible';

test.use(SMALL_PHONE);

for (const state of SCREEN_STATES) {
  test(`${state.name} has no serious axe violation`, async ({ page }) => {
    await openState(page, state);

    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      // The disabled rule concerns keyboard scrolling in Safari. A native scroll view needs no focusable child.
      const { violations } = await new AxeBuilder({ page })
        .disableRules('scrollable-region-focusable')
        .analyze();
      const seriousViolations = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) =>
          nodes.map(
            node => `${colorScheme} ${id}: ${node.html} ${node.failureSummary}`,
          ),
        );
      expect(seriousViolations).toEqual([]);
    }
  });

  test(`${state.name} has no target under 44 pt`, async ({ page }) => {
    await openState(page, state);

    const targets = await page.locator(CONTROL_SELECTOR).evaluateAll(elements =>
      elements.map(element => {
        const { width, height } = element.getBoundingClientRect();
        return {
          name: element.ariaLabel ?? element.textContent,
          size: Math.round(Math.min(width, height)),
        };
      }),
    );

    expect(targets.filter(({ size }) => size < MIN_TARGET_SIZE)).toEqual([]);
  });
}
