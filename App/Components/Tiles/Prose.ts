import { useLayout } from '../../Helpers/useLayout';

export interface ProseType {
  fontSize: number;
  lineHeight: number;
}

const TABLET = { width: 1024, height: 768, fontSize: 18 };
const PHONE_SCALE = 0.94;
const PRESENTING_SCALE = 1.1;
const LEADING = 1.4;

export function proseType(fontSize: number): ProseType {
  return { fontSize: Math.round(fontSize), lineHeight: Math.round(fontSize * LEADING) };
}

/** Tiles grow with the window, so their text does too: a page that fits a tablet fills a whiteboard. */
export function useProseType(large = false, scale = 1): ProseType {
  const { width, height, isPhone } = useLayout();
  const growth = isPhone ? PHONE_SCALE : Math.max(1, Math.sqrt((width * height) / (TABLET.width * TABLET.height)));
  return proseType(TABLET.fontSize * growth * scale * (large ? PRESENTING_SCALE : 1));
}
