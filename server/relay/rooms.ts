import type { Backend } from '../backend';
import type { SessionRow } from '../database/tables';

import { Room } from './room';

const TICK_MS = 250;

/** This server's rooms, and the one timer that they share. */
export class Rooms {
  private readonly backend: Backend;
  private readonly rooms = new Map<string, Room>();
  private readonly timer = setInterval(() => this.tick(), TICK_MS);

  constructor(backend: Backend) {
    this.backend = backend;
  }

  of(session: SessionRow): Room {
    const room = this.rooms.get(session.code) ?? new Room(this.backend, session);
    this.rooms.set(session.code, room);
    return room;
  }

  close(): void {
    clearInterval(this.timer);
  }

  private tick(): void {
    for (const [code, room] of this.rooms) {
      if (room.tick(this.backend.now())) continue;
      this.rooms.delete(code);
      this.backend.bus.unsubscribe(code);
    }
  }
}
