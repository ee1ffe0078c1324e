import { act, render, screen, userEvent } from '@testing-library/react-native';
import { App } from '../App';
import type { TabParamList } from '../libs/common/routes';
import {
  createFakeServices,
  type FakeServiceOptions,
} from './fakes/fakeServices';

interface RenderAppOptions extends FakeServiceOptions {
  initialTab?: keyof TabParamList;
}

/** Advances the fake timers and flushes the promises and renders that follow. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the whole App on fake services and fake timers. */
export async function renderApp({
  initialTab,
  ...serviceOptions
}: RenderAppOptions = {}) {
  jest.useFakeTimers();
  const services = createFakeServices(serviceOptions);
  const user = userEvent.setup();

  async function launchApp() {
    render(<App services={services} />);
    await advanceTime();
    if (initialTab) {
      await user.press(screen.getByRole('tab', { name: initialTab }));
    }
  }

  /** Unmounts the App and launches it again on the same services. */
  async function relaunchApp() {
    screen.unmount();
    await launchApp();
  }

  await launchApp();
  return { ...services, user, relaunchApp };
}
