/**
 * Runs `work` one at a time. A call resolves with the first run that begins after it, so any number
 * of calls during one run cost one more.
 */
export function coalesce(work: () => Promise<void>): () => Promise<void> {
  let previous: Promise<unknown> = Promise.resolve();
  let next: Promise<void> | undefined;
  return () => {
    if (next) return next;
    next = previous.then(() => {
      next = undefined;
      return work();
    });
    previous = next.catch(() => {});
    return next;
  };
}
