import { uploadIdField } from '../../contracts/api';
import { MAX_UPLOADS_PER_ACCOUNT } from '../../contracts/apiLimits';
import { BYTES_PER_MB } from '../../contracts/mediaLimits';
import type { Backend } from '../backend';
import type { Database, UploadRow } from '../database/tables';
import { refuse } from '../http/refusal';
import { holdSession } from '../sessions/records';

import type { ByteSource } from './shelves';

type Kind = UploadRow['kind'];

export type NewUpload = Omit<UploadRow, 'size' | 'version' | 'blobId' | 'updatedAt'>;

export async function usageOf(db: Database, ownerId: string): Promise<{ bytes: number; files: number }> {
  const { bytes, files } = await db
    .selectFrom('uploads')
    .select(({ fn }) => [fn.sum('size').as('bytes'), fn.countAll().as('files')])
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow();
  return { bytes: Number(bytes), files: Number(files) };
}

export async function findUpload(db: Database, kind: Kind, id: string): Promise<UploadRow | undefined> {
  if (!uploadIdField.safeParse(id).success) return undefined;
  return db.selectFrom('uploads').selectAll().where('id', '=', id).where('kind', '=', kind).executeTakeFirst();
}

/** Another account's upload is not found, so that its existence stays private. */
export async function ownUpload(db: Database, ownerId: string, kind: Kind, id: string): Promise<UploadRow> {
  const upload = await findUpload(db, kind, id);
  return upload?.ownerId === ownerId ? upload : refuse('notFound');
}

export function listUploads(db: Database, ownerId: string, kind: Kind): Promise<UploadRow[]> {
  return db
    .selectFrom('uploads')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .where('kind', '=', kind)
    .where('sessionCode', 'is', null)
    .orderBy('updatedAt', 'desc')
    .execute();
}

export async function deleteUpload({ db, blobs }: Backend, ownerId: string, kind: Kind, id: string): Promise<void> {
  await ownUpload(db, ownerId, kind, id);
  await db.deleteFrom('uploads').where('id', '=', id).execute();
  await blobs.sweep();
}

export function requireVersion(stored: UploadRow | undefined, version: number): void {
  if (!stored) refuse('notFound');
  if (stored.version !== version) refuse('newerCopy', { version: stored.version });
}

/** Stores an upload in place of any with its id. The old bytes stay until the new ones are complete. */
export async function saveUpload(
  backend: Backend,
  upload: NewUpload,
  source: ByteSource,
  overVersion?: number,
): Promise<UploadRow> {
  const { blobs, settings, now } = backend;
  const saved = await blobs.writing(async write => {
    const blob = await write(source);
    return backend.db.transaction().execute(async db => {
      // Writing the owner's row makes the account's uploads take turns, on every server.
      await db
        .updateTable('users')
        .set(({ ref }) => ({ createdAt: ref('createdAt') }))
        .where('id', '=', upload.ownerId)
        .execute();
      if (upload.sessionCode) await holdSession({ db, now }, upload.sessionCode);
      const old = await findUpload(db, upload.kind, upload.id);
      if (overVersion !== undefined) requireVersion(old, overVersion);

      const { bytes, files } = await usageOf(db, upload.ownerId);
      if (bytes - (old?.size ?? 0) + blob.size > settings.accountBytes) {
        refuse('storageFull', { megabytes: settings.accountBytes / BYTES_PER_MB });
      }
      if (!old && files >= MAX_UPLOADS_PER_ACCOUNT) refuse('tooManyFiles', { limit: MAX_UPLOADS_PER_ACCOUNT });

      const row: UploadRow = { ...upload, ...blob, version: (old?.version ?? 0) + 1, updatedAt: now() };
      await db
        .insertInto('uploads')
        .values(row)
        .onConflict(conflict => conflict.column('id').doUpdateSet(row))
        .execute();
      return row;
    });
  });
  if (saved.version > 1) await blobs.sweep();
  return saved;
}

export function summaryOf({
  id,
  name,
  size,
  updatedAt,
}: UploadRow): Pick<UploadRow, 'id' | 'name' | 'size'> & { updatedAt: string } {
  return { id, name, size, updatedAt: new Date(updatedAt).toISOString() };
}
