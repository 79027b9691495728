import {RADIANS_PER_DEGREE} from '../geo/coordinates';
import type {CameraDirection} from './cameraDirection';

// The worklets run on the phone's UI thread at each frame. Offsets are in points from the centre of the view. They
// assume a level phone: labels do not turn with its roll.

/** The camera reports no field of view. This is the ratio of a 26 mm lens that fills a portrait view. */
const FOCAL_LENGTH_PER_VIEW_HEIGHT = 0.75;
/** Beyond this angle from the camera's axis, a label is outside any portrait view. */
const MAX_VIEW_ANGLE_DEG = 50;
export const OFFSCREEN_OFFSET = 10_000;

export function getFocalLength(viewHeight: number): number {
  return viewHeight * FOCAL_LENGTH_PER_VIEW_HEIGHT;
}

/** Returns the shorter turn from one bearing to another, in [-180, 180). Clockwise is positive. */
export function getBearingDifferenceDeg(
  fromDeg: number,
  toDeg: number,
): number {
  'worklet';
  return ((toDeg - fromDeg + 540) % 360) - 180;
}

/** Returns the horizontal offset of the point on the horizon at `bearingDeg`. */
export function projectBearing(
  bearingDeg: number,
  {headingDeg, pitchDeg}: CameraDirection,
  focalLength: number,
): number {
  'worklet';
  const angleDeg = getBearingDifferenceDeg(headingDeg, bearingDeg);
  if (Math.max(Math.abs(angleDeg), Math.abs(pitchDeg)) > MAX_VIEW_ANGLE_DEG)
    return OFFSCREEN_OFFSET;
  return (
    (focalLength * Math.tan(angleDeg * RADIANS_PER_DEGREE)) /
    Math.cos(pitchDeg * RADIANS_PER_DEGREE)
  );
}

/** Returns the vertical offset of the horizon, which increases with `pitchDeg`. */
export function projectHorizon(pitchDeg: number, focalLength: number): number {
  'worklet';
  if (Math.abs(pitchDeg) > MAX_VIEW_ANGLE_DEG) return OFFSCREEN_OFFSET;
  return focalLength * Math.tan(pitchDeg * RADIANS_PER_DEGREE);
}
