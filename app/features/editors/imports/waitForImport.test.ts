import {ApiError} from '../../../services/api/ApiError';
import {MAX_FAILED_POLL_COUNT, waitForImport} from './waitForImport';

const RUN = {
  id: 'run',
  state: {
    status: 'running',
    progress: {phase: 'reading', completedCount: 1, totalCount: 2},
  },
} as const;
const OUTCOME = {
  status: 'failed',
  error: {code: 'file_empty', params: {}, reason: ''},
};
const UNREACHABLE_ERROR = new ApiError('unreachable', 'no network');

async function settleImport(get: jest.Mock) {
  const settlement = waitForImport({get}, RUN, jest.fn()).catch(
    (error: unknown) => error,
  );
  await jest.runAllTimersAsync();
  return settlement;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('continues after a failed poll', async () => {
  const get = jest
    .fn()
    .mockRejectedValueOnce(UNREACHABLE_ERROR)
    .mockResolvedValue({state: OUTCOME});

  expect(await settleImport(get)).toEqual(OUTCOME);
});

it('rejects when the server stays unreachable', async () => {
  const get = jest.fn().mockRejectedValue(UNREACHABLE_ERROR);

  expect(await settleImport(get)).toBe(UNREACHABLE_ERROR);
  expect(get).toHaveBeenCalledTimes(MAX_FAILED_POLL_COUNT);
});

it('rejects without a retry when the server refuses', async () => {
  const get = jest
    .fn()
    .mockRejectedValue(new ApiError('unauthorized', 'expired'));

  await settleImport(get);

  expect(get).toHaveBeenCalledTimes(1);
});
