import type { ScreenSources } from './ScreenSource';

/** Every screen but Home, each loaded when it is first opened. */
export const SCREENS: ScreenSources = {
  DisplaySetup: { load: () => import('../DisplaySetupScreen/DisplaySetupScreen') },
};
