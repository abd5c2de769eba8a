import type { KeychainPort } from './KeychainPort';

const KEY = 'kymo.account';

/** School computers are shared, so a sign-in lasts only as long as its tab. */
export const keychain: KeychainPort = {
  read: async () => sessionStorage.getItem(KEY),
  write: async secret => sessionStorage.setItem(KEY, secret),
  clear: async () => sessionStorage.removeItem(KEY),
};
