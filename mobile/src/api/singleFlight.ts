/** Returns a function whose concurrent calls share one run of `load`. */
export function createSingleFlight<Result>(load: () => Promise<Result>): () => Promise<Result> {
  let pendingResult: Promise<Result> | undefined;
  return () =>
    (pendingResult ??= load().finally(() => {
      pendingResult = undefined;
    }));
}
