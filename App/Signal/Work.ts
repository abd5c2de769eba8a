import { Fault, isFault } from '../Models/Fault';

/** Long work written as a generator that yields its progress, from 0 to 1, every few milliseconds. */
export type Work<Result> = Generator<number, Result, void>;

export interface WorkControl {
  signal?: AbortSignal;
  onProgress?: (share: number) => void;
}

const SLICE_MS = 30;
const CANCELLED = 'common.cancelled';

export function isCancellation(error: unknown): boolean {
  return isFault(error, CANCELLED);
}

/**
 * Gives a function to await between the steps of long work. Once a slice of time is
 * used, it reports progress and lets the screen draw. It throws if the work is cancelled.
 */
export function pacer({ signal, onProgress }: WorkControl = {}): (share: number) => Promise<void> {
  let sliceEnd = Date.now() + SLICE_MS;
  return async share => {
    if (Date.now() >= sliceEnd) {
      onProgress?.(share);
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      sliceEnd = Date.now() + SLICE_MS;
    }
    if (signal?.aborted) throw new Fault(CANCELLED);
  };
}

export function finishNow<Result>(work: Work<Result>): Result {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}

export async function finishInSlices<Result>(work: Work<Result>, control?: WorkControl): Promise<Result> {
  const pause = pacer(control);
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
    await pause(step.value);
  }
}
