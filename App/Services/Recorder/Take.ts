import { Fault, type Phrase, phraseOf } from '../../Models/Fault';
import { newId } from '../../Models/Id';
import type { Run } from '../../Models/Run';
import type { ClockPort } from '../../Platform/Clock/ClockPort';
import type { Bank, RunSeries, RunWriter } from '../Bank/Bank';
import { emptySeriesFor } from '../Bank/HeldRun';
import type { Hub, HubEvent } from '../Hub/Hub';
import type { Assignment, Collector } from './Collector';
import { collectContinuously } from './Continuous';
import { collectKeptRows } from './KeptRows';
import type { Plan } from './Plan';
import type { RecorderEvent } from './Recorder';

export interface TakeNeeds {
  ports: { clock: ClockPort };
  bank: Bank;
  hub: Hub;
}

function saveFailure(error: unknown): Phrase {
  const phrase = phraseOf(error);
  return phrase.key === 'storage.full' ? { key: 'recording.diskFull' } : phrase;
}

/** One recording, from Start until its run is saved. */
export class Take {
  private readonly series: RunSeries;
  private readonly collector: Collector;
  private readonly stopListening: () => void;
  private stored: { run: Run; writer: RunWriter } | undefined;
  private storing: Promise<void> | undefined;
  private ending: Promise<void> | undefined;
  private reason: Phrase | null = null;
  private finalSeconds: number | undefined;

  constructor(
    private readonly needs: TakeNeeds,
    private readonly plan: Plan,
    private readonly tell: (event: RecorderEvent) => void,
  ) {
    this.series = emptySeriesFor(plan);
    const assignment: Assignment = {
      hub: needs.hub,
      clock: needs.ports.clock,
      plan,
      series: this.series,
      armed: () => tell({ type: 'armed' }),
      began: (rateHz, secondsAgo) => {
        if (!this.ending) this.storing = this.store(rateHz, secondsAgo);
      },
      ticked: () => this.stored?.writer.nudge(),
      ended: reason => void this.end(reason),
    };
    this.stopListening = needs.hub.listen(event => this.hear(event));
    this.collector = plan.mode === 'keep' ? collectKeptRows(assignment) : collectContinuously(assignment);
  }

  elapsedSeconds(): number {
    return this.finalSeconds ?? this.collector.elapsedSeconds();
  }

  keep(): number {
    if (this.ending || !this.collector.keep) throw new Fault('recording.busy');
    return this.collector.keep();
  }

  stop(): Promise<void> {
    const saved = this.end(null);
    this.stopCollecting();
    return saved;
  }

  /** It acts a moment later, because the call may come from inside a driver that is handing over samples. */
  private end(reason: Phrase | null): Promise<void> {
    if (!this.ending) this.reason = reason;
    return (this.ending ??= Promise.resolve().then(() => this.wrapUp()));
  }

  private stopCollecting(): void {
    if (this.finalSeconds !== undefined) return;
    this.finalSeconds = this.collector.elapsedSeconds();
    this.stopListening();
    this.collector.finish();
  }

  private async wrapUp(): Promise<void> {
    try {
      this.stopCollecting();
      await this.storing;
      await this.stored?.writer.close();
    } catch (error) {
      this.reason = saveFailure(error);
    }
    this.tell({ type: 'stopped', runId: this.stored?.run.id ?? null, reason: this.reason });
  }

  private async store(rateHz: number, secondsAgo: number): Promise<void> {
    const { experimentId, mode, columns } = this.plan;
    const startedAt = new Date(this.needs.ports.clock.date().getTime() - secondsAgo * 1000).toISOString();
    try {
      this.stored = await this.needs.bank.begin(
        { id: newId(), experimentId, name: '', startedAt, rateHz, state: 'recording', mode, columns, markers: [] },
        this.series,
        error => void this.end(saveFailure(error)),
      );
      this.tell({ type: 'started', run: this.stored.run });
    } catch (error) {
      void this.end(null);
      this.reason = phraseOf(error);
    }
  }

  private hear(event: HubEvent): void {
    if (event.type === 'overloads') return;
    const { id } = event.sensor.device;
    if (!this.plan.feeds.some(feed => feed.measurement.deviceId === id)) return;
    if (event.type === 'dropped') this.collector.linkDropped?.(id);
    if (event.type !== 'lost' && event.type !== 'detached') return;
    void this.end({ key: this.storing ? 'recording.disconnected' : 'recording.disconnectedEarly' });
  }
}
