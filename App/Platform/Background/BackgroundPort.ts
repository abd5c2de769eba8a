/** Keeps Bluetooth recording going while the screen is off or another app is in front. */
export interface BackgroundPort {
  /** Call it with the app in front. The texts are for the notification that Android shows meanwhile. */
  hold(notification: { title: string; text: string }): Promise<void>;
  release(): Promise<void>;
}
