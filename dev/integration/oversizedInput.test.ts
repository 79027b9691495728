import {once} from 'node:events';
import {request as sendRequest} from 'node:http';
import {Readable} from 'node:stream';

import {buildReportInput} from '@townbell/domain/testing/reportBuilders';
import axios from 'axios';
import sharp from 'sharp';
import {expect, it, vi} from 'vitest';

import {
  buildCalendar,
  buildVEvent,
} from '../../server/modules/imports/testing/importFiles';
import {buildReportBody} from '../../server/testing/reportRequests';
import {createDeviceClient, signInAsStaff} from '../../server/testing/signIn';
import {createObserver, startServerProcess} from './testing/serverProcess';
import {WAIT_OPTIONS} from './testing/serverState';

const MEMORY_CAP_MB = 512;
const MULTIPART_TYPE = 'multipart/form-data; boundary=boundary';

/** Runs `sendRequests` against a server process, and asserts that the process stayed under the memory cap. */
async function runUnderMemoryCap(sendRequests) {
  const observer = await createObserver();
  const serverProcess = await startServerProcess(observer.databaseUrl);
  const createClient = ({token}) =>
    axios.create({
      baseURL: serverProcess.url,
      headers: {authorization: `Bearer ${token}`},
      validateStatus: null,
    });

  const result = await sendRequests({
    staff: createClient(await signInAsStaff(observer)),
    device: createClient(createDeviceClient(observer)),
  });

  expect(await serverProcess.getPeakMemoryMb()).toBeLessThan(MEMORY_CAP_MB);
  return result;
}

/** Returns the status of a chunked request whose body never ends. */
async function postEndlessBody(
  {defaults: {baseURL, headers}},
  path,
  fileField,
) {
  function* generateChunks() {
    yield fileField
      ? `--boundary\r\ncontent-disposition: form-data; name="${fileField}"; filename="a"\r\n\r\n`
      : '"';
    for (;;) yield 'a'.repeat(65_536);
  }
  const request = sendRequest(baseURL + path, {
    method: 'POST',
    headers: {
      authorization: headers.authorization,
      'content-type': fileField ? MULTIPART_TYPE : 'application/json',
    },
  });
  Readable.from(generateChunks()).pipe(request);
  const [response] = await once(request, 'response');
  request.on('error', () => undefined).destroy();
  return response.statusCode;
}

/** Returns a valid file of some kilobytes, which a decoder must hold in memory as a whole. */
function buildInterlacedPng(sidePx) {
  const create = {
    width: sidePx,
    height: sidePx,
    channels: 3,
    background: 'black',
  };
  return sharp({create})
    .toColourspace('b-w')
    .png({progressive: true, compressionLevel: 1})
    .toBuffer();
}

function buildUpload(content, options) {
  const body = new FormData();
  if (options) body.append('options', JSON.stringify(options));
  body.append('file', new Blob([content]), 'upload');
  return body;
}

it('refuses endless bodies', {timeout: 60_000}, async () => {
  const statusCodes = await runUnderMemoryCap(({staff, device}) =>
    Promise.all([
      postEndlessBody(device, '/reports', 'photos'),
      postEndlessBody(staff, '/media', 'file'),
      postEndlessBody(staff, '/imports', 'file'),
      postEndlessBody(staff, '/imports/gpx', 'file'),
      // Fastify closes the connection with its answer, so the client's next write can fail before it has read that.
      postEndlessBody(staff, '/news').catch(error => error.code),
    ]),
  );

  expect(statusCodes).toEqual([
    413,
    413,
    413,
    413,
    expect.toBeOneOf([413, 'EPIPE', 'ECONNRESET']),
  ]);
});

it(
  'refuses small files with huge pixel counts',
  {timeout: 60_000},
  async () => {
    const [photo, image] = await Promise.all(
      [8900, 9000].map(buildInterlacedPng),
    );

    const responses = await runUnderMemoryCap(({staff, device}) =>
      Promise.all([
        device.post(
          '/reports',
          buildReportBody(buildReportInput(), [photo, photo, photo]),
        ),
        staff.post('/media', buildUpload(image)),
      ]),
    );

    expect(responses).toMatchObject(
      responses.map(() => ({
        status: 413,
        data: {message: expect.stringContaining('pixels')},
      })),
    );
  },
);

it('refuses endless recurrences', {timeout: 60_000}, async () => {
  const rules = [
    'FREQ=SECONDLY',
    'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30',
    'FREQ=DAILY;BYHOUR=1,2,3,4,5,6;BYMINUTE=0,30',
  ];
  const calendar = buildCalendar(
    ...rules.map(rule =>
      buildVEvent(`UID:${rule}`, 'DTSTART:19000101T010000', `RRULE:${rule}`),
    ),
  );
  const event = {
    title: 'Market',
    category: 'Markets',
    startsAt: '2100-01-01T08:00:00Z',
    endsAt: '2100-01-01T12:00:00Z',
    repetition: {frequency: 'weekly', untilDate: '9999-12-31'},
  };

  const {series, importRun} = await runUnderMemoryCap(async ({staff}) => {
    const {
      data: {id},
    } = await staff.post('/imports', buildUpload(calendar, {kind: 'events'}));
    const fetchFinishedRun = async () => {
      const {state} = (await staff.get(`/imports/${id}`)).data;
      return state.status !== 'running' && state;
    };
    return {
      series: await staff.post('/events', event),
      importRun: await vi.waitUntil(fetchFinishedRun, WAIT_OPTIONS),
    };
  });

  expect(series.data.fieldErrors).toHaveProperty(['repetition.untilDate']);
  expect(importRun.result).toMatchObject({
    createdCount: 0,
    skippedRows: rules.map(() => ({code: 'recurrence_unsupported'})),
  });
});
