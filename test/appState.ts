import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Calls the `change` listeners that are still subscribed to the Jest preset's mock of `AppState`. */
export async function emitAppState(status: AppStateStatus) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter(
    ([type], index) =>
      type === 'change' && results[index].value.remove.mock.calls.length === 0,
  );
  await act(async () =>
    activeCalls.forEach(([, listener]) => listener(status)),
  );
}
