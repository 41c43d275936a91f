/** Runs every step in order, whatever the earlier ones did, and returns those that failed. */
async function runSteps(steps) {
  const failedSteps = [];
  for (const runStep of steps) {
    try {
      await runStep();
    } catch {
      failedSteps.push(runStep);
    }
  }
  return failedSteps;
}

/** Deletes everything that the app stored and restarts it. Failed steps repeat while `shouldRetry()` resolves true. */
export async function deleteLocalData(runtime, { shouldRetry }) {
  const { notifier, sqlite, keyValueStorage, sharing, fileCache } = runtime.services;
  let failedSteps = await runSteps([
    () => runtime.session.disconnect(),
    // Stopping first keeps background work from writing or scheduling anything after its deletion.
    () => runtime.stop(),
    () => notifier.cancelAll(),
    () => sqlite.deleteDatabase(),
    () => keyValueStorage.clear(),
    () => sharing.deleteSharedFiles(),
    () => fileCache.clear(),
  ]);
  while (failedSteps.length > 0 && (await shouldRetry())) failedSteps = await runSteps(failedSteps);
  runtime.restart();
}
