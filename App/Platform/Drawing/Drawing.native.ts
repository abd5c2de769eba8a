import type { DrawingPort } from './DrawingPort';

/** Skia is linked into the app, and a phone's views report no wheel or keys. */
export const drawing: DrawingPort = {
  ready: () => Promise.resolve(),
  inSoftware: () => false,
  softwareScreenIn: () => null,
  watchDesk: () => () => undefined,
};
