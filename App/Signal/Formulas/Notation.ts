import { Fault } from '../../Models/Fault';
import { LIKE_THOUSANDS } from '../NumberText';
import { type FunctionName, signatureOf } from './Functions';
import type { Token } from './Tokens';

/** What stands directly between a pair of brackets. */
interface Level {
  owner?: FunctionName;
  separators: string[];
  /** Numbers such as 2,5, which may be one value or two. */
  doubtful: Token[];
}

/** Whether a level's doubtful commas separate values. It throws unless only one reading suits the function. */
function commasSeparate({ owner, separators, doubtful }: Level): boolean {
  const { least, most } = signatureOf(owner);
  const values = separators.length + 1;
  const areDecimal = separators.includes(';') || values >= most;
  const unclear = areDecimal
    ? doubtful.find(number => LIKE_THOUSANDS.test(number.text))
    : doubtful.find(() => values + doubtful.length !== least);
  if (unclear) throw new Fault('formulaFault.unclearComma', { text: unclear.text });
  return !areDecimal;
}

function withCommasSettled(tokens: readonly Token[]): Token[] {
  const open: Level[] = [{ separators: [], doubtful: [] }];
  const levels = [...open];
  tokens.forEach((token, index) => {
    const level = open[open.length - 1];
    if (token.kind === 'separator') level.separators.push(token.text);
    if (token.kind === 'number' && token.text.includes(',')) level.doubtful.push(token);
    if (token.kind === 'close') open.pop();
    if (open.length === 0) throw new Fault('formulaFault.unopened');
    if (token.kind !== 'open') return;
    const before: Token | undefined = tokens[index - 1];
    const inner = { owner: before?.kind === 'function' ? before.text : undefined, separators: [], doubtful: [] };
    open.push(inner);
    levels.push(inner);
  });
  if (open.length > 1) throw new Fault('formulaFault.unclosed');
  const stray = levels.find(level => !level.owner && level.separators.length > 0);
  if (stray) throw new Fault('formulaFault.unknownSign', { sign: stray.separators[0] });

  const pairs = new Set(levels.filter(commasSeparate).flatMap(level => level.doubtful));
  return tokens.flatMap((token): Token[] => {
    if (token.kind !== 'number') return [token];
    if (!pairs.has(token)) return [{ ...token, text: token.text.replace(',', '.') }];
    const [first, second] = token.text.split(',').map((text): Token => ({ kind: 'number', text }));
    return [first, { kind: 'separator', text: ',' }, second];
  });
}

function endsValue(token: Token | undefined): boolean {
  return token !== undefined && ['number', 'symbol', 'close', 'suffix'].includes(token.kind);
}

function startsValue(token: Token): boolean {
  return ['number', 'symbol', 'function', 'open'].includes(token.kind);
}

/** Plain brackets become a call to this, because the parser drops them and (−x)^2 must differ from −x^2. */
const GROUP = 'group';
/** Before each symbol, so that none is taken for one of the parser's own words. */
export const SYMBOL_MARK = '$';

function written(token: Token, before: Token | undefined): string {
  if (token.kind === 'symbol') return SYMBOL_MARK + token.text;
  if (token.kind === 'open' && before?.kind !== 'function') return `${GROUP}(`;
  if (token.kind === 'separator') return ',';
  if (token.kind !== 'suffix') return token.text;
  return token.text === '°' ? `* ${SYMBOL_MARK}°` : `^ ${token.text.replace('⁻', '-').normalize('NFKC')}`;
}

/** Writes a formula out for the parser, with decimal points and every product's sign, or names what is unclear. */
export function strictNotation(typed: readonly Token[]): string {
  const tokens = withCommasSettled(typed);
  // At each depth: whether the value being read follows / or ^, where 1/2x and e^2x can be read two ways.
  const isGripped = [false];
  const parts = tokens.map((token, index) => {
    const before: Token | undefined = tokens[index - 1];
    const depth = isGripped.length - 1;
    const isProduct = startsValue(token) && endsValue(before);
    if (token.kind === 'function' && tokens[index + 1]?.kind !== 'open') {
      throw new Fault('formulaFault.needsBrackets', { name: token.text });
    }
    if (!startsValue(token) && !endsValue(before) && !'+-'.includes(token.text)) {
      throw new Fault('formulaFault.missingValue', { text: token.text });
    }
    if (isProduct && token.kind === 'number') throw new Fault('formulaFault.missingOperator', { text: token.text });
    if ((isProduct || token.text === '°') && isGripped[depth]) {
      throw new Fault('formulaFault.unclearProduct', { text: token.text });
    }
    if (token.kind === 'open') isGripped.push(false);
    else if (token.kind === 'close') isGripped.pop();
    else if (['operator', 'separator'].includes(token.kind) && endsValue(before)) {
      isGripped[depth] = '/^'.includes(token.text);
    }
    return (isProduct ? '* ' : '') + written(token, before);
  });
  if (tokens.length === 0) throw new Fault('formulaFault.empty');
  const last = tokens[tokens.length - 1];
  if (!endsValue(last)) throw new Fault('formulaFault.missingValue', { text: last.text });
  return parts.join(' ');
}
