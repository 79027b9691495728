import {TILE_LAYERS} from '@townbell/domain/geo/tiles';
import sharp from 'sharp';
import {afterAll, beforeAll, expect, it} from 'vitest';

import {type DemoServer, startDemoServer} from './startDemoServer';
import {WEBSITE_PAGES} from './website/websitePages';

let server: DemoServer;

beforeAll(async () => {
  server = await startDemoServer({port: 0});
});

afterAll(() => server.close());

it.each(TILE_LAYERS)('draws the town centre on the %s layer', async layer => {
  const response = await fetch(`${server.url}/${layer}/16/34442/22671.png`);

  const {entropy} = await sharp(await response.arrayBuffer()).stats();

  expect(entropy).toBeGreaterThan(2);
});

it.each(Object.keys(WEBSITE_PAGES))(
  'serves every local link and image of the page %s',
  async pagePath => {
    const html = await (await fetch(server.url + pagePath)).text();
    const paths = [...html.matchAll(/(?:href|src)="(\/[^"]*)"/g)].map(
      match => match[1],
    );

    const responses = await Promise.all(
      paths.map(path => fetch(`${server.url}${path}`)),
    );

    expect(new Set(responses.map(response => response.status))).toEqual(
      new Set([200]),
    );
  },
);
