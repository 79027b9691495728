import {expect, it, vi} from 'vitest';

import {createBatchLoader} from './batchLoader';

async function doubleAll(numbers) {
  return new Map(numbers.map((number, index) => [index, number * 2]));
}

it('answers simultaneous requests with one batch', async () => {
  const loadBatch = vi.fn(doubleAll);
  const load = createBatchLoader(loadBatch);

  const results = await Promise.all([1, 2, 3].map(load));

  expect(results).toEqual([2, 4, 6]);
  expect(loadBatch).toHaveBeenCalledOnce();
});

it('loads again after a failed batch', async () => {
  const load = createBatchLoader(
    vi.fn(doubleAll).mockRejectedValueOnce(new Error('connection lost')),
  );
  await expect(load(1)).rejects.toThrow('connection lost');

  expect(await load(2)).toBe(4);
});
