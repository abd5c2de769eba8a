import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { KeychainPort } from './KeychainPort';

const service = 'kymo.account';

export const keychain: KeychainPort = {
  async read() {
    const entry = await getGenericPassword({ service });
    return entry ? entry.password : null;
  },
  async write(secret) {
    await setGenericPassword(service, secret, {
      service,
      // Readable while a run goes on under a locked screen, and never copied to another device by a backup.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async clear() {
    await resetGenericPassword({ service });
  },
};
