import { slotName } from '../../../contracts/sessionFrames';
import { TICK_MS } from '../../../contracts/sessionLimits';
import { layoutSchema, type ServerMessage } from '../../../contracts/sessionMessages';
import type { Experiment } from '../../Models/Experiment';
import type { MediaItem } from '../../Models/MediaItem';
import { mediaIdsOf } from '../../Models/Page';
import { takingTurns } from '../../Models/Turns';
import type { DocumentFile } from '../../Platform/Documents/DocumentsPort';
import type { WorkControl } from '../../Signal/Work';

import { HostedRun } from './HostedRun';
import type { Role, Venue } from './Session';
import { type Outlet, Slot } from './Slot';
import { Withheld } from './Withheld';

const TICKS_PER_READING = 4;

/** Sends an experiment as it is stored. It follows the vault and no screen, and never holds up a recording. */
export class Host implements Role {
  private readonly runs = new Map<string, HostedRun>();
  private readonly uploads = new Map<string, { item: MediaItem; uploadId: string }>();
  /** Kept between tries, since a phone clears the files that it has written only at its next launch. */
  private readonly unsentFiles = new Map<string, DocumentFile>();
  private readonly inTurn = takingTurns();
  private readonly timer = setInterval(() => this.tick(this.ticks++ % TICKS_PER_READING === 0), TICK_MS);
  private readonly stops: (() => void)[];
  private readonly outlet: Outlet;
  private readonly layoutSlot: Slot;
  private experiment: Experiment | null = null;
  private overloadedIds: string[] = [];
  private ticks = 0;
  private layout: string | null = null;
  private isSyncDue = false;
  private changedElsewhere = false;
  private isStopped = false;

  constructor(private readonly venue: Venue) {
    const { vault, hub } = venue.needs;
    this.outlet = { venue, withheld: new Withheld(venue), keptBytes: {} };
    this.layoutSlot = new Slot(this.outlet, 'layout');
    this.stops = [
      vault.listen(({ experimentId, elsewhere }) => {
        if (experimentId !== venue.ticket.experimentId) return;
        this.changedElsewhere ||= elsewhere;
        this.syncSoon();
      }),
      hub.listen(event => {
        if (event.type === 'overloads') this.overloadedIds = event.overloads.map(({ measurement }) => measurement.id);
      }),
    ];
  }

  async hear(message: ServerMessage): Promise<void> {
    if (message.type === 'pulse') return this.hearPulse();
    if (message.type !== 'live') return;
    this.outlet.keptBytes = message.keptBytes ?? {};
    // At once, so that no tick sends new samples ahead of those that must go again.
    this.forgetSent();
    await this.inTurn(() => {
      this.forgetSent();
      return this.sync(message.runIds);
    });
  }

  flush(): void {
    this.sendDue();
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    clearInterval(this.timer);
    this.stops.forEach(stop => stop());
    await this.inTurn(async () => this.runs.forEach(run => run.drop()));
    this.layoutSlot.stopWithholding();
  }

  private hearPulse(): void {
    // A hidden tab's timers may run only once a minute, but it still hears its socket.
    this.tick(true);
    for (const run of this.runs.values()) run.needsUpdate().then(isDue => isDue && this.syncSoon(), this.venue.report);
  }

  /** After a reconnect, nothing that went over the socket is known to have arrived. The next sync makes it all due. */
  private forgetSent(): void {
    this.layout = null;
    this.layoutSlot.forgetSent();
    this.runs.forEach(run => run.forgetSent());
  }

  private syncSoon(): void {
    if (this.isSyncDue) return;
    this.isSyncDue = true;
    this.inTurn(() => this.sync([])).catch(this.venue.report);
  }

  private async sync(serversRunIds: string[]): Promise<void> {
    const { venue, changedElsewhere } = this;
    this.isSyncDue = this.changedElsewhere = false;
    const stored = await venue.needs.vault.open(venue.ticket.experimentId);
    if (this.isStopped) return;
    if (!stored) return void venue.end().catch(venue.report);
    this.describe(stored.experiment);

    for (const runId of new Set([...serversRunIds, ...this.runs.keys()])) {
      if (stored.runs.some(run => run.id === runId)) continue;
      this.runs.get(runId)?.drop();
      this.runs.delete(runId);
      venue.send({ type: 'run-deleted', runId });
      for (const kind of ['run', 'cells'] as const) this.outlet.keptBytes[slotName(kind, runId)] = 0;
    }
    for (const run of stored.runs) {
      const hosted = this.runs.get(run.id) ?? new HostedRun(this.outlet, run);
      this.runs.set(run.id, hosted);
      await hosted.update(run, changedElsewhere);
    }
    this.sendDue();
  }

  private describe(experiment: Experiment): void {
    this.experiment = experiment;
    const mediaIds = mediaIdsOf(experiment.pages);
    const layout = layoutSchema.parse({ ...experiment, media: mediaIds.flatMap(id => this.uploads.get(id) ?? []) });
    this.layout = JSON.stringify({ type: 'layout', layout });
    for (const id of mediaIds) {
      if (!this.uploads.has(id)) this.venue.transfers.add('media', id, control => this.upload(id, control));
    }
  }

  private async upload(id: string, control: WorkControl): Promise<void> {
    const { api, media, ports } = this.venue.needs;
    const item = await media.get(id);
    if (!item) return;
    const label = { name: item.localUri, type: 'application/octet-stream' };
    const file =
      this.unsentFiles.get(id) ??
      (await ports.documents.write(label.name, label.type, async append => append(await media.read(item))));
    this.unsentFiles.set(id, file);
    const uploaded = await api.uploadMedia(
      { ...label, body: file.formFile },
      { ...control, sessionCode: this.venue.ticket.code },
    );
    this.unsentFiles.delete(id);
    this.uploads.set(id, { item, uploadId: uploaded.id });
    this.syncSoon();
  }

  private tick(withReadings: boolean): void {
    this.sendDue();
    if (withReadings && this.venue.isClear()) this.sendReadings();
  }

  /** Everything goes from here, so that a run that had to wait is still described before the next. */
  private sendDue(): void {
    if (this.layout) this.layoutSlot.offer(this.layout);
    this.runs.forEach(run => run.sendDue());
  }

  private sendReadings(): void {
    const readings = (this.experiment?.inputs ?? [])
      .map(input => ({
        measurementId: input.id,
        value: this.venue.needs.hub.reading(input),
        overloaded: this.overloadedIds.some(id => id === input.boundTo),
      }))
      .filter(({ value }) => Number.isFinite(value));
    if (readings.length > 0) this.venue.send({ type: 'readings', readings });
  }
}
