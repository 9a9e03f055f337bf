/** Awaited between batches of work. It lets the screen update, and rejects after a cancellation. */
export type YieldControl = () => Promise<void>;

/** About 10 ms of work without a JIT. */
const BATCH_SIZE = 400;

export async function forEachInBatches<Element>(
  elements: readonly Element[],
  yieldControl: YieldControl,
  handleElement: (element: Element) => void,
): Promise<void> {
  for (let startIndex = 0; startIndex < elements.length; startIndex += BATCH_SIZE) {
    for (const element of elements.slice(startIndex, startIndex + BATCH_SIZE))
      handleElement(element);
    await yieldControl();
  }
}
