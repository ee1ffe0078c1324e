import { useRef, useState } from 'react';

interface PendingTask {
  isPending: boolean;
  /** Does nothing while an earlier call is pending, so a double tap runs one task. */
  runTask(task: () => Promise<unknown>): Promise<void>;
}

export function usePendingTask(): PendingTask {
  const [isPending, setIsPending] = useState(false);
  const isPendingRef = useRef(false);

  function updatePending(value: boolean): void {
    isPendingRef.current = value;
    setIsPending(value);
  }

  async function runTask(task: () => Promise<unknown>): Promise<void> {
    if (!isPendingRef.current) {
      updatePending(true);
      await task().finally(() => updatePending(false));
    }
  }

  return { isPending, runTask };
}
