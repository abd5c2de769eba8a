import type { Quantity } from '../../../contracts/quantities';
import type { Formula } from '../../Models/Experiment';
import { unusedName } from '../../Models/Naming';
import type { Column } from '../../Models/Run';
import { same } from '../../Models/Same';
import { unitProduct } from '../UnitAlgebra';
import { conversionBetween, quantityOfUnit } from '../Units';
import { CONSTANTS, functionNamed, TIME_SYMBOL } from './Functions';
import { type Input, soundTermOf, type Term } from './Parse';
import { plainForm } from './Tokens';

// prettier-ignore
const USUAL_SYMBOLS: Partial<Record<Quantity, string>> = {
  absorbance: 'A', acceleration: 'a', angle: 'θ', angularVelocity: 'ω', carbonDioxide: 'CO2', charge: 'Q',
  concentration: 'c', current: 'I', energy: 'E', force: 'F', frequency: 'f', heartRate: 'HR', humidity: 'RH',
  illuminance: 'E', magneticField: 'B', mass: 'm', oxygen: 'O2', ph: 'pH', power: 'P', pressure: 'P', resistance: 'R',
  soundLevel: 'L', speed: 'v', temperature: 'T', voltage: 'V', volume: 'V',
};

const BUILT_IN = [TIME_SYMBOL, ...CONSTANTS.keys()];

function symbolStem({ name, quantity }: Column): string {
  const plain = plainForm(name).trim();
  if (/^\p{L}[\p{L}\d]{0,2}$/u.test(plain)) return plain;
  const letter = USUAL_SYMBOLS[quantity] ?? /[A-Za-z\u0391-\u03c9\u0410-\u044f]/.exec(plain)?.[0] ?? 'x';
  return letter + (/ ([xyz])$/.exec(plain)?.[1] ?? '');
}

/** The symbols by which a formula reads the time or a constant, written or not: `derivative(y)` reads `t`. */
export function builtInsOf({ expression, inputs }: Pick<Formula, 'expression' | 'inputs'>): string[] {
  const rivals = BUILT_IN.map(symbol => ({ symbol, columnId: '', unit: '' }));
  const term = soundTermOf({ expression, inputs });
  return rivals
    .filter(rival => term && !same(term, soundTermOf({ expression, inputs: [...inputs, rival] })))
    .map(({ symbol }) => symbol);
}

/**
 * A short symbol for each column. One that is named by a symbol gets it, even `t` or `e` unless that is `reserved`,
 * because that is what people type for it. The `kept` inputs keep their symbol, and their unit if they can.
 */
export function inputsFor(
  columns: readonly Column[],
  kept: readonly Input[],
  reserved: readonly string[] = [],
): Input[] {
  const given = [...kept];
  for (const column of columns) {
    const symbol = symbolStem(column);
    const isFree =
      !given.some(input => input.symbol === symbol || input.columnId === column.id) &&
      !reserved.includes(symbol) &&
      !functionNamed(symbol);
    if (symbol === column.name && isFree) given.push({ symbol, columnId: column.id, unit: column.unit });
  }
  const taken = new Set([...BUILT_IN, ...given.map(input => input.symbol)]);
  return columns.map(column => {
    const old = given.find(input => input.columnId === column.id);
    if (old) return conversionBetween(column.unit, old.unit) ? old : { ...old, unit: column.unit };
    const symbol = unusedName(symbolStem(column), name => taken.has(name) || !!functionNamed(name), String);
    taken.add(symbol);
    return { symbol, columnId: column.id, unit: column.unit };
  });
}

/** The unit that follows from a formula's inputs, if its numbers have none. */
export function unitOf(term: Term, timeUnit: string): string {
  if (term.kind === 'number') return '';
  if (term.kind === 'time') return timeUnit;
  if (term.kind === 'input') return term.input.unit;
  const [first, second] = term.of.map(part => unitOf(part, timeUnit));
  switch (term.kind === 'operation' ? term.name : term.kind) {
    case '*':
    case 'integral':
      return unitProduct([first, 1], [second, 1]);
    case '/':
    case 'derivative':
      return unitProduct([first, 1], [second, -1]);
    case '^':
      return term.of[1]?.kind === 'number' ? unitProduct([first, term.of[1].value]) : '';
    case 'sqrt':
      return unitProduct([first, 0.5]);
    case '+':
    case '-':
    case 'min':
    case 'max':
      return first || second;
    case 'abs':
    case 'smooth':
      return first;
    case 'asin':
    case 'acos':
    case 'atan':
      return 'rad';
    default:
      return '';
  }
}

/**
 * The quantity whose unit in Settings a calculated column follows. A temperature follows none: it may be
 * a difference, and a rise of 5 °C is not one of 278.15 K.
 */
export function quantityOf(unit: string): Quantity {
  const quantity = quantityOfUnit(unit);
  return quantity === 'temperature' ? 'other' : quantity;
}

/** Puts symbols in place of columns' names, as in "1/Volume". A name that could mean two things stays as typed. */
export function withSymbols(expression: string, columns: readonly { name: string; symbol: string }[]): string {
  const named = (text: string): typeof columns =>
    columns.filter(({ name }) => name.toLowerCase() === text.toLowerCase());
  const names = columns
    .map(({ name }) => name)
    .filter(name => /^\p{L}[\p{L}\p{M}\p{N} ]{3,}$/u.test(name) && !functionNamed(name))
    .filter(name => !columns.some(({ symbol }) => symbol.toLowerCase() === name.toLowerCase()))
    .sort((a, b) => b.length - a.length);
  if (names.length === 0) return expression;
  const nameOrWord = new RegExp(`(?:${names.join('|')})(?![\\p{L}\\d_])|[\\p{L}_][\\p{L}\\d_]*`, 'giu');
  return expression.replace(nameOrWord, text =>
    names.includes(named(text)[0]?.name) && named(text).length === 1 ? named(text)[0].symbol : text,
  );
}
