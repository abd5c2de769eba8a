import { useContext } from 'react';

import { PhoneContext } from './useLayout';

export const CRAMPED_GROWTH = 1.3;

/** The `maxFontSizeMultiplier` of the bars around a display. At 200% they would leave a phone no room for it. */
export function useBarGrowth(): number | undefined {
  return useContext(PhoneContext) ? CRAMPED_GROWTH : undefined;
}
