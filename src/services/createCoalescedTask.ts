/**
 * Returns a function that runs `task` after any run in progress. Calls made before that run
 * starts share it, so a burst of changes causes at most one further run.
 */
export function createCoalescedTask(task: () => Promise<void>): () => Promise<void> {
  let latestRun = Promise.resolve();
  let isRunQueued = false;

  function startRun(): Promise<void> {
    isRunQueued = false;
    return task();
  }

  return () => {
    if (!isRunQueued) {
      isRunQueued = true;
      latestRun = latestRun.then(startRun, startRun);
    }
    return latestRun;
  };
}
