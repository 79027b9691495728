import {randomBytes} from 'node:crypto';

import type {DeviceRegistration} from '@townbell/domain/push/deviceRegistration';
import type {PushMessage} from '@townbell/domain/push/pushMessage';
import type {OwnReport} from '@townbell/domain/reports/report';
import type {ReportInput} from '@townbell/domain/reports/reportInput';
import {buildReportInput} from '@townbell/domain/testing/reportBuilders';

import type {Server} from '../createServer';
import type {AccountClient} from './signIn';
import {createTestClient} from './testClient';

export function buildReportBody(
  input: ReportInput,
  photos: Buffer[] = [],
): FormData {
  const body = new FormData();
  body.append('report', JSON.stringify(input));
  for (const photo of photos)
    body.append(
      'photos',
      new Blob([new Uint8Array(photo)], {type: 'image/jpeg'}),
      'photo.jpg',
    );
  return body;
}

export function postReport(
  device: AccountClient,
  overrides: Partial<ReportInput> = {},
  photos: Buffer[] = [],
) {
  return device.post(
    '/reports',
    buildReportBody(
      buildReportInput({deviceId: device.id, ...overrides}),
      photos,
    ),
  );
}

/** Like `postReport`, but returns the stored report. */
export async function createReport(
  ...parameters: Parameters<typeof postReport>
): Promise<OwnReport> {
  const response = await postReport(...parameters);
  if (response.statusCode !== 201)
    throw new Error(
      `POST /reports answered ${response.statusCode}: ${response.body}`,
    );
  return response.json<OwnReport>();
}

/** Registers `device` for push messages and returns its push token. */
export async function registerForPush(
  device: AccountClient,
  overrides: Partial<DeviceRegistration> = {},
): Promise<string> {
  const registration = {
    deviceId: device.id,
    pushToken: randomBytes(32).toString('hex'),
    topics: ['news'],
    ...overrides,
  };
  const response = await device.post('/devices', registration);
  if (response.statusCode !== 204)
    throw new Error(
      `POST /devices answered ${response.statusCode}: ${response.body}`,
    );
  return registration.pushToken;
}

export async function pollMessages(
  {api}: Server,
  pushToken: string,
  {afterMessageId = 0, waitSeconds = 0} = {},
): Promise<PushMessage[]> {
  const response = await createTestClient(api, pushToken).get(
    `/push/messages?afterMessageId=${afterMessageId}&waitSeconds=${waitSeconds}`,
  );
  return response.json<{items: PushMessage[]}>().items;
}
