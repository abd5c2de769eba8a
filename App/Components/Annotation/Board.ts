import type { ImagePoint } from '../../Models/Annotation';
import type { Drafting, DraftingAction } from '../../Models/Drafting';
import type { PixelSize } from '../../Models/MediaItem';
import type { Framing } from './Framing';

/** What fingers, the mouse and the keyboard act on. */
export interface Board {
  drafting: Drafting;
  image: PixelSize;
  view: PixelSize;
  framing: Framing;
  zoom: number;
  act(action: DraftingAction): void;
  /** Presses, moves or lifts the tool at a point of the image. */
  touch(type: 'down' | 'moved' | 'up', point: ImagePoint): void;
  /** Shows a point of the image at a place in the view. */
  show(point: ImagePoint, place: ImagePoint, zoom: number): void;
}
