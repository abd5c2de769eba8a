import { Emitter } from '../../Models/Emitter';
import type { Sheet } from '../../Signal/Formulas/Sheet';
import { finishInSlices, isCancellation, type Work } from '../../Signal/Work';
import type { Calculated, Calculation } from './Calculated';

export type { Calculated } from './Calculated';

function* workOff(sheet: () => Sheet | undefined): Work<void> {
  for (let share = sheet()?.step(); typeof share === 'number'; share = sheet()?.step()) yield share;
}

export function createCalculated(): Calculated {
  const sheets = new Map<string, Sheet>();
  const waitingRunIds = new Set<string>();
  const changes = new Emitter<void>();
  let calculation: Calculation = { state: 'idle' };
  let background: AbortController | null = null;

  function report(next: Calculation): void {
    calculation = next;
    changes.emit();
  }

  function* backlog(): Work<void> {
    let done = 0;
    for (const runId of waitingRunIds) {
      for (const share of workOff(() => sheets.get(runId))) yield (done + share) / (done + waitingRunIds.size);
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

  return {
    async columnsOf(runId, formulas, stored) {
      if (formulas.length === 0) {
        sheets.delete(runId);
        return [];
      }
      const formulaSheets = await import('../../Signal/Formulas/Sheet');
      const sheet =
        sheets.get(runId) ??
        new formulaSheets.Sheet(() => {
          waitingRunIds.add(runId);
          if (calculation.state !== 'cancelled') start();
        });
      sheets.set(runId, sheet);
      return sheet.columnsOf(formulas, stored);
    },
    complete(runId, control) {
      return finishInSlices(
        workOff(() => sheets.get(runId)),
        control,
      );
    },
    release(runId) {
      sheets.delete(runId);
      if (background) return;
      waitingRunIds.delete(runId);
      if (calculation.state === 'cancelled' && waitingRunIds.size === 0) report({ state: 'idle' });
    },
    progress: () => calculation,
    listen: listener => changes.listen(listener),
    cancel: () => background?.abort(),
    resume: start,
  };
}
