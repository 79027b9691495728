import type {TileAddress} from '@townbell/domain/geo/tiles';

/** Half the width of the world in EPSG:3857. */
const MERCATOR_EXTENT_M = Math.PI * 6_378_137;

/** Returns west, south, east and north in EPSG:3857, the axis order of both WMS 1.1.1 and 1.3.0 for it. */
function getMercatorBounds({z, x, y}: TileAddress): number[] {
  const tileSizeM = (2 * MERCATOR_EXTENT_M) / 2 ** z;
  const west = x * tileSizeM - MERCATOR_EXTENT_M;
  const north = MERCATOR_EXTENT_M - y * tileSizeM;
  return [west, north - tileSizeM, west + tileSizeM, north];
}

/** Fills `{z}`, `{x}` and `{y}` of an XYZ template, or `{bbox}` of a WMS template. */
export function createTileUrl(
  urlTemplate: string,
  address: TileAddress,
): string {
  return urlTemplate
    .replaceAll('{z}', String(address.z))
    .replaceAll('{x}', String(address.x))
    .replaceAll('{y}', String(address.y))
    .replaceAll('{bbox}', () =>
      getMercatorBounds(address)
        .map(valueM => valueM.toFixed(3))
        .join(','),
    );
}
