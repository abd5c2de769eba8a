import { Fault } from '../../Models/Fault';
import { formatOf, scaleToFit, type MediaItem } from '../../Models/MediaItem';
import { PRINT_BOX, type ReportPicture } from '../../Models/Report';
import type { Ports } from '../../Platform/Ports';
import type { Media } from './Media';

export type StillPorts = Pick<Ports, 'drawing' | 'mediaFiles' | 'video'>;

/** A PNG this small is a drawing or a snapshot, whose thin lines a JPEG would smear. */
const MAX_LINE_ART_BYTES = 1_000_000;

/** Gives out what is stored: addresses to show, and pictures to print. */
export function createStills({
  drawing,
  mediaFiles,
  video,
}: StillPorts): Pick<Media, 'read' | 'uriOf' | 'stillUriOf' | 'pictureOf'> {
  async function uriOfFile(name: string): Promise<string> {
    const uri = await mediaFiles.uriOf(name);
    if (!uri) throw new Fault('media.missing');
    return uri;
  }

  async function read({ localUri }: MediaItem): Promise<Uint8Array> {
    await uriOfFile(localUri);
    return mediaFiles.read(localUri);
  }

  async function pictureOf(item: MediaItem): Promise<ReportPicture> {
    const { width, height } = item;
    if (item.type === 'video') {
      return { format: 'jpg', width, height, bytes: await video.firstFrame(await uriOfFile(item.localUri)) };
    }
    const bytes = await read(item);
    if (formatOf(item) === 'png' && bytes.length <= MAX_LINE_ART_BYTES) return { format: 'png', width, height, bytes };
    await drawing.ready();
    const { scaled } = await import('./Redraw');
    return scaled(bytes, item, Math.min(1, scaleToFit(item, PRINT_BOX)), 'jpg');
  }

  return {
    read,
    pictureOf,
    uriOf: item => uriOfFile(item.localUri),
    async stillUriOf(item) {
      if (item.type === 'photo') return uriOfFile(item.localUri);
      const name = `${item.localUri}.jpg`;
      if (!(await mediaFiles.uriOf(name))) await mediaFiles.write(name, (await pictureOf(item)).bytes);
      return uriOfFile(name);
    },
  };
}
