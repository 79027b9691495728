import {buildUuid} from '@townbell/domain/testing/reportBuilders';

import {createAppServices} from '../../../services/appServices';
import {runBackgroundTask} from '../../../services/runBackgroundTask';
import {buildErrorResponse} from '../../../testing/stubServer';
import {createTestServices} from '../../../testing/testPlatform';
import {
  buildReportValues,
  getListedStates,
  getUploadedReport,
  stubAcceptedUploads,
} from '../testing/reportFixtures';
import {getReportQueue} from './reportQueue';

async function createQueueWithReport(values = buildReportValues()) {
  const context = await createTestServices();
  const queue = getReportQueue(context.services);
  const localId = buildUuid();
  stubAcceptedUploads(context.server);
  queue.enqueue(localId, values);
  return {...context, queue, localId};
}

it('stores a report before any network call', async () => {
  const {services, server} = await createQueueWithReport();

  expect(getListedStates(services)).toEqual(['queued']);
  expect(server.getRequests('POST /reports')).toHaveLength(0);
});

it('uploads once when a report is queued and sent twice', async () => {
  const {server, queue, localId} = await createQueueWithReport();

  const firstSend = queue.send();
  queue.enqueue(localId, buildReportValues());
  await Promise.all([firstSend, queue.send()]);

  expect(server.getRequests('POST /reports')).toHaveLength(1);
});

it.each([
  ['an unreachable server', 'unreachable'],
  ['a captive portal', {body: '<html>Sign in</html>'}],
  ['an invalid response body', {body: {}}],
  ['internal_error', buildErrorResponse('internal_error')],
  ['service_unavailable', buildErrorResponse('service_unavailable')],
  ['too_many_requests', buildErrorResponse('too_many_requests')],
  ['unauthorized', buildErrorResponse('unauthorized')],
  ['not_found', buildErrorResponse('not_found')],
])('keeps a report queued after %s', async (_title, response) => {
  const {services, server, queue} = await createQueueWithReport();
  server.stubRoute('POST /reports', response);

  await queue.send();

  expect(getListedStates(services)).toEqual(['queued']);
  expect(queue.getStatus()).toBe('sendFailed');
});

it.each([
  'daily_limit_reached',
  'validation_failed',
  'invalid_image',
  'payload_too_large',
])('makes a report a draft after %s', async code => {
  const {services, server, queue} = await createQueueWithReport();
  server.stubRoute('POST /reports', buildErrorResponse(code));

  await queue.send();

  expect(getListedStates(services)).toEqual(['draft']);
});

it('sends the next report when an earlier one fails', async () => {
  const {services, server, queue} = await createQueueWithReport();
  queue.enqueue(buildUuid(), buildReportValues());
  server.stubRoute('POST /reports', () => {
    stubAcceptedUploads(server);
    return buildErrorResponse('internal_error');
  });

  await queue.send();

  expect(getListedStates(services)).toEqual(['sent', 'queued']);
});

it('keeps a report queued when its response cannot be stored', async () => {
  const {services, platform, queue} = await createQueueWithReport();
  platform.database.failWrites();

  await queue.send();

  expect(getListedStates(services)).toEqual(['queued']);
  expect(queue.getStatus()).toBe('writeFailed');
});

it('sends a report whose photo file is missing', async () => {
  const {services, queue} = await createQueueWithReport(
    buildReportValues({photoPaths: ['missing.jpg']}),
  );

  await queue.send();

  expect(getListedStates(services)).toEqual(['sent']);
});

it('repeats the localId after a restart', async () => {
  const {platform, server, localId} = await createQueueWithReport();

  await getReportQueue(createAppServices(platform)).send();

  expect(
    server.getRequests('POST /reports').map(getUploadedReport),
  ).toMatchObject([{localId}]);
});

it('sends in the background task', async () => {
  const {services, platform} = await createQueueWithReport();

  await runBackgroundTask(platform);

  expect(getListedStates(services)).toEqual(['sent']);
});
