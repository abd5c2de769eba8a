import {
  MAX_FRAME_BYTES,
  MAX_HOST_BYTES,
  MAX_HOST_FRAMES,
  PULSE_MS,
  RATE_WINDOW_MS,
} from '../../../contracts/sessionLimits';

/** A pulse follows only the answer to the last, so however late frames arrive, one window holds at most this many shares. */
const SHARES = RATE_WINDOW_MS / PULSE_MS + 2;
/** For what is never held back: pulses, commands and deletions. */
const SPARE_FRAMES = 250;

export function bytesOf(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** The share of the server's limits that a host may use between two pulses. */
export class Allowance {
  private frames = (MAX_HOST_FRAMES - SPARE_FRAMES) / SHARES;
  private bytes = MAX_HOST_BYTES / SHARES;

  spend(text: string): void {
    this.frames -= 1;
    this.bytes -= bytesOf(text);
  }

  /** Whether that many more frames, of any size, are within it. */
  covers(frames: number): boolean {
    return this.frames >= frames && this.bytes >= frames * MAX_FRAME_BYTES;
  }
}
