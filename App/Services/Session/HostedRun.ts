import { cellsFrame, type OutgoingBatch, samplesFrame } from '../../../contracts/sessionFrames';
import { MAX_BATCH_VALUES, MAX_LAG_MS } from '../../../contracts/sessionLimits';
import type { HostMessage, SeriesTally } from '../../../contracts/sessionMessages';
import type { Run } from '../../Models/Run';
import type { WorkControl } from '../../Signal/Work';
import type { RunSeries } from '../Bank/Bank';

import type { Venue } from './Session';
import { sliceOf, uploadRun } from './WholeRuns';
import { fitsFrame, type Withheld } from './Withheld';

/** Keeps a frame within the server's limit, with the most columns that a run can have. */
const VALUES_PER_BATCH = 1000;

/** Kept points and typed cells can be corrected, and are few, so they travel whole at each change. */
function hasCells({ mode, state }: Run): boolean {
  return mode !== 'continuous' && state !== 'imported';
}

/** One of the host's runs, and how much of it the server has been sent. */
export class HostedRun {
  /** Held in the bank for as long as it can change. */
  private series: RunSeries | null = null;
  /** Set once the whole run is on the server. */
  private tally: SeriesTally[] | null = null;
  private sent = { description: '', cells: '', cursors: new Map<string, number>() };
  private isDropped = false;

  constructor(
    private readonly venue: Venue,
    private readonly withheld: Withheld,
    private run: Run,
  ) {}

  async update(run: Run, changedElsewhere: boolean): Promise<void> {
    const { bank } = this.venue.needs;
    const canChange = run.state === 'recording' || hasCells(run);
    if (canChange) this.series ??= await bank.load(run);
    if (this.series && changedElsewhere) await bank.refresh(run);
    // The last samples go before the news that the run has stopped.
    this.tick();
    this.run = run;
    this.describe();
    if (canChange) return;
    this.release();
    if (!this.tally) this.venue.transfers.add('runs', run.id, control => this.upload(control));
  }

  tick(): void {
    if (!this.series || !this.sent.description) return;
    if (hasCells(this.run)) this.sendCells(this.series);
    else this.sendSamples(this.series);
  }

  /** After a reconnect, nothing that went over the socket is known to have arrived. */
  forgetSent(): void {
    this.sent = { description: '', cells: '', cursors: new Map() };
  }

  drop(): void {
    this.isDropped = true;
    this.withheld.remove(this.run.id);
    this.release();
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
        : { type: 'run-stopped', run, series: tally ?? [], stored: !!tally };
    const description = JSON.stringify(message);
    if (description !== this.sent.description && !this.isDropped) this.venue.send(description);
    this.sent.description = description;
  }

  private async upload(control: WorkControl): Promise<void> {
    if (this.isDropped) return;
    this.tally = await this.venue.needs.bank.using(this.run, all => uploadRun(this.venue, this.run.id, all, control));
    // Runs are first described in order, which after a reconnect is left to `update`.
    if (this.sent.description) this.describe();
  }

  private sendCells(all: RunSeries): void {
    const cells = [...all.values()].map(({ length, revision }) => `${length}.${revision}`).join();
    if (cells === this.sent.cells) return;
    this.sent.cells = cells;
    const columns = [...all].map(([measurementId, series]) => ({
      measurementId,
      ...sliceOf(series, 0, series.length),
    }));
    const frame = cellsFrame(this.run.id, columns);
    if (columns.every(({ values }) => values.length <= MAX_BATCH_VALUES) && fitsFrame(frame)) {
      this.venue.send(frame);
      this.withheld.remove(this.run.id);
    } else {
      this.withheld.add(this.run.id, 'session.tableTooLarge');
    }
  }

  private sendSamples(all: RunSeries): void {
    const { id: runId, rateHz } = this.run;
    const { cursors } = this.sent;
    const backlog = Math.ceil((rateHz * MAX_LAG_MS) / 1000);
    for (;;) {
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
