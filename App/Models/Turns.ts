export type InTurn = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks one after another. A task that fails does not hold up the next. */
export function takingTurns(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return task => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}
