import {MS_PER_SECOND} from '@townbell/domain/time/durations';
import sharp from 'sharp';

import {readBytes} from '../../http/readBytes';

const TIMEOUT_MS = 10 * MS_PER_SECOND;
const MAX_TILE_BYTES = 2 * 1024 * 1024;
const TILE_FORMATS = ['png', 'jpeg', 'webp'];
/** How tile servers answer for an area that they do not cover. */
const NO_COVERAGE_STATUS_CODES = [204, 404];

export interface Tile {
  contentType: string;
  bytes: Buffer;
}

/** Returns the tile, or null where the source has none. Errors omit `url`, which can hold a key. */
export async function fetchTile(
  url: string,
  websiteUrl: string,
  maxSizePx: number,
): Promise<Tile | null> {
  const response = await fetch(url, {
    // Tile usage policies require a user agent that identifies the operator.
    headers: {'user-agent': `Townbell (+${encodeURI(websiteUrl)})`},
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  const bytes =
    response.body && (await readBytes(response.body, MAX_TILE_BYTES));
  if (NO_COVERAGE_STATUS_CODES.includes(response.status)) return null;
  if (!response.ok)
    throw new Error(`tile source status (${response.status}) must be 200`);
  if (!bytes)
    throw new Error(`tile size must be at most ${MAX_TILE_BYTES} bytes`);

  // A WMS reports errors as XML with status 200.
  const {format, width} = await sharp(bytes).metadata();
  if (!TILE_FORMATS.includes(format))
    throw new Error(
      `tile format (${format}) must be one of: ${TILE_FORMATS.join(', ')}`,
    );
  // The phone's map cuts enlarged tiles at offsets that it computes from the configured size.
  return {
    contentType: `image/${format}`,
    bytes:
      width > maxSizePx
        ? await sharp(bytes).resize(maxSizePx).toBuffer()
        : bytes,
  };
}
