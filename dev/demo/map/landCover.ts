import {
  createRange,
  createRectangle,
  getNoise,
  offsetFromLine,
  type Point,
  sampleLine,
} from './planGeometry';
import {STREETS} from './streets';
import {
  FORESTS,
  isInPark,
  isInRegion,
  isInSettlement,
  PLAN_EXTENT_M,
  RAILWAY,
  RIVER,
} from './terrain';

const CELL_SIZE_M = 3;
const OLD_TOWN_RADIUS_M = 480;
const LANDMARKS = [
  createRectangle(-150, -300, -85, -275),
  createRectangle(870, -1665, 935, -1620),
  createRectangle(385, -690, 470, -668),
];

/** A raster of the ground that is already in use, which keeps buildings and trees off streets and each other. */
class OccupancyGrid {
  private readonly cells = new Set<number>();

  occupy([x, y]: Point, radiusM: number): void {
    for (let offsetX = -radiusM; offsetX <= radiusM; offsetX += CELL_SIZE_M) {
      for (let offsetY = -radiusM; offsetY <= radiusM; offsetY += CELL_SIZE_M) {
        if (offsetX ** 2 + offsetY ** 2 <= radiusM ** 2 + 9)
          this.cells.add(this.getKey([x + offsetX, y + offsetY]));
      }
    }
  }

  isFree(point: Point): boolean {
    return !this.cells.has(this.getKey(point));
  }

  private getKey([x, y]: Point): number {
    return Math.round(x / CELL_SIZE_M) * 10_000 + Math.round(y / CELL_SIZE_M);
  }
}

function createOccupancyGrid(): OccupancyGrid {
  const grid = new OccupancyGrid();
  const isNearTown = (point: Point) => Math.hypot(...point) < 2600;
  for (const {kind, points} of STREETS) {
    for (const point of points.filter(isNearTown))
      grid.occupy(point, kind === 'main' ? 9 : 6);
  }
  for (const point of RAILWAY.filter(isNearTown)) grid.occupy(point, 12);
  for (const point of RIVER.filter(isNearTown)) grid.occupy(point, 27);
  for (const point of LANDMARKS.flatMap(sampleLine)) grid.occupy(point, 21);
  for (const x of [-25, 0, 25]) grid.occupy([x, 0], 42);
  return grid;
}

function createBuildings(grid: OccupancyGrid): Point[][] {
  const buildings = [...LANDMARKS];
  const riverBank = new OccupancyGrid();
  for (const point of RIVER.filter(isInSettlement)) riverBank.occupy(point, 66);

  for (const {kind, points} of STREETS.filter(
    street => street.kind !== 'path',
  )) {
    for (const index of createRange(0, points.length - 1)) {
      for (const side of [1, -1]) {
        const center = offsetFromLine(points, index, side * 19);
        const isOldTown = Math.hypot(...center) < OLD_TOWN_RADIUS_M;
        const noise = getNoise(...center);
        if (
          !isInSettlement(center) ||
          isInPark(center) ||
          noise < (isOldTown ? 0.03 : 0.3)
        )
          continue;
        const frontM = side * (kind === 'main' ? 13 : 10.5);
        const backM =
          frontM + side * (isOldTown ? 15 + noise * 11 : 8 + noise * 8);
        const halfWidthM = isOldTown ? 8.5 : 5 + getNoise(noise, 1) * 3;
        const outline = createRectangle(
          frontM,
          -halfWidthM,
          backM,
          halfWidthM,
        ).map(([acrossM, alongM]) =>
          offsetFromLine(points, index, acrossM, alongM),
        );
        const samples = [...sampleLine(outline), center];
        if (
          !samples.every(point => grid.isFree(point) && riverBank.isFree(point))
        )
          continue;
        for (const point of samples) grid.occupy(point, 0);
        grid.occupy(
          offsetFromLine(points, index, (frontM + backM) / 2),
          isOldTown ? 9 : 6,
        );
        buildings.push(outline);
      }
    }
  }
  return buildings;
}

function getTreeDensity(point: Point): number {
  if (FORESTS.some(forest => isInRegion(point, forest))) return 0.95;
  if (isInPark(point)) return 0.4;
  return isInSettlement(point) ? 0.3 : 0.004;
}

function createTrees(grid: OccupancyGrid): Point[] {
  const positions = createRange(-3400, 3400, 17);
  return positions.flatMap(x =>
    positions
      .map((y): Point => [x + getNoise(x, y) * 13, y + getNoise(y, x) * 13])
      .filter(
        point =>
          getNoise(...point) < getTreeDensity(point) && grid.isFree(point),
      ),
  );
}

function createFields(): Point[][] {
  return createRange(-PLAN_EXTENT_M, PLAN_EXTENT_M, 300).flatMap(left => {
    const getEdgeY = (y: number) => y + getNoise(left, y) * 150;
    return createRange(-PLAN_EXTENT_M, PLAN_EXTENT_M, 200).map(top =>
      createRectangle(left, getEdgeY(top), left + 300, getEdgeY(top + 200)),
    );
  });
}

export function createLandCover() {
  const grid = createOccupancyGrid();
  const buildings = createBuildings(grid);
  return {buildings, trees: createTrees(grid), fields: createFields()};
}
