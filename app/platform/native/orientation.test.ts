import {DeviceMotion, type DeviceMotionMeasurement} from 'expo-sensors';

import {orientation} from './orientation';
import {setPlatform} from './testing/setPlatform';

jest.mock('expo-sensors', () => ({
  DeviceMotion: {addListener: jest.fn(), setUpdateInterval: jest.fn()},
}));

function collectRotations(measurement: object) {
  const listener = jest.fn();
  orientation.watchRotation(listener);
  jest
    .mocked(DeviceMotion.addListener)
    .mock.lastCall![0](measurement as DeviceMotionMeasurement);
  return listener.mock.calls.flat();
}

it.each([
  ['android', 0],
  ['ios', -Math.PI / 2],
] as const)(
  'reports alpha 0 for an upright %s phone that faces north',
  (os, alpha) => {
    setPlatform(os);

    const rotations = collectRotations({
      rotation: {alpha, beta: Math.PI / 2, gamma: 0},
    });

    expect(rotations).toEqual([{alpha: 0, beta: Math.PI / 2, gamma: 0}]);
  },
);

it('skips a measurement without a rotation', () => {
  expect(collectRotations({})).toEqual([]);
});
