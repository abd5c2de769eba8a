import { MAX_FRAME_BYTES } from '../../../contracts/sessionLimits';

import type { Venue } from './Session';

/** In UTF-8, for each unit of a string's length. */
const MOST_BYTES_PER_CHARACTER = 3;

type Cause = 'session.pagesTooLarge' | 'session.tableTooLarge';

/** The server drops the connection over a larger frame, and would again after each reconnect. */
export function fitsFrame(text: string): boolean {
  return (
    text.length * MOST_BYTES_PER_CHARACTER <= MAX_FRAME_BYTES ||
    new TextEncoder().encode(text).length <= MAX_FRAME_BYTES
  );
}

/** Shows the host what is too large to share, for as long as anything is. */
export class Withheld {
  private readonly causes = new Map<string, Cause>();

  constructor(private readonly venue: Venue) {}

  add(id: string, cause: Cause): void {
    this.causes.set(id, cause);
    this.venue.show({ problem: { key: cause } });
  }

  remove(id: string): void {
    const cause = this.causes.get(id);
    if (!this.causes.delete(id) || this.venue.session.problem?.key !== cause) return;
    const [key] = this.causes.values();
    this.venue.show({ problem: key ? { key } : null });
  }
}
