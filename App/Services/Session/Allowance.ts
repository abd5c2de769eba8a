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
  private frames = 0;
  private bytes = 0;
  private bytesBefore = 0;

  spend(text: string): void {
    this.frames += 1;
    this.bytes += bytesOf(text);
  }

  renew(): void {
    this.bytesBefore = this.bytes;
    this.frames = this.bytes = 0;
  }

  /** Whether that many more frames, of any size, are within it. */
  covers(frames: number): boolean {
    return (
      this.frames + frames <= (MAX_HOST_FRAMES - SPARE_FRAMES) / SHARES &&
      this.bytes + frames * MAX_FRAME_BYTES <= MAX_HOST_BYTES / SHARES
    );
  }

  /** What no pulse has yet shown to have arrived. */
  unconfirmedBytes(): number {
    return this.bytesBefore + this.bytes;
  }
}
