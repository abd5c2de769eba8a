import type { KeychainPort } from './KeychainPort';

/** School computers are shared, so a secret lasts only as long as its tab. */
export const keychain: KeychainPort = {
  read: async name => sessionStorage.getItem(`kymo.${name}`),
  write: async (name, secret) => sessionStorage.setItem(`kymo.${name}`, secret),
  clear: async name => sessionStorage.removeItem(`kymo.${name}`),
};
