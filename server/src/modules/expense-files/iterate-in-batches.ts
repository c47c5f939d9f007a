import { setImmediate } from 'node:timers/promises';

export const BATCH_SIZE = 1000;

/** Yields to the event loop between batches, so that a large file does not delay other requests. */
export async function* iterateInBatches<Item>(items: Item[]): AsyncGenerator<Item[]> {
  for (let index = 0; index < items.length; index += BATCH_SIZE) {
    yield items.slice(index, index + BATCH_SIZE);
    await setImmediate();
  }
}
