import { useLayout } from '../../Helpers/useLayout';

export interface ProseType {
  fontSize: number;
  lineHeight: number;
}

const TABLET = { width: 1024, height: 768, fontSize: 18 };
const PHONE_SCALE = 0.94;
const PRESENTING_SCALE = 1.1;
const LEADING = 1.4;
const STARTS_RIGHT_TO_LEFT = /^[^A-Za-z\u00C0-\u058F\u0E01-\u1FFF\u3041-\uD7FF]*[\u05D0-\u06FF]/;

export function proseType(fontSize: number): ProseType {
  return { fontSize: Math.round(fontSize), lineHeight: Math.round(fontSize * LEADING) };
}

/** Tiles grow with the window, so their text does too: a page that fits a tablet fills a whiteboard. */
export function useProseType(large = false, scale = 1): ProseType {
  const { width, height, isPhone } = useLayout();
  const growth = isPhone ? PHONE_SCALE : Math.max(1, Math.sqrt((width * height) / (TABLET.width * TABLET.height)));
  return proseType(TABLET.fontSize * growth * scale * (large ? PRESENTING_SCALE : 1));
}

/** What a teacher wrote runs its own way, whatever the language of the app. */
export function startsRightToLeft(text: string): boolean {
  return STARTS_RIGHT_TO_LEFT.test(text);
}
