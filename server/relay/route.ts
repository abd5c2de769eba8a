import websocket from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';

import { MAX_FRAME_BYTES } from '../../contracts/sessionLimits';
import type { Backend } from '../backend';
import { shareableAddress } from '../http/addresses';
import { allowanceOfEach } from '../http/rates';
import type { OneSession } from '../sessions/routes';

import { Connection } from './connection';
import { Rooms } from './rooms';

const SERVICE_RESTART = 1012;
/** How long the other end has to answer a close. */
const CLOSE_MS = 2000;

export async function relayRoute(app: FastifyInstance, backend: Backend): Promise<void> {
  const rooms = new Rooms(backend);
  const connections = new Set<Connection>();
  const entriesOf = allowanceOfEach(app, { max: 120, minutes: 1 });
  const options = { maxPayload: MAX_FRAME_BYTES, closeTimeout: CLOSE_MS, perMessageDeflate: false };

  await app.register(websocket, {
    options,
    // The library has already sent the close code that names a malformed or oversized frame.
    errorHandler: (_error, socket) => socket.close(),
    async preClose() {
      rooms.close();
      app.websocketServer.close();
      for (const socket of app.websocketServer.clients) socket.close(SERVICE_RESTART);
      await Promise.all([...connections].map(connection => connection.ended));
    },
  });

  app.get<OneSession>('/ws/sessions/:code', { websocket: true }, (socket, request) => {
    const connection = new Connection(socket, {
      backend,
      rooms,
      code: request.params.code,
      wire: request.socket,
      shareableAddress: () => shareableAddress(backend.settings, request),
      countEntry: seatId => entriesOf(seatId).spend(request),
    });
    connections.add(connection);
    void connection.ended.then(() => connections.delete(connection));
  });
}
