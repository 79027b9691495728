import type {AppLifecycle} from '../platform/device';

/** Half of a frame at 60 Hz. */
const SLICE_DURATION_MS = 8;

/** JavaScript timers stop in the background, so a lifecycle change also ends the wait. */
function yieldToEventLoop(lifecycle: AppLifecycle): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(resume, 0);
    const unsubscribe = lifecycle.subscribe(resume);
    function resume(): void {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
  });
}

/** Maps `items` in short time slices, between which a visible app renders and handles touches. */
export async function mapInTimeSlices<Item, Result>(
  items: readonly Item[],
  transform: (item: Item) => Result,
  lifecycle: AppLifecycle,
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceEndMs = performance.now() + SLICE_DURATION_MS;
  for (const item of items) {
    results.push(transform(item));
    if (performance.now() < sliceEndMs) continue;
    if (lifecycle.isForeground()) await yieldToEventLoop(lifecycle);
    sliceEndMs = performance.now() + SLICE_DURATION_MS;
  }
  return results;
}
