/** Holds the one secret of the app: the signed-in user's token. */
export interface KeychainPort {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}
