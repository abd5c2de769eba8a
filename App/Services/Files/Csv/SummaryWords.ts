/** What a summary of two or more values, given in rising order, may show. */
export type Statistic = (values: Float64Array) => number[];

function sumOf(values: Float64Array): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Of a sample, and of a whole population. */
function deviationsOf(values: Float64Array): number[] {
  const mean = sumOf(values) / values.length;
  const squares = sumOf(values.map(value => (value - mean) ** 2));
  return [values.length - 1, values.length].map(count => Math.sqrt(squares / count));
}

const STATISTICS: [words: string, statistic: Statistic][] = [
  ['(?:grand |sub)?totale?s?|sum|summe|suma|somme|gesamt|итого|合[计計]', values => [sumOf(values)]],
  [
    'mean|average|avg|mittelwert|durchschnitt|moyenne|promedio|m[eé]dia|среднее|平均',
    values => [sumOf(values) / values.length],
  ],
  ['median', values => [(values[(values.length - 1) >> 1] + values[values.length >> 1]) / 2]],
  ['min(?:imum)?', values => [values[0]]],
  ['max(?:imum)?', values => [values[values.length - 1]]],
  ['range', values => [values[values.length - 1] - values[0]]],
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
