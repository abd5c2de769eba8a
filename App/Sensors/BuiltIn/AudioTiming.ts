import type { Clock } from '../Sensor';

const ON_TIME_MS = 100;
const LATE_MS = 250;
/** Enough to follow an audio clock that is off by a part in a thousand. */
const SLEW_SHARE = 0.001;

/**
 * Audio has no timestamps, so its windows are timed by counting. When they come late, either the app
 * stalled and the rest is about to follow, or audio was lost. Waiting a moment tells which.
 */
export function timedByCount(
  windowMs: number,
  now: Clock,
  report: (stampMs: number, level: number) => void,
): (level: number) => void {
  const waiting: number[] = [];
  let nextMs: number | undefined;
  let lateSince: { atMs: number; lateMs: number } | undefined;

  return level => {
    const nowMs = now();
    nextMs ??= nowMs;
    const lateMs = nowMs - nextMs - waiting.length * windowMs;
    waiting.push(level);
    if (lateMs > LATE_MS) {
      const catchingUp = lateSince !== undefined && lateMs < lateSince.lateMs - ON_TIME_MS;
      if (!lateSince || catchingUp) lateSince = { atMs: nowMs, lateMs };
      if (nowMs - lateSince.atMs < LATE_MS) return;
      nextMs += lateMs;
    } else if (Math.abs(lateMs) > ON_TIME_MS) {
      nextMs += Math.sign(lateMs) * SLEW_SHARE * windowMs;
    }
    lateSince = undefined;
    for (const waitingLevel of waiting.splice(0)) {
      report(nextMs, waitingLevel);
      nextMs += windowMs;
    }
  };
}
