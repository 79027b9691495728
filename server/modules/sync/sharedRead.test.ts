import {setImmediate} from 'node:timers/promises';

import {expect, it, vi} from 'vitest';

import {createSharedRead} from './sharedRead';

it('reads once for simultaneous calls', async () => {
  const read = vi.fn().mockResolvedValue('value');
  const readShared = createSharedRead(read);

  const values = await Promise.all([readShared(), readShared()]);

  expect(values).toEqual(['value', 'value']);
  expect(read).toHaveBeenCalledOnce();
});

it('neither joins nor waits for a read that has already started', async () => {
  const read = vi
    .fn()
    .mockReturnValueOnce(new Promise(() => undefined))
    .mockResolvedValueOnce('new value');
  const readShared = createSharedRead(read);
  void readShared();
  await setImmediate();

  await expect(readShared()).resolves.toBe('new value');
});

it('reads again after a failure', async () => {
  const read = vi
    .fn()
    .mockRejectedValueOnce(new Error('Connection lost'))
    .mockResolvedValueOnce('value');
  const readShared = createSharedRead(read);
  await expect(readShared()).rejects.toThrow('Connection lost');

  await expect(readShared()).resolves.toBe('value');
});
