import { phraseOf } from '../../Models/Fault';
import type { Assignment, Collector } from './Collector';
import { measurementIdsOf } from './Plan';
import { Tape } from './Tape';
import { Timeline } from './Timeline';

const TICK_MS = 100;
/** How long a start waits for a sensor that has taken its orders but sent nothing. It can still join later. */
const BEGIN_WAIT_MS = 2000;

export function collectContinuously(assignment: Assignment): Collector {
  const { hub, clock, plan } = assignment;
  const timeline = new Timeline(plan, clock, review);
  let tape: Tape | undefined;
  let orderedAtMs: number | undefined;
  let tickedAtMs = clock.now();
  let finished = false;

  function openIfReady(): void {
    if (orderedAtMs === undefined || (!timeline.allBegun && clock.now() - orderedAtMs < BEGIN_WAIT_MS)) return;
    const grid = timeline.grid();
    tape = new Tape(assignment, grid);
    timeline.open(grid, tape.sinks());
  }

  /** Deliveries call this as well as the timer, since a system may hold back the timers of an app that is not in front. */
  function review(): void {
    if (finished) return;
    if (!tape) openIfReady();
    const nowMs = clock.now();
    if (nowMs - tickedAtMs >= TICK_MS / 2) {
      timeline.advance();
      tape?.checkDeadline(nowMs - tickedAtMs);
      assignment.ticked();
      tickedAtMs = nowMs;
    }
  }

  const timer = setInterval(review, TICK_MS);
  const claim = hub.claim(measurementIdsOf(plan), plan.rateHz, timeline);
  claim.started.then(
    () => {
      orderedAtMs = clock.now();
      review();
    },
    (error: unknown) => assignment.ended(phraseOf(error)),
  );

  return {
    elapsedSeconds: () => tape?.elapsedSeconds() ?? 0,
    linkDropped: deviceId => timeline.cut(deviceId),
    finish: () => {
      finished = true;
      clearInterval(timer);
      timeline.advance();
      claim.release();
      tape?.finish();
    },
  };
}
