import type { FakeStorage } from './fakes/fakeStorage';

/** Resolves when the next write to `storage` starts, with the function that lets that write finish. */
export function suspendNextWrite(storage: FakeStorage) {
  return new Promise<() => void>(resolveStart => {
    jest.spyOn(storage, 'multiSet').mockImplementationOnce(async entries => {
      await new Promise<void>(resumeWrite => resolveStart(resumeWrite));
      await storage.multiSet(entries);
    });
  });
}
