const FULL_WIDTH = /[\u1100-\u11ff\u2e80-\ud7af\uff00-\uff60]/g;
const BOLD_LETTER_EMS = 0.62;

/** A generous guess at a text's width in font sizes, for choosing a layout before anything is measured. */
export function emsOf(text: string): number {
  const wide = text.match(FULL_WIDTH)?.length ?? 0;
  return wide + (text.length - wide) * BOLD_LETTER_EMS;
}

/** The same for the longest part that a line cannot break within. */
export function longestWordEms(texts: readonly string[]): number {
  const words = texts.flatMap(text => text.split(/[\s\u0e00-\u0e7f\u2e80-\ud7af-]/));
  return words.reduce((most, word) => Math.max(most, emsOf(word)), 0);
}
