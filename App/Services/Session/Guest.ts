import { v5, version } from 'uuid';

import type { ServerMessage, SharedLayout } from '../../../contracts/sessionMessages';
import type { Experiment, ExperimentEdit } from '../../Models/Experiment';
import { mirrorEdit, strandedAnswers } from '../../Models/Mirror';
import type { Run } from '../../Models/Run';

import { CopiedRun, type RunMessage } from './CopiedRun';
import { storeCopies } from './Copies';
import type { Role, Venue } from './Session';

/** Longer than a host in a hidden tab takes between two readings. */
const READING_LIFE_MS = 5000;
const LOOK_AFTER_MS = 500;
const DERIVED_ID_VERSION = 5;

type Readings = Extract<ServerMessage, { type: 'readings' }>['readings'];

/** A plain-HTTP address has no offline copy of the app, and these are needed once the server has gone. */
function loadToolsAhead(): void {
  void Promise.allSettled([
    import('../../Signal/Fits/RunFit'),
    import('../../Signal/Formulas/Sheet'),
    import('../Files/Csv/WriteCsv'),
    import('../Files/Kymo/WriteKymo'),
  ]);
}

/** Writes what the host shares into the participant's own experiment, which the screens show like any other. */
export class Guest implements Role {
  /** By the host's run id. */
  private readonly runs = new Map<string, CopiedRun>();
  private readonly stopListening: () => void;
  private layout?: SharedLayout;
  /** What a new connection begins with. It is taken as a whole, so that its runs are stored together. */
  private backlog: ServerMessage[] | null = null;
  private hasBeenLive = false;
  private lookTimer?: ReturnType<typeof setTimeout>;
  private readings: Readings = [];
  private readingTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly venue: Venue) {
    loadToolsAhead();
    const lookSoon = (): void => {
      clearTimeout(this.lookTimer);
      this.lookTimer = setTimeout(() => this.leaveIfDeleted().catch(venue.report), LOOK_AFTER_MS);
    };
    lookSoon();
    this.stopListening = venue.needs.vault.listen(
      change => change.experimentId === venue.ticket.experimentId && lookSoon(),
    );
  }

  async hear(message: ServerMessage): Promise<void> {
    if (message.type === 'welcome') {
      this.backlog = [];
    } else if (message.type === 'live') {
      if (this.backlog) await this.catchUp(this.backlog);
      this.backlog = null;
      await this.withdrawAllBut(message.runIds).catch(this.venue.report);
      this.settle([...this.runs.values()].reverse());
    } else if (this.backlog) {
      this.backlog.push(message);
    } else {
      await this.apply(message);
    }
  }

  repair(): void {
    for (const run of this.runs.values()) if (run.isIncomplete) run.fetch();
  }

  reading(columnId: string): number {
    return this.readings.find(({ measurementId }) => measurementId === columnId)?.value ?? NaN;
  }

  async stop(): Promise<void> {
    this.stopListening();
    clearTimeout(this.lookTimer);
    this.setReadings([]);
    await Promise.all([...this.runs.values()].map(run => run.withdraw()));
  }

  async markLosses(heardAll: boolean): Promise<void> {
    for (const run of this.runs.values()) await run.markLoss(heardAll);
    this.showIncomplete();
  }

  private async apply(message: ServerMessage): Promise<void> {
    switch (message.type) {
      case 'samples':
        return message.batches.forEach(batch => this.runs.get(batch.runId)?.append(batch));
      case 'readings':
        return this.setReadings(message.readings);
      case 'cells':
        return this.runs.get(message.runId)?.setCells(message.batches);
      case 'layout':
        return this.mirror(message.layout);
      case 'run-started':
      case 'run-stopped':
        return this.follow(message);
      case 'run-deleted':
        return this.withdraw(message.runId);
      case 'skipped':
        return this.venue.tell({ type: 'skipped' });
    }
  }

  /** The host may be another tab over the same storage, so a copy has its own id, and the same one after a reload. */
  private copyIdOf(runId: string): string {
    return v5(runId, this.venue.ticket.experimentId);
  }

  private async leaveIfDeleted(): Promise<void> {
    if (!(await this.venue.needs.vault.open(this.venue.ticket.experimentId))) await this.venue.end();
  }

  private async catchUp(backlog: ServerMessage[]): Promise<void> {
    const { report } = this.venue;
    await this.adopt(backlog.flatMap(message => ('run' in message ? message.run : []))).catch(report);
    for (const message of backlog) await this.apply(message).catch(report);
  }

  private async adopt(originals: Run[]): Promise<void> {
    const { needs, ticket } = this.venue;
    const unknown = [...new Map(originals.map(run => [run.id, run])).values()].filter(run => !this.runs.has(run.id));
    if (unknown.length === 0) return;
    const wanted = unknown.map((run): Run => ({
      ...run,
      id: this.copyIdOf(run.id),
      experimentId: ticket.experimentId,
      state: 'imported',
    }));
    const copies = await storeCopies(needs.vault, ticket.experimentId, wanted);
    unknown.forEach(({ id }, index) =>
      this.runs.set(id, new CopiedRun(this.venue, copies[index], () => this.showIncomplete())),
    );
  }

  private async follow(message: RunMessage): Promise<void> {
    await this.adopt([message.run]);
    const run = this.runs.get(message.run.id);
    await run?.describe(message);
    if (message.type === 'run-started') await run?.open();
    else if (run) this.settle([run]);
  }

  /** It waits for the catching up, in which a run's last samples come after its stop. Live samples do not wait for it. */
  private settle(runs: CopiedRun[]): void {
    if (this.backlog) return;
    const inOrder = runs.reduce((before, run) => before.then(() => run.settle()), Promise.resolve());
    inOrder.then(() => this.showIncomplete(), this.venue.report);
  }

  private showIncomplete(): void {
    this.venue.show({
      incompleteRunIds: [...this.runs.values()].filter(run => run.isIncomplete).map(run => run.copy.id),
    });
  }

  private async withdrawAllBut(runIds: string[]): Promise<void> {
    for (const runId of [...this.runs.keys()]) if (!runIds.includes(runId)) await this.withdraw(runId);
    if (this.hasBeenLive) return;
    // A copy from before this tab opened is known only by its derived id. The participant's own imports have random ones.
    const copyIds = runIds.map(runId => this.copyIdOf(runId));
    await this.switchOff(id => version(id) === DERIVED_ID_VERSION && !copyIds.includes(id));
    this.hasBeenLive = true;
  }

  /** A participant keeps a run that the host deletes. It is only switched off, as on the host's displays. */
  private async withdraw(runId: string): Promise<void> {
    const copyId = this.copyIdOf(runId);
    await this.runs.get(runId)?.withdraw();
    this.runs.delete(runId);
    this.showIncomplete();
    // Or the next layout, which no longer lists it as hidden, would switch it on.
    if (this.layout) this.layout.hiddenRunIds = this.layout.hiddenRunIds.filter(id => id !== copyId);
    await this.switchOff(id => id === copyId);
  }

  private async switchOff(isWithdrawn: (copyId: string) => boolean): Promise<void> {
    const { vault } = this.venue.needs;
    const stored = await vault.open(this.venue.ticket.experimentId);
    if (!stored) return;
    const { id: experimentId, hiddenRunIds } = stored.experiment;
    const ids = stored.runs.map(run => run.id).filter(id => isWithdrawn(id) && !hiddenRunIds.includes(id));
    if (ids.length > 0) await vault.edit(experimentId, { hiddenRunIds: [...hiddenRunIds, ...ids] });
  }

  private async mirror(shared: SharedLayout): Promise<void> {
    const { api, journal, media, vault } = this.venue.needs;
    const layout = { ...shared, hiddenRunIds: shared.hiddenRunIds.map(id => this.copyIdOf(id)) };
    const stored = await vault.open(this.venue.ticket.experimentId);
    for (const text of stored ? strandedAnswers(stored.experiment, layout) : []) {
      await journal.saveText(this.venue.ticket.experimentId, undefined, text);
    }
    // Merged again within the write, or an answer saved since the read would be lost.
    const merge = (own: Experiment): ExperimentEdit => mirrorEdit(own, this.layout, layout);
    if (stored && Object.keys(merge(stored.experiment)).length > 0) await vault.edit(stored.experiment.id, merge);
    this.layout = layout;
    for (const { item, uploadId } of layout.media) {
      if (await media.get(item.id)) continue;
      this.venue.transfers.add('media', item.id, async control =>
        media.restore(item, await api.downloadMedia(uploadId, control)),
      );
    }
  }

  private setReadings(readings: Readings): void {
    this.readings = readings;
    this.venue.show({
      overloadedIds: readings.filter(({ overloaded }) => overloaded).map(({ measurementId }) => measurementId),
    });
    clearTimeout(this.readingTimer);
    if (readings.length > 0) this.readingTimer = setTimeout(() => this.setReadings([]), READING_LIFE_MS);
  }
}
