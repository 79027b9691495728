import {
  type BoundingBox,
  expandBoundingBox,
  MUNICIPALITY_MARGIN_M,
} from '@townbell/domain/geo/boundingBox';
import {
  getTileRange,
  TILE_LAYERS,
  type TileAddress,
} from '@townbell/domain/geo/tiles';
import {DEFAULT_TILE_SIZE_PX} from '@townbell/domain/municipality/municipality';
import sharp from 'sharp';
import * as z from 'zod';

import {describeBinaryResponse} from '../../http/routeSchemas';
import {sendBytes} from '../../http/sendBytes';
import type {ServerModule} from '../ServerModule';
import type {Tile} from './fetchTile';
import {TileCache} from './TileCache';
import {createTileFailureLogger} from './tileFailureLogger';
import {createTileUrl} from './tileUrl';
import {trimTileCacheJob} from './trimTileCacheJob';

const GREY_TILE_COLOR = '#e4e5e7';

const tileIndexSchema = z.coerce.number().int();
const tileParamsSchema = z.object({
  layer: z.enum(TILE_LAYERS),
  z: tileIndexSchema.min(0),
  x: tileIndexSchema,
  y: tileIndexSchema,
});

async function createGreyTile(): Promise<Tile> {
  const image = sharp({
    create: {
      width: DEFAULT_TILE_SIZE_PX,
      height: DEFAULT_TILE_SIZE_PX,
      channels: 3,
      background: GREY_TILE_COLOR,
    },
  });
  return {
    contentType: 'image/png',
    bytes: await image.png({palette: true}).toBuffer(),
  };
}

function isTileInBox({z: zoom, x, y}: TileAddress, box: BoundingBox): boolean {
  const {minX, maxX, minY, maxY} = getTileRange(box, zoom);
  return minX <= x && x <= maxX && minY <= y && y <= maxY;
}

// The map on iOS caches any response body as a tile, whatever its status, and the map on Android retries an error
// without limit. So an area without tiles gets a grey image with status 200, and a failure gets no body.
export const tilesModule: ServerModule = {
  jobs: [trimTileCacheJob],
  async registerRoutes(api, context) {
    const {boundingBox, tileSources} = context.municipality;
    const servedBox = expandBoundingBox(boundingBox, MUNICIPALITY_MARGIN_M);
    const greyTile = await createGreyTile();
    const logFailure = createTileFailureLogger(context);
    const tileCache = new TileCache(context, logFailure);

    api.get(
      '/tiles/:layer/:z/:x/:y',
      {
        config: {access: ['public']},
        schema: {
          summary: 'Get a map tile; grey outside the municipality',
          params: tileParamsSchema,
          response: {
            200: describeBinaryResponse('The tile', 'image/*'),
            503: z.undefined().describe('The tile source failed'),
          },
        },
      },
      async (request, reply) => {
        const {layer, ...address} = request.params;
        const {
          maxZoom,
          urlTemplate,
          tileSizePx = DEFAULT_TILE_SIZE_PX,
        } = tileSources[layer];
        const isServed =
          address.z <= maxZoom && isTileInBox(address, servedBox);
        try {
          const tile = isServed
            ? await tileCache.getTile(
                createTileUrl(urlTemplate, address),
                tileSizePx,
              )
            : null;
          sendBytes(reply, {
            ...(tile ?? greyTile),
            cacheControl: 'public, max-age=86400',
          });
        } catch (error) {
          logFailure(error);
          await reply.code(503).header('cache-control', 'no-store').send();
        }
      },
    );
  },
};
