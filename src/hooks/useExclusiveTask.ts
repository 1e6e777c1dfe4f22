import { useEffect, useRef, useState } from 'react';

export interface ExclusiveTask {
  isRunning: boolean;
  /** Does nothing while an earlier task is running, so that a double tap acts once. */
  runTask(task: () => Promise<unknown>): Promise<void>;
}

export function useExclusiveTask(): ExclusiveTask {
  const isLockedRef = useRef(false);
  const [status, setStatus] = useState({ isRunning: false });

  // Unlocks only after the task's result has rendered; before that, a tap would submit the old form again.
  useEffect(() => {
    isLockedRef.current = status.isRunning;
  }, [status]);

  async function runTask(task: () => Promise<unknown>): Promise<void> {
    if (isLockedRef.current) {
      return;
    }
    isLockedRef.current = true;
    setStatus({ isRunning: true });
    try {
      await task();
    } finally {
      setStatus({ isRunning: false });
    }
  }

  return { isRunning: status.isRunning, runTask };
}
