import type { ComponentType } from 'react';

import type { PickedMedia } from '../../Models/MediaItem';

export interface ViewfinderProps {
  facing: 'back' | 'front';
  onReady(): void;
  onError(error: unknown): void;
}

export interface CodeScannerProps {
  /** Called for as long as a QR code is in view. */
  onCode(text: string): void;
  onError(error: unknown): void;
}

/** The views fill their parent, may suspend while they load, and need the camera permission first. */
export interface CameraPort {
  Viewfinder: ComponentType<ViewfinderProps>;
  /** Takes a JPEG with the viewfinder that is on screen. */
  capture(): Promise<PickedMedia>;
  /** Absent in browsers, where a join link opens by itself. */
  CodeScanner?: ComponentType<CodeScannerProps>;
}
