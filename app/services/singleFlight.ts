/**
 * Returns a function that never runs `operation` concurrently. Calls during a run share one follow-up run, so each
 * caller gets the result of a run that started after its call.
 */
export function createSingleFlight<Result>(
  operation: () => Promise<Result>,
): () => Promise<Result> {
  let currentRun: Promise<Result> | null = null;
  let followUpRun: Promise<Result> | null = null;

  function startRun(): Promise<Result> {
    followUpRun = null;
    currentRun = operation().finally(() => {
      currentRun = null;
    });
    return currentRun;
  }

  return () => {
    if (followUpRun) return followUpRun;
    if (!currentRun) return startRun();
    followUpRun = currentRun.then(startRun, startRun);
    return followUpRun;
  };
}
