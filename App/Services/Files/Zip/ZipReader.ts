import { Inflate, strFromU8, ZipPassThrough } from 'fflate';

import { viewOf } from '../../../Models/Bytes';
import { Fault } from '../../../Models/Fault';
import type { ReadableFile } from '../../../Platform/Documents/DocumentsPort';
import { inPieces, streamOf, type ByteStream } from '../ByteStream';

// fflate's own readers either need the whole archive in memory or find an entry's end by searching its bytes for a
// signature, which samples can contain. Neither checks the checksum. So the directory is read here (APPNOTE 4.3).

export interface ZipEntry {
  path: string;
  /** Unpacked. The stream fails rather than pass it. */
  size: number;
  stream: ByteStream;
}

interface Listing {
  flags: number;
  method: number;
  checksum: number;
  packedSize: number;
  size: number;
  offset: number;
}

const LOCAL = { signature: 0x04034b50, length: 30 };
const LISTING = { signature: 0x02014b50, length: 46 };
const END = { signature: 0x06054b50, length: 22 };
const MAX_COMMENT_BYTES = 0xffff;
const MAX_DIRECTORY_BYTES = 16e6;
const ENCRYPTED = 1;
const STORED = 0;
const DEFLATED = 8;
/** Deflate expands at most about a thousandfold, so one piece never unpacks to more than 17 MB. */
const PACKED_PIECE_BYTES = 1 << 14;
const STORED_PIECE_BYTES = 1 << 18;

function damaged(): Fault {
  return new Fault('fileFaults.damaged');
}

function holds(view: DataView, at: number, record: typeof END): boolean {
  return at + record.length <= view.byteLength && view.getUint32(at, true) === record.signature;
}

function inflated(packed: ByteStream): ByteStream {
  return take => {
    const ready: Uint8Array[] = [];
    const inflate = new Inflate(chunk => ready.push(chunk));
    const pieces = inPieces(packed, PACKED_PIECE_BYTES);
    return pieces(async piece => {
      try {
        inflate.push(piece);
      } catch {
        throw damaged();
      }
      for (const chunk of ready.splice(0)) await take(chunk);
    });
  };
}

function contentOf(file: ReadableFile, { flags, method, checksum, packedSize, size, offset }: Listing): ByteStream {
  return async take => {
    if (flags & ENCRYPTED || (method !== STORED && method !== DEFLATED)) throw new Fault('fileFaults.locked');
    const local = viewOf(await file.read(offset, offset + LOCAL.length));
    if (!holds(local, 0, LOCAL)) throw damaged();
    const start = offset + LOCAL.length + local.getUint16(26, true) + local.getUint16(28, true);
    if (start + packedSize > file.size) throw damaged();

    const packed = streamOf(file, start, start + packedSize);
    const content = inPieces(method === DEFLATED ? inflated(packed) : packed, STORED_PIECE_BYTES);
    const tally = new ZipPassThrough('');
    tally.ondata = (): void => undefined;
    await content(chunk => {
      tally.push(chunk);
      if (tally.size > size) throw damaged();
      return take(chunk);
    });
    tally.push(new Uint8Array(), true);
    if (tally.size !== size || tally.crc >>> 0 !== checksum) throw damaged();
  };
}

async function readDirectory(file: ReadableFile): Promise<Uint8Array> {
  const tail = viewOf(await file.read(Math.max(0, file.size - END.length - MAX_COMMENT_BYTES), file.size));
  let end = tail.byteLength - END.length;
  while (end >= 0 && !holds(tail, end, END)) end--;
  if (end < 0) throw damaged();
  const size = tail.getUint32(end + 12, true);
  const offset = tail.getUint32(end + 16, true);
  if (size > MAX_DIRECTORY_BYTES || offset + size > file.size) throw damaged();
  return file.read(offset, offset + size);
}

async function isZip(file: ReadableFile): Promise<boolean> {
  const start = viewOf(await file.read(0, 4));
  return start.byteLength === 4 && [LOCAL.signature, END.signature].includes(start.getUint32(0, true));
}

/** Null for a file that is not a zip. */
export async function entriesOf(file: ReadableFile): Promise<ZipEntry[] | null> {
  if (!(await isZip(file))) return null;
  const directory = await readDirectory(file);
  const view = viewOf(directory);
  const entries: ZipEntry[] = [];
  for (let at = 0; at < directory.length;) {
    if (!holds(view, at, LISTING)) throw damaged();
    const listing: Listing = {
      flags: view.getUint16(at + 8, true),
      method: view.getUint16(at + 10, true),
      checksum: view.getUint32(at + 16, true),
      packedSize: view.getUint32(at + 20, true),
      size: view.getUint32(at + 24, true),
      offset: view.getUint32(at + 42, true),
    };
    const nameEnd = at + LISTING.length + view.getUint16(at + 28, true);
    const path = strFromU8(directory.subarray(at + LISTING.length, nameEnd)).replace(/\\/g, '/');
    entries.push({ path, size: listing.size, stream: contentOf(file, listing) });
    at = nameEnd + view.getUint16(at + 30, true) + view.getUint16(at + 32, true);
  }
  return entries;
}
