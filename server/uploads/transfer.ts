import type { FastifyReply, FastifyRequest } from 'fastify';
import parseRange from 'range-parser';

import { causeOf } from '../causes';
import { refuse, tooLarge } from '../http/refusal';

import type { Blobs, StoredBlob } from './blobs';
import type { ByteSource } from './shelves';

export const PLAIN_BYTES = 'application/octet-stream';

export interface OneUpload {
  Params: { id: string };
}

/** Room for a form's own headers and boundaries. */
const FORM_BYTES = 16_384;

/** A browser shows these without running anything in them. Every other type is only ever downloaded. */
const SHOWN_TYPES = /^(?:image\/(?:png|jpeg|gif|webp)|video\/(?:mp4|quicktime|webm))$/;

export interface Received {
  name: string;
  type: string;
  source: ByteSource;
}

function refuseForm(error: unknown): never {
  return refuse('invalid', { cause: causeOf(error) });
}

/** The file of a multipart request, as a stream that fails if it is cut short or passes `maxBytes`. */
export async function receiveFile(request: FastifyRequest, maxBytes: number): Promise<Received> {
  if (Number(request.headers['content-length']) > maxBytes + FORM_BYTES) throw tooLarge(maxBytes);
  const limits = { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 1000 };
  const { file, filename, mimetype } =
    (await request.file({ limits }).catch(refuseForm)) ?? refuseForm('The form holds no file');

  async function* source(): AsyncGenerator<Uint8Array> {
    try {
      yield* file;
    } catch (error) {
      if (!file.truncated) refuseForm(error);
    }
    if (file.truncated) throw tooLarge(maxBytes);
  }
  return { name: filename, type: mimetype, source: source() };
}

function headerName(name: string): string {
  return Buffer.from(name)
    .toString('latin1')
    .replace(/[^\w.-]/g, byte => `%${byte.charCodeAt(0).toString(16).padStart(2, '0')}`);
}

/** Sends stored bytes so that they cannot act as a page or a script of this origin. */
export async function sendBlob(
  reply: FastifyReply,
  blobs: Blobs,
  { blobId, size, name = 'file', type = PLAIN_BYTES }: StoredBlob & { name?: string; type?: string },
): Promise<FastifyReply> {
  // Safari plays no video from a server that ignores ranges.
  const { range } = reply.request.headers;
  const ranges = range ? parseRange(size, range) : undefined;
  if (ranges === -1) return reply.code(416).header('content-range', `bytes */${size}`).send();
  const asked = Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
  const { start, end } = asked ?? { start: 0, end: size - 1 };
  const body = size === 0 ? Buffer.alloc(0) : await blobs.read(blobId, start, end);

  const isShown = SHOWN_TYPES.test(type);
  if (asked) reply.code(206).header('content-range', `bytes ${start}-${end}/${size}`);
  return reply
    .headers({
      'content-type': isShown || type === 'application/pdf' ? type : PLAIN_BYTES,
      'content-disposition': `${isShown ? 'inline' : 'attachment'}; filename*=UTF-8''${headerName(name)}`,
      'content-security-policy':
        "sandbox allow-same-origin allow-downloads; default-src 'none'; img-src 'self'; media-src 'self'",
      'content-length': end - start + 1,
      'accept-ranges': 'bytes',
      'x-robots-tag': 'noindex',
    })
    .send(body);
}
