import { valuesOf } from '../../../contracts/sessionFrames';
import type { SeriesTally, ServerMessage, SharedBatch } from '../../../contracts/sessionMessages';
import { isFault } from '../../Models/Fault';
import { MAX_RUN_VALUES, type Run } from '../../Models/Run';
import { changedFields, same } from '../../Models/Same';
import { takingTurns } from '../../Models/Turns';
import type { Series } from '../../Signal/Series';
import type { WorkControl } from '../../Signal/Work';
import type { RunSeries, RunWriter } from '../Bank/Bank';

import type { Venue } from './Session';
import { ARRAY_CLASSES, downloadRun, finite, tallyOf } from './WholeRuns';

export type RunMessage = Extract<ServerMessage, { run: Run }>;

/** Makes a series at least that long with a gap. Gives nothing if the run has no such series, or no room. */
function padded(all: RunSeries, measurementId: string, length: number): Series | undefined {
  const series = length > MAX_RUN_VALUES / all.size ? undefined : all.get(measurementId);
  series?.skipTo(length);
  return series;
}

/** Appends what is new in a batch, after a gap for whatever came before it and was missed. */
function appendBatch(all: RunSeries, batch: SharedBatch): void {
  const { measurementId, startIndex, overloads = [] } = batch;
  const series = padded(all, measurementId, startIndex);
  if (!series) return;
  const known = series.length - startIndex;
  series.append(finite(valuesOf(batch, ARRAY_CLASSES[series.precision]).subarray(known)));
  for (const place of overloads) if (place >= known) series.flagOverload(startIndex + place);
}

function valueCount(tally: SeriesTally[]): number {
  return tally.reduce((sum, { length, gaps }) => sum + length - gaps, 0);
}

function lastSecondsOf({ columns, rateHz }: Run, all: RunSeries): number {
  const ends = columns.map(({ id, timeId }) => {
    const last = (all.get(id)?.length ?? 0) - 1;
    return (timeId ? all.get(timeId)?.at(last) : last / rateHz) ?? NaN;
  });
  return Math.max(0, ...ends.filter(Number.isFinite));
}

function editableOf({ name, markers, columns }: Run): Pick<Run, 'name' | 'markers' | 'columns'> {
  return { name, markers, columns };
}

/** A guest's imported copy of one of the host's runs. */
export class CopiedRun {
  /** It has stopped or broken off, and lacks samples that the host has. */
  isIncomplete = false;
  private original?: Run;
  /** What the server holds of the run, once that is all of it. */
  private tally: SeriesTally[] | null = null;
  /** What the host has of a stopped run, which is known before its upload. Null while it records. */
  private recorded: SeriesTally[] | null = [];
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
  async describe(message: RunMessage): Promise<void> {
    const original = message.run;
    const stop = message.type === 'run-stopped' ? message : null;
    const tally = stop?.stored ? stop.series : null;
    this.recorded = stop?.series ?? null;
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

  /** Nothing more can be fetched, and a copy that lacks its end must not pass for the whole run. */
  async markLoss(heardAll: boolean): Promise<void> {
    const { recorded, copy } = this;
    if (recorded ? recorded.length === 0 || this.isWhole : heardAll) return;
    await this.rewrite(all => {
      const own = tallyOf(all);
      this.isIncomplete = !recorded || valueCount(own) < valueCount(recorded);
      if (valueCount(own) === 0) return;
      if (recorded) recorded.forEach(({ measurementId, length }) => padded(all, measurementId, length));
      else this.venue.tell({ type: 'brokeOff', runId: copy.id, seconds: lastSecondsOf(copy, all) });
    });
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
    return this.rewrite(all => {
      all.forEach(series => series.truncate(0));
      fill(all);
    });
  }

  private rewrite(change: (all: RunSeries) => void): Promise<void> {
    return this.unlessGone(async () => {
      // Closing reports any failure, and comes before the first timed save.
      const writer = await this.venue.needs.bank.write(this.copy, () => undefined);
      change(writer.series);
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
