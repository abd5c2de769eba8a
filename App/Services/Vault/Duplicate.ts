import { underNewIds } from '../../Models/ExperimentCopy';
import { Fault } from '../../Models/Fault';
import { storedSeriesOf } from '../../Models/Run';
import type { Vault } from './Vault';

/** Media never changes, so the copy shares it. */
export async function duplicate(vault: Vault, sourceId: string, title: string, now: Date): Promise<string> {
  const source = await vault.open(sourceId);
  if (!source) throw new Fault('storage.experimentGone');
  const copy = underNewIds({ ...source, journal: await vault.collection('journal').list(sourceId) });

  await vault.stage(async stage => {
    for (const [position, run] of source.runs.entries()) {
      const copyId = copy.runs[position].id;
      for (const series of storedSeriesOf(run)) {
        await vault.readBlocks(run.id, series.id, async blocks => {
          for (const block of blocks) await stage.append(copyId, series, block.values, block.overloadFlags);
        });
      }
    }
    return { ...copy, experiment: { ...copy.experiment, title, createdAt: now.toISOString() } };
  });
  return copy.experiment.id;
}
