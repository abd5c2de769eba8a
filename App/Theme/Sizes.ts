export const space = { xs: 4, s: 8, m: 16, l: 32 } as const;

export const size = {
  header: 54,
  control: 50,
  target: 44,
  icon: 30,
  inlineIcon: 22,
  /** The widest that a column of text or rows grows. */
  measure: 720,
  wideMeasure: 1200,
  sidePanel: 360,
  dialog: 480,
} as const;

export const radius = { control: 6, panel: 8, tile: 12 } as const;
