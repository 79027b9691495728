import {
  type Coordinates,
  offsetCoordinates,
} from '@townbell/domain/geo/coordinates';

import {DEMO_TOWN} from '../demoTown';

/** Metres east and south of the town centre. In plan space the street grid is rectangular. */
export type Point = readonly [x: number, y: number];

const GRID_ROTATION_RAD = -0.26;
const SAMPLE_SPACING_M = 10;

/** Maps plan space to ground space, which bends and rotates the grid. The origin stays fixed. */
export function warpPoint([x, y]: Point): Point {
  const bentX = x + 26 * Math.sin(y / 170) - 60 * Math.sin(y / 520);
  const bentY = y + 22 * Math.sin(x / 190) + 55 * Math.sin(x / 610);
  const cosine = Math.cos(GRID_ROTATION_RAD);
  const sine = Math.sin(GRID_ROTATION_RAD);
  return [bentX * cosine - bentY * sine, bentX * sine + bentY * cosine];
}

export function getPointCoordinates(point: Point): Coordinates {
  const [eastM, southM] = warpPoint(point);
  const {lat, lon} = offsetCoordinates(DEMO_TOWN.center, {
    eastM,
    northM: -southM,
  });
  return {lat: Number(lat.toFixed(6)), lon: Number(lon.toFixed(6))};
}

export function getPointDistance(from: Point, to: Point): number {
  return Math.sqrt((to[0] - from[0]) ** 2 + (to[1] - from[1]) ** 2);
}

/** Returns the point at `index`, clamped to the ends of `points`. */
export function getPointAt(points: readonly Point[], index: number): Point {
  const point = points[Math.min(Math.max(index, 0), points.length - 1)];
  if (!point) throw new RangeError('points must not be empty');
  return point;
}

export function findNearestPoint(points: readonly Point[], target: Point) {
  let nearest = {index: 0, distanceM: Infinity};
  points.forEach((point, index) => {
    const distanceM = getPointDistance(point, target);
    if (distanceM < nearest.distanceM) nearest = {index, distanceM};
  });
  return nearest;
}

/** Returns a point relative to the vertex at `index`: `alongM` in the line's direction, `acrossM` to its right. */
export function offsetFromLine(
  line: readonly Point[],
  index: number,
  acrossM: number,
  alongM = 0,
): Point {
  const [x, y] = getPointAt(line, index);
  const previous = getPointAt(line, index - 1);
  const next = getPointAt(line, index + 1);
  const lengthM = getPointDistance(previous, next);
  const directionX = (next[0] - previous[0]) / lengthM;
  const directionY = (next[1] - previous[1]) / lengthM;
  return [
    x + directionX * alongM - directionY * acrossM,
    y + directionY * alongM + directionX * acrossM,
  ];
}

/** Parses the SVG `points` syntax, such as `0,0 120,-40`. */
function parsePoints(text: string): Point[] {
  return text.split(' ').map(pair => {
    const [x = NaN, y = NaN] = pair.split(',').map(Number);
    return [x, y];
  });
}

/** Returns the polyline with a vertex about every SAMPLE_SPACING_M. */
export function sampleLine(vertices: readonly Point[]): Point[] {
  const samples = vertices.slice(1).flatMap((to, index) => {
    const from = getPointAt(vertices, index);
    const length = Math.max(
      1,
      Math.round(getPointDistance(from, to) / SAMPLE_SPACING_M),
    );
    return Array.from({length}, (_, step) =>
      interpolatePoint(from, to, step / length),
    );
  });
  return [...samples, getPointAt(vertices, vertices.length - 1)];
}

function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return [
    from[0] + (to[0] - from[0]) * fraction,
    from[1] + (to[1] - from[1]) * fraction,
  ];
}

/** Rounds the corners of a polyline with Chaikin's algorithm and samples it. The ends stay fixed. */
export function createCurve(controlPoints: string): Point[] {
  let vertices = parsePoints(controlPoints);
  for (let iteration = 0; iteration < 4; iteration++) {
    const source = vertices;
    const cuts = source
      .slice(1)
      .flatMap((to, index) =>
        [0.25, 0.75].map(fraction =>
          interpolatePoint(getPointAt(source, index), to, fraction),
        ),
      );
    vertices = [
      getPointAt(source, 0),
      ...cuts.slice(1, -1),
      getPointAt(source, source.length - 1),
    ];
  }
  return sampleLine(vertices);
}

export function createRectangle(
  left: number,
  top: number,
  right: number,
  bottom: number,
): Point[] {
  return [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
    [left, top],
  ];
}

/** Returns a deterministic pseudo-random number in [0, 1) for two seeds. */
export function getNoise(firstSeed: number, secondSeed: number): number {
  const value =
    Math.sin(firstSeed * 12.9898 + secondSeed * 78.233) * 43_758.5453;
  return value - Math.floor(value);
}

/** Returns the numbers from `start` to `end`, inclusive. */
export function createRange(start: number, end: number, step = 1): number[] {
  return Array.from(
    {length: Math.floor((end - start) / step) + 1},
    (_, index) => start + index * step,
  );
}
