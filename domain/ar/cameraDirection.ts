import {RADIANS_PER_DEGREE} from '../geo/coordinates';

/** Z-X'-Y'' Euler angles in radians, in the W3C device orientation convention, relative to magnetic north. */
export interface DeviceRotation {
  alpha: number;
  beta: number;
  gamma: number;
}

/** The direction of the rear camera, relative to magnetic north. */
interface CameraVector {
  east: number;
  north: number;
  up: number;
}

export interface CameraDirection {
  /** Clockwise from true north, in [0, 360). */
  headingDeg: number;
  /** Positive above the horizon. */
  pitchDeg: number;
}

/** Alpha alone is not a heading: on an upright phone it is interchangeable with gamma. */
export function getCameraVector({
  alpha,
  beta,
  gamma,
}: DeviceRotation): CameraVector {
  const tilt = Math.sin(beta) * Math.cos(gamma);
  return {
    east: -Math.cos(alpha) * Math.sin(gamma) - Math.sin(alpha) * tilt,
    north: -Math.sin(alpha) * Math.sin(gamma) + Math.cos(alpha) * tilt,
    up: -Math.cos(beta) * Math.cos(gamma),
  };
}

export function getCameraDirection(
  {east, north, up}: CameraVector,
  magneticDeclinationDeg: number,
): CameraDirection {
  'worklet';
  return {
    headingDeg:
      (Math.atan2(east, north) / RADIANS_PER_DEGREE +
        magneticDeclinationDeg +
        360) %
      360,
    pitchDeg: Math.atan2(up, Math.hypot(east, north)) / RADIANS_PER_DEGREE,
  };
}
