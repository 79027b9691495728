import {
  COLLECTION_NAMES,
  CONTENT_TYPES,
} from '@townbell/domain/content/contentTypes';
import {DAILY_REPORT_LIMIT} from '@townbell/domain/reports/reportInput';
import {TEST_NOW} from '@townbell/domain/testing/builders';
import {MS_PER_DAY} from '@townbell/domain/time/durations';
import fc from 'fast-check';
import {expect, it} from 'vitest';

import {getAllContentItems} from '../../app/services/content/contentQueries';
import {selectItems} from '../../server/modules/content/contentQueries';
import {storeImage} from '../../server/modules/media/storeImage';
import {buildContentInput} from '../../server/testing/contentInputs';
import {buildJpeg} from '../../server/testing/fakes';
import {signInAsBusiness, signInAsStaff} from '../../server/testing/signIn';
import {createTestServer} from '../../server/testing/testServer';
import {Phone} from './testing/phone';
import {listenOnLoopback, selectStoredReports} from './testing/serverState';

const RUN_COUNT = 6;
const STEP_COUNT = 70;

const stepArbitrary = fc.record({
  action: fc.constantFrom('create', 'create', 'update', 'delete'),
  type: fc.constantFrom(...CONTENT_TYPES),
  /** Selects the item to change, and the items to refer to. */
  itemIndex: fc.nat(100),
  phoneAction: fc.constantFrom(
    'none',
    'sync',
    'sync',
    'restart',
    'queueReport',
    'setClock',
  ),
  networkFaults: fc.array(
    fc.constantFrom(null, 'dropRequest', 'dropResponse', 'captivePortal'),
    {maxLength: 4},
  ),
  /** The count of writes that succeed before the phone's disk is full. */
  writeLimit: fc.option(fc.nat(12), {freq: 2}),
  clockOffsetDays: fc.constantFrom(-400, -1, 1, 400),
});
const runs = fc.sample(
  fc.array(stepArbitrary, {minLength: STEP_COUNT, maxLength: STEP_COUNT}),
  RUN_COUNT,
);

async function writeContent(
  {server, staff, imageUrl},
  {action, type, itemIndex},
) {
  async function selectId(itemType) {
    const ids = (await selectItems(server.context.database, itemType))
      .map(item => item.id)
      .sort();
    return ids[itemIndex % ids.length];
  }
  const [id, placeId, tourId] = await Promise.all(
    [type, 'place', 'tour'].map(selectId),
  );
  if (
    action === 'create'
      ? !placeId && ['news', 'event', 'offer'].includes(type)
      : !id
  )
    return;

  const path = `/${COLLECTION_NAMES[type]}`;
  const change =
    type === 'offer'
      ? {status: 'ended'}
      : {name: `Name ${itemIndex}`, title: `Title ${itemIndex}`, lat: 48.41};
  const requests = {
    async create() {
      const client =
        type === 'offer' ? await signInAsBusiness(server, [placeId]) : staff;
      const input = buildContentInput(type, {
        placeId,
        tourId,
        imageUrl,
        panoramaUrl: imageUrl,
      });
      return client.post(path, {
        ...input,
        id: `${type}-${server.clock.getNow().getTime()}`,
      });
    },
    update: () => staff.patch(`${path}/${id}`, change),
    delete: () => staff.delete(`${path}/${id}`),
  };
  const response = await requests[action]();
  expect(response.statusCode, response.body).toBeLessThan(300);
}

async function operatePhone(phone, queuedReports, step) {
  if (step.phoneAction === 'restart') phone.restart();
  if (step.phoneAction === 'setClock')
    phone.platform.clock.setNow(
      new Date(TEST_NOW.getTime() + step.clockOffsetDays * MS_PER_DAY),
    );
  if (
    step.phoneAction === 'queueReport' &&
    queuedReports.length < DAILY_REPORT_LIMIT
  ) {
    const photoCount = step.itemIndex % 4;
    queuedReports.push({localId: phone.queueReport({photoCount}), photoCount});
  }
  if (step.phoneAction === 'sync') {
    phone.networkFaults = [...step.networkFaults];
    if (step.writeLimit !== null)
      phone.platform.database.failWrites(step.writeLimit);
    await phone.sync();
    phone.platform.database.restoreWrites();
    phone.networkFaults = [];
  }
}

it.each(runs.map((steps, index) => [index, steps]))(
  "run %i ends with the server's content on the phone and each report stored once",
  async (_index, steps) => {
    const server = await createTestServer();
    const staff = await signInAsStaff(server);
    const {url: imageUrl} = await storeImage(
      server.context,
      await buildJpeg(),
      'panorama',
    );
    const phone = new Phone(await listenOnLoopback(server));
    const queuedReports = [];

    for (const step of steps) {
      server.clock.advanceBy(1);
      await writeContent({server, staff, imageUrl}, step);
      await operatePhone(phone, queuedReports, step);
    }
    await phone.sync();

    for (const type of CONTENT_TYPES) {
      const publicItems = (
        await selectItems(server.context.database, type)
      ).filter(item => item.status !== 'ended');
      expect(
        new Set(getAllContentItems(phone.platform.database, type)),
        type,
      ).toEqual(new Set(publicItems));
    }
    expect(new Set(await selectStoredReports(server))).toEqual(
      new Set(queuedReports),
    );
    expect(phone.getReportStates()).toEqual(queuedReports.map(() => 'sent'));
  },
);
