/**
 * Returns a function that runs the async `runTask`, one run at a time. Calls
 * during a run share one more run, and resolve when that has finished.
 */
export function coalesceCalls(runTask) {
  let isRequested = false;
  let completion = null;

  async function runWhileRequested() {
    try {
      while (isRequested) {
        isRequested = false;
        await runTask();
      }
    } finally {
      completion = null;
    }
  }

  return function requestRun() {
    isRequested = true;
    completion ??= Promise.resolve().then(runWhileRequested);
    return completion;
  };
}
