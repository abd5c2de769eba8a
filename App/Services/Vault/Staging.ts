import { Fault } from '../../Models/Fault';
import { checkRunLimit, type StoredSeries } from '../../Models/Run';
import { BLOCK_SIZE, isFlagged, newValues, type SampleBlock, typedValues, withFlag } from '../../Models/SampleBlock';
import type { StorageChange, StorageReader } from '../../Platform/Storage/StoragePort';
import { BLOCKS_PER_BATCH, putBlock } from './Blocks';
import { abandonStage } from './Leases';
import type { Ledger } from './Ledger';
import { putRecord, removeRecord } from './Records';
import { enrolRuns, putRun } from './Runs';
import type { Stage, Staged } from './Vault';

/** The end of a series that is being appended to. */
interface Tail {
  length: number;
  /** Its last block, unless that is full. */
  block?: SampleBlock;
}

/**
 * Writes blocks in many small transactions, under a lease for each run. Nothing refers
 * to them until one last transaction adds the remaining blocks and the records, and gives up the leases.
 */
class Staging implements Stage {
  private readonly tails = new Map<string, Tail>();
  private readonly leasedIds = new Set<string>();
  private fullBlocks: SampleBlock[] = [];

  constructor(private readonly ledger: Ledger) {}

  async append(
    runId: string,
    series: StoredSeries,
    values: ArrayLike<number>,
    flags?: Uint8Array | null,
  ): Promise<void> {
    const key = runId + series.id;
    const source = typedValues(values);
    const tail = this.tails.get(key) ?? { length: 0 };
    this.tails.set(key, tail);
    for (let done = 0; done < source.length;) {
      const block = tail.block ?? {
        runId,
        measurementId: series.id,
        startIndex: tail.length,
        values: newValues(series.precision, BLOCK_SIZE),
        overloadFlags: null,
      };
      const count = tail.length - block.startIndex;
      const part = source.subarray(done, done + BLOCK_SIZE - count);
      block.values.set(part, count);
      for (let index = 0; flags && index < part.length; index++) {
        if (isFlagged(flags, done + index)) block.overloadFlags = withFlag(block.overloadFlags, count + index);
      }
      done += part.length;
      tail.length += part.length;
      const full = count + part.length === BLOCK_SIZE;
      tail.block = full ? undefined : block;
      if (full && this.fullBlocks.push(block) === BLOCKS_PER_BATCH) await this.writeBlocks();
    }
  }

  async commit(staged: Staged): Promise<void> {
    for (const { block, length } of this.tails.values()) {
      if (block) this.fullBlocks.push({ ...block, values: block.values.subarray(0, length - block.startIndex) });
    }
    const keptIds = new Set(staged.runs.map(run => run.id));
    await this.ledger.write(async (reader, changes) => {
      await this.checkLeases(reader, [...this.fullBlocks.map(block => block.runId), ...this.leasedIds, ...keptIds]);
      for (const block of this.fullBlocks) if (keptIds.has(block.runId)) changes.push(putBlock(block));
      for (const runId of this.leasedIds) {
        changes.push(...(keptIds.has(runId) ? [removeRecord('stages', runId)] : abandonStage(runId)));
      }
      await this.addRecords(reader, changes, staged);
    });
  }

  discard(): Promise<void> {
    return this.ledger.write((_reader, changes) => {
      changes.push(...[...this.leasedIds].flatMap(abandonStage));
    });
  }

  private async addRecords(reader: StorageReader, changes: StorageChange[], staged: Staged): Promise<void> {
    if ('experimentId' in staged) {
      const unnumbered = staged.runs.map(run => ({ ...run, number: undefined }));
      await enrolRuns(this.ledger, [reader, changes], staged.experimentId, unnumbered);
      return;
    }
    const { experiment, runs, fits = [], journal = [] } = staged;
    checkRunLimit(runs.length);
    const nextRunNumber = Math.max(experiment.nextRunNumber, ...runs.map(run => run.number + 1));
    changes.push(
      ...(await this.ledger.addExperiment(reader, { ...experiment, nextRunNumber }, runs.length)),
      ...runs.map(putRun),
    );
    for (const fit of fits) changes.push(putRecord('fits', fit));
    for (const entry of journal) changes.push(putRecord('journal', entry));
  }

  private writeBlocks(): Promise<void> {
    const blocks = this.fullBlocks;
    const runIds = [...new Set(blocks.map(block => block.runId))];
    this.fullBlocks = [];
    return this.ledger.write(async (reader, changes) => {
      await this.checkLeases(reader, runIds);
      for (const runId of runIds) {
        this.leasedIds.add(runId);
        changes.push(this.ledger.leases.renewStage(runId));
      }
      for (const block of blocks) changes.push(putBlock(block));
    });
  }

  /** A lease is gone if another tab took this one for dead and removed its blocks. */
  private async checkLeases(reader: StorageReader, runIds: readonly string[]): Promise<void> {
    for (const runId of new Set(runIds)) {
      if (!this.leasedIds.has(runId)) {
        if (await reader.record('runs', runId)) throw new Error('The run is already stored');
      } else if (!(await reader.record('stages', runId))) throw new Fault('storage.interrupted');
    }
  }
}

export async function storeStaged(ledger: Ledger, fill: (stage: Stage) => Promise<Staged>): Promise<void> {
  const staging = new Staging(ledger);
  let staged: Staged;
  try {
    staged = await fill(staging);
    await staging.commit(staged);
  } catch (error) {
    // If this fails too, the next launch removes the blocks.
    await staging.discard().catch(() => undefined);
    throw error;
  }
  if (staged.runs.length > 0) ledger.askToPersist();
  ledger.announce('experimentId' in staged ? staged.experimentId : staged.experiment.id);
}
