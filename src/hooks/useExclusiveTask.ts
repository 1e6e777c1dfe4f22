import { useRef, useState } from 'react';

export interface ExclusiveTask {
  isRunning: boolean;
  /** Does nothing while an earlier task is running, so that a double tap acts once. */
  runTask(task: () => Promise<unknown>): Promise<void>;
}

export function useExclusiveTask(): ExclusiveTask {
  // The ref, unlike the state, is current for a second call before the next render.
  const isLockedRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runTask(task: () => Promise<unknown>): Promise<void> {
    if (isLockedRef.current) {
      return;
    }
    isLockedRef.current = true;
    setIsRunning(true);
    try {
      await task();
    } finally {
      isLockedRef.current = false;
      setIsRunning(false);
    }
  }

  return { isRunning, runTask };
}
