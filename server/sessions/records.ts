import { randomUUID } from 'node:crypto';

import {
  CODE_ALPHABET,
  CODE_LENGTH,
  MAX_OPEN_SESSIONS,
  SESSION_LIFE_MS,
  tidyCode,
} from '../../contracts/sessionLimits';
import type { Backend } from '../backend';
import type { SeatRow, SessionRow } from '../database/tables';
import { refuse } from '../http/refusal';
import { randomCode } from '../secrets';

export type Store = Pick<Backend, 'db' | 'now'>;

/** A typed code as it is stored. What could be no code becomes one that matches nothing. */
export function storedCode(typed: string): string {
  const code = tidyCode(typed);
  return /^\w+$/.test(code) ? code : '';
}

export function newSeat(seat: Pick<SeatRow, 'code' | 'role' | 'name' | 'tokenHash'>, now: number): SeatRow {
  return { ...seat, id: randomUUID(), connectionId: null, removed: 0, seenAt: now, joinedAt: now };
}

export async function createSession({ db, now }: Store, hostId: string): Promise<string> {
  const open = await db
    .selectFrom('sessions')
    .select('code')
    .where('hostId', '=', hostId)
    .where('closed', '=', 0)
    .where('expiresAt', '>', now())
    .execute();
  if (open.length >= MAX_OPEN_SESSIONS) refuse('tooManySessions', { limit: MAX_OPEN_SESSIONS });
  for (;;) {
    const code = randomCode(CODE_ALPHABET, CODE_LENGTH);
    const added = await db
      .insertInto('sessions')
      .values({ code, hostId, expiresAt: now() + SESSION_LIFE_MS, closed: 0, locked: 0 })
      .onConflict(conflict => conflict.doNothing())
      .returning('code')
      .executeTakeFirst();
    if (!added) continue;
    await db
      .insertInto('seats')
      .values(newSeat({ code, role: 'host', name: '', tokenHash: '' }, now()))
      .execute();
    return code;
  }
}

export function findSession({ db }: Store, code: string): Promise<SessionRow | undefined> {
  return db.selectFrom('sessions').selectAll().where('code', '=', storedCode(code)).executeTakeFirst();
}

function requireOpen(session: SessionRow | undefined, now: number): SessionRow {
  if (!session || session.expiresAt <= now) refuse('sessionUnknown');
  return session.closed ? refuse('sessionClosed') : session;
}

export async function openSession(store: Store, code: string): Promise<SessionRow> {
  return requireOpen(await findSession(store, code), store.now());
}

export async function hostedSession(store: Store, code: string, userId: string): Promise<SessionRow> {
  const session = await openSession(store, code);
  return session.hostId === userId ? session : refuse('forbidden');
}

/** Writes an open session's row, so that other transactions on it wait for this one, on every server. */
export async function holdSession({ db, now }: Store, code: string): Promise<SessionRow> {
  const session = await db
    .updateTable('sessions')
    .set(({ ref }) => ({ locked: ref('locked') }))
    .where('code', '=', storedCode(code))
    .returningAll()
    .executeTakeFirst();
  return requireOpen(session, now());
}

export async function lockSession({ db, bus }: Backend, code: string, locked: boolean): Promise<void> {
  await db
    .updateTable('sessions')
    .set({ locked: Number(locked) })
    .where('code', '=', code)
    .execute();
  bus.publish(code, 'seats');
}

/** Deletes all that was shared. The bare rows stay until the code expires, to tell latecomers that it was closed. */
export async function closeSession({ db: pool, bus, blobs }: Backend, code: string): Promise<void> {
  await pool.transaction().execute(async db => {
    await db.updateTable('sessions').set({ closed: 1 }).where('code', '=', code).execute();
    await db.updateTable('seats').set({ name: '' }).where('code', '=', code).execute();
    await db.deleteFrom('sharedFrames').where('code', '=', code).execute();
    await db.deleteFrom('uploads').where('sessionCode', '=', code).execute();
  });
  bus.publish(code, 'seats');
  await blobs.sweep();
}
