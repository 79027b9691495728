import {expect, it} from 'vitest';

import {getRetryDelayMs} from './retryDelay';

it('waits 1, 5 and 15 minutes after the first three failures', () => {
  expect([1, 2, 3].map(getRetryDelayMs)).toEqual([60_000, 300_000, 900_000]);
});

it('returns null after the fourth failure', () => {
  expect(getRetryDelayMs(4)).toBeNull();
});
