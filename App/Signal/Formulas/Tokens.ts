import { Fault } from '../../Models/Fault';
import { CONSTANTS, type FunctionName, functionNamed, TIME_SYMBOL } from './Functions';

export type Token =
  | { kind: 'number' | 'symbol' | 'operator' | 'open' | 'close' | 'separator'; text: string }
  | { kind: 'function'; text: FunctionName }
  /** A raised power or a degree sign, which binds to what stands before it. */
  | { kind: 'suffix'; text: string };

const LOOK_ALIKES: readonly (readonly [RegExp, string])[] = [
  [/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, ''],
  [/[−–—‐]/g, '-'],
  [/[×·⋅∙•∗]/g, '*'],
  [/[÷:∕]/g, '/'],
  [/\*\*|ˆ/g, '^'],
  [/[[{]/g, '('],
  [/[\]}]/g, ')'],
  [/[،、]/g, ', '],
  [/√\s*(\d+(?:[.,]\d+)?|\p{L}[\p{L}\d_]*)(?=\s*(?:[-+*/);]|,\s|$))/gu, '√($1)'],
  [/√/g, ' sqrt '],
  [/(sin|cos|tan)\s*(?:⁻¹|\^\s*-1|\^\s*\(-1\))/gi, 'a$1'],
  // "E = …" and a spreadsheet's "= …"
  [/^[\p{L}\d_\s]*=(?!=)/u, ''],
];

/** A number, a word, a suffix or any other sign. */
const TOKEN =
  /((?:\d+,\d+(?![.\d])|\d+\.?\d*|\.\d+)(?:[eE][+-]?\d+)?)|([\p{L}_][\p{L}\p{M}\d_]*)|(⁻?[⁰¹²³⁴⁵⁶⁷⁸⁹]+|°)|\S/gu;

/** Full-width letters, subscripts and the like become plain ones. Raised digits stay raised. */
export function plainForm(text: string): string {
  return text
    .replace(/[¼-¾⅓-⅞]/g, fraction => `(${fraction.normalize('NFKC').replace('⁄', '/')})`)
    .replace(/[^⁻⁰¹²³⁴⁵⁶⁷⁸⁹]+/g, run => run.normalize('NFKC'));
}

/** The ways, up to two, in which a word is known symbols written together, as in "mv". */
function splittings(word: string, known: readonly string[]): string[][] {
  const endingAt: string[][][] = [[[]]];
  for (let end = 1; end <= word.length; end++) {
    endingAt[end] = known
      .filter(symbol => symbol !== '' && word.endsWith(symbol, end))
      .flatMap(symbol => endingAt[end - symbol.length].map(before => [...before, symbol]))
      .slice(0, 2);
  }
  return endingAt[word.length];
}

function wordTokens(word: string, symbols: readonly string[]): Token[] {
  if (symbols.includes(word) || word === TIME_SYMBOL || CONSTANTS.has(word)) return [{ kind: 'symbol', text: word }];
  const name = functionNamed(word);
  if (name) return [{ kind: 'function', text: name }];
  // Without e, so that a misspelt word is seldom taken for a product.
  const ways = splittings(word, [...new Set([...symbols, TIME_SYMBOL, 'pi', 'π'])]);
  if (ways.length !== 1 || new Set(ways[0]).size < ways[0].length)
    throw new Fault('formulaFault.unknownName', { name: word });
  return ways[0].map(text => ({ kind: 'symbol', text }));
}

function signToken(text: string): Token {
  if ('+-*/^'.includes(text)) return { kind: 'operator', text };
  if (',;'.includes(text)) return { kind: 'separator', text };
  if ('()'.includes(text)) return { kind: text === '(' ? 'open' : 'close', text };
  throw new Fault('formulaFault.unknownSign', { sign: text });
}

/** A formula's numbers as they are written, whether or not the rest of it is sound. */
export function numbersIn(expression: string): string[] {
  return [...plainForm(expression).matchAll(TOKEN)].flatMap(match => match.at(1) ?? []);
}

/** Splits a formula as people type it. A number may still hold a comma, whose meaning depends on where it stands. */
export function tokensOf(expression: string, symbols: readonly string[]): Token[] {
  const unclear = /\d\s*[¼-¾⅓-⅞]/.exec(expression);
  if (unclear) throw new Fault('formulaFault.missingOperator', { text: unclear[0].slice(-1) });
  const text = LOOK_ALIKES.reduce((mended, [pattern, plain]) => mended.replace(pattern, plain), plainForm(expression));
  return [...text.matchAll(TOKEN)].flatMap(([sign, number, word, suffix]): Token[] => {
    if (number) return [{ kind: 'number', text: number }];
    if (suffix) return [{ kind: 'suffix', text: suffix }];
    return word ? wordTokens(word, symbols) : [signToken(sign)];
  });
}
