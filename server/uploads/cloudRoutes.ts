import { randomUUID } from 'node:crypto';

import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { type CloudFile, fileNameField } from '../../contracts/api';
import { MAX_CLOUD_FILE_BYTES } from '../../contracts/apiLimits';
import { uuidField } from '../../contracts/fields';
import { bearerOf, signedInUser } from '../accounts/tokens';
import type { Backend } from '../backend';
import type { UploadRow } from '../database/tables';
import { allowance } from '../http/rates';

import { deleteUpload, listUploads, type NewUpload, ownUpload, requireVersion, saveUpload, summaryOf } from './records';
import { type OneUpload, PLAIN_BYTES, receiveFile, sendBlob } from './transfer';

const renameSchema = z.object({ name: fileNameField });
const createSchema = renameSchema.extend({ experimentId: uuidField }).partial();
const replaceSchema = createSchema.extend({ version: z.coerce.number().int().positive() });

function describe(row: UploadRow): CloudFile {
  return { ...summaryOf(row), version: row.version, experimentId: row.sourceId ?? undefined };
}

export function cloudRoutes(app: FastifyInstance, backend: Backend): void {
  const { db, blobs } = backend;
  const saves = allowance(app, { max: 600, minutes: 1, by: bearerOf });

  app.get('/files', async request => {
    const user = await signedInUser(backend, request);
    return (await listUploads(db, user.id, 'file')).map(describe);
  });

  app.post('/files', async (request, reply) => {
    const user = await signedInUser(backend, request);
    await saves.spend(request);
    const { name, experimentId = null } = createSchema.parse(request.query);
    const sent = await receiveFile(request, MAX_CLOUD_FILE_BYTES);
    const upload: NewUpload = {
      id: randomUUID(),
      ownerId: user.id,
      kind: 'file',
      sessionCode: null,
      name: name ?? renameSchema.parse(sent).name,
      type: PLAIN_BYTES,
      sourceId: experimentId,
    };
    return reply.code(201).send(describe(await saveUpload(backend, upload, sent.source)));
  });

  app.put<OneUpload>('/files/:id', async request => {
    const user = await signedInUser(backend, request);
    await saves.spend(request);
    const stored = await ownUpload(db, user.id, 'file', request.params.id);
    const { name = stored.name, experimentId = stored.sourceId, version } = replaceSchema.parse(request.query);
    requireVersion(stored, version);
    const { source } = await receiveFile(request, MAX_CLOUD_FILE_BYTES);
    return describe(await saveUpload(backend, { ...stored, name, sourceId: experimentId }, source, version));
  });

  app.get<OneUpload>('/files/:id', async (request, reply) => {
    const user = await signedInUser(backend, request);
    return sendBlob(reply, blobs, await ownUpload(db, user.id, 'file', request.params.id));
  });

  app.patch<OneUpload>('/files/:id', async request => {
    const user = await signedInUser(backend, request);
    const stored = await ownUpload(db, user.id, 'file', request.params.id);
    const { name } = renameSchema.parse(request.body);
    await db.updateTable('uploads').set({ name }).where('id', '=', stored.id).execute();
    return describe({ ...stored, name });
  });

  app.delete<OneUpload>('/files/:id', async (request, reply) => {
    await deleteUpload(backend, (await signedInUser(backend, request)).id, 'file', request.params.id);
    return reply.code(204).send();
  });
}
