import { setImmediate } from 'node:timers/promises';

const BATCH_SIZE = 1000;

/** As `forEach`, but yields to the event loop between batches. */
export async function iterateInBatches<Item>(
  items: Item[],
  callback: (item: Item) => void,
): Promise<void> {
  for (let index = 0; index < items.length; index += BATCH_SIZE) {
    items.slice(index, index + BATCH_SIZE).forEach(callback);
    await setImmediate();
  }
}
