import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';

interface Layout {
  /** From the device's screen. It decides which features are offered. */
  isPhone: boolean;
  /** The window has room for a panel beside the content. */
  wide: boolean;
  /** The window is a whiteboard's, read from the back of a room. */
  board: boolean;
  /** The system's text size, where 1 is the usual one. */
  fontScale: number;
  /** Text is so large that what stood side by side must be stacked. */
  largeText: boolean;
  /** The window is as low as a phone on its side. */
  short: boolean;
  width: number;
  height: number;
}

const WIDE_FROM = 840;
const BOARD_FROM = 1600;
const SHORT_BELOW = 480;
const LARGE_TEXT_FROM = 1.3;

export const PhoneContext = createContext(false);

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isPhone: useContext(PhoneContext),
    wide: width >= WIDE_FROM,
    board: width >= BOARD_FROM,
    short: height < SHORT_BELOW && width > height,
    fontScale,
    largeText: fontScale >= LARGE_TEXT_FROM,
    width,
    height,
  };
}
