import type { Credentials } from './Credentials';
import type { Call } from './Http';

export interface Client {
  credentials: Credentials;
  ask: <Reply = void>(call: Call<Reply>) => Promise<Reply>;
  download: (call: Omit<Call<never>, 'method'>) => Promise<Uint8Array>;
}

/** Loads axios and the schemas at the first request, since most launches make none. */
export function lazyClient(credentials: Credentials): Client {
  return {
    credentials,
    ask: async call => (await import('./Http')).ask(credentials, call),
    download: async call => (await import('./Http')).download(credentials, call),
  };
}
