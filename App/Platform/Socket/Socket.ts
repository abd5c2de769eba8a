import type { SocketPort } from './SocketPort';
import { standardSockets } from './Standard';

export const socket: SocketPort = standardSockets();
