import { useRef, useState } from 'react';

interface ExclusiveTask {
  isRunning: boolean;
  /** Does nothing while an earlier task is running, so a double tap runs `task` once. */
  runTask: (task: () => Promise<void>) => Promise<void>;
}

export function useExclusiveTask(): ExclusiveTask {
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);
  return {
    isRunning,
    async runTask(task) {
      if (isRunningRef.current) return;
      isRunningRef.current = true;
      setIsRunning(true);
      try {
        await task();
      } finally {
        isRunningRef.current = false;
        setIsRunning(false);
      }
    },
  };
}
