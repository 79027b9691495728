import {createFakeConnectivity} from '../../../dev/platform/fakeConnectivity';
import {
  getPollDelayMs,
  MAX_POLL_DELAY_MS,
  MIN_POLL_DELAY_MS,
  startPollLoop,
} from './pollLoop';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('doubles the delay with each failure', () => {
  expect(
    [0, 1, 2, 3].map(failureCount => getPollDelayMs(failureCount, 1)),
  ).toEqual([1000, 2000, 4000, 8000]);
});

it('limits the delay after any number of failures', () => {
  expect(getPollDelayMs(5000, 1)).toBe(MAX_POLL_DELAY_MS);
});

it('backs off while polls fail', async () => {
  const poll = jest.fn().mockRejectedValue(new Error('unreachable'));
  const stop = startPollLoop(createFakeConnectivity(), poll);

  await jest.advanceTimersByTimeAsync(30 * MIN_POLL_DELAY_MS);
  stop();

  expect([5, 6]).toContain(poll.mock.calls.length);
});

it('polls at once when the network returns', () => {
  const connectivity = createFakeConnectivity(false);
  const poll = jest.fn().mockResolvedValue(undefined);
  const stop = startPollLoop(connectivity, poll);

  connectivity.setConnected(true);
  stop();

  expect(poll).toHaveBeenCalledTimes(1);
});

it('aborts the pending poll and starts no other when stopped', async () => {
  const poll = jest.fn().mockResolvedValue(undefined);

  startPollLoop(createFakeConnectivity(), poll)();
  await jest.advanceTimersByTimeAsync(MAX_POLL_DELAY_MS);

  expect(poll.mock.calls.map(([signal]) => signal.aborted)).toEqual([true]);
});
