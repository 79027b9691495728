import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type {SecureStorage} from '../storage';

/** A keychain service holds one credential, so each secret is a service of its own. */
export const secureStorage: SecureStorage = {
  async get(name) {
    const credentials = await getGenericPassword({service: name});
    return credentials ? credentials.password : null;
  },
  async set(name, value) {
    const result = await setGenericPassword(name, value, {
      service: name,
      // The background task reads secrets while the phone is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result)
      throw new Error(`The keychain did not store the secret "${name}"`);
  },
  async remove(name) {
    await resetGenericPassword({service: name});
  },
};
