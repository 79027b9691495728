import {test as base, expect} from '@playwright/test';

import {createDemoMunicipality} from '../../dev/demo/demoMunicipality';
import {startDemoServer} from '../../dev/demo/startDemoServer';
import type {RunningServer} from '../../dev/network/startListening';
import {startNetworkProxy} from '../../dev/network/startNetworkProxy';
import {startTownServer} from '../../dev/startTownServer';
import type {MunicipalityConfig} from '../../server/municipalityConfig';
import {FakeClock} from '../../server/testing/fakes';
import {
  type CaptureOptions,
  checkAccessibility,
  writeScreenshots,
} from './captureState';
import {enableColorSchemeChanges} from './colorScheme';
import {collectPageErrors} from './collectPageErrors';
import {Phone} from './Phone';
import {startPageServer} from './startPageServer';
import {Town} from './Town';
import {createTownDatabase, type TownContent} from './townDatabase';

export interface TestOptions {
  townContent: TownContent;
  municipalityOverrides: Partial<MunicipalityConfig>;
  captureMode: 'screenshots' | 'accessibility';
}

interface TestFixtures {
  town: Town;
  /** Returns another phone, with storage and a network of its own. */
  createPhone: () => Promise<Phone>;
  phone: Phone;
  /** Captures the current state of `phone`, as screenshots or as an accessibility check. */
  capture: (stateName: string, options?: CaptureOptions) => Promise<void>;
}

interface WorkerFixtures {
  sharedUrls: {pageUrl: string; demoServerUrl: string};
}

export const test = base.extend<TestOptions & TestFixtures, WorkerFixtures>({
  townContent: ['empty', {option: true}],
  municipalityOverrides: [{}, {option: true}],
  captureMode: ['accessibility', {option: true}],

  sharedUrls: [
    // Playwright reads a fixture's dependencies from its first parameter, which must be a pattern.
    async ({browserName: _browserName}, provide) => {
      const [pageServer, demoServer] = await Promise.all([
        startPageServer(),
        startDemoServer({port: 0}),
      ]);
      await provide({pageUrl: pageServer.url, demoServerUrl: demoServer.url});
      await Promise.all([pageServer.close(), demoServer.close()]);
    },
    {scope: 'worker'},
  ],

  async town({townContent, municipalityOverrides, sharedUrls}, provide) {
    const database = await createTownDatabase(townContent);
    try {
      const clock = new FakeClock();
      const server = await startTownServer({
        databaseUrl: database.url,
        municipality: {
          ...createDemoMunicipality(sharedUrls.demoServerUrl),
          ...municipalityOverrides,
        },
        clock,
        host: '127.0.0.1',
        port: 0,
        logLevel: 'error',
      });
      await provide(new Town(server, clock, database.url));
      await server.stop();
    } finally {
      await database.drop();
    }
  },

  async createPhone({browser, town, sharedUrls: {pageUrl}}, provide) {
    const pageErrors: string[] = [];
    const resources: Pick<RunningServer, 'close'>[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      const page = await context.newPage();
      await enableColorSchemeChanges(page);
      const proxy = await startNetworkProxy({apiUrl: town.server.url, port: 0});
      resources.push(context, proxy);
      collectPageErrors(page, pageErrors);
      return new Phone(page, town, {pageUrl, apiUrl: proxy.url});
    });
    for (const resource of resources) await resource.close();
    expect(pageErrors, 'Uncaught errors and console errors').toEqual([]);
  },

  phone: async ({createPhone}, provide) => provide(await createPhone()),

  page: ({phone}, provide) => provide(phone.page),

  capture: ({phone, captureMode}, provide) =>
    provide((stateName, options) =>
      (captureMode === 'screenshots' ? writeScreenshots : checkAccessibility)(
        phone,
        stateName,
        options,
      ),
    ),
});

export {expect};
