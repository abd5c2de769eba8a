import { pooled, spreadOf } from '../../../Signal/Spread';

/** What a summary of two or more values, with no gap among them, may show. */
export type Statistic = (values: Float64Array) => number[];

const momentsOf = (values: Float64Array): ReturnType<typeof pooled> => pooled([spreadOf(values, 0, values.length)]);
const leastOf = (values: Float64Array): number => values.reduce((least, value) => Math.min(least, value));
const mostOf = (values: Float64Array): number => values.reduce((most, value) => Math.max(most, value));

function medianOf(values: Float64Array): number {
  const rising = values.slice().sort();
  return (rising[(rising.length - 1) >> 1] + rising[rising.length >> 1]) / 2;
}

/** Of a sample, and of a whole population. */
function deviationsOf(values: Float64Array): number[] {
  const { count, m2 } = momentsOf(values);
  return [Math.sqrt(m2 / (count - 1)), Math.sqrt(m2 / count)];
}

const STATISTICS: [words: string, statistic: Statistic][] = [
  [
    '(?:grand |sub)?totale?s?|sum|summe|suma|somme|gesamt|итого|合[计計]',
    values => [momentsOf(values).mean * values.length],
  ],
  [
    'mean|average|avg|mittelwert|durchschnitt|moyenne|promedio|m[eé]dia|среднее|平均',
    values => [momentsOf(values).mean],
  ],
  ['median', values => [medianOf(values)]],
  ['min(?:imum)?', values => [leastOf(values)]],
  ['max(?:imum)?', values => [mostOf(values)]],
  ['range', values => [mostOf(values) - leastOf(values)]],
  ['count', values => [values.length]],
  ['sd|std|std?\\.? ?dev|standard deviation', deviationsOf],
  ['slope|gradient|intercept', () => []],
];
const LABEL = new RegExp(`^\\s*(?:${STATISTICS.map(([words]) => `(${words})`).join('|')})[.:]?\\s*$`, 'i');

/** The statistic that a row's label names, if it names one. */
export function statisticNamed(label: string): Statistic | undefined {
  const match = LABEL.exec(label);
  return match ? STATISTICS[match.slice(1).findIndex(Boolean)][1] : undefined;
}

/** Pupils are called Max and Min, and so are the ends of a dial. */
export function mayBeName(label: string): boolean {
  return /^(?:max|min)$/i.test(label);
}
