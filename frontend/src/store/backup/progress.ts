/** Hears how much is done, from 0 to 1. It may pause the work, or stop it by throwing. */
export type OnProgress = (done: number) => Promise<void> | void;

export async function eachWithProgress<Item>(
  items: readonly Item[],
  onProgress: OnProgress | undefined,
  work: (item: Item) => Promise<void>,
): Promise<void> {
  for (const [index, item] of items.entries()) {
    await onProgress?.(index / items.length);
    await work(item);
  }
  await onProgress?.(1);
}
