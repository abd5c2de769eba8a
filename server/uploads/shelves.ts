import { createWriteStream } from 'node:fs';
import { mkdir, open, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { sql } from 'kysely';

import type { Database } from '../database/tables';

export type ByteSource = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

/** Where the bytes of uploads lie. A range includes its end, as in HTTP. */
export interface Shelf {
  write(id: string, source: ByteSource): Promise<void>;
  read(id: string, start: number, end: number): Promise<Readable>;
  remove(id: string): Promise<void>;
  /** Makes the records written so far outlast a power cut. */
  settle(): Promise<void>;
}

const CHUNK_BYTES = 512 * 1024;

export function folderShelf(db: Database, folder: string): Shelf {
  return {
    async write(id, source) {
      await mkdir(folder, { recursive: true, mode: 0o700 });
      await pipeline(source, createWriteStream(join(folder, id), { flush: true, highWaterMark: CHUNK_BYTES }));
    },
    read: async (id, start, end) =>
      (await open(join(folder, id))).createReadStream({ start, end, highWaterMark: CHUNK_BYTES }),
    remove: id => rm(join(folder, id), { force: true }),
    settle: async () => void (await sql`pragma wal_checkpoint`.execute(db)),
  };
}

export function databaseShelf(db: Database): Shelf {
  async function* chunksOf(blobId: string, from: number, end: number): AsyncGenerator<Buffer> {
    for (let position = from; position <= end;) {
      const { start, bytes } = await db
        .selectFrom('blobChunks')
        .select(['start', 'bytes'])
        .where('blobId', '=', blobId)
        .where('start', '<=', position)
        .orderBy('start', 'desc')
        .limit(1)
        .executeTakeFirstOrThrow();
      if (start + bytes.length <= position) throw new Error('A stored file is shorter than its record');
      yield bytes.subarray(position - start, end + 1 - start);
      position = start + bytes.length;
    }
  }

  return {
    async write(blobId, source) {
      const held: Uint8Array[] = [];
      let start = 0;
      let end = 0;
      const flush = async (): Promise<void> => {
        await db
          .insertInto('blobChunks')
          .values({ blobId, start, bytes: Buffer.concat(held.splice(0)) })
          .execute();
        start = end;
      };
      for await (const piece of source) {
        held.push(piece);
        end += piece.length;
        if (end - start >= CHUNK_BYTES) await flush();
      }
      if (end > start) await flush();
    },
    read: async (id, start, end) => Readable.from(chunksOf(id, start, end), { objectMode: false }),
    // PostgreSQL does so at each commit.
    settle: () => Promise.resolve(),
    async remove(id) {
      await db.deleteFrom('blobChunks').where('blobId', '=', id).execute();
    },
  };
}
