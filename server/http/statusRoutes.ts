import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';

import type { ServerInfo } from '../../contracts/api';
import type { Backend } from '../backend';
import { VERSION } from '../packageRoot';

import { refuse } from './refusal';

export function statusRoutes(app: FastifyInstance, { db, bus, settings }: Backend): void {
  app.get('/health', async () => {
    await sql`select 1`.execute(db).catch(() => refuse('unavailable'));
    // Still 200 without Redis: a load balancer that dropped every server would end what still works.
    return { status: bus.isWhole() ? 'ok' : 'degraded' };
  });

  app.get('/server', (): ServerInfo => ({ name: 'kymo', version: VERSION, sendsMail: settings.mail !== undefined }));
}
