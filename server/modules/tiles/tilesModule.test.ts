import {MS_PER_DAY} from '@townbell/domain/time/durations';
import {fastify} from 'fastify';
import sharp from 'sharp';
import {beforeEach, describe, expect, it, onTestFinished} from 'vitest';

import {buildJpeg, buildMunicipalityConfig} from '../../testing/fakes';
import {createTestServer, type TestServer} from '../../testing/testServer';
import {cachedTiles} from './schema';
import {trimTileCache} from './trimTileCacheJob';

const TOWN_TILE_PATH = '/tiles/standard/14/8610/5667';
const TILE_BYTES = await buildJpeg();

let source: {statusCode: number; body: Buffer; requestedUrls: string[]};
let server: TestServer;

beforeEach(async () => {
  source = {statusCode: 200, body: TILE_BYTES, requestedUrls: []};
  const sourceServer = fastify().get('/*', (request, reply) => {
    source.requestedUrls.push(request.url);
    return reply.code(source.statusCode).send(source.body);
  });
  const sourceUrl = await sourceServer.listen({host: '127.0.0.1', port: 0});
  onTestFinished(() => sourceServer.close());

  const tileSources = {
    standard: {
      attribution: 'Map',
      maxZoom: 18,
      urlTemplate: `${sourceUrl}/{z}/{x}/{y}?key=secret`,
    },
    satellite: {
      attribution: 'Imagery',
      maxZoom: 18,
      urlTemplate: `${sourceUrl}/wms?BBOX={bbox}`,
    },
  };
  server = await createTestServer({
    municipality: buildMunicipalityConfig({tileSources}),
  });
});

describe('GET /tiles', () => {
  it('asks the source once for concurrent requests', async () => {
    await Promise.all(
      [1, 2, 3].map(() => server.anonymous.get(TOWN_TILE_PATH)),
    );

    expect(source.requestedUrls).toEqual(['/14/8610/5667?key=secret']);
  });

  it('reduces a tile that is larger than the configured size', async () => {
    source.body = await buildJpeg({width: 512, height: 512});

    const {rawPayload} = await server.anonymous.get(TOWN_TILE_PATH);

    expect(await sharp(rawPayload).metadata()).toMatchObject({
      width: 256,
      height: 256,
    });
  });

  it('shares its cache with other instances', async () => {
    await server.anonymous.get(TOWN_TILE_PATH);
    const otherServer = await createTestServer({
      databaseUrl: server.databaseUrl,
      municipality: server.context.municipality,
    });

    const response = await otherServer.anonymous.get(TOWN_TILE_PATH);

    expect(response.rawPayload).toEqual(TILE_BYTES);
    expect(source.requestedUrls).toHaveLength(1);
  });

  it('asks a WMS for the bounds in EPSG:3857', async () => {
    await server.anonymous.get('/tiles/satellite/1/1/0');

    expect(source.requestedUrls).toEqual([
      '/wms?BBOX=0.000,0.000,20037508.343,20037508.343',
    ]);
  });

  it.each(['14/1/1', '19/275542/181360'])(
    'answers %s with a grey tile without asking the source',
    async address => {
      const response = await server.anonymous.get(`/tiles/standard/${address}`);

      expect([response.statusCode, response.headers['content-type']]).toEqual([
        200,
        'image/png',
      ]);
      expect(source.requestedUrls).toEqual([]);
    },
  );

  it('replaces a stale tile', async () => {
    await server.anonymous.get(TOWN_TILE_PATH);
    server.clock.advanceBy(8 * MS_PER_DAY);
    source.body = await buildJpeg({color: 'red'});

    expect((await server.anonymous.get(TOWN_TILE_PATH)).rawPayload).toEqual(
      source.body,
    );
  });

  it('serves a stale tile while the source fails', async () => {
    await server.anonymous.get(TOWN_TILE_PATH);
    server.clock.advanceBy(8 * MS_PER_DAY);
    source.statusCode = 500;

    expect((await server.anonymous.get(TOWN_TILE_PATH)).rawPayload).toEqual(
      TILE_BYTES,
    );
  });

  it('sends no body when the source answers 200 with an error document', async () => {
    source.body = Buffer.from('<ServiceExceptionReport/>');

    const response = await server.anonymous.get(TOWN_TILE_PATH);

    expect([response.statusCode, response.body]).toEqual([503, '']);
  });
});

describe('trimTileCache', () => {
  it('deletes the oldest tiles beyond the limit', async () => {
    const {database} = server.context;
    await server.anonymous.get(TOWN_TILE_PATH);
    server.clock.advanceBy(MS_PER_DAY);
    await server.anonymous.get('/tiles/standard/0/0/0');

    await trimTileCache(database, TILE_BYTES.length);

    expect(await database.select().from(cachedTiles)).toMatchObject([
      {fetchedAt: server.clock.getNow()},
    ]);
  });
});
