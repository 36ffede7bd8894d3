/**
 * Lets callers share runs of a read, one run at a time. A caller never joins a run that has begun, so its result
 * holds everything that was committed before the call.
 */
export function shareRuns<Result>(read: () => Promise<Result>): () => Promise<Result> {
  let running: Promise<unknown> = Promise.resolve();
  let next: Promise<Result> | undefined;
  return () => {
    if (!next) {
      next = running.then(() => {
        next = undefined;
        return read();
      });
      running = next.catch(() => undefined);
    }
    return next;
  };
}
