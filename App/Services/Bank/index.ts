import type { Run } from '../../Models/Run';
import type { ClockPort } from '../../Platform/Clock/ClockPort';
import type { WorkControl } from '../../Signal/Work';
import type { Vault } from '../Vault/Vault';
import type { Bank, RunWriter } from './Bank';
import { HeldRun } from './HeldRun';

export type { Bank } from './Bank';

/** Half of the second that a crash may cost. The rest is for the write itself. */
const SAVE_EVERY_MS = 500;

interface BankNeeds {
  ports: { clock: ClockPort };
  vault: Vault;
}

function startWriter(
  held: HeldRun,
  clock: ClockPort,
  onFailure: (error: unknown) => void,
  release: () => void,
): RunWriter {
  let savedAt = clock.now();
  let saving = false;
  let closing: Promise<void> | undefined;

  function saveUnlessBusy(): void {
    if (saving || closing) return;
    saving = true;
    savedAt = clock.now();
    void held
      .save(false)

      .catch(onFailure)
      .finally(() => (saving = false));
  }

  const timer = setInterval(saveUnlessBusy, SAVE_EVERY_MS);
  held.writers++;
  return {
    series: held.series,
    flush: () => held.save(false),
    nudge: () => {
      if (clock.now() - savedAt > SAVE_EVERY_MS) saveUnlessBusy();
    },
    close: () => {
      clearInterval(timer);
      closing ??= held.save(--held.writers === 0).finally(release);
      return closing;
    },
  };
}

export function createBank({ ports, vault }: BankNeeds): Bank {
  const runs = new Map<string, HeldRun>();

  function release(runId: string): void {
    const held = runs.get(runId);
    if (held && --held.holds === 0) runs.delete(runId);
  }

  async function hold(run: Run, control?: WorkControl): Promise<HeldRun> {
    const held = runs.get(run.id) ?? new HeldRun(vault, run.id);
    runs.set(run.id, held);
    held.holds++;
    try {
      await held.load(run, control);
      return held;
    } catch (error) {
      release(run.id);
      throw error;
    }
  }

  return {
    load: async (run, control) => (await hold(run, control)).series,
    holdWritten: runId => {
      const held = runs.get(runId);
      if (!held?.writers) return false;
      held.holds++;
      return true;
    },
    release,
    using: async (run, task) => {
      const { series } = await hold(run);
      try {
        return await task(series);
      } finally {
        release(run.id);
      }
    },
    peek: runId => {
      const held = runs.get(runId);
      return held?.loaded ? held.series : undefined;
    },
    write: async (run, onFailure) => startWriter(await hold(run), ports.clock, onFailure, () => release(run.id)),
    begin: async (newRun, series, onFailure) => {
      // Held before it is stored, so that nobody who hears of the run reads a second copy.
      const held = new HeldRun(vault, newRun.id, series);
      runs.set(newRun.id, held);
      held.holds++;
      try {
        const run = await vault.addRun(newRun);
        return { run, writer: startWriter(held, ports.clock, onFailure, () => release(run.id)) };
      } catch (error) {
        release(newRun.id);
        throw error;
      }
    },
    refresh: async run => {
      await runs.get(run.id)?.refresh(run);
      await runs.get(run.id)?.load(run);
    },
  };
}
