import { Emitter } from '../../Models/Emitter';
import { type Experiment, summaryOf } from '../../Models/Experiment';
import { Fault } from '../../Models/Fault';
import type { Run } from '../../Models/Run';
import type { ClockPort } from '../../Platform/Clock/ClockPort';
import type { StorageChange, StoragePort, StorageReader } from '../../Platform/Storage/StoragePort';
import { Leases } from './Leases';
import { migrate, MIGRATIONS } from './Migrations';
import { getRecord, putRecord } from './Records';
import type { VaultChange } from './Vault';

/** The store as the vault's parts use it: brought up to date before its first use, and telling of changes. */
export class Ledger {
  readonly leases: Leases;
  private readonly changes = new Emitter<VaultChange>();
  private opening: Promise<void> | undefined;
  private askedToPersist = false;

  constructor(
    private readonly storage: StoragePort,
    private readonly clock: ClockPort,
  ) {
    this.leases = new Leases(clock, storage.tabs !== null);
  }

  readonly read: StoragePort['read'] = query => this.open().then(() => this.storage.read(query));
  readonly write: StoragePort['write'] = plan => this.open().then(() => this.storage.write(plan));

  /** The changes that store an experiment, dated now, with its row of the recent list. */
  putExperiment(experiment: Experiment, runCount: number): StorageChange[] {
    const dated = { ...experiment, updatedAt: this.clock.date().toISOString() };
    return [putRecord('experiments', dated, dated.id), putRecord('summaries', summaryOf(dated, runCount), dated.id)];
  }

  async addExperiment(reader: StorageReader, experiment: Experiment, runCount: number): Promise<StorageChange[]> {
    if (await reader.record('experiments', experiment.id)) throw new Error('The experiment is already stored');
    return this.putExperiment(experiment, runCount);
  }

  announce(experimentId: string): void {
    this.changes.emit({ experimentId, elsewhere: false });
    this.storage.tabs?.tell(experimentId);
  }

  listen(listener: (change: VaultChange) => void): () => void {
    const stopHere = this.changes.listen(listener);
    const stopElsewhere = this.storage.tabs?.listen(experimentId => listener({ experimentId, elsewhere: true }));
    return () => {
      stopHere();
      stopElsewhere?.();
    };
  }

  /** Some browsers prompt, so this waits for a run worth keeping. Nothing depends on the answer. */
  askToPersist(): void {
    if (!this.askedToPersist) this.storage.persist().catch(() => undefined);
    this.askedToPersist = true;
  }

  open(): Promise<void> {
    this.opening ??= migrate(this.storage, MIGRATIONS).then(
      // Tidying may fail on a full disk, when the user most needs to get in and delete something.
      () => this.storage.write((reader, changes) => this.leases.sweep(reader, changes)).catch(() => undefined),
      (error: unknown) => {
        this.opening = undefined;
        throw error;
      },
    );
    return this.opening;
  }
}

export async function storedExperiment(
  reader: StorageReader,
  experimentId: string,
): Promise<{ experiment: Experiment; runCount: number }> {
  const experiment = await getRecord<Experiment>(reader, 'experiments', experimentId);
  if (!experiment) throw new Fault('storage.experimentGone');
  return { experiment, runCount: (await reader.records('runs', experimentId)).length };
}

export async function storedRun(reader: StorageReader, runId: string): Promise<Run> {
  const run = await getRecord<Run>(reader, 'runs', runId);
  if (!run) throw new Fault('storage.runGone');
  return run;
}
