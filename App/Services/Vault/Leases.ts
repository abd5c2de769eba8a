import { newId } from '../../Models/Id';
import type { Run } from '../../Models/Run';
import type { ClockPort } from '../../Platform/Clock/ClockPort';
import type { StorageChange, StorageReader } from '../../Platform/Storage/StoragePort';
import { listRecords, putRecord, removeRecord } from './Records';

const RECORDING_LEASE_MS = 3000;
// Long, because a browser lets a hidden tab's timers run only once a minute.
const STAGE_LEASE_MS = 10 * 60_000;

/** A sign that some copy of the app was writing the run with this id a moment ago. */
interface Lease {
  id: string;
  writer: string;
  renewedAt: number;
}

/**
 * Knows which runs are still being written. A run's record says `stopped` from its first moment,
 * and only a lease makes it read as `recording`. A crash therefore needs no repair, and no tab can
 * close another's run.
 */
export class Leases {
  /** The runs that this copy of the app is recording. */
  readonly own = new Set<string>();
  private readonly writer = newId();

  constructor(
    private readonly clock: ClockPort,
    private readonly shared: boolean,
  ) {}

  renewRecording({ id, experimentId }: Run): StorageChange[] {
    return this.shared ? [putRecord('leases', this.leaseOn(id), experimentId)] : [];
  }

  renewStage(runId: string): StorageChange {
    return putRecord('stages', this.leaseOn(runId));
  }

  /** An experiment's stored runs, with those that any tab is recording marked so. */
  async withStates(reader: StorageReader, experimentId: string, runs: readonly Run[]): Promise<Run[]> {
    const leases = await listRecords<Lease>(reader, 'leases', experimentId);
    const elsewhere = leases.filter(lease => this.heldElsewhere(lease, RECORDING_LEASE_MS)).map(lease => lease.id);
    return runs.map(run => (this.own.has(run.id) || elsewhere.includes(run.id) ? { ...run, state: 'recording' } : run));
  }

  /** Removes the blocks of imports and copies that were killed before they were committed. */
  async sweep(reader: StorageReader, changes: StorageChange[]): Promise<void> {
    for (const lease of await listRecords<Lease>(reader, 'stages')) {
      if (!this.heldElsewhere(lease, STAGE_LEASE_MS)) changes.push(...abandonStage(lease.id));
    }
  }

  private leaseOn(id: string): Lease {
    return { id, writer: this.writer, renewedAt: this.clock.date().getTime() };
  }

  private heldElsewhere({ writer, renewedAt }: Lease, lastsMs: number): boolean {
    return this.shared && writer !== this.writer && Math.abs(this.clock.date().getTime() - renewedAt) < lastsMs;
  }
}

export function abandonStage(runId: string): StorageChange[] {
  return [{ type: 'removeBlocks', runId }, removeRecord('stages', runId)];
}
