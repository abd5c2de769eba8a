import { isServerFault } from '../../Models/Account';
import { isFault } from '../../Models/Fault';
import { takingTurns } from '../../Models/Turns';
import type { WorkControl } from '../../Signal/Work';

const RETRY_MS = 3000;
const PASSING_TROUBLES = ['unreachable', 'timedOut', 'unavailable', 'tooFast'] as const;

type Job = (control: WorkControl) => Promise<void>;

/** Uploads and downloads beside the socket. Runs and media each have a lane, so that a long video holds up no run. */
export class Transfers {
  private readonly lanes = { runs: takingTurns(), media: takingTurns() };
  private readonly pending = new Set<string>();
  private readonly retries = new Set<ReturnType<typeof setTimeout>>();
  private readonly stopper = new AbortController();

  constructor(
    private readonly onBusy: (busy: boolean) => void,
    private readonly onFailure: (error: unknown) => void,
  ) {}

  /** Does nothing if `id` is already waiting. A job is tried again for as long as the network is at fault. */
  add(lane: 'runs' | 'media', id: string, job: Job): void {
    if (this.pending.has(id)) return;
    this.pending.add(id);
    this.onBusy(true);
    const { signal } = this.stopper;
    const attempt = async (): Promise<void> => {
      try {
        await this.lanes[lane](async () => (signal.aborted ? undefined : job({ signal })));
      } catch (error) {
        if (signal.aborted) return;
        if (PASSING_TROUBLES.some(trouble => isServerFault(error, trouble))) return this.later(attempt);
        // A run that was deleted on its way needs no sending.
        if (!isFault(error, 'storage.runGone')) this.onFailure(error);
      }
      this.pending.delete(id);
      this.onBusy(this.pending.size > 0);
    };
    void attempt();
  }

  stop(): void {
    this.stopper.abort();
    this.retries.forEach(timer => clearTimeout(timer));
  }

  private later(attempt: () => Promise<void>): void {
    const timer = setTimeout(() => {
      this.retries.delete(timer);
      void attempt();
    }, RETRY_MS);
    this.retries.add(timer);
  }
}
