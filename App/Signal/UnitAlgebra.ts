const RAISED_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const FACTOR = /^([^\s()/·^⁻⁰¹²³⁴⁵⁶⁷⁸⁹]+)([⁰¹²³⁴⁵⁶⁷⁸⁹]*)$/;

type Factor = readonly [unit: string, power: number];

/** "m/s²" gives m to the 1 and s to the −2. A unit of any other build stays whole, in brackets. */
function factorsOf(unit: string): Factor[] {
  if (unit === '') return [];
  const sides = unit.split('/').map(side => side.replace(/^\((.*)\)$/, '$1').split('·'));
  const factors = sides.flatMap((side, index) =>
    side.flatMap((text): Factor[] => {
      const match = FACTOR.exec(text);
      return match ? [[match[1], Number(match[2].normalize('NFKC') || 1) * (index === 0 ? 1 : -1)]] : [];
    }),
  );
  return factors.length === sides.flat().length ? factors.filter(([name]) => name !== '1') : [[`(${unit})`, 1]];
}

export function raised(power: number): string {
  return String(power)
    .replace('-', '⁻')
    .replace(/\d/g, digit => RAISED_DIGITS[Number(digit)]);
}

function written([unit, power]: Factor): string {
  return Math.abs(power) === 1 ? unit : unit + raised(Math.abs(power));
}

/**
 * The product of units raised to powers, with like ones cancelled: m/s² times s is m/s.
 * Empty when nothing is left, or when a power is not whole.
 */
export function unitProduct(...parts: Factor[]): string {
  const present = parts.filter(([unit, power]) => unit !== '' && power !== 0);
  if (present.length === 1 && present[0][1] === 1) return present[0][0];
  const powers = new Map<string, number>();
  for (const [unit, outer] of present) {
    for (const [name, inner] of factorsOf(unit)) powers.set(name, (powers.get(name) ?? 0) + inner * outer);
  }
  if (![...powers.values()].every(Number.isInteger)) return '';
  const above = [...powers]
    .filter(([, power]) => power > 0)
    .map(written)
    .join('·');
  const below = [...powers].filter(([, power]) => power < 0).map(written);
  if (below.length === 0) return above;
  return `${above || '1'}/${below.length > 1 ? `(${below.join('·')})` : below[0]}`;
}

export function frequencyUnit(xUnit: string): string {
  return xUnit === 's' ? 'Hz' : unitProduct([xUnit, -1]);
}
