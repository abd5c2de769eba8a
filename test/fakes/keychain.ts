import type { KeychainPort } from '../../App/Platform/Keychain/KeychainPort';

export function fakeKeychain(): KeychainPort {
  const kept = new Map<string, string>();
  return {
    read: async name => kept.get(name) ?? null,
    write: async (name, secret) => void kept.set(name, secret),
    clear: async name => void kept.delete(name),
  };
}
