import {randomUUID} from 'node:crypto';

import {
  COLLECTION_NAMES,
  CONTENT_TYPES,
} from '@townbell/domain/content/contentTypes';
import {buildPlace, TOWN_CENTER} from '@townbell/domain/testing/builders';
import {buildReportInput} from '@townbell/domain/testing/reportBuilders';

import {startImportRun} from '../modules/imports/runs/importRuns';
import {
  buildFile,
  buildGpx,
  buildTrack,
} from '../modules/imports/testing/importFiles';
import {storeImage} from '../modules/media/storeImage';
import {buildContentInput} from './contentInputs';
import {buildJpeg} from './fakes';
import {createReport, registerForPush} from './reportRequests';
import {seedItem} from './seedItems';
import {createDeviceClient, signInAsBusiness, signInAsStaff} from './signIn';
import {createTestClient, type TestClient} from './testClient';
import type {TestServer} from './testServer';

interface RequestParts {
  path?: Record<string, unknown>;
  query?: Record<string, unknown>;
  /** In a multipart body, a Blob is a file and any other value is JSON. */
  body?: unknown;
}

interface ValidRequest extends RequestParts {
  client: TestClient;
}

const jpeg = await buildJpeg();
const imageFile = new Blob([new Uint8Array(jpeg)]);
const gpxFile = new Blob([buildGpx(buildTrack([{northM: 0}, {northM: 500}]))]);

async function createItem(
  client: TestClient,
  path: string,
  body: object,
): Promise<string> {
  return (await client.post(path, body)).json<{id: string}>().id;
}

/**
 * Stores one record of each kind. Returns a function that builds a request for an operation such as `GET /news/{id}`.
 * Each request has new unique values, so that a repetition reaches the same code.
 */
export async function createRequestBuilder(
  server: TestServer,
): Promise<(operation: string) => ValidRequest> {
  const {url: imageUrl} = await storeImage(server.context, jpeg, 'panorama');
  const {id: placeId} = await seedItem(server, 'place', buildPlace());
  const references = {placeId, imageUrl, panoramaUrl: imageUrl};
  const staff = await signInAsStaff(server);
  const editor = await signInAsStaff(server, 'editor');
  const business = await signInAsBusiness(server, [placeId]);
  const device = createDeviceClient(server);
  const pushToken = await registerForPush(device);
  const report = await createReport(device, {}, [jpeg]);
  const importRun = await startImportRun(server.context, buildFile(''), {
    kind: 'events',
    isDryRun: true,
  });
  // Suspending this business must not end the session above.
  const otherBusiness = (
    await staff.post('/businesses', {name: 'Butcher'})
  ).json<{id: string; accessCode: string}>();

  const idsByPrefix: Record<string, string> = {
    businesses: otherBusiness.id,
    content: placeId,
    imports: importRun.id,
    media: imageUrl.replace('/media/', ''),
    reports: report.id,
    'staff/reports': report.id,
    'staff/accounts': editor.id,
  };
  const contentRequests: Record<string, Partial<ValidRequest>> = {};
  for (const type of CONTENT_TYPES) {
    const name = COLLECTION_NAMES[type];
    const request = {
      client: type === 'offer' ? business : staff,
      body: buildContentInput(type, references),
    };
    idsByPrefix[name] = await createItem(
      request.client,
      `/${name}`,
      request.body,
    );
    contentRequests[`POST /${name}`] = request;
    contentRequests[`PATCH /${name}/{id}`] = request;
  }

  function getOverrides(): Record<string, Partial<ValidRequest>> {
    const email = `${randomUUID()}@town.example`;
    const newDevice = createDeviceClient(server);
    return {
      ...contentRequests,
      'POST /events': {
        body: {
          ...buildContentInput('event', references),
          repetition: {frequency: 'weekly', untilDate: '2027-05-20'},
        },
      },
      'POST /news': {
        body: {...buildContentInput('news', references), push: {topic: 'news'}},
      },
      'POST /auth/business': {body: {accessCode: otherBusiness.accessCode}},
      'POST /auth/staff/request': {body: {email}},
      'POST /auth/staff/verify': {body: {email, code: '00000000'}},
      'POST /staff/accounts': {
        body: {email, displayName: 'Clerk', role: 'editor'},
      },
      'POST /businesses': {body: {name: 'Butcher', placeIds: [placeId]}},
      'PATCH /businesses/{id}': {body: {name: 'Butcher', placeIds: [placeId]}},
      'POST /devices': {
        client: device,
        body: {deviceId: device.id, pushToken, topics: ['news']},
      },
      'DELETE /devices/me': {client: device},
      'GET /push/messages': {
        client: createTestClient(server.api, pushToken),
        query: {waitSeconds: 0},
      },
      'POST /imports': {
        body: {
          file: gpxFile,
          options: {
            kind: 'places',
            isDryRun: true,
            category: 'sight',
            columns: {name: 'Name'},
          },
        },
      },
      'POST /imports/gpx': {body: {file: gpxFile}},
      'POST /media': {body: {file: imageFile}},
      'POST /reports': {
        client: newDevice,
        body: {report: buildReportInput({locale: 'en'}), photos: imageFile},
      },
      'GET /reports': {client: device},
      'GET /reports/nearby': {
        client: device,
        query: {...TOWN_CENTER, category: report.category},
      },
      'PATCH /reports/{id}': {
        body: {status: 'received', staffReply: randomUUID()},
      },
      'POST /reports/{id}/notes': {body: {text: 'Ordered a lamp.'}},
      'POST /reports/{id}/forward': {body: {recipientEmail: email}},
      'POST /reports/{id}/subscription': {client: newDevice},
      'DELETE /reports/{id}/subscription': {client: newDevice},
    };
  }

  return operation => {
    const [, prefix = ''] = / \/([\w/]+)\/\{/.exec(operation) ?? [];
    const path = {
      id: idsByPrefix[prefix],
      type: 'place',
      index: 0,
      layer: 'standard',
      z: 14,
      x: 8610,
      y: 5667,
    };
    return {client: staff, path, ...getOverrides()[operation]};
  };
}
