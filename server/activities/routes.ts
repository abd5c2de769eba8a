import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { uuidField } from '../../contracts/fields';
import type { Backend } from '../backend';
import { refuse } from '../http/refusal';
import { packagePath } from '../packageRoot';
import { sendBlob } from '../uploads/transfer';

import { catalogueReader } from './catalogue';

const mediaSchema = z.object({ activityId: uuidField, mediaId: uuidField });

export function activityRoutes(
  app: FastifyInstance,
  backend: Backend,
  folder = packagePath('server/activities/catalogue'),
): void {
  const readCatalogue = catalogueReader(backend, folder);

  app.get('/activities', async ({ headers }, reply) => {
    const { etag, plain, gzipped } = await readCatalogue();
    reply
      .type('application/json; charset=utf-8')
      .headers({ etag, 'cache-control': 'no-cache', vary: 'accept-encoding' });
    if (headers['if-none-match'] === etag) return reply.code(304).send();
    return headers['accept-encoding']?.includes('gzip')
      ? reply.header('content-encoding', 'gzip').send(gzipped)
      : plain;
  });

  app.get('/activities/:activityId/media/:mediaId', async (request, reply) => {
    const wanted = mediaSchema.parse(request.params);
    const media = await backend.db
      .selectFrom('activityMedia')
      .selectAll()
      .where(({ and }) => and(wanted))
      .executeTakeFirst();
    return sendBlob(reply, backend.blobs, media ?? refuse('notFound'));
  });
}
