import { v5 } from 'uuid';

import type { SeriesTally, ServerMessage, SharedLayout } from '../../../contracts/sessionMessages';
import { mirrorEdit } from '../../Models/Mirror';
import type { Run } from '../../Models/Run';

import { CopiedRun } from './CopiedRun';
import type { Role, Venue } from './Session';

/** Longer than a host in a hidden tab takes between two readings. */
const READING_LIFE_MS = 5000;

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
  /** The copy's runs as the connection began, some of them from before a reload. */
  private earlierRuns: Run[] = [];
  /** The runs known before this connection, which the host may have deleted since. */
  private unconfirmedIds: string[] = [];
  private layout?: SharedLayout;
  private isCatchingUp = true;
  private readings: Readings = [];
  private readingTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly venue: Venue) {
    loadToolsAhead();
    this.stopListening = venue.needs.vault.listen(({ experimentId }) => {
      if (experimentId !== venue.ticket.experimentId || this.isCatchingUp) return;
      this.leaveIfDeleted().catch(venue.report);
    });
  }

  async hear(message: ServerMessage): Promise<void> {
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
        return (await this.copyOf(message.run, null)).open();
      case 'run-stopped':
        return this.settle([await this.copyOf(message.run, message.stored ? message.series : null)]);
      case 'run-deleted':
        return this.withdraw(message.runId);
      case 'skipped':
        return this.venue.tell({ type: 'skipped' });
      case 'welcome':
        this.isCatchingUp = true;
        this.unconfirmedIds = [...this.runs.keys()];
        this.earlierRuns = await this.leaveIfDeleted();
        return;
      case 'live':
        this.isCatchingUp = false;
        for (const runId of this.unconfirmedIds.splice(0))
          if (!message.runIds.includes(runId)) await this.withdraw(runId);
        return this.settle([...this.runs.values()].reverse());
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
    this.setReadings([]);
    await Promise.all([...this.runs.values()].map(run => run.withdraw()));
  }

  /** The host may be another tab over the same storage, so a copy has its own id, and the same one after a reload. */
  private copyIdOf(runId: string): string {
    return v5(runId, this.venue.ticket.experimentId);
  }

  /** Gives the copy's runs. */
  private async leaveIfDeleted(): Promise<Run[]> {
    const stored = await this.venue.needs.vault.open(this.venue.ticket.experimentId);
    if (!stored) this.venue.end().catch(this.venue.report);
    return stored?.runs ?? [];
  }

  private async copyOf(original: Run, tally: SeriesTally[] | null): Promise<CopiedRun> {
    const { needs, ticket } = this.venue;
    let run = this.runs.get(original.id);
    if (!run) {
      const id = this.copyIdOf(original.id);
      const copy =
        this.earlierRuns.find(earlier => earlier.id === id) ??
        (await needs.vault.addRun({ ...original, id, experimentId: ticket.experimentId, state: 'imported' }));
      run = new CopiedRun(this.venue, copy, () => this.showIncomplete());
      this.runs.set(original.id, run);
    }
    await run.describe(original, tally);
    return run;
  }

  /** It waits for the catching up, in which a run's last samples come after its stop. Live samples do not wait for it. */
  private settle(runs: CopiedRun[]): void {
    if (this.isCatchingUp) return;
    const inOrder = runs.reduce((before, run) => before.then(() => run.settle()), Promise.resolve());
    inOrder.then(() => this.showIncomplete(), this.venue.report);
  }

  private showIncomplete(): void {
    this.venue.show({
      incompleteRunIds: [...this.runs.values()].filter(run => run.isIncomplete).map(run => run.copy.id),
    });
  }

  /** A participant keeps a run that the host deletes. It is only switched off, as on the host's displays. */
  private async withdraw(runId: string): Promise<void> {
    const { vault } = this.venue.needs;
    const id = this.copyIdOf(runId);
    await this.runs.get(runId)?.withdraw();
    this.runs.delete(runId);
    this.showIncomplete();
    const stored = await vault.open(this.venue.ticket.experimentId);
    if (!stored?.runs.some(run => run.id === id)) return;
    await vault.edit(stored.experiment.id, { hiddenRunIds: [...new Set([...stored.experiment.hiddenRunIds, id])] });
  }

  private async mirror(shared: SharedLayout): Promise<void> {
    const { api, media, vault } = this.venue.needs;
    const layout = { ...shared, hiddenRunIds: shared.hiddenRunIds.map(id => this.copyIdOf(id)) };
    const stored = await vault.open(this.venue.ticket.experimentId);
    const edit = stored ? mirrorEdit(stored.experiment, this.layout, layout) : {};
    if (Object.keys(edit).length > 0) await vault.edit(this.venue.ticket.experimentId, edit);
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
