import { valuesOf } from '../../../contracts/sessionFrames';
import type { SeriesTally, SharedBatch } from '../../../contracts/sessionMessages';
import { isFault } from '../../Models/Fault';
import { MAX_RUN_VALUES, type Run } from '../../Models/Run';
import { changedFields, same } from '../../Models/Same';
import { takingTurns } from '../../Models/Turns';
import type { WorkControl } from '../../Signal/Work';
import type { RunSeries, RunWriter } from '../Bank/Bank';

import type { Venue } from './Session';
import { ARRAY_CLASSES, downloadRun, finite, tallyOf } from './WholeRuns';

/** Appends what is new in a batch, after a gap for whatever came before it and was missed. */
function appendBatch(all: RunSeries, batch: SharedBatch): void {
  const { measurementId, startIndex, overloads = [] } = batch;
  const series = all.get(measurementId);
  if (!series || startIndex > MAX_RUN_VALUES / all.size) return;
  series.skipTo(startIndex);
  const known = series.length - startIndex;
  series.append(finite(valuesOf(batch, ARRAY_CLASSES[series.precision]).subarray(known)));
  for (const place of overloads) if (place >= known) series.flagOverload(startIndex + place);
}

function editableOf({ name, markers, columns }: Run): Pick<Run, 'name' | 'markers' | 'columns'> {
  return { name, markers, columns };
}

/** A guest's imported copy of one of the host's runs. */
export class CopiedRun {
  /** It has stopped, and lacks samples that the server has. */
  isIncomplete = false;
  private original?: Run;
  /** What the server holds of the run, once that is all of it. */
  private tally: SeriesTally[] | null = null;
  private writer: RunWriter | null = null;
  private isWhole = false;
  /** The participant has deleted the copy. */
  private isGone = false;
  private readonly inTurn = takingTurns();

  constructor(
    private readonly venue: Venue,
    public copy: Run,
    private readonly onFetched: () => void,
  ) {}

  /** Takes up the host's changes, and leaves alone a name that the participant gave. */
  async describe(original: Run, tally: SeriesTally[] | null): Promise<void> {
    const changes = changedFields(editableOf(this.original ?? this.copy), editableOf(original));
    if (!this.original && this.copy.name) delete changes.name;
    this.original = original;
    if (tally && !same(tally, this.tally)) this.isWhole = false;
    this.tally = tally ?? this.tally;
    if (Object.keys(changes).length === 0) return;
    await this.unlessGone(async () => {
      this.copy = await this.venue.needs.vault.editRun(this.copy.id, () => changes);
    });
  }

  /** Gets ready for live samples. */
  async open(): Promise<void> {
    if (this.isGone || this.tally || this.copy.mode !== 'continuous') return;
    const onFailure = (error: unknown): void =>
      void this.unlessGone(() => Promise.reject(error)).catch(this.venue.report);
    await this.unlessGone(async () => {
      this.writer ??= await this.venue.needs.bank.write(this.copy, onFailure);
    });
  }

  append(batch: SharedBatch): void {
    if (!this.writer || this.isGone) return;
    appendBatch(this.writer.series, batch);
    this.writer.nudge();
  }

  setCells(batches: SharedBatch[]): Promise<void> {
    return this.refill(all => batches.forEach(batch => appendBatch(all, batch)));
  }

  /** Compares a stopped run with the server's. One that was missed altogether is fetched without asking. */
  async settle(): Promise<void> {
    const { tally } = this;
    if (!tally || this.isWhole || this.isGone) return;
    // A recording may end by trimming samples that had already been sent.
    for (const { measurementId, length } of tally) this.writer?.series.get(measurementId)?.truncate(length);
    const own = await this.venue.needs.bank
      .using(this.copy, async all => {
        await this.close();
        return tallyOf(all);
      })
      .catch((error: unknown) => this.noteIfGone(error));
    if (!own) return;
    this.isWhole ||= tally.every(whole =>
      own.some(
        part => part.measurementId === whole.measurementId && part.length === whole.length && part.gaps === whole.gaps,
      ),
    );
    this.isIncomplete = !this.isWhole && own.some(({ length }) => length > 0);
    if (!this.isWhole && !this.isIncomplete) this.fetch();
  }

  fetch(): void {
    this.venue.transfers.add('runs', this.copy.id, control => this.download(control));
  }

  /** The server no longer has the run. */
  async withdraw(): Promise<void> {
    this.tally = null;
    await this.close();
  }

  private async download(control: WorkControl): Promise<void> {
    const { original, tally } = this;
    if (!original || !tally || this.isGone) return;
    // Meanwhile the host may delete the run, or upload a longer one.
    const isOutdated = (): boolean => !same(tally, this.tally);
    const parts = await downloadRun(this.venue, original, tally, control).catch((error: unknown) => {
      if (!isOutdated()) throw error;
    });
    if (parts) {
      await this.refill(all =>
        parts.forEach(part => all.get(part.measurementId)?.append(part.values, part.overloadFlags)),
      );
    }
    if (isOutdated()) return this.download(control);
    this.isWhole = true;
    this.isIncomplete = false;
    this.onFetched();
  }

  /** Saves what has arrived. */
  private close(): Promise<void> {
    const { writer } = this;
    this.writer = null;
    return this.unlessGone(async () => writer?.close());
  }

  /** Swaps every series at one moment, so that neither a display nor the disk sees half of it. */
  private refill(fill: (all: RunSeries) => void): Promise<void> {
    return this.unlessGone(async () => {
      // Closing reports any failure, and comes before the first timed save.
      const writer = await this.venue.needs.bank.write(this.copy, () => undefined);
      writer.series.forEach(series => series.truncate(0));
      fill(writer.series);
      this.venue.tell({ type: 'seriesEdited' });
      await writer.close();
    });
  }

  private unlessGone(write: () => Promise<void>): Promise<void> {
    return this.inTurn(write).catch((error: unknown) => this.noteIfGone(error));
  }

  private noteIfGone(error: unknown): undefined {
    if (!isFault(error, 'storage.runGone')) throw error;
    this.isGone = true;
  }
}
