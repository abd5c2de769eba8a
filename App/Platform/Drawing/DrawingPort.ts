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

export interface DrawingPort {
  /** Resolves once Skia may be imported. After a failure it can be called again. */
  ready(): Promise<void>;
  /** Whether Skia, once ready, has to draw without a graphics processor. */
  inSoftware(): boolean;
  /** Reports the mouse wheel over a mounted View and keys pressed on it. Returns the function that stops. */
  watchDesk(view: unknown, listener: DeskListener): () => void;
}
