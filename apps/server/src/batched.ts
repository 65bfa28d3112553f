import { setImmediate } from 'node:timers/promises';

/**
 * Gathers the calls that arrive while one batch runs into the next, so that many writers share one
 * wait for the disk. A call always joins a batch that starts after it.
 */
export function batched<Item, Result>(
  run: (items: Item[]) => Promise<Result>,
): (item: Item) => Promise<Result> {
  let waiting: { items: Item[]; result: Promise<Result> } | undefined;
  let previous: Promise<unknown> = Promise.resolve();

  return (item) => {
    if (!waiting) {
      const items: Item[] = [];
      const result = previous.then(async () => {
        await setImmediate();
        waiting = undefined;
        return run(items);
      });
      waiting = { items, result };
      previous = Promise.allSettled([result]);
    }
    waiting.items.push(item);
    return waiting.result;
  };
}
