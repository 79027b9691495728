import {describe, expect, it} from 'vitest';

import {registerForPush} from './testing/reportRequests';
import {
  createDeviceClient,
  signInAsBusiness,
  signInAsStaff,
} from './testing/signIn';
import {createTestClient} from './testing/testClient';
import {createTestServer} from './testing/testServer';

const EVERYONE = [
  'anonymous',
  'invalidToken',
  'device',
  'pushToken',
  'business',
  'editor',
  'staff',
];
// Any 256-bit token is a device secret. A push token therefore passes as a new device, which owns nothing.
const DEVICES = ['device', 'pushToken'];
const SESSIONS = ['business', 'editor', 'staff'];
const EDITORS = ['editor', 'staff'];
const OFFER_MANAGERS = ['business', 'staff'];
const STAFF = ['staff'];

const PERMISSION_TABLE = {
  'POST /auth/business': EVERYONE,
  'GET /auth/session': SESSIONS,
  'DELETE /auth/session': SESSIONS,
  'POST /auth/staff/request': EVERYONE,
  'POST /auth/staff/verify': EVERYONE,
  'GET /businesses': STAFF,
  'POST /businesses': STAFF,
  'GET /businesses/{id}': STAFF,
  'PATCH /businesses/{id}': STAFF,
  'DELETE /businesses/{id}': STAFF,
  'POST /businesses/{id}/access-code': STAFF,
  'GET /content/{type}/{id}': EVERYONE,
  'POST /devices': DEVICES,
  'DELETE /devices/me': DEVICES,
  'GET /events': EDITORS,
  'POST /events': EDITORS,
  'GET /events/{id}': EDITORS,
  'PATCH /events/{id}': EDITORS,
  'DELETE /events/{id}': EDITORS,
  'GET /health': EVERYONE,
  'POST /imports': EDITORS,
  'POST /imports/gpx': EDITORS,
  'GET /imports/{id}': EDITORS,
  'POST /media': SESSIONS,
  'GET /media/{id}': EVERYONE,
  'GET /news': EDITORS,
  'POST /news': EDITORS,
  'GET /news/{id}': EDITORS,
  'PATCH /news/{id}': EDITORS,
  'DELETE /news/{id}': EDITORS,
  'GET /offers': OFFER_MANAGERS,
  'POST /offers': ['business'],
  'GET /offers/{id}': OFFER_MANAGERS,
  'PATCH /offers/{id}': OFFER_MANAGERS,
  'DELETE /offers/{id}': OFFER_MANAGERS,
  'GET /openapi.json': EVERYONE,
  'GET /places': EDITORS,
  'POST /places': EDITORS,
  'GET /places/{id}': SESSIONS,
  'DELETE /places/{id}': EDITORS,
  'PATCH /places/{id}': SESSIONS,
  'GET /push/messages': ['pushToken'],
  'POST /reports': DEVICES,
  'GET /reports': DEVICES,
  'GET /reports/nearby': DEVICES,
  'PATCH /reports/{id}': STAFF,
  'POST /reports/{id}/forward': STAFF,
  'POST /reports/{id}/notes': STAFF,
  'DELETE /reports/{id}/personal-data': STAFF,
  'GET /reports/{id}/photos/{index}': [...DEVICES, 'staff'],
  'POST /reports/{id}/subscription': DEVICES,
  'DELETE /reports/{id}/subscription': DEVICES,
  'GET /routes': EDITORS,
  'POST /routes': EDITORS,
  'GET /routes/{id}': EDITORS,
  'PATCH /routes/{id}': EDITORS,
  'DELETE /routes/{id}': EDITORS,
  'GET /staff/accounts': STAFF,
  'POST /staff/accounts': STAFF,
  'DELETE /staff/accounts/{id}': STAFF,
  'GET /staff/reports': STAFF,
  'GET /staff/reports/map': STAFF,
  'GET /staff/reports/{id}': STAFF,
  'GET /sync': EVERYONE,
  'GET /tiles/{layer}/{z}/{x}/{y}': EVERYONE,
  'GET /tours': EDITORS,
  'POST /tours': EDITORS,
  'GET /tours/{id}': EDITORS,
  'PATCH /tours/{id}': EDITORS,
  'DELETE /tours/{id}': EDITORS,
};

async function createClients(server) {
  const device = createDeviceClient(server);
  return {
    anonymous: server.anonymous,
    invalidToken: createTestClient(server.api, 'invalid'),
    device,
    pushToken: createTestClient(
      server.api,
      await registerForPush(createDeviceClient(server)),
    ),
    business: await signInAsBusiness(server),
    editor: await signInAsStaff(server, 'editor'),
    staff: await signInAsStaff(server),
  };
}

async function findAdmittedCallers(server, method, path) {
  // Each route gets new clients, because a request can end a session or a push registration.
  const clients = await createClients(server);
  const url = path.replace(/\{\w+\}/g, '0');
  const admittedCallers = [];
  for (const [caller, client] of Object.entries(clients)) {
    const {statusCode} = await client.request({method, url});
    if (statusCode !== 401 && statusCode !== 403) admittedCallers.push(caller);
  }
  return admittedCallers;
}

describe('the routes of the OpenAPI document', () => {
  it('admit exactly the callers of the permission table', async () => {
    const server = await createTestServer();

    const {paths} = (await server.anonymous.get('/openapi.json')).json();

    const admittedCallersByRoute = {};
    for (const [path, operations] of Object.entries(paths)) {
      for (const method of Object.keys(operations)) {
        admittedCallersByRoute[`${method.toUpperCase()} ${path}`] =
          await findAdmittedCallers(server, method, path);
      }
    }

    expect(admittedCallersByRoute).toEqual(PERMISSION_TABLE);
  });
});
