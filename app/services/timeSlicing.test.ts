import {createFakeLifecycle} from '../../dev/platform/fakeLifecycle';
import {mapInTimeSlices} from './timeSlicing';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startSlowMapping(lifecycle) {
  const transform = jest.fn(value => {
    jest.advanceTimersByTime(5);
    return value * 2;
  });
  return {
    transform,
    results: mapInTimeSlices([1, 2, 3, 4, 5], transform, lifecycle),
  };
}

it('yields to the event loop when a slice is used up', async () => {
  const {transform, results} = startSlowMapping(createFakeLifecycle());
  expect(transform).toHaveBeenCalledTimes(2);

  await jest.runAllTimersAsync();

  expect(await results).toEqual([2, 4, 6, 8, 10]);
});

it('finishes without timers when the app moves to the background', async () => {
  const lifecycle = createFakeLifecycle();
  const {results} = startSlowMapping(lifecycle);

  lifecycle.setForeground(false);

  expect(await results).toEqual([2, 4, 6, 8, 10]);
});
