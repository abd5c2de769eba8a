import { joined } from '../../Models/Bytes';
import type { ReadableFile } from '../../Platform/Documents/DocumentsPort';

/** Hands over its bytes in order, and waits for each chunk to be taken before it reads on. */
export type ByteStream = (take: (chunk: Uint8Array) => Promise<void> | void) => Promise<void>;

const READ_BYTES = 1 << 20;

export function streamOf(file: ReadableFile, from = 0, to = file.size): ByteStream {
  return async take => {
    for (let at = from; at < to; at += READ_BYTES) await take(await file.read(at, Math.min(at + READ_BYTES, to)));
  };
}

/** The same bytes in chunks of at most `size`. */
export function inPieces(stream: ByteStream, size: number): ByteStream {
  return take =>
    stream(async chunk => {
      for (let at = 0; at < chunk.length; at += size) await take(chunk.subarray(at, at + size));
    });
}

export async function bytesOf(stream: ByteStream): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  await stream(chunk => void chunks.push(chunk));
  return joined(chunks);
}

export function fileOf(name: string, bytes: Uint8Array): ReadableFile {
  return { name, size: bytes.length, read: async (from, to) => bytes.subarray(from, to) };
}

/** Gives a wrapper for streams of `total` bytes in all, which awaits `pause` with the share that has passed. */
export function tallied(total: number, pause: (share: number) => Promise<void>): (stream: ByteStream) => ByteStream {
  let done = 0;
  return stream => take =>
    stream(async chunk => {
      await take(chunk);
      done += chunk.length;
      await pause(done < total ? done / total : 1);
    });
}
