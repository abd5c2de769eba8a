/**
 * `samples` and `readings` may be lost, and `kept` frames are in the database too.
 * `seats` asks every server to read the session again, and `resync` to send its kept frames again.
 */
export const SIGNALS = ['samples', 'readings', 'kept', 'seats', 'resync'] as const;

export type Signal = (typeof SIGNALS)[number];

export type Listener = (signal: Signal, frame: Buffer) => void;

export const NO_FRAME = Buffer.alloc(0);

/** Carries a session's signals to its room on this server. */
export class Bus {
  protected readonly listeners = new Map<string, Listener>();

  publish(code: string, signal: Signal, frame: Buffer = NO_FRAME): void {
    this.listeners.get(code)?.(signal, frame);
  }

  async subscribe(code: string, listener: Listener): Promise<void> {
    this.listeners.set(code, listener);
  }

  unsubscribe(code: string): void {
    this.listeners.delete(code);
  }

  /** Whether signals reach every server. */
  isWhole(): boolean {
    return true;
  }

  close(): void {
    this.listeners.clear();
  }
}
