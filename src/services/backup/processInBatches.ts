import type {ProgressListener} from '@domain/backup/progress';
import {splitIntoBatches} from '@domain/splitIntoBatches';

const BATCH_SIZE = 2000;

/** React Native runs `setImmediate` as a microtask, so only a timer lets the screen render. */
function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

export async function processInBatches<Item>(
  items: readonly Item[],
  processBatch: (batch: Item[]) => void | Promise<void>,
  onProgress?: ProgressListener,
): Promise<void> {
  let processedCount = 0;
  for (const batch of splitIntoBatches(items, BATCH_SIZE)) {
    if (processedCount > 0) {
      await yieldToEventLoop();
    }
    await processBatch(batch);
    processedCount += batch.length;
    onProgress?.(processedCount / items.length);
  }
}
