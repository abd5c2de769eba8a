import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { KeychainPort } from './KeychainPort';

export const keychain: KeychainPort = {
  async read(name) {
    // Android cannot decrypt an entry that was restored from another device.
    const entry = await getGenericPassword({ service: `kymo.${name}` }).catch(() => null);
    return entry ? entry.password : null;
  },
  async write(name, secret) {
    await setGenericPassword(name, secret, {
      service: `kymo.${name}`,
      // Readable while a run goes on under a locked screen, and never copied to another device by a backup.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async clear(name) {
    await resetGenericPassword({ service: `kymo.${name}` });
  },
};
