import {
  createCurve,
  createRange,
  createRectangle,
  findNearestPoint,
  getPointDistance,
  type Point,
  sampleLine,
} from './planGeometry';

/** A circle with an irregular edge. */
export interface Region {
  center: Point;
  radiusM: number;
}

export const PLAN_EXTENT_M = 5400;

export const RIVER = createCurve(
  '-5400,-1500 -3600,-1500 -2700,-800 -1900,-1000 -1300,-420 -700,-260 -420,170 0,290 520,300 900,760 1500,1050 2300,850 3200,1700 5400,1900',
);
export const RAILWAY = createCurve(
  '-5400,-2600 -2400,-1700 -1200,-700 0,-700 1400,-700 2600,-300 5400,-500',
);

export const SETTLEMENTS: Region[] = [
  {center: [0, 0], radiusM: 1150},
  {center: [-1000, 500], radiusM: 480},
  {center: [1150, -250], radiusM: 480},
];
export const LAKE: Region = {center: [-1500, 1400], radiusM: 210};
export const FORESTS: Region[] = [
  {center: [1000, -1850], radiusM: 720},
  {center: [-950, -1900], radiusM: 520},
  {center: [2500, -1500], radiusM: 650},
  {center: [-2400, 1100], radiusM: 620},
  {center: [700, 2200], radiusM: 640},
  {center: [-2900, -2900], radiusM: 800},
  {center: [3100, 3000], radiusM: 800},
];

export const MARKET_SQUARE = sampleLine(createRectangle(-60, -50, 60, 50));

export const PARKS = [
  {name: 'Stadtgarten', left: 180, top: -150, right: 420, bottom: 50},
  {name: 'Kirchgarten', left: -180, top: -450, right: -60, bottom: -250},
  {name: 'Lindenpark', left: -540, top: 450, right: -180, bottom: 750},
  {name: 'Friedhof', left: -660, top: -650, right: -420, bottom: -450},
  {name: 'Sportpark', left: 300, top: 650, right: 540, bottom: 950},
  {name: 'Rosengarten', left: 900, top: -150, right: 1140, bottom: 150},
];

const HILLS = [
  {center: [900, -1700], radiusM: 850, heightM: 150},
  {center: [-950, -1900], radiusM: 650, heightM: 95},
  {center: [700, 2200], radiusM: 800, heightM: 110},
  {center: [-2400, 1100], radiusM: 750, heightM: 70},
] as const;

function getEdgeRadiusM({center, radiusM}: Region, angleRad: number): number {
  return (
    radiusM *
    (1 +
      0.13 * Math.sin(3 * angleRad + center[0]) +
      0.07 * Math.sin(5 * angleRad + center[1]))
  );
}

export function isInRegion(point: Point, region: Region): boolean {
  const angleRad = Math.atan2(
    point[1] - region.center[1],
    point[0] - region.center[0],
  );
  return (
    getPointDistance(point, region.center) < getEdgeRadiusM(region, angleRad)
  );
}

export function getRegionOutline(region: Region): Point[] {
  return createRange(0, 2 * Math.PI, Math.PI / 60).map(angleRad => {
    const radiusM = getEdgeRadiusM(region, angleRad);
    return [
      region.center[0] + radiusM * Math.cos(angleRad),
      region.center[1] + radiusM * Math.sin(angleRad),
    ];
  });
}

export function isInSettlement(point: Point): boolean {
  return SETTLEMENTS.some(region => isInRegion(point, region));
}

export function isInPark([x, y]: Point): boolean {
  return PARKS.some(
    ({left, top, right, bottom}) =>
      x > left && x < right && y > top && y < bottom,
  );
}

export function getRiverDistanceM(point: Point): number {
  return findNearestPoint(RIVER, point).distanceM;
}

export function getElevationM(point: Point): number {
  const valleyM = 362 - point[0] * 0.003;
  return HILLS.reduce(
    (elevationM, {center, radiusM, heightM}) =>
      elevationM +
      heightM * Math.exp(-((getPointDistance(point, center) / radiusM) ** 2)),
    valleyM,
  );
}
