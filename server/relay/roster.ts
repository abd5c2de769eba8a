import { MAX_PARTICIPANTS } from '../../contracts/sessionLimits';
import type { CloseReason, ServerMessage } from '../../contracts/sessionMessages';
import { holderOf } from '../accounts/tokens';
import type { Backend } from '../backend';
import type { Role, SeatRow, SessionRow } from '../database/tables';
import { findSession } from '../sessions/records';
import { isTaken, seatsOf } from '../sessions/seats';

import { dismiss, type Member } from './member';

function rosterFrames(session: SessionRow, seats: SeatRow[], now: number): Record<Role, string> {
  const taken = seats.filter(seat => isTaken(seat, now));
  const list = taken
    .filter(seat => seat.role === 'guest')
    .slice(0, MAX_PARTICIPANTS)
    .map(({ id, name, connectionId }) => ({ id, name, connected: connectionId !== null }));
  const message: ServerMessage = {
    type: 'participants',
    count: list.filter(guest => guest.connected).length,
    state: taken.some(seat => seat.role === 'host' && seat.connectionId !== null) ? 'live' : 'open',
    locked: session.locked === 1,
  };
  return { guest: JSON.stringify(message), host: JSON.stringify({ ...message, list }) };
}

async function lostSeat(backend: Backend, { seat }: Member, seats: SeatRow[]): Promise<CloseReason | null> {
  const stored = seats.find(({ id }) => id === seat.id);
  if (!stored) return 'closed';
  if (stored.removed) return 'removed';
  if (stored.connectionId !== seat.connectionId) return 'replaced';
  return seat.role === 'host' && !(await holderOf(backend, seat.tokenHash)) ? 'unauthorized' : null;
}

/** Holds a server's connections to what the database says, and tells those that remain who is there. */
export async function callRoll(backend: Backend, code: string, members: Member[]): Promise<void> {
  const seats = await seatsOf(backend, code);
  const session = await findSession(backend, code);
  if (!session || session.closed) {
    for (const member of members) member.seeOut('closed', backend.now());
    return;
  }
  const frames = rosterFrames(session, seats, backend.now());
  for (const member of members) {
    const reason = await lostSeat(backend, member, seats);
    const roster = frames[member.seat.role];
    if (reason) dismiss(member.socket, reason);
    else if (member.roster !== roster) member.send(roster);
    member.roster = roster;
  }
}
