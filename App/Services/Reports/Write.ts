import { MAX_ARCHIVED_MOTION_BYTES } from '../../../contracts/mediaLimits';
import { Fault } from '../../Models/Fault';
import { mimeOf } from '../../Models/MediaItem';
import type { Report, ReportFormat, ReportOutline, ReportPicture } from '../../Models/Report';
import type { PdfPort } from '../../Platform/Pdf/PdfPort';
import { pacer, type WorkControl } from '../../Signal/Work';
import type { Media } from '../Media/Media';
import { reportAsHtml } from './Html';

const PICTURES_SHARE = 0.7;

async function withPictures(
  outline: ReportOutline,
  media: Media,
  motionBytes: number,
  control: WorkControl,
): Promise<Report> {
  const ids = outline.sections.flatMap(section => section.items).flatMap(item => item.picture ?? []);
  const pictures = new Map<string, ReportPicture>();
  const pause = pacer(control);
  let room = motionBytes;
  for (const [index, id] of ids.entries()) {
    const item = await media.get(id);
    if (!item) throw new Fault('media.missing');
    // A video that this device cannot decode must not hold up the rest of the journal.
    const picture = await (item.type === 'video' ? media.pictureOf(item).catch(() => null) : media.pictureOf(item));
    const plays = picture && item.type !== 'photo' && item.byteLength <= room;
    if (plays) room -= item.byteLength;
    if (picture)
      pictures.set(id, plays ? { ...picture, motion: { mime: mimeOf(item), bytes: await media.read(item) } } : picture);
    await pause(((index + 1) / ids.length) * PICTURES_SHARE);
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
