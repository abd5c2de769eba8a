const RIGHT_TO_LEFT = /[\u05d0-\u06ff]/;
const STARTS_RIGHT_TO_LEFT = /^[^A-Za-z\u00c0-\u058f\u0e01-\u1fff\u3041-\ud7ff\u05d0-\u06ff]*[\u05d0-\u06ff]/;

const SYMBOL = '[\\dA-Za-z%°²³µ\\u00c0-\\u052f\\u2070-\\u209c]';
const SPACE = '[ \\u00a0]';
// Signs with no space, a spaced operator, or the punctuation of an English phrase.
const LINK = `[-−+.,:/·*^@_=']*|${SPACE}(?:[-−+*/=±]${SPACE})?[-−]?|[.,:]${SPACE}(?=[A-Za-z])`;
const INSIDE = '[^()\\u05d0-\\u06ff]';
const ARGUMENTS = `[·*/^]?\\((?:${INSIDE}|\\(${INSIDE}*\\))*\\)`;
// A hyphen after a Hebrew prefix is no minus sign, so the first branch takes it.
const PREFIX_OR_FIGURE = new RegExp(
  `[\\u05d0-\\u05ea]-|([-−+±]?${SYMBOL}(?:(?:${LINK})(?:${SYMBOL})|${ARGUMENTS})*)`,
  'g',
);

/** What somebody wrote runs its own way, whatever the language of the app. */
export function startsRightToLeft(text: string): boolean {
  return STARTS_RIGHT_TO_LEFT.test(text);
}

/** In a mirrored layout, a sentence runs from the right even if it opens with a Latin name. */
export function runsRightToLeft(text: string, mirrored: boolean): boolean {
  return mirrored ? RIGHT_TO_LEFT.test(text) : startsRightToLeft(text);
}

/**
 * For showing only. Within Arabic or Hebrew, invisible marks hold each number with its sign and unit, formula
 * or address from left to right: "−5 °C" would otherwise come out as "C° 5−". Other text is returned as it is.
 */
export function withUprightFigures(text: string, mirrored = false): string {
  if (!runsRightToLeft(text, mirrored)) return text;
  const marked = text.replace(PREFIX_OR_FIGURE, (whole, figure?: string) => (figure ? `\u2066${figure}\u2069` : whole));
  return startsRightToLeft(text) ? marked : `\u200f${marked}`;
}
