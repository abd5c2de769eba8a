import type { Venue } from './Session';

type Cause = 'session.pagesTooLarge' | 'session.tableTooLarge' | 'session.ended.tooLarge';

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
