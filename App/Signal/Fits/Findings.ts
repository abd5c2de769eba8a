import { clamp } from '../../Models/Clamp';
import { FIT_PARAMETERS, type FitResult, type FitType } from '../../Models/FitResult';
import { inAscii, type NumberText } from '../NumberText';
import { frequencyUnit, raised, unitProduct } from '../UnitAlgebra';

export interface Finding<Name extends string = string> {
  name: Name;
  value: number;
  error: number | null;
  unit: string;
}

/** The powers of y's unit and of x's in each parameter's. */
// prettier-ignore
const UNIT_POWERS: Record<FitType, readonly (readonly [y: number, x: number])[]> = {
  linear: [[1, -1], [1, 0]],
  quadratic: [[1, -2], [1, -1], [1, 0]],
  cubic: [[1, -3], [1, -2], [1, -1], [1, 0]],
  exponential: [[1, 0], [0, -1], [1, 0]],
  power: [[1, 0], [0, 0]],
  logarithmic: [[1, 0], [1, 0]],
  sine: [[1, 0], [0, -1], [0, 0], [1, 0]],
  gaussian: [[1, 0], [0, 1], [0, 1], [1, 0]],
};

export const FORM_TEXTS: Record<FitType, string> = {
  linear: 'm·x + b',
  quadratic: 'a·x² + b·x + c',
  cubic: 'a·x³ + b·x² + c·x + d',
  exponential: 'A·e^(B·x) + C',
  power: 'A·x^B',
  logarithmic: 'A·ln(x) + B',
  sine: 'A·sin(B·x + C) + D',
  gaussian: 'A·e^(−(x − B)²/(2·C²)) + D',
};

function parameterUnit({ type, xUnit, yUnit }: FitResult, index: number): string {
  const [yPower, xPower] = UNIT_POWERS[type][index];
  if (type === 'power' && index === 0 && xUnit)
    return `${yUnit || '1'}/${/^\p{L}+$/u.test(xUnit) ? xUnit : `(${xUnit})`}^B`;
  const angle = type === 'sine' && yPower === 0 ? 'rad' : '';
  return unitProduct([angle, 1], [yUnit, yPower], [xUnit, xPower]);
}

export function parametersOf(fit: FitResult): Finding[] {
  return FIT_PARAMETERS[fit.type].map((name, index) => ({
    name,
    value: fit.params[index],
    error: fit.errors[index],
    unit: parameterUnit(fit, index),
  }));
}

type Consequence = Finding<'timeConstant' | 'period' | 'frequency'>;

/** What a lab usually wants from a fit's rate B. */
export function consequencesOf({ type, params, errors, xUnit }: FitResult): Consequence[] {
  const rate = Math.abs(params[1]);
  const rateError = errors[1];
  function finding(name: Consequence['name'], value: number, unit: string): Consequence {
    return { name, value, unit, error: rateError === null ? null : (value * rateError) / rate };
  }
  if (type === 'exponential') return [finding('timeConstant', 1 / rate, xUnit)];
  if (type !== 'sine') return [];
  const period = (2 * Math.PI) / rate;
  return [finding('period', period, xUnit), finding('frequency', 1 / period, frequencyUnit(xUnit))];
}

/** Four significant digits, or as many more as it takes to show a `detail` of this size. */
export function digitsToShow(value: number | null, detail: number | null): number {
  if (!value || !detail) return 7;
  return clamp(Math.floor(Math.log10(Math.abs(value))) - Math.floor(Math.log10(detail)) + 1, 4, 12);
}

/** The fit's form with its numbers in place, such as "y = 2·x − 1". */
export function equationOf(fit: FitResult, numbers: NumberText): string {
  // Beside e^, the e of 2e-7 would be misread.
  const written = (value: number, digits: number): string =>
    numbers.format(value, { digits }).replace(/e(−?\d+)/, (_, power: string) => `×10${raised(Number(inAscii(power)))}`);
  const texts = new Map(
    parametersOf(fit).map(({ name, value, error }) => [name, written(value, digitsToShow(value, error))]),
  );
  texts.set(
    'x',
    fit.origin === 0
      ? 'x'
      : `(x − ${written(fit.origin, digitsToShow(fit.origin, (fit.rangeEnd - fit.rangeStart) / 1e5))})`,
  );
  const filled = FORM_TEXTS[fit.type].replace(/[A-Za-z]+/g, word => texts.get(word) ?? word);
  return `y = ${filled.replace(/\+ −/g, '− ').replace(/− −/g, '+ ')}`;
}
