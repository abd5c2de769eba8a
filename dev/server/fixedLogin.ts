import cors from '@fastify/cors';
import Fastify from 'fastify';

import type { Grant } from '../../contracts/api';

export const FIXED_GRANT: Grant = { token: 'fixed-token', userId: 'fixed-user' };

export interface StandIn {
  address: string;
  close: () => Promise<void>;
}

/** Signs anyone in, with the same token and user id. */
export async function startFixedLogin(): Promise<StandIn> {
  const app = Fastify({ forceCloseConnections: true });
  await app.register(cors);
  app.post('/auth/login', () => FIXED_GRANT);
  return { address: await app.listen({ host: '127.0.0.1', port: 0 }), close: () => app.close() };
}
