import { BYTES_PER_MB, MAX_IMAGE_BYTES, MAX_VIDEO_BYTES } from '../../../../contracts/mediaLimits';
import { Fault } from '../../../Models/Fault';
import { MEDIA_FORMATS, type MediaFormat } from '../../../Models/MediaItem';
import { tagAt } from './Bytes';
import type { ByteSource } from './Video';

const SIGNATURE_BYTES = 12;
/** HEIC and AVIF photos are in the same container as MP4 videos. */
const HEIF_SIGNATURE = /^[^]{4}ftyp(hei[cxms]|hev[cx]|m[is]f1|avi[fs])/;
const SIGNATURES: [MediaFormat, RegExp][] = [
  ['jpg', /^\xff\xd8\xff/],
  ['png', /^\x89PNG/],
  ['gif', /^GIF8[79]a/],
  ['webp', /^RIFF[^]{4}WEBP/],
  ['mov', /^[^]{4}(ftypqt|moov|mdat|wide)/],
  ['mp4', /^[^]{4}ftyp/],
];

/** Goes by the content, since pickers misname files. It refuses other formats, and files over the limit. */
export async function acceptedFormatOf({ size, read }: ByteSource): Promise<MediaFormat> {
  const head = tagAt(await read(0, Math.min(size, SIGNATURE_BYTES)), 0, SIGNATURE_BYTES);
  if (HEIF_SIGNATURE.test(head)) throw new Fault('media.heic');
  const [format] = SIGNATURES.find(([, signature]) => signature.test(head)) ?? [];
  if (!format) throw new Fault('media.unsupported');
  const limit = MEDIA_FORMATS[format].type === 'video' ? MAX_VIDEO_BYTES : MAX_IMAGE_BYTES;
  if (size > limit) throw new Fault('media.tooLarge', { limit: limit / BYTES_PER_MB });
  return format;
}
