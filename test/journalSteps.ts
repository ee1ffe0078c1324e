import { screen } from '@testing-library/react-native';
import { FakeStorage } from './fakes/fakeStorage';
import { renderApp } from './renderApp';

type RenderOptions = Parameters<typeof renderApp>[0];

export function renderJournal(options?: RenderOptions) {
  return renderApp({ initialTab: 'Journal', ...options });
}

/** Relaunches on a copy of `storage` taken before the unmount, so no later write of the old App counts. */
export function killAndRelaunchApp(storage: FakeStorage) {
  const storageCopy = new FakeStorage(Object.fromEntries(storage.values));
  screen.unmount();
  return renderJournal({ storage: storageCopy });
}
