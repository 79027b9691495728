export const COMPASS_POINTS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;

type CompassPoint = (typeof COMPASS_POINTS)[number];

/** `bearingDeg` is in [0, 360). */
export function getCompassPoint(bearingDeg: number): CompassPoint {
  'worklet';
  return COMPASS_POINTS[Math.round(bearingDeg / 45)] ?? 'north';
}
