import type { FakeServiceOptions } from './fakes/fakeServices';
import { getButton } from './queries';
import { renderApp } from './renderApp';

/** Launches the App and opens the guide named `title` from the list. */
export async function renderGuide(
  title: string,
  options: FakeServiceOptions = {},
) {
  const app = await renderApp({ ...options, initialTab: 'Guides' });
  await app.user.press(getButton(new RegExp(`^${title},`)));
  return app;
}
