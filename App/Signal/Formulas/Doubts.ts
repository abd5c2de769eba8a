import type { Formula } from '../../Models/Experiment';
import type { Phrase } from '../../Models/Fault';
import type { NumberText } from '../NumberText';
import { soundTermOf } from './Parse';
import { numbersIn, plainForm } from './Tokens';

/** Finds 1,000.5. Words and other numbers are matched too, so that none is found inside them. */
const GROUPED_DECIMAL = /[\p{L}_][\p{L}\p{M}\d_]*|([1-9]\d{0,2}(?:,\d\d)*(?:,\d{3})+\.\d*)|[\d.]+/gu;

function groupedDecimalsIn(expression: string): string[] {
  return [...plainForm(expression).matchAll(GROUPED_DECIMAL)].flatMap(match => match.at(1) ?? []);
}

/**
 * Questions a number of a sound formula that may have been meant as grouped thousands. A stored formula has no
 * language and keeps its reading, so the numbers that are already in the `saved` expression pass.
 */
export function doubtIn({ expression, inputs }: Formula, saved: string, numbers: NumberText): Phrase | undefined {
  const added = (find: typeof numbersIn): string[] => {
    const accepted = find(saved);
    return find(expression).filter(number => !accepted.includes(number));
  };
  const alsoReadsAsOne = (number: string): unknown =>
    soundTermOf({ inputs, expression: plainForm(expression).replace(number, number.replaceAll(',', '')) });

  const text = added(groupedDecimalsIn).find(alsoReadsAsOne);
  if (text) return { key: 'formulaFault.unclearComma', values: { text } };
  return added(numbersIn)
    .filter(number => number.includes('.'))
    .map(numbers.doubtAbout)
    .find(Boolean);
}

/** The usual advice for 9,807 is a point. Where 9.807 would be questioned in its turn, this gives what is taken. */
export function withUsableAdvice(fault: Phrase, numbers: NumberText): Phrase {
  if (fault.key !== 'formulaFault.unclearComma') return fault;
  const text = String(fault.values?.text);
  const next = numbers.doubtAbout(text.replace(',', '.'));
  return next ? { ...next, values: { ...next.values, text } } : fault;
}
