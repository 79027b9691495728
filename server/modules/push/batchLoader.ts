interface PendingLoad<Request, Result> {
  request: Request;
  resolve: (result: Result | undefined) => void;
  reject: (error: unknown) => void;
}

/**
 * Returns a function that loads one result. At most one `loadBatch` call runs at a time, and the requests that arrive
 * meanwhile share the next one, so no result is older than its request. `loadBatch` keys its results by request index.
 */
export function createBatchLoader<Request, Result>(
  loadBatch: (requests: Request[]) => Promise<Map<number, Result>>,
): (request: Request) => Promise<Result | undefined> {
  const pendingLoads: PendingLoad<Request, Result>[] = [];
  let isLoading = false;

  async function loadPendingBatches(): Promise<void> {
    while (pendingLoads.length > 0) {
      const loads = pendingLoads.splice(0);
      try {
        const results = await loadBatch(loads.map(load => load.request));
        loads.forEach((load, index) => load.resolve(results.get(index)));
      } catch (error) {
        for (const load of loads) load.reject(error);
      }
    }
    isLoading = false;
  }

  return request =>
    new Promise((resolve, reject) => {
      pendingLoads.push({request, resolve, reject});
      if (isLoading) return;
      isLoading = true;
      setImmediate(() => void loadPendingBatches());
    });
}
