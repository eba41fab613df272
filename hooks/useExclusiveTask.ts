import { useRef, useState } from 'react';

interface ExclusiveTask {
  isRunning: boolean;
  /** Does nothing while a previous call is pending. */
  runTask: () => Promise<void>;
}

/** Guards `task` against a double tap, also one within a single render. */
export function useExclusiveTask(task: () => Promise<void>): ExclusiveTask {
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);

  async function runTask(): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await task();
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { isRunning, runTask };
}
