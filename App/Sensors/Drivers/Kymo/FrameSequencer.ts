import type { BatchOutlet } from '../../Wireless/SampleCounter';

export interface Scaling {
  scale: number;
  offset: number;
}

const HEADER_BYTES = 3;
/** A missing frame is waited for until this many later ones have come, or this much time has passed. */
const WINDOW_FRAMES = 16;
const WINDOW_MS = 150;
/** A frame further ahead than this needs a second one to bear it out. */
const LEAP_FRAMES = 256;

/** Signed, and right across the wrap at 65536. */
function distance(from: number, to: number): number {
  return ((to - from) << 16) >> 16;
}

/** Puts one measurement's frames in order and turns them into numbered samples. */
export class FrameSequencer {
  /** Unknown until the first frames are in order. */
  private expected?: number;
  private nextIndex = 0;
  private readonly early = new Map<number, Uint8Array>();
  private timer?: ReturnType<typeof setTimeout>;
  private readonly sizeCounts: number[] = [];
  private usualSize = 0;
  // In float32, as the device's limits are, so that a value at its limit does not land a rounding error past it.
  private values = new Float32Array(0);

  /** `samplesDue` is how many samples the device can have taken since it was started. */
  constructor(
    private readonly scaling: Scaling,
    private readonly samplesDue: () => number,
    private readonly outlet: BatchOutlet,
  ) {}

  push(frame: Uint8Array): void {
    if (frame.length <= HEADER_BYTES || frame.length % 2 === 0) return;
    const sequence = frame[1] | (frame[2] << 8);
    const ahead = distance(this.expected ?? 0, sequence);
    if ((ahead < 0 && this.expected !== undefined) || this.early.has(sequence)) return;

    this.noteSize((frame.length - HEADER_BYTES) / 2);
    // A stream's first frame is known to be first only if it is number 0 and nothing came before it.
    if (ahead === 0 && (this.expected !== undefined || this.early.size === 0)) {
      this.deliver(sequence, frame);
      if (this.early.size > 0) this.catchUp();
    } else {
      this.early.set(sequence, frame.slice());
      if (this.early.size > WINDOW_FRAMES) this.skipGap();
      this.timer ??= setTimeout(() => this.stopWaiting(), WINDOW_MS);
    }
  }

  flush(): void {
    while (this.early.size > 0) this.skipGap();
  }

  private stopWaiting(): void {
    this.timer = undefined;
    while (this.early.size > 0) {
      const first = this.firstEarly();
      const borneOut = [...this.early.keys()].some(other => other !== first && distance(first, other) <= LEAP_FRAMES);
      if (distance(this.expected ?? first, first) > LEAP_FRAMES && !borneOut) return;
      this.skipGap();
    }
  }

  /** The stream has carried on in order, so a frame behind it, or far ahead of it, was a stray. */
  private catchUp(): void {
    for (const sequence of this.early.keys()) {
      const ahead = distance(this.expected ?? 0, sequence);
      if (ahead < 0 || ahead > LEAP_FRAMES) this.early.delete(sequence);
    }
    this.deliverFrom(this.expected ?? 0);
  }

  private firstEarly(): number {
    const sequences = [...this.early.keys()];
    const origin = this.expected ?? sequences[0];
    return sequences.reduce((first, other) => (distance(origin, other) < distance(origin, first) ? other : first));
  }

  private skipGap(): void {
    const first = this.firstEarly();
    const missing = ((first - (this.expected ?? 0)) & 0xffff) * this.usualSize;
    // A count that is further on than the clock allows did not begin at 0, so nothing before it is missing.
    if (this.expected !== undefined || missing <= this.samplesDue()) this.nextIndex += missing;
    this.deliverFrom(first);
  }

  private deliverFrom(first: number): void {
    for (let sequence = first; ; sequence = (sequence + 1) & 0xffff) {
      const frame = this.early.get(sequence);
      if (!frame) break;
      this.early.delete(sequence);
      this.deliver(sequence, frame);
    }
    if (this.early.size > 0) return;
    clearTimeout(this.timer);
    this.timer = undefined;
  }

  private deliver(sequence: number, frame: Uint8Array): void {
    const size = (frame.length - HEADER_BYTES) / 2;
    if (this.values.length !== size) this.values = new Float32Array(size);
    const { values } = this;
    const { scale, offset } = this.scaling;
    for (let sample = 0, at = HEADER_BYTES; sample < size; sample++, at += 2) {
      values[sample] = (((frame[at + 1] << 24) >> 16) | frame[at]) * scale + offset;
    }
    this.expected = (sequence + 1) & 0xffff;
    this.nextIndex += size;
    this.outlet(this.nextIndex - size, values);
  }

  private noteSize(size: number): void {
    const count = (this.sizeCounts[size] = (this.sizeCounts[size] ?? 0) + 1);
    const lead = count - (this.sizeCounts[this.usualSize] ?? 0);
    if (lead > 0 || (lead === 0 && size > this.usualSize)) this.usualSize = size;
  }
}
