/** Never runs the task twice at once. Calls made during a run share one more run after it. */
export function coalesce(task: () => Promise<void>): () => Promise<void> {
  let last: Promise<unknown> = Promise.resolve();
  let next: Promise<void> | undefined;
  return () => {
    if (!next) {
      next = last.then(() => {
        next = undefined;
        return task();
      });
      last = next.catch(() => undefined);
    }
    return next;
  };
}
