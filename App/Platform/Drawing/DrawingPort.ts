import type { SkPicture, SkRect, SkSize } from '@shopify/react-native-skia';

export interface WheelTurn {
  /** The pointer's place in the view. */
  x: number;
  y: number;
  /** In pixels. */
  deltaX: number;
  deltaY: number;
  /** Two fingers pinch on a trackpad, or Ctrl is held. */
  pinch: boolean;
}

/** Each returns whether it used the event, which the browser then leaves alone. */
export interface DeskListener {
  wheel(turn: WheelTurn): boolean;
  /** Takes a `KeyboardEvent.key` name. */
  key(key: string, shift?: boolean): boolean;
}

/** How to make a frame out of the one before it. In dp. */
export interface Retouch {
  /** What is in these boxes first moves left, by a whole number of device pixels. */
  slide?: { boxes: SkRect[]; by: number };
  /** The only parts that are drawn again, at least one. */
  fresh: SkRect[];
}

/** A canvas that Skia draws on without a graphics processor, and that keeps its pixels between frames. */
export interface SoftwareScreen {
  /** Returns the device pixels to `show`. A retouch needs a frame of the same size and density before it. */
  draw(picture: SkPicture, size: SkSize, density: number, retouch?: Retouch): SkRect;
  show(pixels: SkRect): void;
  close(): void;
}

export interface DrawingPort {
  /** Resolves once Skia may be imported. After a failure it can be called again. */
  ready(): Promise<void>;
  /** Whether Skia, once ready, has to draw without a graphics processor. */
  inSoftware(): boolean;
  /**
   * Fills a mounted View with a screen, to use in place of Skia's own view. Null unless Skia draws in software.
   * An `opaque` one costs a browser far less to show, and its pictures must cover it.
   */
  softwareScreenIn(view: unknown, opaque: boolean): SoftwareScreen | null;
  /** A PNG of opaque RGBA pixels, where the platform has a codec that does not hold the screen. */
  pngOf?(rgba: Uint8Array, size: SkSize): Promise<Uint8Array>;
  /** Reports the mouse wheel over a mounted View and keys pressed on it. Returns the function that stops. */
  watchDesk(view: unknown, listener: DeskListener): () => void;
}
