import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { fileNameField, type UploadedMedia } from '../../contracts/api';
import { MAX_MEDIA_BYTES } from '../../contracts/apiLimits';
import { bearerOf, signedInUser } from '../accounts/tokens';
import type { Backend } from '../backend';
import type { UploadRow } from '../database/tables';
import { requestedAddress, shareableAddress } from '../http/addresses';
import { allowance } from '../http/rates';
import { refuse } from '../http/refusal';
import { newSecret } from '../secrets';
import { hostedSession } from '../sessions/records';

import { deleteUpload, findUpload, listUploads, type NewUpload, saveUpload, summaryOf } from './records';
import { type OneUpload, receiveFile, sendBlob } from './transfer';

const labelSchema = z.object({ name: fileNameField, type: fileNameField });
const querySchema = labelSchema.extend({ session: z.string() }).partial();

export function mediaRoutes(app: FastifyInstance, backend: Backend): void {
  const { db, blobs, settings } = backend;
  const uploads = allowance(app, { max: 600, minutes: 1, by: bearerOf });

  function describe(request: FastifyRequest, rows: UploadRow[]): UploadedMedia[] {
    const address = shareableAddress(settings, request) ?? requestedAddress(request);
    return rows.map(row => ({ ...summaryOf(row), url: `${address}/media/${row.id}` }));
  }

  app.post('/media', async (request, reply) => {
    const user = await signedInUser(backend, request);
    await uploads.spend(request);
    const { session, ...given } = querySchema.parse(request.query);
    const sessionCode = session === undefined ? null : (await hostedSession(backend, session, user.id)).code;
    const { source, ...sent } = await receiveFile(request, MAX_MEDIA_BYTES);
    const label = labelSchema.parse({ ...sent, ...given });
    const upload: NewUpload = {
      ...label,
      id: newSecret(),
      ownerId: user.id,
      kind: 'media',
      sessionCode,
      sourceId: null,
    };
    const [media] = describe(request, [await saveUpload(backend, upload, source)]);
    return reply.code(201).send(media);
  });

  app.get('/media', async request => {
    const user = await signedInUser(backend, request);
    return describe(request, await listUploads(db, user.id, 'media'));
  });

  // The address is the permission: it is handed to people who have no account.
  app.get<OneUpload>('/media/:id', async ({ params }, reply) =>
    sendBlob(reply, blobs, (await findUpload(db, 'media', params.id)) ?? refuse('notFound')),
  );

  app.delete<OneUpload>('/media/:id', async (request, reply) => {
    await deleteUpload(backend, (await signedInUser(backend, request)).id, 'media', request.params.id);
    return reply.code(204).send();
  });
}
