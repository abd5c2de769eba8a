import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { uuidField } from '../../contracts/fields';
import { MAX_PART_BYTES, MAX_RUN_PARTS, tidyCode } from '../../contracts/sessionLimits';
import { bearerOf, signedInUser } from '../accounts/tokens';
import type { Backend } from '../backend';
import { allowance } from '../http/rates';
import { refuse } from '../http/refusal';
import { hostedSession, openSession } from '../sessions/records';
import { seatOf } from '../sessions/seats';

import { findUpload, type NewUpload, saveUpload } from './records';
import { PLAIN_BYTES, sendBlob } from './transfer';

const PATH = '/sessions/:code/runs/:runId/parts/:part';

const partSchema = z
  .object({ code: z.string(), runId: uuidField, part: z.coerce.number().int().min(0).lt(MAX_RUN_PARTS) })
  .transform(({ code, runId, part }) => ({ code, runId, id: `${tidyCode(code)}_${runId}_${part}` }));

/** Whole runs travel over HTTP, so that they never stand in the way of the live samples on a socket. */
export function partRoutes(app: FastifyInstance, backend: Backend): void {
  const transfers = allowance(app, { max: MAX_RUN_PARTS, minutes: 1, by: bearerOf });

  app.addContentTypeParser(PLAIN_BYTES, { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  app.put(PATH, { bodyLimit: MAX_PART_BYTES }, async (request, reply) => {
    const user = await signedInUser(backend, request);
    await transfers.spend(request);
    const { code, runId, id } = partSchema.parse(request.params);
    const session = await hostedSession(backend, code, user.id);
    if (!Buffer.isBuffer(request.body)) refuse('invalid', { cause: `The body must be ${PLAIN_BYTES}` });
    const upload: NewUpload = {
      id,
      ownerId: user.id,
      kind: 'part',
      sessionCode: session.code,
      name: 'part',
      type: PLAIN_BYTES,
      sourceId: runId,
    };
    await saveUpload(backend, upload, [request.body]);
    return reply.code(204).send();
  });

  app.get(PATH, async (request, reply) => {
    const token = bearerOf(request);
    const { code, id } = partSchema.parse(request.params);
    // The seat comes first, so that this route tells a stranger nothing about which codes exist.
    const seat = await seatOf(backend, code, token);
    if (!seat || seat.removed) refuse('sessionUnknown');
    await openSession(backend, code);
    await transfers.spend(request);
    return sendBlob(reply, backend.blobs, (await findUpload(backend.db, 'part', id)) ?? refuse('notFound'));
  });
}
