import type {DeviceIdentity} from '@townbell/domain/auth/deviceIdentity';

import type {PlatformServices} from '../platform/PlatformServices';

const SECRET_BYTE_COUNT = 32;

type IdentityPlatform = Pick<PlatformServices, 'device' | 'secureStorage'>;

/** Returns 256 random bits as 64 hex digits. */
export function createSecret(device: PlatformServices['device']): string {
  return Array.from(device.createRandomBytes(SECRET_BYTE_COUNT), byte =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
}

async function loadDeviceIdentity({
  device,
  secureStorage,
}: IdentityPlatform): Promise<DeviceIdentity> {
  let deviceSecret = await secureStorage.get('deviceSecret');
  if (deviceSecret === null) {
    deviceSecret = createSecret(device);
    await secureStorage.set('deviceSecret', deviceSecret);
  }
  return {deviceId: await device.getDeviceId(), deviceSecret};
}

/**
 * Returns a getter that creates the secret on first use; concurrent callers get the same one. It rejects while the
 * keychain is locked, because a new secret would lose access to this device's reports.
 */
export function createDeviceIdentityGetter(
  platform: IdentityPlatform,
): () => Promise<DeviceIdentity> {
  let identity: Promise<DeviceIdentity> | null = null;
  return () => {
    identity ??= loadDeviceIdentity(platform).catch((error: unknown) => {
      identity = null;
      throw error;
    });
    return identity;
  };
}
