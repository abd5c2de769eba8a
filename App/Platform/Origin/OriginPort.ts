export interface OriginPort {
  /** The address of the server that delivered the app, or null for an installed app. */
  address(): string | null;
}
