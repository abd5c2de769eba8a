export const palette = {
  page: '#FFFFFF',
  accent: '#2FD0B5',
  tint: '#EAFAF8',
  deepAccent: '#0A6B5C',
  ink: '#10201D',
  muted: '#55615F',
  /** Borders of controls, which need 3:1 against the page. */
  outline: '#7F8C89',
  hairline: '#D9E0DF',
  pale: '#A9B4B2',
  wash: '#F2F5F4',
  danger: '#C62828',
  dangerTint: '#FCEEEE',
  caution: '#8A5A00',
  cautionTint: '#FFF6E0',
  scrim: 'rgba(16, 32, 29, 0.5)',
} as const;

// Okabe and Ito's colour-blind-safe hues, darkened where needed to stand out on white.
const TRACE_COLOURS = ['#0072B2', '#D55E00', '#00875F', '#B8558D', '#A87400', '#332288', '#2F93CC', '#10201D'];

export function traceColour(index: number): string {
  return TRACE_COLOURS[index % TRACE_COLOURS.length];
}
