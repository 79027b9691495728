/** Small enough that processing one batch does not delay other requests noticeably. */
const BATCH_SIZE = 250;

export function splitIntoBatches<Item>(items: readonly Item[]): Item[][] {
  return Array.from(
    {length: Math.ceil(items.length / BATCH_SIZE)},
    (_, index) => items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}
