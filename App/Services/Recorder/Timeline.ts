import type { ClockPort } from '../../Platform/Clock/ClockPort';
import type { Pacing, SampleSink } from '../../Sensors/Sensor';
import type { GridSink } from '../../Signal/Resampler';
import { type Grid, Lane } from './Lane';
import type { Plan } from './Plan';

/** A device's measurements that begin this close together were started by one command. */
const SAME_START_MS = 20;
/** A free-running sensor's interval is only an estimate, so a small excess does not change the rate. */
const CLEARLY_SLOWER = 1.25;
/** A hidden tab's timers may run only once a minute while its sensors still report. */
const SUSPENSION_MS = 90_000;
/** Fast sensors send hundreds of batches a second, so a measurement reports one for this much of its samples. */
const REPORT_EVERY_MS = 100;

interface Beginning {
  pacing: Pacing;
  atMs: number;
}

/**
 * Gives all of a run's devices one start and one rate. Neither is known until each device has
 * begun and said what period it took, so what arrives before `open` waits here.
 */
export class Timeline implements SampleSink {
  private readonly beginnings = new Map<string, Beginning>();
  private readonly deviceStarts = new Map<string, number>();
  private readonly lanes = new Map<string, Lane[]>();
  private backlog: (() => void)[] | null = [];
  private beginningMs: number | undefined;
  private advancedAt = Infinity;
  private samplesPerReport = 1;

  constructor(
    private readonly plan: Plan,
    private readonly clock: ClockPort,
    private readonly onDelivery: () => void,
  ) {}

  get allBegun(): boolean {
    return this.plan.feeds.every(feed => this.beginnings.has(feed.measurement.id));
  }

  /** It starts when the last device did. */
  grid(): Grid {
    const starts = [...this.beginnings.values()].map(beginning => beginning.atMs);
    return { startMs: starts.length > 0 ? Math.max(...starts) : this.clock.now(), periodMs: this.gridPeriodMs() };
  }

  /** `sinks` has one for each of the plan's feeds. */
  open(grid: Grid, sinks: readonly GridSink[]): void {
    this.plan.feeds.forEach(({ measurement: { id } }, index) => {
      this.lanes.set(id, [...(this.lanes.get(id) ?? []), new Lane(grid, sinks[index])]);
    });
    this.samplesPerReport = Math.ceil(REPORT_EVERY_MS / grid.periodMs);
    const backlog = this.backlog;
    this.backlog = null;
    backlog?.forEach(deliver => deliver());
  }

  begin(measurementId: string, pacing: Pacing): void {
    // The clock is read once for all that a driver begins in one go, so that a stall cannot part them.
    const nowMs = (this.beginningMs ??= this.clock.now());
    void Promise.resolve().then(() => (this.beginningMs = undefined));
    const deviceId = this.plan.feeds.find(feed => feed.measurement.id === measurementId)?.measurement.deviceId ?? '';
    const earlierMs = this.deviceStarts.get(deviceId) ?? -Infinity;
    const atMs = nowMs - earlierMs < SAME_START_MS ? earlierMs : nowMs;
    this.deviceStarts.set(deviceId, atMs);
    this.beginnings.set(measurementId, { pacing, atMs });
    this.deliver(measurementId, lane => lane.begin(pacing, atMs));
  }

  batch(measurementId: string, startIndex: number, values: ArrayLike<number>): void {
    if (this.backlog) {
      const kept = Array.from(values);
      return this.deliver(measurementId, lane => lane.batch(startIndex, kept));
    }
    if ((startIndex % this.samplesPerReport) + values.length >= this.samplesPerReport) this.onDelivery();
    const lanes = this.lanes.get(measurementId) ?? [];
    for (let index = 0; index < lanes.length; index++) lanes[index].batch(startIndex, values);
  }

  reading(measurementId: string, atMs: number, value: number): void {
    this.deliver(measurementId, lane => lane.reading(atMs, value));
  }

  advance(): void {
    const nowMs = this.clock.now();
    const wasSuspended = nowMs - this.advancedAt > SUSPENSION_MS;
    this.advancedAt = nowMs;
    this.lanes.forEach(lanes => lanes.forEach(lane => lane.advance(nowMs, wasSuspended)));
  }

  cut(deviceId: string): void {
    this.advance();
    for (const { measurement } of this.plan.feeds) {
      if (measurement.deviceId === deviceId) this.deliver(measurement.id, lane => lane.cut());
    }
  }

  private deliver(measurementId: string, step: (lane: Lane) => void): void {
    // First, so that a suspension is noticed before a held value is carried across it.
    this.onDelivery();
    if (this.backlog) this.backlog.push(() => this.lanes.get(measurementId)?.forEach(step));
    else this.lanes.get(measurementId)?.forEach(step);
  }

  /** The slowest stream sets the pace, so that no sample is invented. */
  private gridPeriodMs(): number {
    const askedMs = 1000 / this.plan.rateHz;
    const pacings = [...this.beginnings.values()].map(beginning => beginning.pacing);
    const periods = pacings.map(pacing => {
      if (pacing.kind === 'periodic') return pacing.periodMs;
      const intervalMs = (pacing.kind === 'free' && pacing.intervalMs) || askedMs;
      return intervalMs > askedMs * CLEARLY_SLOWER ? intervalMs : askedMs;
    });
    return Math.max(...periods, this.allBegun ? 0 : askedMs);
  }
}
