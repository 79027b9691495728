import type {TileLayer} from '@townbell/domain/geo/tiles';

export const TILE_CACHE_DIRECTORY = 'tiles';

export function getTileCacheDirectory(layer: TileLayer): string {
  return `${TILE_CACHE_DIRECTORY}/${layer}`;
}

export function getTileUrlTemplate(apiUrl: string, layer: TileLayer): string {
  return `${apiUrl}/tiles/${layer}/{z}/{x}/{y}`;
}
