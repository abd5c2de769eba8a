import jsep from 'jsep';

import { MAX_EXPRESSION_LENGTH } from '../../../contracts/limits';
import type { Formula } from '../../Models/Experiment';
import { Fault } from '../../Models/Fault';
import {
  CONSTANTS,
  type FunctionName,
  functionNamed,
  MAX_SMOOTHING,
  type OperationName,
  OPERATIONS,
  signatureOf,
  TIME_SYMBOL,
  usageOf,
} from './Functions';
import { strictNotation, SYMBOL_MARK } from './Notation';
import { plainForm, tokensOf } from './Tokens';

export type Input = Formula['inputs'][number];

export type Term =
  | { kind: 'number'; value: number; isAngle?: boolean }
  | { kind: 'time' }
  | { kind: 'input'; input: Input }
  | { kind: 'operation'; name: OperationName; of: Term[] }
  | { kind: 'derivative' | 'integral'; of: [y: Term, x: Term] }
  | { kind: 'smooth'; of: [y: Term]; points: number };

const POWER_PRECEDENCE = 11;
jsep.addBinaryOp('^', POWER_PRECEDENCE, true);

function constant(value: number, isAngle = false): Term {
  if (!Number.isFinite(value)) throw new Fault('formulaFault.noValue');
  return { kind: 'number', value, isAngle };
}

function operation(name: OperationName, ...of: Term[]): Term {
  const term: Term = { kind: 'operation', name, of };
  const values = of.flatMap(part => (part.kind === 'number' ? [part.value] : []));
  return values.length < of.length ? term : constant(OPERATIONS[name](values[0], values[1]), isInDegrees(term));
}

function isSmall(multiple: number): boolean {
  return Math.abs(multiple) >= 0.1 && Math.abs(multiple) <= 10;
}

/** An angle in degrees stays so through sums and small multiples, such as 90 − 2θ, but not through θ·π/180. */
function isInDegrees(term: Term): boolean {
  if (term.kind === 'number') return term.isAngle === true;
  if (term.kind === 'input') return term.input.unit === '°';
  if (term.kind === 'smooth') return isInDegrees(term.of[0]);
  if (term.kind !== 'operation' || !term.of.some(isInDegrees)) return false;
  if (term.name !== '*' && term.name !== '/') return ['+', '-', 'abs', 'min', 'max'].includes(term.name);
  const isConstant = term.of.every(factor => factor.kind === 'number');
  return term.of.some(factor => factor.kind === 'number' && (isSmall(factor.value) || (factor.isAngle && !isConstant)));
}

function call(name: FunctionName, values: Term[], time: Term): Term {
  const { least, most } = signatureOf(name);
  if (values.length < least || values.length > most) throw new Fault('formulaFault.wrongUse', { usage: usageOf(name) });
  const [first, second = time] = values;
  switch (name) {
    case 'derivative':
    case 'integral':
      if (second.kind === 'number') throw new Fault('formulaFault.wrongUse', { usage: usageOf(name) });
      return { kind: name, of: [first, second] };
    case 'smooth':
      if (
        second.kind !== 'number' ||
        !Number.isInteger(second.value) ||
        second.value < 1 ||
        second.value > MAX_SMOOTHING
      ) {
        throw new Fault('formulaFault.smoothing', { max: MAX_SMOOTHING });
      }
      return { kind: name, of: [first], points: second.value };
    case 'min':
    case 'max':
      return values.reduce((all, value) => operation(name, all, value));
    case 'sin':
    case 'cos':
    case 'tan':
      return operation(name, isInDegrees(first) ? operation('*', first, constant(Math.PI / 180)) : first);
    default:
      return operation(name, first);
  }
}

function symbolTerm(symbol: string, inputs: readonly Input[]): Term {
  const input = inputs.find(candidate => plainForm(candidate.symbol) === symbol);
  if (input) return { kind: 'input', input };
  if (symbol === '°') return { kind: 'number', value: 1, isAngle: true };
  const value = CONSTANTS.get(symbol);
  return value === undefined ? { kind: 'time' } : constant(value);
}

function termOf(expression: jsep.Expression, inputs: readonly Input[]): Term {
  const node = expression as jsep.CoreExpression;
  switch (node.type) {
    case 'Literal':
      return constant(Number(node.value));
    case 'Identifier':
      return symbolTerm(node.name.slice(SYMBOL_MARK.length), inputs);
    case 'UnaryExpression':
      return operation('*', constant(node.operator === '-' ? -1 : 1), termOf(node.argument, inputs));
    case 'BinaryExpression': {
      const left = node.left as jsep.CoreExpression;
      // The parser binds a sign tighter than a power, and mathematics does not.
      if (node.operator === '^' && left.type === 'UnaryExpression') {
        return termOf({ ...left, argument: { ...node, left: left.argument } }, inputs);
      }
      return operation(node.operator as OperationName, termOf(left, inputs), termOf(node.right, inputs));
    }
    case 'CallExpression': {
      const values = node.arguments.map(argument => termOf(argument, inputs));
      const name = functionNamed((node.callee as jsep.Identifier).name);
      return name ? call(name, values, symbolTerm(TIME_SYMBOL, inputs)) : values[0];
    }
    default:
      throw new Error(`A formula was parsed as ${node.type}`);
  }
}

/** Reads a formula, or throws a Fault that names what is wrong with it. */
export function parseFormula({ expression, inputs }: Pick<Formula, 'expression' | 'inputs'>): Term {
  if (expression.length > MAX_EXPRESSION_LENGTH)
    throw new Fault('formulaFault.tooLong', { max: MAX_EXPRESSION_LENGTH });
  const tokens = tokensOf(
    expression,
    inputs.map(input => plainForm(input.symbol)),
  );
  return termOf(jsep(strictNotation(tokens)), inputs);
}

/** Undefined if the formula has a fault. */
export function soundTermOf(formula: Pick<Formula, 'expression' | 'inputs'>): Term | undefined {
  try {
    return parseFormula(formula);
  } catch (error) {
    if (error instanceof Fault) return undefined;
    throw error;
  }
}

/** A term and all the terms within it. */
export function partsOf(term: Term): Term[] {
  const parts = [term];
  for (const part of parts) if ('of' in part) parts.push(...part.of);
  return parts;
}

/** The inputs that a formula really reads. */
export function inputsOf(term: Term): Input[] {
  return [...new Set(partsOf(term).flatMap(part => (part.kind === 'input' ? [part.input] : [])))];
}
