import backupVersion1 from './fixtures/backupVersion1.json';
import { getButton } from './queries';
import { renderApp } from './renderApp';

/** Two entries, stored newest first. */
export const TWO_ENTRIES = backupVersion1.data.journal;

export async function openSettings(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await app.user.press(getButton('Settings'));
  return app;
}
