import { isAnsweringTap } from '../../../Helpers/AfterPaint';
import { clamp } from '../../../Models/Clamp';

/** The weight of the newest drawing in the running mean. */
const NEWEST_SHARE = 0.1;
/** One long drawing counts for no more than this, so that it alone does not change the pace. */
const MOST_COUNTED_MS = 12;
const CLAIMED_FRAMES = 10;

/** It yields between its stages. */
type Tick = () => Iterator<void>;

/**
 * Calls all its ticks together once for each frame, so that React hands their pictures over in one pass.
 * They go through each stage together, while its code is still in the processor's cache.
 */
export class Pace {
  private readonly ticks = new Set<Tick>();
  private frame = 0;
  private meanMs = 0;
  private claimedFrames = 0;
  private between?: 'due' | 'done';

  /**
   * Ticks that take longer than `heavyMs` are called between frames. After a frame that overran, a browser
   * starts the next before it hands over new samples, so every other frame would show nothing new.
   */
  constructor(private readonly heavyMs = Infinity) {}

  /** Returns the function that stops. */
  everyFrame(tick: Tick): () => void {
    if (this.ticks.size === 0) this.frame = requestAnimationFrame(this.onFrame);
    this.ticks.add(tick);
    return () => {
      if (this.ticks.delete(tick) && this.ticks.size === 0) cancelAnimationFrame(this.frame);
    };
  }

  /** A tick that wants every frame calls this as it draws. */
  claim(): void {
    this.claimedFrames = CLAIMED_FRAMES;
  }

  /** Whether the other ticks should leave such a one more time. */
  isShort(): boolean {
    return this.claimedFrames > 0 && this.meanMs > this.heavyMs;
  }

  private readonly onFrame = (): void => {
    this.frame = requestAnimationFrame(this.onFrame);
    if (this.between === 'due') return;
    if (this.between !== 'done') this.tickAll();
    this.between = undefined;
    if (this.meanMs <= this.heavyMs) return;
    this.between = 'due';
    setTimeout(() => {
      this.between = 'done';
      this.tickAll();
    });
  };

  private tickAll(): void {
    if (isAnsweringTap()) return;
    this.claimedFrames--;
    const start = Date.now();
    let going = Array.from(this.ticks, tick => tick());
    while (going.length > 0) going = going.filter(stages => !stages.next().done);
    this.meanMs += (clamp(Date.now() - start, 0, MOST_COUNTED_MS) - this.meanMs) * NEWEST_SHARE;
  }
}
