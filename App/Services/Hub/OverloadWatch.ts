import type { Measurement } from '../../Models/Measurement';

const SAMPLES_TO_WARN = 3;
const CLEAR_AFTER_MS = 1000;

type Timer = ReturnType<typeof setTimeout>;

/** One measurement's warning: on after three flagged samples in a row, off after a second in range. */
export class OverloadWatch {
  /** The limit that was passed, while the warning is on. */
  limit: number | null = null;
  private streak = 0;
  private clearing: Timer | undefined;
  private holding: Timer | undefined;

  constructor(
    public measurement: Measurement,
    private readonly onChange: () => void,
  ) {}

  see(value: number): void {
    const { minValid, maxValid } = this.measurement;
    if (value > maxValid) return this.flag(maxValid);
    if (value < minValid) return this.flag(minValid);
    this.streak = 0;
    if (this.limit !== null && !Number.isNaN(value)) this.clearing ??= setTimeout(() => this.reset(), CLEAR_AFTER_MS);
  }

  seeAll(values: ArrayLike<number>): void {
    const { minValid, maxValid } = this.measurement;
    let calm = this.streak === 0 && this.limit === null;
    for (let index = 0, count = values.length; index < count; index++) {
      const value = values[index];
      // With nothing flagged, a value in range changes nothing.
      if (calm && value >= minValid && value <= maxValid) continue;
      calm = false;
      this.see(value);
    }
  }

  /** A value that is reported once and then holds counts as a sample in every period. */
  seeHeld(value: number, periodMs: number): void {
    clearTimeout(this.holding);
    this.see(value);
    if (this.streak > 0 && this.limit === null)
      this.holding = setTimeout(() => this.seeHeld(value, periodMs), periodMs);
  }

  reset(): void {
    clearTimeout(this.holding);
    this.stopClearing();
    this.streak = 0;
    this.warnOf(null);
  }

  private flag(limit: number): void {
    this.stopClearing();
    if (++this.streak >= SAMPLES_TO_WARN && this.limit === null) this.warnOf(limit);
  }

  private stopClearing(): void {
    if (this.clearing === undefined) return;
    clearTimeout(this.clearing);
    this.clearing = undefined;
  }

  private warnOf(limit: number | null): void {
    if (limit === this.limit) return;
    this.limit = limit;
    this.onChange();
  }
}
