import type { ErrorCode } from '../../contracts/apiErrors';

import { Fault, isFault } from './Fault';

export interface User {
  id: string;
  email: string;
}

export type AccessTask = 'signUp' | 'reset';

/** What the server can answer, and what can go wrong on the way to it. */
export type ServerTrouble = ErrorCode | 'noServer' | 'unreachable' | 'timedOut' | 'notKymo';

export function serverFault(trouble: ServerTrouble, values?: Record<string, string | number>): Fault {
  return new Fault(`serverErrors.${trouble}`, values);
}

export function isServerFault(error: unknown, trouble: ServerTrouble): error is Fault {
  return isFault(error, `serverErrors.${trouble}`);
}

// React Native's URL class does not validate, so the address is matched here.
const ADDRESS = /^(?:(https?):\/\/)?([a-z\d](?:[\w.-]*[a-z\d])?|\[[a-f\d:]+\])(:\d{1,5})?(?:[/?#]\S*)?$/;
const LOCAL_HOST =
  /^(?:[^.]+|(?:10|127|192\.168|169\.254|172\.(?:1[6-9]|2\d|3[01]))\.[\d.]+|.+\.(?:local|lan|internal))$/;

/**
 * The origin of a typed address or a join link, or null if it is neither.
 * Without a scheme, only a name on the local network is taken for plain HTTP.
 */
export function serverAddressOf(text: string): string | null {
  const [, typedScheme, host, port = ''] = ADDRESS.exec(text.trim().toLowerCase()) ?? [];
  if (!host || Number(port.slice(1)) > 65_535) return null;
  const scheme = typedScheme ?? (LOCAL_HOST.test(host) ? 'http' : 'https');
  const usualPort = scheme === 'http' ? ':80' : ':443';
  return `${scheme}://${host}${port === usualPort ? '' : port}`;
}

/** Whether what is sent to an address crosses a network in the clear. */
export function isUnencrypted(address: string): boolean {
  return /^http:\/\/(?!(?:localhost|127\.[\d.]+|\[::1\])(?::|$))/.test(address);
}
