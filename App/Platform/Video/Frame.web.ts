import { Fault } from '../../Models/Fault';

const JPEG_QUALITY = 0.92;

export const FILLING_VIDEO = { position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' } as const;

/** The frame that a video element shows, as a JPEG. */
export async function frameOf(video: HTMLVideoElement): Promise<Blob> {
  const canvas = Object.assign(document.createElement('canvas'), {
    width: video.videoWidth,
    height: video.videoHeight,
  });
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  const frame = await new Promise<Blob | null>(resolve => canvas.toBlob(resolve, 'image/jpeg', JPEG_QUALITY));
  if (!frame) throw new Fault('media.unplayable');
  return frame;
}
