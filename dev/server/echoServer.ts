import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { WebSocketServer } from 'ws';

import type { StandIn } from './fixedLogin';

/** Stands in for the relay: every message goes to every client, its sender too, and nothing is kept or checked. */
export async function startEchoServer(): Promise<StandIn> {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  server.on('connection', socket =>
    socket.on('message', (frame, binary) => server.clients.forEach(client => client.send(frame, { binary }))),
  );
  await once(server, 'listening');
  return {
    address: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.clients.forEach(client => client.terminate());
      await new Promise(resolve => server.close(resolve));
    },
  };
}
