import { WebSocket as NodeSocket } from 'ws';

import { standardSockets } from '../../App/Platform/Socket/Standard';

/** Real sockets, which a test can stall with `latest.pause()` or cut with `latest.terminate()`. */
export function fakeSocket() {
  const port = {
    latest: undefined as unknown as NodeSocket,
    ...standardSockets((address): WebSocket => {
      port.latest = new NodeSocket(address);
      return port.latest as unknown as WebSocket;
    }),
  };
  return port;
}
