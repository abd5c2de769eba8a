/** The signed-in user's token, the marks of earlier sign-ins, the place in a live session, and the last guest's seat. */
export type SecretName = 'account' | 'marks' | 'session' | 'seat';

export interface KeychainPort {
  /** Null if there is none, or if it can no longer be read. */
  read(name: SecretName): Promise<string | null>;
  write(name: SecretName, secret: string): Promise<void>;
  clear(name: SecretName): Promise<void>;
}
