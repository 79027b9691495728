import {
  createCurve,
  createRange,
  getNoise,
  offsetFromLine,
  type Point,
  sampleLine,
} from './planGeometry';
import {
  getRiverDistanceM,
  isInPark,
  isInSettlement,
  MARKET_SQUARE,
  RIVER,
} from './terrain';

export interface Street {
  name: string;
  kind: 'main' | 'road' | 'lane' | 'path';
  points: Point[];
}

const BLOCK_WIDTH_M = 120;
const BLOCK_HEIGHT_M = 100;
const RIVER_PATH_OFFSET_M = 42;
const LANE_NAMES = (
  'Amselweg Gartenstraße Uhlandstraße Birkenweg Schillerstraße Wiesenweg Keplerstraße ' +
  'Ahornweg Gerbergasse Fischergasse Färbergasse Kirchgasse Brunnengasse Torgasse ' +
  'Schulstraße Goethestraße Weberstraße Lerchenweg Mörikestraße Hafnergasse Rosenweg ' +
  'Buchenweg Silcherstraße Sonnenstraße Ulmenweg Kelterstraße Drosselweg Hegelstraße ' +
  'Ziegelweg Erlenweg Parkstraße Jahnstraße Eichenweg Finkenweg Poststraße ' +
  'Schmiedgasse Küfergasse Spitalgasse Salzgasse Klostergasse Hirschgasse Lindenallee ' +
  'Tulpenweg Hauffstraße Bergstraße Werkstraße Feldstraße Holunderweg Quellenweg ' +
  'Daimlerstraße Kornstraße Meisenweg'
).split(' ');

function createStreet(
  name: string,
  kind: Street['kind'],
  controlPoints: string,
): Street {
  return {name, kind, points: createCurve(controlPoints)};
}

function createRiverPath(name: string, acrossM: number): Street {
  return {
    name,
    kind: 'path',
    points: RIVER.map((_, index) => offsetFromLine(RIVER, index, acrossM)),
  };
}

const THROUGH_STREETS: Street[] = [
  createStreet(
    'Hauptstraße',
    'main',
    '-500,-5400 200,-2800 60,-1500 60,-1000 60,1000 60,1400 -400,2600 -200,5400',
  ),
  createStreet(
    'Bahnhofstraße',
    'main',
    '60,-550 700,-550 1500,-550 2400,0 3600,200 5400,900',
  ),
  createStreet(
    'Seestraße',
    'main',
    '60,850 -600,850 -1300,850 -1900,300 -3200,100 -5400,600',
  ),
  createStreet(
    'Mühlweg',
    'road',
    '-1700,-3600 -1700,-1700 -780,-1200 -780,-800 -780,900 -780,1400 -1000,2000 -1900,3600',
  ),
  createStreet(
    'Talstraße',
    'road',
    '780,-550 780,900 780,1200 1500,1600 2000,2600 1900,5400',
  ),
  createStreet(
    'Marktstraße',
    'road',
    '60,150 900,150 1500,150 2000,450 2500,50',
  ),
  createStreet(
    'Schlosssteige',
    'road',
    '540,-550 540,-900 540,-1150 1000,-1250 650,-1450 900,-1600',
  ),
  createStreet(
    'Obstwiesenweg',
    'road',
    '-780,1150 -300,1500 400,1350 780,1050',
  ),
  createStreet(
    'Lindensteg',
    'path',
    '-300,50 -300,400 -420,560 -300,680 -420,850',
  ),
  createStreet(
    'Höhenweg',
    'path',
    '900,-1600 1100,-1900 700,-2150 200,-1900 -400,-2100 -950,-1950 -1250,-1600 -1150,-1100 -1350,-520',
  ),
  createStreet(
    'Weinbergweg',
    'path',
    '900,-1600 1400,-1500 1500,-1100 1900,-800 1800,-100 1900,500 1750,940',
  ),
  createStreet(
    'Seeweg',
    'path',
    '-780,1250 -1100,1150 -1450,1080 -1850,1250 -1800,1700 -1350,1750 -780,1300',
  ),
  createStreet('Gartenweg', 'path', '180,50 240,-60 340,-30 420,-150'),
  createRiverPath('Uferweg', -RIVER_PATH_OFFSET_M),
  createRiverPath('Auenweg', RIVER_PATH_OFFSET_M),
];

function isLaneAllowed(point: Point): boolean {
  return isInSettlement(point) && !isInPark(point);
}

/** Returns the lane along one side of a block, shortened at the river bank. Some are omitted to vary the block size. */
function createLane(name: string, from: Point, to: Point): Street[] {
  const points = sampleLine([from, to]);
  const midpoint: Point = [(from[0] + to[0]) / 2, (from[1] + to[1]) / 2];
  const isOmitted =
    getNoise(...midpoint) < 0.17 && Math.hypot(...midpoint) > 130;
  if (
    isOmitted ||
    !isLaneAllowed(midpoint) ||
    !isInSettlement(from) ||
    !isInSettlement(to)
  )
    return [];
  const dryPoints = points.filter(
    point => getRiverDistanceM(point) > RIVER_PATH_OFFSET_M,
  );
  const touchesJunction =
    dryPoints.includes(points[0] ?? from) !== dryPoints.includes(to);
  const isUsable =
    dryPoints.length === points.length ||
    (touchesJunction && dryPoints.length > 2);
  return isUsable ? [{name, kind: 'lane', points: dryPoints}] : [];
}

function createLanes(): Street[] {
  const rows = createRange(-1250, 1250, BLOCK_HEIGHT_M);
  const getName = (index: number) =>
    LANE_NAMES[index % LANE_NAMES.length] ?? '';
  return createRange(-1500, 1620, BLOCK_WIDTH_M).flatMap((x, columnIndex) =>
    rows.flatMap((y, rowIndex) => [
      ...createLane(getName(columnIndex), [x, y], [x, y + BLOCK_HEIGHT_M]),
      ...createLane(
        getName(rowIndex + rows.length),
        [x, y],
        [x + BLOCK_WIDTH_M, y],
      ),
    ]),
  );
}

function isCoveredByRoad({points}: Street): boolean {
  const [x, y] = points[Math.floor(points.length / 2)] ?? [0, 0];
  return THROUGH_STREETS.some(
    street =>
      street.kind !== 'path' &&
      street.points.some(
        point => Math.abs(point[0] - x) + Math.abs(point[1] - y) < 16,
      ),
  );
}

export const STREETS: Street[] = [
  {name: 'Marktplatz', kind: 'lane', points: MARKET_SQUARE},
  ...THROUGH_STREETS,
  ...createLanes().filter(lane => !isCoveredByRoad(lane)),
];

export function getStreet(name: string): Street {
  const street = STREETS.find(candidate => candidate.name === name);
  if (!street) throw new Error(`name (${name}) must be the name of a street`);
  return street;
}
