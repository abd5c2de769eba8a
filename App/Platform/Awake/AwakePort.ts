export interface AwakePort {
  /** Keeps the display on, or lets it sleep again. It does nothing where the system has no such control. */
  keep(on: boolean): void;
}
