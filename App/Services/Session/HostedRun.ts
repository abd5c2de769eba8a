import { runSchema } from '../../../contracts/run';
import { cellsFrame, type OutgoingBatch, samplesFrame } from '../../../contracts/sessionFrames';
import { MAX_BATCH_VALUES, MAX_LAG_MS } from '../../../contracts/sessionLimits';
import type { HostMessage, SeriesTally } from '../../../contracts/sessionMessages';
import type { Run } from '../../Models/Run';
import type { WorkControl } from '../../Signal/Work';
import type { RunSeries } from '../Bank/Bank';

import type { Venue } from './Session';
import { type Outlet, Slot } from './Slot';
import { sliceOf, tallyOf, uploadRun } from './WholeRuns';

/** Keeps a frame within the server's limit, with the most columns that a run can have. */
const VALUES_PER_BATCH = 1000;

/** Kept points and typed cells can be corrected, and are few, so they travel whole at each change. */
function hasCells({ mode, state }: Run): boolean {
  return mode !== 'continuous' && state !== 'imported';
}

function canChange(run: Run): boolean {
  return run.state === 'recording' || hasCells(run);
}

/** One of the host's runs, and how much of it the server has been sent. */
export class HostedRun {
  /** Held in the bank for as long as it can change. */
  private series: RunSeries | null = null;
  /** Set once the whole run is on the server. */
  private tally: SeriesTally[] | null = null;
  /** What there was at Stop. Guests learn from it what they lack, even if the session closes during the upload. */
  private recorded: SeriesTally[] = [];
  private description: string | null = null;
  private readonly venue: Venue;
  private readonly slots: Record<'run' | 'cells', Slot>;
  private readonly cursors = new Map<string, number>();
  private readonly isWrittenHere: boolean;
  private mayHaveGrown = false;
  private isDropped = false;

  constructor(
    outlet: Outlet,
    private run: Run,
  ) {
    this.venue = outlet.venue;
    this.slots = { run: new Slot(outlet, 'run', run.id), cells: new Slot(outlet, 'cells', run.id) };
    const { bank } = this.venue.needs;
    this.isWrittenHere = bank.holdWritten(run.id);
    if (this.isWrittenHere) bank.release(run.id);
  }

  async update(run: Run, changedElsewhere: boolean): Promise<void> {
    const { bank } = this.venue.needs;
    if (canChange(run)) this.series ??= await bank.load(run);
    const isStale = changedElsewhere || this.isRecordedElsewhere();
    if (this.series && isStale) await bank.refresh(run);
    // A tab that is frozen for some seconds passes for closed, and then records on.
    this.mayHaveGrown ||= isStale;
    if (await this.hasOutgrownUpload()) {
      await bank.refresh(run);
      this.tally = null;
    }
    this.run = run;
    if (this.series && !canChange(run)) this.recorded = tallyOf(this.series);
    this.describe();
    if (!canChange(run) && !this.tally) this.venue.transfers.add('runs', run.id, control => this.upload(control));
  }

  sendDue(): void {
    const { run, series, description, slots } = this;
    if (!description) return;
    // The last samples go before the news that the run has stopped.
    if (series && !hasCells(run) && (slots.run.sent || !canChange(run))) this.sendSamples(series);
    // The server ends the connection over a run that breaks its schema, as one of too many columns does.
    slots.run.offer(description, () => (runSchema.safeParse(run).success ? description : null));
    // Guests drop the cells of a column that they have not been told of.
    if (!series || slots.run.sent !== description) return;
    if (hasCells(run)) this.sendCells(series);
    else if (canChange(run)) this.sendSamples(series);
    else this.release();
  }

  /** Whether it may have changed with no word from the vault, as when the tab that records it is closed. */
  async needsUpdate(): Promise<boolean> {
    return this.isRecordedElsewhere() || this.hasOutgrownUpload();
  }

  /** Nothing is sent until the next `update`. */
  forgetSent(): void {
    this.description = null;
    this.cursors.clear();
    Object.values(this.slots).forEach(slot => slot.forgetSent());
  }

  drop(): void {
    this.isDropped = true;
    Object.values(this.slots).forEach(slot => slot.stopWithholding());
    this.release();
  }

  private isRecordedElsewhere(): boolean {
    return this.run.state === 'recording' && !this.isWrittenHere;
  }

  private async hasOutgrownUpload(): Promise<boolean> {
    const { tally, run } = this;
    if (!tally || !this.mayHaveGrown) return false;
    const { vault } = this.venue.needs;
    // Read first, since the lengths are final only once it is false.
    const isUnfinished = await vault.isUnfinished(run.id);
    for (const { measurementId, length } of tally) {
      if ((await vault.seriesLength(run.id, measurementId)) > length) return true;
    }
    this.mayHaveGrown = isUnfinished;
    return false;
  }

  private release(): void {
    if (this.series) this.venue.needs.bank.release(this.run.id);
    this.series = null;
  }

  private describe(): void {
    const { run, tally } = this;
    const message: HostMessage =
      run.state === 'recording'
        ? { type: 'run-started', run }
        : { type: 'run-stopped', run, series: tally ?? this.recorded, stored: !!tally };
    this.description = JSON.stringify(message);
  }

  private async upload(control: WorkControl): Promise<void> {
    if (this.isDropped) return;
    const { bank, vault } = this.venue.needs;
    if (await vault.isUnfinished(this.run.id)) this.mayHaveGrown = true;
    this.tally = await bank.using(this.run, all => uploadRun(this.venue, this.run.id, all, control));
    // Runs are first described in order, which after a reconnect is left to `update`.
    if (this.description) this.describe();
  }

  private sendCells(all: RunSeries): void {
    const revisions = [...all.values()].map(({ length, revision }) => `${length}.${revision}`);
    this.slots.cells.offer(`${this.run.columns.length} ${revisions.join()}`, () => {
      const columns = [...all].map(([measurementId, series]) => ({
        measurementId,
        ...sliceOf(series, 0, series.length),
      }));
      return columns.every(({ values }) => values.length <= MAX_BATCH_VALUES) ? cellsFrame(this.run.id, columns) : null;
    });
  }

  private sendSamples(all: RunSeries): void {
    const { id: runId, rateHz } = this.run;
    const { cursors } = this;
    const backlog = Math.ceil((rateHz * MAX_LAG_MS) / 1000);
    while (this.venue.isClear()) {
      const batches: OutgoingBatch[] = [];
      for (const [measurementId, series] of all) {
        const startIndex = Math.max(cursors.get(measurementId) ?? 0, series.length - backlog);
        const end = Math.min(series.length, startIndex + VALUES_PER_BATCH);
        if (end <= startIndex) continue;
        batches.push({ runId, measurementId, startIndex, ...sliceOf(series, startIndex, end) });
        cursors.set(measurementId, end);
      }
      if (batches.length === 0) return;
      this.venue.send(samplesFrame(batches));
    }
  }
}
