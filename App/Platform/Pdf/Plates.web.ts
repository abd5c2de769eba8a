import type { Report, ReportPicture } from '../../Models/Report';
import { jpegOf } from '../MediaFiles/Jpeg.web';

/** The typesetter copies a JPEG as it is, but would unpack and repack a PNG in script, freezing the page. */
async function plateOf({ format, bytes }: ReportPicture): Promise<Blob> {
  const parts = [bytes as BlobPart];
  if (format === 'jpg') return new Blob(parts, { type: 'image/jpeg' });
  const bitmap = await createImageBitmap(new Blob(parts));
  return jpegOf(bitmap, bitmap).finally(() => bitmap.close());
}

/** Each of a report's pictures, ready to place. They are made in turn, so only one is unpacked at a time. */
export async function platesOf({ sections }: Report): Promise<Map<ReportPicture, Blob>> {
  const plates = new Map<ReportPicture, Blob>();
  for (const { picture } of sections.flatMap(section => section.items)) {
    if (picture) plates.set(picture, await plateOf(picture));
  }
  return plates;
}
