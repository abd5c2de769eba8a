import { clamp } from '../../Models/Clamp';
import type { Phrase } from '../../Models/Fault';
import { MAX_RUN_VALUES } from '../../Models/Run';
import type { GridSink } from '../../Signal/Resampler';
import type { Series } from '../../Signal/Series';
import { crossingOf } from '../../Signal/Trigger';
import { seriesIn } from '../Bank/Rows';
import type { Assignment } from './Collector';
import type { Grid } from './Lane';
import type { Feed } from './Plan';

/** How far one device's samples may run ahead of those of the device that triggers. */
const LEAD_SECONDS = 10;
/** A gap takes room like any samples. One this large means that the device slept for hours. */
const MAX_GAP_VALUES = 10_000_000;
/** How long a timed stop waits for a sensor that has gone quiet. */
const STRAGGLER_MS = 2000;

interface Track {
  feed: Feed;
  series: Series;
  /** The latest grid indices and values, while the run is armed. */
  waiting: { index: number; value: number }[];
}

/** Applies the start and stop conditions to grid samples, and appends those between them to the series. */
export class Tape {
  private readonly tracks: Track[];
  private readonly rateHz: number;
  /** The grid index of the run's first sample, once it has begun. */
  private origin: number | null = null;
  private limit = Infinity;
  private limitReason: Phrase | null = null;
  private readonly single = new Float64Array(1);
  private overdue = { total: 0, quietMs: 0 };

  constructor(
    private readonly assignment: Assignment,
    private readonly grid: Grid,
  ) {
    const { plan, series } = assignment;
    // 1000 / (1000 / 60) is not quite 60.
    this.rateHz = Number((1000 / grid.periodMs).toPrecision(12));
    this.tracks = plan.feeds.map(feed => ({ feed, series: seriesIn(series, feed.column.id), waiting: [] }));
    if (plan.start.kind === 'manual') this.begin(0, 0);
    else assignment.armed();
  }

  /** One for each of the plan's feeds. */
  sinks(): GridSink[] {
    return this.tracks.map(track => {
      const wait = this.waitingSink(track);
      const sink: GridSink = (index, value) =>
        this.origin === null ? wait(index, value) : this.record(track, index - this.origin, value);
      sink.takeAll = (index, values) => this.recordAll(track, index, values);
      return sink;
    });
  }

  elapsedSeconds(): number {
    if (this.origin === null) return 0;
    if (this.isFull()) return this.limit / this.rateHz;
    const seconds = (this.assignment.clock.now() - this.msAt(this.origin)) / 1000;
    return clamp(seconds, 0, this.limit / this.rateHz);
  }

  /**
   * Ends a run whose time is up while a sensor still owes samples, once those stop coming. A stall
   * of the app counts as one short wait, since the samples may be queued behind this very call.
   */
  checkDeadline(sinceLastCheckMs: number): void {
    if (this.origin === null || this.assignment.clock.now() < this.msAt(this.origin + this.limit)) return;
    const total = this.tracks.reduce((sum, track) => sum + track.series.length, 0);
    const quietMs =
      total > this.overdue.total ? 0 : this.overdue.quietMs + Math.min(sinceLastCheckMs, STRAGGLER_MS / 2);
    this.overdue = { total, quietMs };
    if (quietMs >= STRAGGLER_MS) this.assignment.ended(this.limitReason);
  }

  /** Shows a sensor's last silence as a gap. Samples that were only on their way at Stop are not missing. */
  finish(): void {
    const longest = Math.max(...this.tracks.map(track => track.series.length));
    const end = this.overdue.quietMs >= STRAGGLER_MS ? this.limit : longest;
    for (const { series } of this.tracks) {
      if (end === this.limit || end - series.length > Math.max(this.rateHz, 2)) this.markGap(series, end);
    }
  }

  private waitingSink(track: Track): GridSink {
    const { start } = this.assignment.plan;
    if (start.kind === 'manual') return () => undefined;
    const { column, correction } = track.feed;
    const before = Math.round(start.preTriggerSeconds * this.rateHz);
    const room = before + Math.ceil(LEAD_SECONDS * this.rateHz);
    const crosses = column.id === start.measurementId ? crossingOf(start) : undefined;
    return (index, value) => {
      if (track.waiting.push({ index, value }) > 2 * room) track.waiting.splice(0, room);
      if (crosses?.(value * correction.scale + correction.offset)) this.begin(Math.max(0, index - before), index);
    };
  }

  /** A stop condition counts from the trigger, so the pre-trigger samples come on top of it. */
  private begin(origin: number, triggerIndex: number): void {
    const { stop } = this.assignment.plan;
    const timed = stop.kind === 'timed' ? Math.max(1, Math.round(stop.seconds * this.rateHz)) : Infinity;
    const wanted = triggerIndex - origin + (stop.kind === 'count' ? stop.samples : timed);
    this.origin = origin;
    this.limit = Math.min(wanted, Math.floor(MAX_RUN_VALUES / this.tracks.length));
    if (this.limit < wanted) this.limitReason = { key: 'recording.runFull' };
    for (const track of this.tracks) {
      for (const { index, value } of track.waiting.splice(0)) this.record(track, index - origin, value);
    }
    this.assignment.began(this.rateHz, this.elapsedSeconds());
  }

  private record({ feed, series }: Track, index: number, value: number): void {
    if (index > series.length && !this.markGap(series, Math.min(index, this.limit))) {
      this.assignment.ended({ key: 'recording.longPause' });
    }
    if (index === series.length && index < this.limit) {
      this.single[0] = value;
      series.record(this.single, feed.correction, feed.measurement);
    }
    if (series.length === this.limit && this.isFull()) this.assignment.ended(this.limitReason);
  }

  /** Declines while armed, after a gap and at the run's end, where each sample needs its own decision. */
  private recordAll({ feed, series }: Track, gridIndex: number, values: ArrayLike<number>): boolean {
    const follows = this.origin !== null && gridIndex - this.origin === series.length;
    if (!follows || series.length + values.length >= this.limit) return false;
    series.record(values, feed.correction, feed.measurement);
    return true;
  }

  private isFull(): boolean {
    return this.tracks.every(track => track.series.length === this.limit);
  }

  /** False if the gap is too large to keep. */
  private markGap(series: Series, end: number): boolean {
    const fits = (end - series.length) * this.tracks.length <= MAX_GAP_VALUES;
    if (fits) series.skipTo(end);
    return fits;
  }

  private msAt(gridIndex: number): number {
    return this.grid.startMs + gridIndex * this.grid.periodMs;
  }
}
