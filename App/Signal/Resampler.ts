/** Receives grid samples in rising order. The indices that it skips are a gap. */
export interface GridSink {
  (index: number, value: number): void;
  /** Takes consecutive samples in one call, or declines them by giving false. */
  takeAll?: (index: number, values: ArrayLike<number>) => boolean;
}

const ROUNDING = 1e-6;

/** Puts readings on a run's grid. Places and spans are in grid steps from the run's start. */
export class Resampler {
  private next = 0;
  private lastPlace = -Infinity;
  private lastValue = NaN;

  constructor(private readonly sink: GridSink) {}

  /** Interpolates from the reading before, unless more than `maxSpan` lies between them. */
  add(place: number, value: number, maxSpan: number): void {
    const { lastPlace, lastValue } = this;
    const span = place - lastPlace;
    if (span > maxSpan) {
      this.snap(lastPlace, lastValue, maxSpan);
      this.snap(place, value, maxSpan);
      this.next = Math.max(this.next, Math.ceil(place));
    }
    while (this.next <= place + ROUNDING) {
      const behind = place - this.next;
      const between = behind < ROUNDING ? value : value + ((lastValue - value) * behind) / span;
      // Beside a reading with no value, the nearer of the two stands.
      this.sink(this.next++, between === between ? between : behind < span / 2 ? value : lastValue);
    }
    if (span > 0) this.lastPlace = place;
    this.lastValue = value;
  }

  /** Adds readings that are `step` apart. Those that carry on exactly on the grid need no resampling. */
  addEven(place: number, step: number, values: ArrayLike<number>, maxSpan: number): void {
    const count = values.length;
    if (step === 1 && place === this.next && count > 0 && this.sink.takeAll?.(place, values)) {
      this.next += count;
      this.lastPlace = this.next - 1;
      this.lastValue = values[count - 1];
      return;
    }
    for (let index = 0; index < count; index++) this.add(place + index * step, values[index], maxSpan);
  }

  /** For a sensor that reports only changes: the old value holds up to `place`, and this one from there on. */
  change(place: number, value: number): void {
    if (Number.isNaN(this.lastValue)) this.next = Math.max(this.next, Math.round(place));
    this.holdUntil(place - ROUNDING);
    this.lastValue = value;
    this.holdUntil(place);
  }

  holdUntil(place: number): void {
    while (this.next <= place && !Number.isNaN(this.lastValue)) this.sink(this.next++, this.lastValue);
  }

  /** Nothing is known of the time up to `place`, so it stays a gap. A held value goes on after it. */
  skipTo(place: number): void {
    this.next = Math.max(this.next, Math.ceil(place));
  }

  /** Nothing that follows is joined to what came before. */
  cut(): void {
    this.lastPlace = -Infinity;
    this.lastValue = NaN;
  }

  /** A reading at the edge of a silence takes the nearest grid point, if that is free and near enough. */
  private snap(place: number, value: number, maxSpan: number): void {
    const index = Math.round(place);
    if (index < this.next || Math.abs(place - index) > maxSpan / 3) return;
    this.next = index + 1;
    this.sink(index, value);
  }
}
