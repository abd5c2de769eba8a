/** The signed-in user's token, and the place in a live session. */
export type SecretName = 'account' | 'session';

export interface KeychainPort {
  /** Null if there is none, or if it can no longer be read. */
  read(name: SecretName): Promise<string | null>;
  write(name: SecretName, secret: string): Promise<void>;
  clear(name: SecretName): Promise<void>;
}
