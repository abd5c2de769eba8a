import { MAX_ARCHIVED_MOTION_BYTES } from '../../../contracts/mediaLimits';
import { Fault } from '../../Models/Fault';
import { mimeOf } from '../../Models/MediaItem';
import type { Report, ReportFormat, ReportOutline, ReportPicture } from '../../Models/Report';
import type { PdfPort } from '../../Platform/Pdf/PdfPort';
import { pacer, type WorkControl } from '../../Signal/Work';
import type { Media } from '../Media/Media';
import { reportAsHtml } from './Html';

const PICTURES_SHARE = 0.7;

/** A GIF or a video plays if it is no larger than `motionBytes`. */
async function pictureFor(mediaId: string, media: Media, motionBytes: number): Promise<ReportPicture | undefined> {
  const item = await media.get(mediaId);
  if (!item) throw new Fault('media.missing');
  if (item.type === 'photo') return media.pictureOf(item);
  // A video that this device cannot decode must not hold up the rest of the journal.
  const still = await media.pictureOf(item).catch(() => undefined);
  if (!still || item.byteLength > motionBytes) return still;
  return { ...still, motion: { mime: mimeOf(item), bytes: await media.read(item) } };
}

async function withPictures(
  outline: ReportOutline,
  media: Media,
  motionBytes: number,
  control: WorkControl,
): Promise<Report> {
  const listed = outline.sections.flatMap(section => section.items);
  const pictures = new Map<string, ReportPicture | undefined>();
  const pause = pacer(control);
  let room = motionBytes;
  for (const [index, { label, picture: mediaId }] of listed.entries()) {
    if (!mediaId) continue;
    const picture = await pictureFor(mediaId, media, room).catch((error: unknown) => {
      throw error instanceof Fault ? new Fault('journalExport.badPicture', { name: label }) : error;
    });
    pictures.set(mediaId, picture);
    room -= picture?.motion?.bytes.length ?? 0;
    await pause(((index + 1) / listed.length) * PICTURES_SHARE);
  }
  const sections = outline.sections.map(({ heading, items }) => ({
    heading,
    items: items.map(item => ({ ...item, picture: pictures.get(item.picture ?? '') })),
  }));
  return { ...outline, sections };
}

export async function writeReport(
  outline: ReportOutline,
  format: ReportFormat,
  { media, pdf }: { media: Media; pdf: PdfPort },
  control: WorkControl,
): Promise<Uint8Array> {
  const report = await withPictures(outline, media, format === 'html' ? MAX_ARCHIVED_MOTION_BYTES : 0, control);
  const asHtml = (): string => reportAsHtml(report);
  const bytes = format === 'html' ? new TextEncoder().encode(asHtml()) : await pdf.render(report, asHtml);
  await pacer(control)(1);
  return bytes;
}
