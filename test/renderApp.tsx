import { act, render, screen, userEvent } from '@testing-library/react-native';
import { App } from '../App';
import type { TabParamList } from '../libs/common/routes';
import { DOUBLE_TAP_TIMEOUT_MS } from '../libs/providers/DoubleTapProvider';
import {
  createFakeServices,
  type FakeServiceOptions,
} from './fakes/fakeServices';
import { getTab } from './queries';

export type User = ReturnType<typeof userEvent.setup>;

interface RenderAppOptions extends FakeServiceOptions {
  initialTab?: keyof TabParamList;
}

/** Advances the fake timers and flushes the promises and renders that follow. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Simulated presses share one position, so the system time moves between them to keep two from being a double tap. */
function createUser() {
  const user = userEvent.setup();
  return {
    ...user,
    press: element => {
      jest.setSystemTime(Date.now() + DOUBLE_TAP_TIMEOUT_MS);
      return user.press(element);
    },
  };
}

/** Launches the whole App on fake services and fake timers. */
export async function renderApp({
  initialTab,
  ...serviceOptions
}: RenderAppOptions = {}) {
  jest.useFakeTimers();
  const services = createFakeServices(serviceOptions);
  const user = createUser();

  async function launchApp() {
    render(<App services={services} />);
    await advanceTime();
    if (initialTab) {
      await user.press(getTab(initialTab));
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
