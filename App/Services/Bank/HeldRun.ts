import { Fault } from '../../Models/Fault';
import { type Run, storedSeriesOf } from '../../Models/Run';
import { BLOCK_SIZE, type SampleBlock } from '../../Models/SampleBlock';
import { takingTurns } from '../../Models/Turns';
import { Series } from '../../Signal/Series';
import { pacer, type WorkControl } from '../../Signal/Work';
import type { SampleChanges, Vault } from '../Vault/Vault';
import type { RunSeries } from './Bank';

const BLOCKS_BETWEEN_PAUSES = 32;

/** How far the disk has followed a series. */
type Cursor = Pick<Series, 'length' | 'revision'>;

export function emptySeriesFor(run: Pick<Run, 'columns'>): Map<string, Series> {
  return new Map(storedSeriesOf(run).map(({ id, precision }) => [id, new Series(precision)]));
}

function cursorAtEnd({ length, revision }: Series): Cursor {
  return { length, revision };
}

/** Appends what a stored block holds beyond the series' end. */
function extend(series: Series, block: SampleBlock): void {
  if (block.startIndex + block.values.length > series.length) series.adopt(block);
}

/** One run's series in memory, and their traffic with the disk. */
export class HeldRun {
  readonly series: Map<string, Series>;
  holds = 0;
  writers = 0;
  loaded: boolean;
  private readonly saved = new Map<string, Cursor>();
  private readonly inTurn = takingTurns();

  constructor(
    private readonly vault: Vault,
    private readonly runId: string,
    fresh?: RunSeries,
  ) {
    this.series = new Map(fresh);
    this.loaded = fresh !== undefined;
  }

  /** Reads each of the run's series that is not here yet. */
  load(run: Run, control?: WorkControl): Promise<void> {
    return this.inTurn(async () => {
      const pause = pacer(control);
      for (const [id, series] of emptySeriesFor(run)) {
        if (this.series.has(id)) continue;
        await this.readOn(id, series, pause);
        this.series.set(id, series);
      }
      this.loaded = true;
    });
  }

  /** Recordings only grow. Rows that are kept or typed can change anywhere, and are few. */
  refresh(run: Run): Promise<void> {
    return this.inTurn(async () => {
      if (this.writers > 0) return;
      if (run.mode === 'continuous') for (const [id, series] of this.series) await this.readOn(id, series);
      else await this.reread();
    });
  }

  /** A save that fails leaves the cursors where they were, so the next one makes up for it. */
  save(last: boolean): Promise<void> {
    return this.inTurn(async () => {
      const reached = [...this.series].map(([id, series]) => [id, cursorAtEnd(series)] as const);
      const changes = this.unsaved();
      const store = (): Promise<void> => this.vault.saveSamples(this.runId, changes, last);
      // Safari drops its database connection in the background, and a second try opens a new one.
      await store().catch((error: unknown) => (error instanceof Fault ? Promise.reject(error) : store()));
      for (const [id, cursor] of reached) this.saved.set(id, cursor);
    });
  }

  private unsaved(): SampleChanges {
    const changes: SampleChanges = { replacedIds: [], blocks: [] };
    for (const [id, series] of this.series) {
      const cursor = this.saved.get(id) ?? { length: 0, revision: 0 };
      const replaced = cursor.revision !== series.revision;
      if (replaced) changes.replacedIds.push(id);
      for (let index = replaced ? 0 : cursor.length; index < series.length;) {
        const block = series.blockAt(index);
        changes.blocks.push({ ...block, runId: this.runId, measurementId: id });
        index = block.startIndex + BLOCK_SIZE;
      }
    }
    return changes;
  }

  private async readOn(id: string, series: Series, pause = pacer()): Promise<void> {
    const take = async (blocks: SampleBlock[]): Promise<void> => {
      for (const [position, block] of blocks.entries()) {
        extend(series, block);
        if (position % BLOCKS_BETWEEN_PAUSES === 0) await pause(0);
      }
    };
    try {
      await this.vault.readBlocks(this.runId, id, take, series.length);
    } finally {
      this.saved.set(id, cursorAtEnd(series));
    }
  }

  /** Swaps every column at one moment, so that no reader sees rows out of step. */
  private async reread(): Promise<void> {
    const stored: SampleBlock[] = [];
    for (const id of this.series.keys()) {
      await this.vault.readBlocks(this.runId, id, blocks => void stored.push(...blocks));
    }
    for (const [id, series] of this.series) {
      series.truncate(0);
      for (const block of stored) if (block.measurementId === id) extend(series, block);
      this.saved.set(id, cursorAtEnd(series));
    }
  }
}
