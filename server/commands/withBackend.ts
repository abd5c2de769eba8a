import { type Backend, openBackend } from '../backend';
import { readSettings } from '../settings';

/** Opens the same data as `kymo serve` does, for the length of one command. */
export async function withBackend(work: (backend: Backend) => Promise<void>): Promise<void> {
  const backend = await openBackend(readSettings(process.env));
  try {
    await work(backend);
  } finally {
    await backend.close();
  }
}
