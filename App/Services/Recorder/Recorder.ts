import type { Experiment } from '../../Models/Experiment';
import type { Phrase } from '../../Models/Fault';
import type { Run } from '../../Models/Run';

export type RecorderEvent =
  /** The sensors are running, and the threshold has not been crossed. */
  | { type: 'armed' }
  | { type: 'started'; run: Run }
  /** `runId` is null when none began. `reason` is null when the user or the stop condition ended it. */
  | { type: 'stopped'; runId: string | null; reason: Phrase | null };

/** Records one run at a time. It belongs to no screen. */
export interface Recorder {
  /** Throws if the experiment's sensors are not connected. Otherwise a `stopped` event always follows. */
  start(experiment: Experiment): void;
  /** Settles once the run is saved. While armed, it leaves no run. */
  stop(): Promise<void>;
  /** In keep mode, adds a row of the sensors' live values, with its typed cells empty, and gives its index. */
  keep(): number;
  /** The time on the run's axis. It is 0 before the run begins, and stands still once it ends. */
  elapsedSeconds(): number;
  listen(listener: (event: RecorderEvent) => void): () => void;
}
