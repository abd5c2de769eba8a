import type { BackgroundPort } from './BackgroundPort';

/** A hidden tab still gets its Bluetooth notifications, and nothing lets a page outlast the computer's sleep. */
export const background: BackgroundPort = {
  hold: () => Promise.resolve(),
  release: () => Promise.resolve(),
};
