/** One stream of events. Its methods are bound, so they can be handed on alone. */
export class Emitter<Event> {
  private readonly listeners = new Set<(event: Event) => void>();

  /** Returns the function that stops listening. */
  readonly listen = (listener: (event: Event) => void): (() => void) => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  readonly emit = (event: Event): void => {
    for (const listener of [...this.listeners]) listener(event);
  };
}
