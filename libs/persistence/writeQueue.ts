export interface WriteQueue {
  /** Runs `task` after every earlier task has settled. */
  enqueue<Result>(task: () => Promise<Result>): Promise<Result>;
}

export function createWriteQueue(): WriteQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return {
    enqueue: task => {
      const result = lastTask.then(task);
      // The caller receives the rejection through `result`; later tasks must still run.
      lastTask = result.catch(() => undefined);
      return result;
    },
  };
}
