export type InTurn = <T>(task: () => Promise<T>) => Promise<T>;

/** Returns a function that runs tasks one after another. A failure reaches only its own caller. */
export function takeTurns(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}
