import type { Backend } from './backend';

/** Deletes what has expired. Nothing relies on it for access: every read checks the time itself. */
export async function clearExpired({ db, blobs, now }: Backend): Promise<void> {
  for (const table of ['tokens', 'mailCodes', 'sessions'] as const) {
    await db.deleteFrom(table).where('expiresAt', '<=', now()).execute();
  }
  await blobs.sweep();
}
