export const SIZES = {
  phone: { width: 360, height: 640 },
  tablet: { width: 1024, height: 768 },
  whiteboard: { width: 1920, height: 1080 },
};

export type SizeName = keyof typeof SIZES;

/** Playwright's options for a device of that size. The phone rule reads the screen, not the window. */
export function deviceOf(size: SizeName) {
  return { viewport: SIZES[size], screen: SIZES[size], hasTouch: size !== 'whiteboard' };
}
