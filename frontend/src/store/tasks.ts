export type Serial = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks one after another, in the order given. */
export function createSerial(): Serial {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(ignore);
    return result;
  };
}

/** Runs `task` once at a time. Calls made during a run share the one run that follows it. */
export function coalesced(task: () => Promise<void>, serial = createSerial()): () => Promise<void> {
  let waiting: Promise<void> | null = null;
  return () =>
    (waiting ??= serial(() => {
      waiting = null;
      return task();
    }));
}

export function backoffMs(failures: number, longestMs: number): number {
  return Math.min(1000 * 2 ** failures, longestMs);
}

/** For tidying that is tried again later, where a failure harms nothing. */
export function ignore(): void {}
