import {getGenericPassword, setGenericPassword} from 'react-native-keychain';

import {secureStorage} from './secureStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

it('returns null for a secret that is not stored', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue(false);

  expect(await secureStorage.get('deviceSecret')).toBeNull();
});

it('rejects instead of returning null when the keychain is locked', async () => {
  jest.mocked(getGenericPassword).mockRejectedValue(new Error('locked'));

  await expect(secureStorage.get('deviceSecret')).rejects.toThrow('locked');
});

it('rejects when the keychain does not store a secret', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(false);

  await expect(secureStorage.set('staffToken', 'token')).rejects.toThrow(
    'staffToken',
  );
});
