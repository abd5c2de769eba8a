import { ACTS_AT_ONCE } from './AtOnce';

const pending = new Set<() => void>();

/** Acts once the next frame has been painted. Returns the function that cancels. */
export function afterPaint(act: () => void): () => void {
  if (ACTS_AT_ONCE) {
    act();
    return () => undefined;
  }
  const actOnce = (): void => void (pending.delete(actOnce) && act());
  pending.add(actOnce);
  requestAnimationFrame(() => setTimeout(actOnce));
  return () => void pending.delete(actOnce);
}

/** Does at once all that waits for a frame, so that the next tap or key cannot overtake it. */
export function catchUp(): void {
  for (const act of [...pending]) act();
}

let answering = false;

export function noteTap(): void {
  answering = true;
  afterPaint(() => (answering = false));
}

/** Whether the coming frame is the first after a tap. Drawing leaves that one to the answer. */
export function isAnsweringTap(): boolean {
  return answering;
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
