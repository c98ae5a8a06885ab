/**
 * Runs `save` one at a time. A call resolves with the first run that begins after it, so a
 * thousand changes made together cost one or two syncs.
 */
export function groupCommit(save: () => Promise<void>): () => Promise<void> {
  let previous: Promise<unknown> = Promise.resolve();
  let next: Promise<void> | undefined;
  return () => {
    if (next) return next;
    next = previous.then(() => {
      next = undefined;
      return save();
    });
    previous = next.catch(() => {});
    return next;
  };
}
