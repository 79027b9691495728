import type {DeviceInfo} from '../../app/platform/device';

export interface FakeDeviceOptions {
  os?: DeviceInfo['os'];
  deviceId?: string;
  languageTags?: string[];
}

export function createFakeDevice({
  os = 'android',
  deviceId = crypto.randomUUID(),
  languageTags = ['en-GB'],
}: FakeDeviceOptions = {}): DeviceInfo {
  return {
    os,
    appVersion: '0.1.0',
    getDeviceId: () => Promise.resolve(deviceId),
    getLanguageTags: () => languageTags,
    createUuid: () => crypto.randomUUID(),
    createRandomBytes: byteCount =>
      crypto.getRandomValues(new Uint8Array(byteCount)),
  };
}
