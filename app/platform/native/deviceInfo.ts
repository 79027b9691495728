import {
  CryptoDigestAlgorithm,
  digestStringAsync,
  getRandomValues,
  randomUUID,
} from 'expo-crypto';
import {getLocales} from 'expo-localization';
import {Platform} from 'react-native';
import {getUniqueId, getVersion} from 'react-native-device-info';

import type {DeviceInfo} from '../device';

/** Hashes the system's id into a version 8 (custom) UUID, so that the id itself stays on the device. */
async function getDeviceId(): Promise<string> {
  const hex = await digestStringAsync(
    CryptoDigestAlgorithm.SHA256,
    await getUniqueId(),
  );
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-8${hex.slice(13, 16)}-8${hex.slice(17, 20)}-${hex.slice(20, 32)}`;
}

export function createDeviceInfo(): DeviceInfo {
  return {
    os: Platform.OS === 'ios' ? 'ios' : 'android',
    appVersion: getVersion(),
    getDeviceId,
    getLanguageTags: () => getLocales().map(locale => locale.languageTag),
    createUuid: randomUUID,
    createRandomBytes: byteCount => getRandomValues(new Uint8Array(byteCount)),
  };
}
