import {describe, expect, it} from 'vitest';

import {buildMunicipalityConfig} from './testing/fakes';
import {FORGED_CURSORS, MALFORMED_VALUES} from './testing/malformedValues';
import {SyncReplica} from './testing/SyncReplica';
import {createTestServer} from './testing/testServer';
import {startTileSource} from './testing/tileSource';
import {createRequestBuilder} from './testing/validRequests';

const CURSOR_PARAMETERS = ['cursor', 'since'];
const MULTIPART_TYPE = 'multipart/form-data';

async function listOperations(server, method) {
  const {paths} = (await server.anonymous.get('/openapi.json')).json();
  return Object.keys(paths)
    .filter(url => method.toLowerCase() in paths[url])
    .map(url => ({
      ...paths[url][method.toLowerCase()],
      method,
      url,
      name: `${method} ${url}`,
    }));
}

/** Returns the path of `value` and of each field in it, following the first element of an array. */
function listValuePaths(value, path) {
  if (typeof value !== 'object' || value === null) return [path];
  const keys = Array.isArray(value)
    ? Object.keys(value).slice(0, 1)
    : Object.keys(value);
  return [
    path,
    ...keys.flatMap(key => listValuePaths(value[key], [...path, key])),
  ];
}

function listFieldPaths({parameters = [], requestBody}, {body}) {
  const parameterPaths = parameters.map(parameter => [
    parameter.in,
    parameter.name,
  ]);
  if (!requestBody) return parameterPaths;
  const [{schema}] = Object.values(requestBody.content);
  const bodyPaths = Object.keys(schema.properties).flatMap(key =>
    listValuePaths(body[key], ['body', key]),
  );
  return [...parameterPaths, ['body'], ...bodyPaths];
}

function replaceValue(container, [key, ...restPath], value) {
  const copy = Array.isArray(container) ? [...container] : {...container};
  copy[key] =
    restPath.length === 0 ? value : replaceValue(copy[key], restPath, value);
  return copy;
}

/** A URL has no lone surrogate, so it gets the invalid UTF-8 that a careless encoder would write. */
function encodeParameter(value) {
  return String(value)
    .split('\ud800')
    .map(encodeURIComponent)
    .join('%ED%A0%80');
}

function encodeBody({requestBody}, body) {
  if (!requestBody) return {};
  if (!(MULTIPART_TYPE in requestBody.content))
    return {
      body: JSON.stringify(body),
      headers: {'content-type': 'application/json'},
    };
  const formData = new FormData();
  for (const [name, value] of Object.entries(body ?? {}).slice(0, 10)) {
    formData.append(
      name,
      value instanceof Blob ? value : JSON.stringify(value),
    );
  }
  return {body: formData};
}

let requestCount = 0;

function sendRequest(operation, {client, path, query = {}, body}) {
  requestCount += 1;
  const pathText = operation.url.replace(/\{(\w+)\}/g, (_match, name) =>
    encodeParameter(path[name]),
  );
  const queryText = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeParameter(value)}`)
    .join('&');
  return client.request({
    method: operation.method,
    url: `${pathText}?${queryText}`,
    // A new address keeps the rate limits from answering in place of the handler.
    remoteAddress: `127.1.${requestCount >> 8}.${requestCount & 255}`,
    ...encodeBody(operation, body),
  });
}

/** Replaces one field at a time. Returns a description of each request that was answered with a server error. */
async function findServerErrors(operation, buildRequest) {
  const failures = [];
  for (const fieldPath of listFieldPaths(
    operation,
    buildRequest(operation.name),
  )) {
    const isCursor = CURSOR_PARAMETERS.includes(fieldPath.at(-1));
    const values = isCursor
      ? [...MALFORMED_VALUES, ...FORGED_CURSORS]
      : MALFORMED_VALUES;
    for (const value of values) {
      const {statusCode} = await sendRequest(
        operation,
        replaceValue(buildRequest(operation.name), fieldPath, value),
      );
      if (statusCode >= 500)
        failures.push(
          `${operation.name} ${fieldPath.join('.')} = ${JSON.stringify(value)?.slice(0, 80)}`,
        );
    }
  }
  return failures;
}

async function createServerWithOperations(method) {
  const {tileSources} = await startTileSource();
  const server = await createTestServer({
    municipality: buildMunicipalityConfig({tileSources}),
  });
  return {server, operations: await listOperations(server, method)};
}

describe.each(['GET', 'POST', 'PATCH', 'DELETE'])(
  'each %s route',
  {timeout: 120_000},
  method => {
    it('accepts the request that the malformed ones are derived from', async () => {
      const {server, operations} = await createServerWithOperations(method);
      const refusals = [];
      let buildRequest = await createRequestBuilder(server);

      for (const operation of operations) {
        const response = await sendRequest(
          operation,
          buildRequest(operation.name),
        );
        // No sign-in code was requested, and only the handler answers with invalid_code.
        if (
          response.statusCode >= 300 &&
          response.json().code !== 'invalid_code'
        )
          refusals.push(`${operation.name} ${response.body}`);
        // A deletion can cascade to the records of other routes.
        if (method === 'DELETE')
          buildRequest = await createRequestBuilder(server);
      }

      expect(refusals).toEqual([]);
    });

    it('answers malformed requests without a server error, and stores only what a phone can read', async () => {
      const {server, operations} = await createServerWithOperations(method);
      const buildRequest = await createRequestBuilder(server);
      const failures = [];

      for (const operation of operations)
        failures.push(...(await findServerErrors(operation, buildRequest)));

      expect(failures).toEqual([]);
      await expect(
        new SyncReplica().pullAllPages(server),
      ).resolves.toBeDefined();
    });
  },
);
