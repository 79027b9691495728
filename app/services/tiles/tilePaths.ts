import type {TileAddress, TileLayer} from '@townbell/domain/geo/tiles';

export const TILE_CACHE_DIRECTORY = 'tiles';

export function getTileCacheDirectory(layer: TileLayer): string {
  return `${TILE_CACHE_DIRECTORY}/${layer}`;
}

export function getTileUrlTemplate(apiUrl: string, layer: TileLayer): string {
  return `${apiUrl}/tiles/${layer}/{z}/{x}/{y}`;
}

/** The path under which the map itself caches the tile. */
export function getTilePath(layer: TileLayer, {z, x, y}: TileAddress): string {
  return `${getTileCacheDirectory(layer)}/${z}/${x}/${y}`;
}

export function getTileUrl(
  apiUrl: string,
  layer: TileLayer,
  {z, x, y}: TileAddress,
): string {
  return `${apiUrl}/tiles/${layer}/${z}/${x}/${y}`;
}
