import {
  buildEvent,
  buildOffer,
  buildPlace,
  buildTour,
} from '@townbell/domain/testing/builders';
import {beforeEach, describe, expect, it} from 'vitest';

import {seedItem} from '../../testing/seedItems';
import {
  type AccountClient,
  signInAsBusiness,
  signInAsStaff,
} from '../../testing/signIn';
import {downloadItems} from '../../testing/SyncReplica';
import {createTestServer, type TestServer} from '../../testing/testServer';
import {findImportRecords, saveProvenance} from '../content/importRecords';
import {writeContent} from '../content/writeContent';

const MONDAY_HOURS = [{weekday: 1, opens: '09:00', closes: '17:00'}];
const HOLIDAY = {startDate: '2027-12-25', endDate: '2027-12-25', hours: []};

let server: TestServer;
let staff: AccountClient;

beforeEach(async () => {
  server = await createTestServer();
  staff = await signInAsStaff(server);
  await seedItem(
    server,
    'place',
    buildPlace({id: 'cafe', name: 'Café', hoursExceptions: [HOLIDAY]}),
  );
});

describe('places', () => {
  it('must lie in the municipality', async () => {
    expect(
      (await staff.patch('/places/cafe', {lat: 50})).json().fieldErrors,
    ).toEqual({lat: {code: 'outside_municipality'}});
  });

  it('move their offers', async () => {
    await seedItem(server, 'offer', buildOffer({placeId: 'cafe'}));

    await staff.patch('/places/cafe', {lat: 48.41, lon: 9.21});

    expect(await downloadItems(server, 'offer')).toMatchObject([
      {lat: 48.41, lon: 9.21},
    ]);
  });

  it('lose their tour when it is deleted', async () => {
    const tour = await seedItem(server, 'tour', buildTour());
    await seedItem(
      server,
      'place',
      buildPlace({id: 'cafe', panoramaTourId: tour.id}),
    );

    await staff.delete(`/tours/${tour.id}`);

    expect(await downloadItems(server, 'place')).toMatchObject([
      {panoramaTourId: null},
    ]);
  });
});

describe('deleting a place', () => {
  it('deletes its offers', async () => {
    await seedItem(server, 'offer', buildOffer({placeId: 'cafe'}));

    await staff.delete('/places/cafe');

    expect(await downloadItems(server, 'offer')).toEqual([]);
  });

  it('leaves its name as the venue of its events', async () => {
    await seedItem(server, 'event', buildEvent({placeId: 'cafe'}));

    await staff.delete('/places/cafe');

    expect(await downloadItems(server, 'event')).toMatchObject([
      {placeId: null, venueText: 'Café'},
    ]);
  });

  it('removes it from its business', async () => {
    const owner = await signInAsBusiness(server, ['cafe']);

    await staff.delete('/places/cafe');

    expect(
      (await staff.get(`/businesses/${owner.id}`)).json().placeIds,
    ).toEqual([]);
  });
});

describe('a business', () => {
  it('loads its own place for the editor', async () => {
    const owner = await signInAsBusiness(server, ['cafe']);

    expect((await owner.get('/places/cafe')).json()).toMatchObject({
      id: 'cafe',
    });
  });

  it('changes the hours and phone of its own place', async () => {
    const owner = await signInAsBusiness(server, ['cafe']);

    const response = await owner.patch('/places/cafe', {
      hours: MONDAY_HOURS,
      phone: '123',
    });

    expect(response.json()).toMatchObject({
      hours: MONDAY_HOURS,
      hoursExceptions: [HOLIDAY],
      phone: '123',
    });
  });

  it('cannot rename its own place', async () => {
    const owner = await signInAsBusiness(server, ['cafe']);

    expect(
      (await owner.patch('/places/cafe', {name: 'Best café'})).statusCode,
    ).toBe(403);
  });

  it("cannot change another's place", async () => {
    const business = await signInAsBusiness(server);

    expect(
      (await business.patch('/places/cafe', {phone: '123'})).statusCode,
    ).toBe(403);
  });
});

describe('an imported place', () => {
  function importProvenance() {
    const provenance = {
      id: 'cafe',
      source: 'osm',
      sourceKey: 'node/1',
      openingHoursExpression: 'Dec 25 off',
    };
    return writeContent(server.context, transaction =>
      saveProvenance(transaction, 'place', [provenance]),
    );
  }

  function getImportRecords() {
    return findImportRecords(server.context.database, 'place', ['cafe']);
  }

  beforeEach(importProvenance);

  it('records only the fields that an edit changed', async () => {
    await staff.patch('/places/cafe', {name: 'Café', phone: '123'});

    expect(await getImportRecords()).toMatchObject([
      {editedFields: ['phone'], openingHoursExpression: 'Dec 25 off'},
    ]);
  });

  it('drops its generated exceptions when its hours are edited', async () => {
    const closure = {startDate: '2027-08-01', endDate: '2027-08-14', hours: []};

    const response = await staff.patch('/places/cafe', {
      hours: MONDAY_HOURS,
      hoursExceptions: [HOLIDAY, closure],
    });

    expect(response.json().hoursExceptions).toEqual([closure]);
  });

  it('does not regain its expression from an import after its hours were edited', async () => {
    await staff.patch('/places/cafe', {hours: MONDAY_HOURS});

    await importProvenance();

    expect(await getImportRecords()).toMatchObject([
      {openingHoursExpression: null},
    ]);
  });

  it('records its deletion', async () => {
    await staff.delete('/places/cafe');

    expect(await getImportRecords()).toMatchObject([{isDeleted: true}]);
  });
});
