import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import { joined } from '../../../Models/Bytes';
import type { Append } from '../../../Platform/Documents/DocumentsPort';
import { inPieces, type ByteStream } from '../ByteStream';
import { refuseAbove } from '../Limits';

export type AddEntry = (path: string, stream: ByteStream, packing?: 'stored' | 'deflated') => Promise<void>;

/** Each append crosses to native code on a phone, so small ones are gathered and large ones cut. */
const APPEND_BYTES = 1 << 19;

/** Writes a zip of the entries that `fill` adds, one after another, of at most `limit` bytes. */
export async function writeZip(append: Append, limit: number, fill: (add: AddEntry) => Promise<void>): Promise<void> {
  const waiting: Uint8Array[] = [];
  let size = 0;
  let written = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    waiting.push(chunk);
    size += chunk.length;
  });

  async function flush(): Promise<void> {
    refuseAbove(size, limit, 'fileFaults.tooLarge');
    written = size;
    await append(joined(waiting.splice(0)));
  }

  await fill(async (path, stream, packing = 'stored') => {
    const entry = packing === 'stored' ? new ZipPassThrough(path) : new ZipDeflate(path);
    zip.add(entry);
    const pieces = inPieces(stream, APPEND_BYTES);
    await pieces(async piece => {
      entry.push(piece);
      if (size - written >= APPEND_BYTES) await flush();
    });
    entry.push(new Uint8Array(), true);
  });
  zip.end();
  await flush();
}
