import { accountCalls } from './AccountCalls';
import type { Api } from './Api';
import { lazyClient } from './Client';
import { type CredentialPorts, Credentials } from './Credentials';
import { fileCalls } from './FileCalls';
import { sessionCalls } from './SessionCalls';

export type { Api } from './Api';

export function createApi({ ports }: { ports: CredentialPorts }): Api {
  const credentials = new Credentials(ports);
  const client = lazyClient(credentials);
  return {
    address: () => credentials.address(),
    pointAt: address => credentials.pointAt(address),
    token: () => credentials.token(),
    onSignedOut: credentials.refusals.listen,
    ...accountCalls(client),
    ...fileCalls(client),
    ...sessionCalls(client),
  };
}
