import {TILE_LAYERS, type TileAddress} from '@townbell/domain/geo/tiles';
import Fastify from 'fastify';

import {renderIllustration} from './illustrations/renderIllustration';
import {renderTile} from './map/renderTile';
import {renderWebsitePage} from './website/renderWebsitePage';
import {WEBSITE_PAGES} from './website/websitePages';

export interface DemoServer {
  /** The origin, without a trailing slash. */
  url: string;
  close(): Promise<void>;
}

const TILE_INDEX_SCHEMA = {type: 'integer', minimum: 0};
const TILE_ADDRESS_SCHEMA = {
  type: 'object',
  properties: {
    z: {...TILE_INDEX_SCHEMA, maximum: 22},
    x: TILE_INDEX_SCHEMA,
    y: TILE_INDEX_SCHEMA,
  },
};

/** Serves the demo town's map tiles and website on the loopback interface. Port 0 selects an ephemeral port. */
export async function startDemoServer({
  port,
}: {
  port: number;
}): Promise<DemoServer> {
  const server = Fastify({forceCloseConnections: true});
  // The preview's web view reads the pages in order to observe their links.
  server.addHook('onRequest', (_request, reply, done) => {
    reply.header('access-control-allow-origin', '*');
    done();
  });

  for (const layer of TILE_LAYERS) {
    server.get<{Params: TileAddress}>(
      `/${layer}/:z/:x/:y.png`,
      {schema: {params: TILE_ADDRESS_SCHEMA}},
      async (request, reply) =>
        reply.type('image/png').send(await renderTile(layer, request.params)),
    );
  }
  for (const [path, page] of Object.entries(WEBSITE_PAGES)) {
    server.get(path, (_request, reply) =>
      reply.type('text/html; charset=utf-8').send(renderWebsitePage(page)),
    );
    server.get(`/images/${page.illustration}.jpg`, async (_request, reply) =>
      reply
        .type('image/jpeg')
        .send(await renderIllustration(page.illustration)),
    );
  }

  const url = await server.listen({host: '127.0.0.1', port});
  return {url, close: () => server.close()};
}
