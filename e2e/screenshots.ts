import { test } from './fixtures';
import { SCREEN_STATES } from './states';
import { openState } from './states/screenState';

for (const state of SCREEN_STATES) {
  test(state.name, async ({ page }, { project }) => {
    await openState(page, state, project.metadata.fontScale);
    await page.screenshot({
      path: `build/screenshots/${project.name}/${state.name}.png`,
    });
  });
}
