import type { Work } from './Work';

/** Rows that a plain loop gets through in a few milliseconds with no JIT. */
export const ROWS_PER_STEP = 8192;

/** Runs one stage of a longer job, and reports its progress as the stretch from `start` to `end`. */
export function* stage<Result>(work: Work<Result>, start: number, end: number): Work<Result> {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
    yield start + (end - start) * step.value;
  }
}

/** Visits the rows [from, to) a stretch at a time, with a pause after each. */
export function* inSteps(
  from: number,
  to: number,
  visit: (start: number, end: number) => void,
  rowsPerStep = ROWS_PER_STEP,
): Work<void> {
  for (let start = from; start < to; start += rowsPerStep) {
    const end = Math.min(to, start + rowsPerStep);
    visit(start, end);
    yield (end - from) / (to - from);
  }
}
