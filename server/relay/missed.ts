import { MAX_SESSION_STATE_BYTES } from '../../contracts/sessionLimits';

/** About 20 s of one measurement at 100 Hz. */
const MAX_SAMPLE_BYTES = 100_000;

/** The frames that a guest was not sent while it was behind. A closed session has them nowhere else. */
export class Missed {
  /** Only a snapshot can make up for the kept frames that the guest lacks. */
  needsSnapshot = false;
  /** Kept frames and samples, in the order in which they came. */
  readonly frames = new Set<Buffer>();
  private readonly samples = new Set<Buffer>();
  private sampleBytes = 0;
  private keptBytes = 0;

  addSamples(frame: Buffer): void {
    this.frames.add(frame);
    this.samples.add(frame);
    this.sampleBytes += frame.length;
    this.trimSamples(MAX_SAMPLE_BYTES);
  }

  addKept(frame: Buffer): void {
    this.frames.add(frame);
    this.keptBytes += frame.length;
    if (this.needsSnapshot || this.keptBytes > MAX_SESSION_STATE_BYTES) this.askForSnapshot();
  }

  askForSnapshot(): void {
    this.takeKept([]);
    this.needsSnapshot = true;
  }

  hasKept(): boolean {
    return this.needsSnapshot || this.keptBytes > 0;
  }

  /** The snapshot or the kept frames that were missed, whichever brings the guest up to date in fewer bytes. */
  takeKept(snapshot: Buffer[]): Buffer[] {
    const kept = [...this.frames].filter(frame => !this.samples.has(frame));
    const isEnough = !this.needsSnapshot && this.keptBytes < snapshot.reduce((sum, { length }) => sum + length, 0);
    for (const frame of kept) this.frames.delete(frame);
    this.keptBytes = 0;
    this.needsSnapshot = false;
    return isEnough ? kept : snapshot;
  }

  /** Drops the oldest, so that the guest marks their place as a gap. */
  trimSamples(bytes: number): void {
    for (const frame of this.samples) {
      if (this.sampleBytes <= bytes) return;
      this.frames.delete(frame);
      this.samples.delete(frame);
      this.sampleBytes -= frame.length;
    }
  }
}
