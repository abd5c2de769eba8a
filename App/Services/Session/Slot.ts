import { type SlotKind, slotName } from '../../../contracts/sessionFrames';
import { MAX_FRAME_BYTES, MAX_SESSION_STATE_BYTES } from '../../../contracts/sessionLimits';

import { bytesOf } from './Allowance';
import type { Venue } from './Session';
import type { Withheld } from './Withheld';

/** However fast something large is edited, it takes no more of the class's network than this. */
const BYTES_PER_MS = 500;

/** Tables leave a frame of the connection to live samples, and tables and pages leave room on the server for new runs. */
const KINDS = {
  run: { clearFrames: 1, spareBytes: 0, cause: 'session.ended.tooLarge' },
  layout: { clearFrames: 1, spareBytes: 100_000, cause: 'session.pagesTooLarge' },
  cells: { clearFrames: 2, spareBytes: 200_000, cause: 'session.tableTooLarge' },
} as const;

/** What all of a host's slots have in common. */
export interface Outlet {
  venue: Venue;
  withheld: Withheld;
  /** What the server holds in each slot. */
  keptBytes: Record<string, number>;
}

/** A message that the server keeps, and that goes whole at each change. Changes made while it waits go as one. */
export class Slot {
  /** The version that this connection has carried. */
  sent: string | null = null;
  private readonly name: string;
  private tooLarge: { version: string; bytes: number } | null = null;
  private notBefore = -Infinity;

  constructor(
    private readonly outlet: Outlet,
    private readonly kind: SlotKind,
    runId?: string,
  ) {
    this.name = slotName(kind, runId);
  }

  /** Sends a new version if it may go now, so call it at every tick. `write` gives null for what no frame can hold. */
  offer(version: string, write = (): string | null => version): void {
    const { venue, withheld, keptBytes } = this.outlet;
    const { clearFrames, cause } = KINDS[this.kind];
    if (version === this.sent) return this.stopWithholding();
    const now = venue.needs.ports.clock.now();
    if (!venue.isClear(clearFrames) || (now < this.notBefore && !venue.isEnding)) return;
    if (version === this.tooLarge?.version && !this.fits(this.tooLarge.bytes)) return;

    const text = write();
    const bytes = text === null ? Infinity : bytesOf(text);
    if (text === null || !this.fits(bytes)) {
      this.tooLarge = { version, bytes };
      return withheld.add(this.name, cause);
    }
    venue.send(text);
    keptBytes[this.name] = bytes;
    this.sent = version;
    this.notBefore = now + bytes / BYTES_PER_MS;
    this.stopWithholding();
  }

  forgetSent(): void {
    this.sent = this.tooLarge = null;
    this.notBefore = -Infinity;
  }

  stopWithholding(): void {
    this.tooLarge = null;
    this.outlet.withheld.remove(this.name);
  }

  /** The server ends the connection over a frame that does not. */
  private fits(bytes: number): boolean {
    const { keptBytes } = this.outlet;
    const growth = bytes - (keptBytes[this.name] ?? 0);
    const total = Object.values(keptBytes).reduce((sum, kept) => sum + kept, growth);
    return bytes <= MAX_FRAME_BYTES && (growth <= 0 || total <= MAX_SESSION_STATE_BYTES - KINDS[this.kind].spareBytes);
  }
}
