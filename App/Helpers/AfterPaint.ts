import { ACTS_AT_ONCE } from './AtOnce';

/** Acts once the next frame has been painted. Returns the function that cancels. */
export function afterPaint(act: () => void): () => void {
  if (ACTS_AT_ONCE) {
    act();
    return () => undefined;
  }
  let timer: ReturnType<typeof setTimeout> | undefined;
  const frame = requestAnimationFrame(() => (timer = setTimeout(act)));
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}

/** Lets a tap be answered before long work starts. */
export function painted(): Promise<void> {
  return new Promise(afterPaint);
}

interface Source {
  subscribe(hear: () => void): () => void;
}

/** While `isLate` holds, a frame's changes are heard once, after it. Returns the function that stops. */
export function subscribeLate(source: Source, hear: () => void, isLate = (): boolean => true): () => void {
  let waiting = false;
  let cancel: (() => void) | undefined;
  const stop = source.subscribe(() => {
    if (!isLate()) return hear();
    if (waiting) return;
    waiting = true;
    cancel = afterPaint(() => {
      waiting = false;
      hear();
    });
  });
  return () => {
    stop();
    cancel?.();
  };
}
