/** Returns a function whose concurrent calls share one run of `load`. */
export function createSingleFlight<Result>(load: () => Promise<Result>): () => Promise<Result> {
  let pendingResult: Promise<Result> | undefined;
  return () =>
    (pendingResult ??= load().finally(() => {
      pendingResult = undefined;
    }));
}

/** Like `createSingleFlight`, but a call never shares a run that began before it, whose result could be outdated. */
export function createSerialTask(run: () => Promise<void>): () => Promise<void> {
  let currentRun: Promise<unknown> = Promise.resolve();
  let nextRun: Promise<void> | undefined;
  return () =>
    (nextRun ??= Promise.allSettled([currentRun]).then(() => {
      nextRun = undefined;
      return (currentRun = run());
    }));
}
