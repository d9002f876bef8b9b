/** Returns a function that schedules `run` after `delayMs`. Further calls before then do not postpone it. */
export function createDelayedCall(delayMs: number, signal: AbortSignal, run: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  return () => {
    timer ??= setTimeout(() => {
      timer = undefined;
      if (!signal.aborted) run();
    }, delayMs);
  };
}
