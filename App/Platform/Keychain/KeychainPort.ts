/** The signed-in user's token, the place in a live session, and the guest's seat that was taken last. */
export type SecretName = 'account' | 'session' | 'seat';

export interface KeychainPort {
  /** Null if there is none, or if it can no longer be read. */
  read(name: SecretName): Promise<string | null>;
  write(name: SecretName, secret: string): Promise<void>;
  clear(name: SecretName): Promise<void>;
}
