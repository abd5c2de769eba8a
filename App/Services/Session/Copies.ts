import type { Run } from '../../Models/Run';
import type { Vault } from '../Vault';

/**
 * Stores those of the runs that are not there from before a reload, under their own numbers, and gives each as stored.
 * A transaction for each would keep a late joiner from the live run for seconds.
 */
export async function storeCopies(vault: Vault, experimentId: string, runs: readonly Run[]): Promise<Run[]> {
  const stored = new Map((await vault.open(experimentId))?.runs.map(run => [run.id, run]));
  const missing = runs.filter(run => !stored.has(run.id)).sort((a, b) => a.number - b.number);
  while (missing.length > 0) {
    // A stage numbers on from the last run, so each stretch of consecutive numbers needs only its first set.
    const { length } = missing.filter((run, index) => run.number === missing[0].number + index);
    const [first, ...rest] = missing.splice(0, length);
    await vault.addRun(first);
    if (rest.length > 0) await vault.stage(async () => ({ experimentId, runs: rest }));
  }
  return runs.map(run => stored.get(run.id) ?? run);
}
