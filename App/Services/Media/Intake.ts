import { applyPatches, type BytePatch } from '../../Models/BytePatch';
import type { MediaFormat, PickedMedia, PixelSize } from '../../Models/MediaItem';
import type { DrawingPort } from '../../Platform/Drawing/DrawingPort';
import type { MediaFilesPort } from '../../Platform/MediaFiles/MediaFilesPort';
import { acceptedFormatOf } from './Clean/Format';
import { cleanImage } from './Clean/Image';
import { cleanVideo, type ByteSource } from './Clean/Video';

interface IntakePorts {
  drawing: DrawingPort;
  mediaFiles: MediaFilesPort;
}

/** A file that has been checked. `storeAs` writes it without its location. */
export interface Admitted extends PixelSize {
  format: MediaFormat;
  byteLength: number;
  storeAs(name: string): Promise<void>;
}

type CopyableSource = ByteSource & { copy(name: string, patches: BytePatch[]): Promise<void> };

function sourceOf(file: PickedMedia | Uint8Array, files: MediaFilesPort): CopyableSource {
  if ('uri' in file) {
    return {
      size: file.size,
      read: (start, end) => files.readPicked(file, start, end),
      copy: (name, patches) => files.copyPicked(file, name, patches),
    };
  }
  return {
    size: file.length,
    read: async (start, end) => file.subarray(start, end),
    copy: (name, patches) => files.write(name, applyPatches(new Uint8Array(file), patches)),
  };
}

export async function admit(file: PickedMedia | Uint8Array, { drawing, mediaFiles }: IntakePorts): Promise<Admitted> {
  const source = sourceOf(file, mediaFiles);
  const format = await acceptedFormatOf(source);
  if (format === 'mp4' || format === 'mov') {
    const { patches, ...size } = await cleanVideo(source);
    return { ...size, format, byteLength: source.size, storeAs: name => source.copy(name, patches) };
  }
  const { bytes, pendingTurn, ...size } = cleanImage(await source.read(0, source.size), format);
  if (pendingTurn) {
    await drawing.ready();
    const { turnedUpright } = await import('./Redraw');
    return admit(turnedUpright(bytes, size, pendingTurn, format === 'png' ? 'png' : 'jpg'), { drawing, mediaFiles });
  }
  return { ...size, format, byteLength: bytes.length, storeAs: name => mediaFiles.write(name, bytes) };
}
