import type { DeviceLocale, Language } from '../../Models/Language';

export interface DevicePort {
  /** The whole screen in dp, whatever the size of the app's window. */
  screenSize(): { width: number; height: number };
  locale(): DeviceLocale;
  /** Tells the system which language is on show, for screen readers and font choice. */
  declareLanguage(language: Language): void;
  appVersion(): string;
}
