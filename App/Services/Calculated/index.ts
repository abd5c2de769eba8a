import { Emitter } from '../../Models/Emitter';
import type { Sheet } from '../../Signal/Formulas/Sheet';
import { finishInSlices, isCancellation, type Work } from '../../Signal/Work';
import type { Bank, RunSeries } from '../Bank/Bank';
import type { Calculated, Calculation } from './Calculated';

export type { Calculated } from './Calculated';

export function createCalculated({ bank }: { bank: Pick<Bank, 'peek'> }): Calculated {
  // A run's calculated values leave memory with its stored ones.
  const sheets = new WeakMap<RunSeries, Sheet>();
  const waitingRunIds = new Set<string>();
  const changes = new Emitter<void>();
  let calculation: Calculation = { state: 'idle' };
  let background: AbortController | null = null;

  function report(next: Calculation): void {
    calculation = next;
    changes.emit();
  }

  function* workOff(runId: string): Work<void> {
    for (;;) {
      const series = bank.peek(runId);
      const share = series && sheets.get(series)?.step();
      if (typeof share !== 'number') return;
      yield share;
    }
  }

  function* backlog(): Work<void> {
    let done = 0;
    for (const runId of waitingRunIds) {
      for (const share of workOff(runId)) yield (done + share) / (done + waitingRunIds.size);
      waitingRunIds.delete(runId);
      done++;
    }
  }

  async function workInBackground({ signal }: AbortController): Promise<void> {
    try {
      await finishInSlices(backlog(), { signal, onProgress: share => report({ state: 'working', share }) });
    } catch (error) {
      if (!isCancellation(error)) throw error;
    } finally {
      background = null;
      report({ state: waitingRunIds.size > 0 ? 'cancelled' : 'idle' });
    }
  }

  function start(): void {
    if (background) return;
    const controller = new AbortController();
    background = controller;
    // Not at once, because a backlog is often found in the middle of drawing.
    setTimeout(() => void workInBackground(controller), 0);
  }

  function enqueue(runId: string): void {
    waitingRunIds.add(runId);
    if (calculation.state !== 'cancelled') start();
  }

  return {
    async columnsOf(runId, formulas, stored) {
      const series = bank.peek(runId);
      if (!series || (formulas.length === 0 && !sheets.has(series))) return [];
      const loaded = await import('../../Signal/Formulas/Sheet');
      const sheet = sheets.get(series) ?? new loaded.Sheet(() => enqueue(runId));
      sheets.set(series, sheet);
      // What was cancelled was other work.
      if (calculation.state === 'cancelled') start();
      return sheet.columnsOf(formulas, stored);
    },
    complete: (runId, control) => finishInSlices(workOff(runId), control),
    progress: () => calculation,
    listen: listener => changes.listen(listener),
    cancel: () => background?.abort(),
    resume: start,
  };
}
