import type { Run } from '../../Models/Run';
import type { Series } from '../../Signal/Series';
import type { WorkControl } from '../../Signal/Work';
import type { NewRun } from '../Vault/Vault';

/** A run's series, by column id or time id. */
export type RunSeries = ReadonlyMap<string, Series>;

/** Saves, twice a second, whatever is done to a run's series: `append`, `skipTo`, `truncate`, `set` or `remove`. */
export interface RunWriter {
  readonly series: RunSeries;
  /** Saves now. */
  flush(): Promise<void>;
  /** Saves if it is time to, for when the system holds timers back. */
  nudge(): void;
  /** Saves the rest and ends the writer's hold on the run. */
  close(): Promise<void>;
}

/** The series that are in memory. A run stays there, as one copy, for as long as anybody holds it. */
export interface Bank {
  /**
   * Holds a run, reading it if need be. Follow each load that succeeds with one `release`.
   * A run's length is not known until it is read, so the progress stays at 0.
   */
  load(run: Run, control?: WorkControl): Promise<RunSeries>;
  /** Holds a run at once if it is being written here, and says whether it is. Follow each success with one `release`. */
  holdWritten(runId: string): boolean;
  release(runId: string): void;
  /** Holds a run for as long as `task` takes. */
  using<Result>(run: Run, task: (series: RunSeries) => Promise<Result> | Result): Promise<Result>;
  /** Undefined until the whole run is in memory. The map is the same object for as long as the run is held. */
  peek(runId: string): RunSeries | undefined;
  /** Holds a stored run for writing. A timed save that fails goes to `onFailure` and is tried again. */
  write(run: Run, onFailure: (error: unknown) => void): Promise<RunWriter>;
  /** Stores a new run and holds it for writing. Samples may go into `series` before it settles. */
  begin(run: NewRun, series: RunSeries, onFailure: (error: unknown) => void): Promise<{ run: Run; writer: RunWriter }>;
  /** Reads what another tab has added to or changed in a held run. */
  refresh(run: Run): Promise<void>;
}
