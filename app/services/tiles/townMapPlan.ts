import {getTileRange, type TileAddress} from '@townbell/domain/geo/tiles';
import type {Municipality} from '@townbell/domain/municipality/municipality';

const MIN_ZOOM = 8;
/** The zoom of search results and map previews. Offline, the phone's map enlarges tiles by up to three levels. */
const MAX_ZOOM = 17;
export const MAX_TOWN_MAP_TILE_COUNT = 4000;

export interface TownMapPlan {
  maxZoom: number;
  /** Lowest zoom first, so that a partial download covers the whole town. */
  tiles: TileAddress[];
}

/** Covers the bounding box with as many whole zoom levels of the standard layer as MAX_TOWN_MAP_TILE_COUNT allows. */
export function createTownMapPlan({
  boundingBox,
  tileSources,
}: Municipality): TownMapPlan {
  const plan: TownMapPlan = {maxZoom: MIN_ZOOM, tiles: []};
  for (
    let z = MIN_ZOOM;
    z <= Math.min(MAX_ZOOM, tileSources.standard.maxZoom);
    z += 1
  ) {
    const {minX, maxX, minY, maxY} = getTileRange(boundingBox, z);
    const levelTileCount = (maxX - minX + 1) * (maxY - minY + 1);
    if (plan.tiles.length + levelTileCount > MAX_TOWN_MAP_TILE_COUNT) break;

    plan.maxZoom = z;
    for (let x = minX; x <= maxX; x += 1) {
      for (let y = minY; y <= maxY; y += 1) plan.tiles.push({z, x, y});
    }
  }
  return plan;
}
