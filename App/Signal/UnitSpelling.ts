import { quantityOfUnit } from './Units';

const SPELLINGS: readonly (readonly [RegExp, string])[] = [
  [/\^2/, '²'],
  [/\^3/, '³'],
  [/\/s(?:2|\/s)$/, '/s²'],
  // The Greek letter, or a u, in place of the micro sign.
  [/\u03bc|^u(?=[TSAV]\b)/, 'µ'],
  [/^(?:deg(?:rees?)? ?|[º˚] ?)([CF]?)$/, '°$1'],
  [/^℃$/, '°C'],
  [/^ml$/, 'mL'],
  [/^lux$/i, 'lx'],
  [/^ohms?$/i, 'Ω'],
  [/^BPM$/, 'bpm'],
];

/** Kymo's spelling of a unit, so that Settings can convert it. */
export function standardUnit(unit: string): string {
  if (quantityOfUnit(unit) !== 'other') return unit;
  return SPELLINGS.reduce((text, [spelling, symbol]) => text.replace(spelling, symbol), unit.trim());
}
