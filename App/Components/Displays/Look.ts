import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useNumbers } from '../../Helpers/useNumbers';

import { clamp } from '../../Models/Clamp';
import type { NumberText } from '../../Signal/NumberText';
import type { Size } from './Canvas/Scene';

/** The user's and the screen's say in how a display is drawn. */
export interface Look {
  numbers: NumberText;
  large: boolean;
  fontScale: number;
  /** The user has asked for less motion. */
  still: boolean;
}

export function useLook(large = false): Look {
  const numbers = useNumbers();
  const { fontScale } = useWindowDimensions();
  const still = useReducedMotion();
  return useMemo(() => ({ numbers, large, fontScale, still }), [numbers, large, fontScale, still]);
}

/** Labels grow with the display, but never so far that they crowd out the data. */
export function textSizeIn({ width, height }: Size, { large, fontScale }: Look): number {
  const room = Math.min(width, height * 1.8);
  const usual = large ? clamp(room / 40, 14, 30) : clamp(room / 60, 13, 18);
  const most = Math.max(clamp(room / 16, 12, usual), room / 21);
  return Math.round(Math.min(usual * fontScale, most));
}

export function lineWidthIn(size: Size, look: Look): number {
  return look.large ? Math.max(3, Math.round(textSizeIn(size, look) / 6)) : size.width > 1400 ? 2.5 : 2;
}
