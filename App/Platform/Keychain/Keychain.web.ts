import type { KeychainPort, SecretName } from './KeychainPort';

/**
 * School computers are shared, so a secret lasts only as long as its tab. A guest's seat outlasts it,
 * since it opens nothing but the session whose copy this browser already holds. So do the marks,
 * which open nothing and name nobody.
 */
function storeOf(name: SecretName): Storage {
  return name === 'seat' || name === 'marks' ? localStorage : sessionStorage;
}

export const keychain: KeychainPort = {
  read: async name => storeOf(name).getItem(`kymo.${name}`),
  write: async (name, secret) => storeOf(name).setItem(`kymo.${name}`, secret),
  clear: async name => storeOf(name).removeItem(`kymo.${name}`),
};
