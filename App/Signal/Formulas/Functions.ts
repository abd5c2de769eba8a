export type Operation = (a: number, b: number) => number;

/** What is worked out row by row. Those of one value ignore the second. */
export const OPERATIONS = {
  '+': (a, b) => a + b,
  '-': (a, b) => a - b,
  '*': (a, b) => a * b,
  '/': (a, b) => a / b,
  '^': (a, b) => (Number.isNaN(a) ? NaN : a ** b),
  min: Math.min,
  max: Math.max,
  sqrt: Math.sqrt,
  abs: Math.abs,
  exp: Math.exp,
  ln: Math.log,
  log: Math.log10,
  sin: Math.sin,
  cos: Math.cos,
  tan: Math.tan,
  asin: Math.asin,
  acos: Math.acos,
  atan: Math.atan,
} satisfies Record<string, Operation>;
export type OperationName = keyof typeof OPERATIONS;

// prettier-ignore
export const FUNCTION_NAMES = [
  'derivative', 'integral', 'smooth', 'sqrt', 'abs', 'exp', 'ln', 'log', 'sin', 'cos', 'tan', 'asin', 'acos', 'atan',
  'min', 'max',
] as const;
export type FunctionName = (typeof FUNCTION_NAMES)[number];

interface Signature {
  least: number;
  most: number;
  /** What goes between the brackets, for showing how to call it. */
  example: string;
}

const SIGNATURES: Partial<Record<FunctionName, Signature>> = {
  derivative: { least: 1, most: 2, example: 'y, x' },
  integral: { least: 1, most: 2, example: 'y, x' },
  smooth: { least: 2, most: 2, example: 'y, 5' },
  min: { least: 2, most: Infinity, example: 'a, b' },
  max: { least: 2, most: Infinity, example: 'a, b' },
};

export function signatureOf(name: FunctionName | undefined): Signature {
  return (name && SIGNATURES[name]) ?? { least: 1, most: 1, example: 'x' };
}

export function usageOf(name: FunctionName): string {
  return `${name}(${signatureOf(name).example})`;
}

const SPELLINGS = new Map<string, FunctionName>([
  ...FUNCTION_NAMES.map(name => [name, name] as const),
  ['arcsin', 'asin'],
  ['arccos', 'acos'],
  ['arctan', 'atan'],
  ['lg', 'log'],
  ['log10', 'log'],
]);

export function functionNamed(word: string): FunctionName | undefined {
  return SPELLINGS.get(word.toLowerCase());
}

export const TIME_SYMBOL = 't';

export const CONSTANTS = new Map([...['pi', 'Pi', 'PI', 'π'].map(name => [name, Math.PI] as const), ['e', Math.E]]);

export const MAX_SMOOTHING = 1001;
