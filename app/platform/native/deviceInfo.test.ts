import {createDeviceInfo} from './deviceInfo';

jest.mock('react-native-device-info', () => ({
  getVersion: () => '1.0.0',
  getUniqueId: async () => 'abc',
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: {SHA256: 'sha256'},
  digestStringAsync: async (algorithm: string, text: string) =>
    jest
      .requireActual('node:crypto')
      .createHash(algorithm)
      .update(text)
      .digest('hex'),
}));

it("derives a version 8 UUID from the hash of the system's id", async () => {
  expect(await createDeviceInfo().getDeviceId()).toBe(
    'ba7816bf-8f01-8fea-8141-40de5dae2223',
  );
});
