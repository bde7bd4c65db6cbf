export type RunExclusive = <Result>(task: () => Promise<Result>) => Promise<Result>;
export type RunCoalesced<Item> = (
  item: Item,
  task: (items: Item[]) => Promise<void>,
) => Promise<void>;

/** Runs tasks one at a time, in call order. A task must not await another task of the same mutex. */
export function createMutex(): RunExclusive {
  let previousTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = previousTask.then(task);
    previousTask = result.catch(() => undefined);
    return result;
  };
}

/**
 * Runs one task at a time and merges the calls that arrive meanwhile into one further run, which
 * receives the items of all of them. Each call resolves after a run that started later than the call.
 */
export function createCoalescer<Item>(): RunCoalesced<Item> {
  const runExclusive = createMutex();
  const waitingItems: Item[] = [];
  let nextRun: Promise<void> | null = null;
  return (item, task) => {
    waitingItems.push(item);
    nextRun ??= runExclusive(() => {
      nextRun = null;
      return task(waitingItems.splice(0));
    });
    return nextRun;
  };
}
