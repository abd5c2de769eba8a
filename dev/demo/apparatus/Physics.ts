import type { Signal } from '../../radio/Peripheral';

/** Close to normal, with this standard deviation. */
export function noise(deviation: number): number {
  return 2 * deviation * (Math.random() + Math.random() + Math.random() - 1.5);
}

export function noisy(signal: Signal, deviation: number): Signal {
  return atMs => signal(atMs) + noise(deviation);
}

/** A value that approaches each new target exponentially, as a probe or a cooling body does. */
export class Lagging {
  private from: number;
  private since = -Infinity;
  private timeConstantMs = 1;

  constructor(private target: number) {
    this.from = target;
  }

  readonly at: Signal = atMs =>
    this.target + (this.from - this.target) * Math.exp(-Math.max(0, atMs - this.since) / this.timeConstantMs);

  head(target: number, timeConstantMs: number): void {
    const now = Date.now();
    this.from = this.at(now);
    this.since = now;
    this.target = target;
    this.timeConstantMs = timeConstantMs;
  }
}

const ACID = { millilitres: 25, molarity: 0.1 };
const BASE_MOLARITY = 0.125;
const WATER_PRODUCT = 1e-14;

/** Hydrochloric acid after this much sodium hydroxide. It is neutral at 20 mL. */
export function titrationPh(baseMillilitres: number): number {
  const millimoles = ACID.millilitres * ACID.molarity - baseMillilitres * BASE_MOLARITY;
  const excess = millimoles / (ACID.millilitres + baseMillilitres);
  const commonerIon = (Math.abs(excess) + Math.sqrt(excess ** 2 + 4 * WATER_PRODUCT)) / 2;
  return -Math.log10(excess >= 0 ? commonerIon : WATER_PRODUCT / commonerIon);
}

const BOUNCE = { seconds: 0.2, newtonSeconds: 1 };

/** A 0.5 kg cart at 1 m/s rebounding from a spring: half a sine wave of force. */
export function bounceForce(secondsSinceContact: number): number {
  const phase = secondsSinceContact / BOUNCE.seconds;
  const peak = (Math.PI * BOUNCE.newtonSeconds) / (2 * BOUNCE.seconds);
  return phase > 0 && phase < 1 ? peak * Math.sin(Math.PI * phase) : 0;
}
