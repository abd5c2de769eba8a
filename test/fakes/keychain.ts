import type { KeychainPort } from '../../App/Platform/Keychain/KeychainPort';

export function fakeKeychain(): KeychainPort {
  let kept: string | null = null;
  return {
    read: async () => kept,
    write: async secret => void (kept = secret),
    clear: async () => void (kept = null),
  };
}
