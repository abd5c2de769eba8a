import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';

import type { Database } from '../database/tables';

import type { ByteSource, Shelf } from './shelves';

/** Longer than any request may take, so that only what a crash left behind outlives it. */
const WRITING_MS = 2 * 3_600_000;

export interface StoredBlob {
  blobId: string;
  size: number;
}

/** Stored bytes. They never change, and they last as long as some record names them. */
export class Blobs {
  private readonly db: Database;
  private readonly shelf: Shelf;
  private readonly now: () => number;

  constructor(db: Database, shelf: Shelf, now: () => number) {
    this.db = db;
    this.shelf = shelf;
    this.now = now;
  }

  /** What `work` writes is safe from sweeps until it ends, by when it must have made the records. */
  async writing<Result>(
    work: (write: (source: ByteSource) => Promise<StoredBlob>) => Promise<Result>,
  ): Promise<Result> {
    const ids: string[] = [];
    let result: Result;
    try {
      result = await work(source => {
        const id = randomUUID();
        ids.push(id);
        return this.write(id, source);
      });
    } catch (error) {
      await this.remove(ids);
      throw error;
    }
    for (const id of ids) await this.db.updateTable('blobs').set({ keepUntil: 0 }).where('id', '=', id).execute();
    await this.shelf.settle();
    return result;
  }

  read(blobId: string, start: number, end: number): Promise<Readable> {
    return this.shelf.read(blobId, start, end);
  }

  /** Removes the bytes that no record names. */
  async sweep(): Promise<void> {
    const loose = await this.db
      .selectFrom('blobs')
      .leftJoin('uploads', 'uploads.blobId', 'blobs.id')
      .leftJoin('activityMedia', 'activityMedia.blobId', 'blobs.id')
      .select('blobs.id')
      .where('keepUntil', '<', this.now())
      .where('uploads.blobId', 'is', null)
      .where('activityMedia.blobId', 'is', null)
      .execute();
    // Otherwise a power cut could bring back a record whose bytes are gone.
    if (loose.length > 0) await this.shelf.settle();
    await this.remove(loose.map(blob => blob.id));
  }

  private async write(blobId: string, source: ByteSource): Promise<StoredBlob> {
    let size = 0;
    async function* counted(): AsyncGenerator<Uint8Array> {
      for await (const piece of source) {
        size += piece.length;
        yield piece;
      }
    }
    await this.db
      .insertInto('blobs')
      .values({ id: blobId, keepUntil: this.now() + WRITING_MS })
      .execute();
    await this.shelf.write(blobId, counted());
    return { blobId, size };
  }

  private async remove(ids: string[]): Promise<void> {
    for (const id of ids) {
      await this.shelf.remove(id);
      await this.db.deleteFrom('blobs').where('id', '=', id).execute();
    }
  }
}
