import {
  getNoise,
  getPointAt,
  createRectangle,
  type Point,
  sampleLine,
  warpPoint,
} from './planGeometry';
import {createLandCover} from './landCover';
import {STREETS} from './streets';
import {
  FORESTS,
  getRegionOutline,
  LAKE,
  MARKET_SQUARE,
  PARKS,
  RAILWAY,
  RIVER,
  SETTLEMENTS,
} from './terrain';

/** A feature in ground space, with the bounds that decide which tiles draw it. */
export interface Shape {
  points: Point[];
  left: number;
  top: number;
  right: number;
  bottom: number;
  /** Selects one of a style's colours. */
  noise: number;
}

export interface Label extends Shape {
  text: string;
  minZoom: number;
  kind: 'street' | 'park' | 'water' | 'town';
}

function createShape(planPoints: readonly Point[]): Shape {
  const points = planPoints.map(warpPoint);
  const xs = points.map(([x]) => x);
  const ys = points.map(([, y]) => y);
  return {
    points,
    left: Math.min(...xs),
    top: Math.min(...ys),
    right: Math.max(...xs),
    bottom: Math.max(...ys),
    noise: getNoise(...getPointAt(points, 0)),
  };
}

/** Two `points` give the label's direction; with one it is horizontal. */
function createLabel(
  text: string,
  kind: Label['kind'],
  minZoom: number,
  points: Point[],
): Label {
  return {...createShape(points), text, kind, minZoom};
}

function createLineLabels(
  text: string,
  kind: Label['kind'],
  minZoom: number,
  line: Point[],
  interval: number,
): Label[] {
  return line.flatMap((_, index) =>
    index % interval === Math.floor(interval / 2) && index + 3 < line.length
      ? [
          createLabel(text, kind, minZoom, [
            getPointAt(line, index - 2),
            getPointAt(line, index + 2),
          ]),
        ]
      : [],
  );
}

function createLabels(): Label[] {
  const streetLabels = STREETS.slice(1).flatMap(({name, kind, points}) => {
    if (kind !== 'lane')
      return createLineLabels(
        name,
        'street',
        kind === 'main' ? 15 : 16,
        points,
        67,
      );
    const isLabelled =
      points.length > 10 &&
      getNoise(...getPointAt(points, 3)) < 0.3 &&
      Math.hypot(...getPointAt(points, 5)) > 80;
    return isLabelled
      ? createLineLabels(name, 'street', 16, points, points.length)
      : [];
  });
  return [
    ...streetLabels,
    ...createLineLabels('Linde', 'water', 15, RIVER, 90),
    ...PARKS.map(({name, left, top, right, bottom}) =>
      createLabel(name, 'park', 15, [[(left + right) / 2, (top + bottom) / 2]]),
    ),
    createLabel('Marktplatz', 'street', 16, [[0, 0]]),
    createLabel('Schlosswald', 'park', 13, [[1250, -2050]]),
    createLabel('Lindensee', 'water', 14, [LAKE.center]),
    createLabel('Lindenbrück', 'town', 10, [[0, -120]]),
  ];
}

export function createMapShapes() {
  const {buildings, trees, fields} = createLandCover();
  const getStreetShapes = (kind: string) =>
    STREETS.filter(street => street.kind === kind).map(({points}) =>
      createShape(points),
    );
  return {
    fields: fields.map(createShape),
    settlements: SETTLEMENTS.map(getRegionOutline).map(createShape),
    forests: FORESTS.map(getRegionOutline).map(createShape),
    parks: PARKS.map(({left, top, right, bottom}) =>
      createShape(sampleLine(createRectangle(left, top, right, bottom))),
    ),
    lakes: [createShape(getRegionOutline(LAKE))],
    rivers: [createShape(RIVER)],
    railways: [createShape(RAILWAY)],
    squares: [createShape(MARKET_SQUARE)],
    paths: getStreetShapes('path'),
    lanes: getStreetShapes('lane'),
    roads: getStreetShapes('road'),
    mainStreets: getStreetShapes('main'),
    buildings: buildings.map(createShape),
    trees: trees.map(point => createShape([point])),
    labels: createLabels(),
  };
}

export type MapShapes = ReturnType<typeof createMapShapes>;
