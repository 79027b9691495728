import {RADIANS_PER_DEGREE} from '@townbell/domain/geo/coordinates';

import type {
  DeviceRotation,
  OrientationService,
} from '../../app/platform/sensors';
import {createEmitter} from '../../app/services/emitter';

export interface FakeOrientation extends OrientationService {
  setAvailable(isAvailable: boolean): void;
  setRotation(rotation: DeviceRotation): void;
  /** Points the rear camera of an upright phone at a magnetic heading, `pitchDeg` above the horizon. */
  setHeading(headingDeg: number, pitchDeg?: number): void;
  getWatchCount(): number;
}

function getUprightRotation(headingDeg: number, pitchDeg = 0): DeviceRotation {
  return {
    alpha: -headingDeg * RADIANS_PER_DEGREE,
    beta: (90 + pitchDeg) * RADIANS_PER_DEGREE,
    gamma: 0,
  };
}

/** The phone starts upright, facing north. A watch reports the current rotation and each change. */
export function createFakeOrientation(): FakeOrientation {
  const rotations = createEmitter<DeviceRotation>();
  let rotation = getUprightRotation(0);
  let isAvailable = true;

  function setRotation(nextRotation: DeviceRotation): void {
    rotation = nextRotation;
    if (isAvailable) rotations.emit(rotation);
  }

  return {
    isAvailable: () => Promise.resolve(isAvailable),
    watchRotation(listener) {
      if (isAvailable) listener(rotation);
      return rotations.subscribe(listener);
    },
    setAvailable(nextIsAvailable) {
      isAvailable = nextIsAvailable;
    },
    setRotation,
    setHeading: (headingDeg, pitchDeg) =>
      setRotation(getUprightRotation(headingDeg, pitchDeg)),
    getWatchCount: rotations.getListenerCount,
  };
}
