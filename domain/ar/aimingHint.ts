import {RADIANS_PER_DEGREE} from '../geo/coordinates';
import type {CameraDirection} from './cameraDirection';
import {getBearingDifferenceDeg} from './projection';

export const AIMING_HINTS = ['holdUpright', 'turnLeft', 'turnRight'] as const;
/** At this pitch the horizon has left the view. */
const MAX_PITCH_DEG = 40;

export type AimingHint = (typeof AIMING_HINTS)[number];

/** Returns the shortest way to bring one of `bearingsDeg` into view, or null when one is in view or there are none. */
export function getAimingHint(
  bearingsDeg: readonly number[],
  {headingDeg, pitchDeg}: CameraDirection,
  view: {width: number; focalLength: number},
): AimingHint | null {
  'worklet';
  if (bearingsDeg.length === 0) return null;
  if (Math.abs(pitchDeg) > MAX_PITCH_DEG) return 'holdUpright';
  let smallestTurnDeg = Infinity;
  for (const bearingDeg of bearingsDeg) {
    const turnDeg = getBearingDifferenceDeg(headingDeg, bearingDeg);
    if (Math.abs(turnDeg) < Math.abs(smallestTurnDeg))
      smallestTurnDeg = turnDeg;
  }
  const halfFovDeg =
    Math.atan(view.width / 2 / view.focalLength) / RADIANS_PER_DEGREE;
  if (Math.abs(smallestTurnDeg) <= halfFovDeg) return null;
  return smallestTurnDeg < 0 ? 'turnLeft' : 'turnRight';
}
