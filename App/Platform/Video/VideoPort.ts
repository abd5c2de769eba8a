import type { ComponentType } from 'react';

export interface VideoPlayerProps {
  uri: string;
  label: string;
  onError(): void;
}

export interface VideoPort {
  /** Fills its parent and starts at once, with the system's controls. It may suspend while it loads. */
  Player: ComponentType<VideoPlayerProps>;
  /** The first frame, as an upright JPEG. */
  firstFrame(uri: string): Promise<Uint8Array>;
}
