import { MAX_RUNS } from '../../contracts/limits';
import { slotName } from '../../contracts/sessionFrames';
import { MAX_SESSION_STATE_BYTES } from '../../contracts/sessionLimits';
import type { HostMessage } from '../../contracts/sessionMessages';
import type { Backend } from '../backend';
import type { Tables } from '../database/tables';
import { tooLarge } from '../http/refusal';

import { findSession, holdSession, type Store } from './records';

/** The layout, and for each run its description and its cells. */
const MAX_SLOTS = 1 + 2 * MAX_RUNS;

type KeptMessage = Extract<HostMessage, { type: 'layout' | 'run-started' | 'run-stopped' | 'cells' }>;

/** A message replaces the one in its slot. Slots are replayed by rank: the layout, the runs in order, their cells. */
function placeOf(message: KeptMessage): Pick<Tables['sharedFrames'], 'slot' | 'runId' | 'rank'> {
  if (message.type === 'layout') return { slot: slotName('layout'), runId: null, rank: 0 };
  if (message.type === 'cells') return { slot: slotName('cells', message.runId), runId: message.runId, rank: 2 ** 53 };
  return { slot: slotName('run', message.run.id), runId: message.run.id, rank: message.run.number };
}

/** Keeps a frame for those who connect later. */
export async function keepFrame(
  { db: pool, now }: Store,
  code: string,
  message: KeptMessage,
  frame: Buffer,
): Promise<void> {
  const row = { code, ...placeOf(message), size: frame.length, body: frame.toString() };
  await pool.transaction().execute(async db => {
    await holdSession({ db, now }, code);
    const others = await db
      .selectFrom('sharedFrames')
      .select('size')
      .where('code', '=', code)
      .where('slot', '!=', row.slot)
      .execute();
    const size = others.reduce((sum, other) => sum + other.size, row.size);
    if (size > MAX_SESSION_STATE_BYTES || others.length >= MAX_SLOTS) throw tooLarge(MAX_SESSION_STATE_BYTES);
    await db
      .insertInto('sharedFrames')
      .values(row)
      .onConflict(conflict => conflict.columns(['code', 'slot']).doUpdateSet(row))
      .execute();
  });
}

export async function forgetRun({ db, blobs }: Backend, code: string, runId: string): Promise<void> {
  await db.deleteFrom('sharedFrames').where('code', '=', code).where('runId', '=', runId).execute();
  await db.deleteFrom('uploads').where('sessionCode', '=', code).where('sourceId', '=', runId).execute();
  await blobs.sweep();
}

export interface Snapshot {
  frames: Buffer[];
  runIds: string[];
  keptBytes: Record<string, number>;
  /** Its frames were deleted with the session, and not by the host. */
  isClosed: boolean;
}

export async function snapshotOf(store: Store, code: string): Promise<Snapshot> {
  const rows = await store.db
    .selectFrom('sharedFrames')
    .select(['slot', 'runId', 'size', 'body'])
    .where('code', '=', code)
    .orderBy('rank')
    .execute();
  return {
    frames: rows.map(row => Buffer.from(row.body)),
    runIds: [...new Set(rows.flatMap(row => row.runId ?? []))],
    keptBytes: Object.fromEntries(rows.map(row => [row.slot, row.size])),
    isClosed: rows.length === 0 && (await findSession(store, code))?.closed !== 0,
  };
}
