import { randomUUID } from 'node:crypto';

import { MAX_PARTICIPANTS, SEAT_IDLE_MS } from '../../contracts/sessionLimits';
import { holderOf } from '../accounts/tokens';
import type { Backend } from '../backend';
import type { SeatRow, SessionRow } from '../database/tables';
import { refuse } from '../http/refusal';
import { digestOf, newSecret } from '../secrets';

import { findSession, holdSession, newSeat, type Store, storedCode } from './records';

export type OccupiedSeat = SeatRow & { connectionId: string };

export function isTaken(seat: SeatRow, now: number): boolean {
  return !seat.removed && seat.seenAt > now - SEAT_IDLE_MS;
}

export function seatsOf({ db }: Store, code: string): Promise<SeatRow[]> {
  return db.selectFrom('seats').selectAll().where('code', '=', code).orderBy('joinedAt').orderBy('id').execute();
}

async function requireRoom(store: Store, seat: SeatRow): Promise<void> {
  const seats = await seatsOf(store, seat.code);
  const others = seats.filter(other => other.role === 'guest' && other.id !== seat.id && isTaken(other, store.now()));
  if (others.length >= MAX_PARTICIPANTS) refuse('sessionFull');
}

/** Gives the guest's token. */
export async function takeSeat({ db: pool, now, bus }: Backend, code: string, name: string): Promise<string> {
  const token = newSecret();
  const seat = newSeat({ code: storedCode(code), role: 'guest', name, tokenHash: digestOf(token) }, now());
  await pool.transaction().execute(async db => {
    if ((await holdSession({ db, now }, code)).locked) refuse('sessionLocked');
    await requireRoom({ db, now }, seat);
    await db.insertInto('seats').values(seat).execute();
  });
  bus.publish(seat.code, 'seats');
  return token;
}

/** The seat that a guest's token, or the host's account token, has in a session. */
export async function seatOf(backend: Backend, code: string, token: string): Promise<SeatRow | undefined> {
  const tokenHash = digestOf(token);
  const seats = backend.db.selectFrom('seats').selectAll().where('code', '=', storedCode(code));
  const guest = await seats.where('role', '=', 'guest').where('tokenHash', '=', tokenHash).executeTakeFirst();
  if (guest) return guest;
  const user = await holderOf(backend, tokenHash);
  if (!user || user.id !== (await findSession(backend, code))?.hostId) return undefined;
  const host = await seats.where('role', '=', 'host').executeTakeFirst();
  return host && { ...host, tokenHash };
}

/** Gives a seat to a new connection. A guest whose seat was freed gets one again if there is room, even when locked. */
export function occupySeat(
  { db: pool, now }: Store,
  seat: SeatRow,
): Promise<{ session: SessionRow; seat: OccupiedSeat }> {
  return pool.transaction().execute(async db => {
    const session = await holdSession({ db, now }, seat.code);
    if (seat.role === 'guest') await requireRoom({ db, now }, seat);
    const change = { connectionId: randomUUID(), seenAt: now(), tokenHash: seat.tokenHash };
    await db.updateTable('seats').set(change).where('id', '=', seat.id).execute();
    return { session, seat: { ...seat, ...change } };
  });
}

/** Records that these seats are still in use. A server that dies stops saying so, and they free themselves. */
export async function touchSeats({ db, now }: Store, seats: OccupiedSeat[]): Promise<void> {
  if (seats.length === 0) return;
  const ids = seats.map(seat => seat.id);
  await db.updateTable('seats').set({ seenAt: now() }).where('id', 'in', ids).execute();
}

/** The connection is gone, and the seat waits for its return. */
export async function vacateSeat({ db, now, bus }: Backend, { id, code, connectionId }: OccupiedSeat): Promise<void> {
  await db
    .updateTable('seats')
    .set({ connectionId: null, seenAt: now() })
    .where('id', '=', id)
    .where('connectionId', '=', connectionId)
    .execute();
  bus.publish(code, 'seats');
}

/** Frees a guest's seat for good. Its token opens nothing afterwards. */
export async function removeGuest({ db, bus }: Backend, code: string, seatId: string): Promise<void> {
  await db
    .updateTable('seats')
    .set({ removed: 1, name: '' })
    .where('id', '=', seatId)
    .where('code', '=', code)
    .where('role', '=', 'guest')
    .execute();
  bus.publish(code, 'seats');
}
