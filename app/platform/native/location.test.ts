import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';

import {createLocationService, RESTART_DELAY_MS} from './location';
import {setPlatform} from './testing/setPlatform';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
  watchPosition: jest.fn(),
  clearWatch: jest.fn(),
}));

const watchPosition = jest.mocked(Geolocation.watchPosition);
const buildResponse = (latitude: number) =>
  ({coords: {latitude, longitude: 9, accuracy: 5}}) as GeolocationResponse;
const emitPosition = (latitude: number) =>
  watchPosition.mock.lastCall![0](buildResponse(latitude));
const emitError = () =>
  watchPosition.mock.lastCall![1]!({} as GeolocationError);
const getAccuracyOptions = () =>
  watchPosition.mock.calls.map(call => call[2]!.enableHighAccuracy);

function startWatcher(service = createLocationService()) {
  const onPosition = jest.fn();
  const onError = jest.fn();
  return {
    service,
    onPosition,
    onError,
    stop: service.watchPosition(onPosition, onError),
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

it('shares one system watch between watchers', () => {
  startWatcher(startWatcher().service);

  expect(watchPosition).toHaveBeenCalledTimes(1);
});

it('gives a later watcher the current position at once', () => {
  const {service} = startWatcher();
  emitPosition(47);

  expect(startWatcher(service).onPosition).toHaveBeenCalledWith({
    lat: 47,
    lon: 9,
    accuracyM: 5,
  });
});

it('clears the system watch only after the last watcher stops', () => {
  const first = startWatcher();
  const second = startWatcher(first.service);

  first.stop();
  expect(Geolocation.clearWatch).not.toHaveBeenCalled();
  second.stop();
  expect(Geolocation.clearWatch).toHaveBeenCalledTimes(1);
});

it('falls back to low accuracy on Android without reporting an error', () => {
  setPlatform('android');
  const {onError} = startWatcher();

  emitError();

  expect(getAccuracyOptions()).toEqual([true, false]);
  expect(onError).not.toHaveBeenCalled();
});

it('reports an error and restarts the watch after a delay', () => {
  const {onError} = startWatcher();

  emitError();
  jest.advanceTimersByTime(RESTART_DELAY_MS);

  expect(onError).toHaveBeenCalledTimes(1);
  expect(getAccuracyOptions()).toEqual([true, true]);
});

it('does not restart a failed watch after the last watcher stops', () => {
  const {stop} = startWatcher();
  emitError();

  stop();
  jest.advanceTimersByTime(RESTART_DELAY_MS);

  expect(watchPosition).toHaveBeenCalledTimes(1);
});

it('ignores a network position that arrives after a GPS position', () => {
  setPlatform('android');
  const {onPosition} = startWatcher();
  emitPosition(47);

  jest
    .mocked(Geolocation.getCurrentPosition)
    .mock.lastCall![0](buildResponse(48));

  expect(onPosition).toHaveBeenCalledTimes(1);
});
