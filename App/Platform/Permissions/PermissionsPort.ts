export type PermissionKind = 'bluetooth' | 'camera' | 'microphone' | 'photos' | 'motion';

/** `unavailable`: the device, the browser or a plain-HTTP address lacks the feature. */
export type PermissionAnswer = 'granted' | 'denied' | 'unavailable';

export interface PermissionsPort {
  /** Prompts the user if they have not decided yet, so call it only when the feature is used. */
  request(kind: PermissionKind): Promise<PermissionAnswer>;
  /** Never prompts. False where the system cannot tell. */
  isGranted(kind: PermissionKind): Promise<boolean>;
  /** False in browsers, where a page cannot open its own settings. */
  readonly canOpenSettings: boolean;
  /** Opens Kymo's page of the system settings. */
  openSettings(): Promise<void>;
}
