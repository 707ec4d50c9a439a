/**
 * Returns a function that runs `runTask` one call at a time. Calls made while a run is in
 * progress share one further run, so the last run always sees the latest state.
 */
export function createSerialTask<T>(
  runTask: () => Promise<T>,
): () => Promise<T> {
  let previousRun: Promise<unknown> = Promise.resolve();
  let queuedRun: Promise<T> | null = null;

  function startRun(): Promise<T> {
    queuedRun = null;
    return runTask();
  }

  return () => {
    queuedRun ??= previousRun.then(startRun, startRun);
    previousRun = queuedRun;
    return queuedRun;
  };
}
