import { jpegOf } from '../MediaFiles/Jpeg.web';

export const FILLING_VIDEO = { position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' } as const;

/** The frame that a video element shows, as a JPEG. */
export function frameOf(video: HTMLVideoElement): Promise<Blob> {
  return jpegOf(video, { width: video.videoWidth, height: video.videoHeight });
}
