import { UserError } from './errors';

const SLICE_DURATION_MS = 40;

/** Lets the screen draw and take input. Then throws if signal, an optional AbortSignal, is aborted. */
export const yieldToEvents = async signal => {
  await new Promise(resolve => setTimeout(resolve, 0));
  if (signal?.aborted) {
    throw new UserError('Canceled');
  }
};

/**
 * Calls processItem for each of items, and yields to events every SLICE_DURATION_MS. onProgress
 * receives the processed fraction.
 */
export const processInSlices = async (
  items,
  processItem,
  { signal, onProgress } = {},
) => {
  let index = 0;
  while (index < items.length) {
    onProgress?.(index / items.length);
    await yieldToEvents(signal);
    const deadline = Date.now() + SLICE_DURATION_MS;
    do {
      processItem(items[index]);
      index += 1;
    } while (index < items.length && Date.now() < deadline);
  }
};
