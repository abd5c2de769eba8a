import { phraseOf } from '../../App/Models/Fault';
import { evenTime, seriesOf } from '../../App/Signal/Views';

export const upTo = (count, valueAt = row => row) => Array.from({ length: count }, (_, row) => valueAt(row));

export const valuesOf = samples => Array.from(samples.read(0, samples.length));

export const near = (values, digits = 9) =>
  values.map(value => (Number.isNaN(value) ? NaN : expect.closeTo(value, digits)));

export function faultOf(action) {
  try {
    action();
  } catch (error) {
    return phraseOf(error);
  }
  return null;
}

export function column(id, numbers, { unit = '', times, rateHz = 1 } = {}) {
  const values = seriesOf(numbers);
  const time = times ? seriesOf(times) : evenTime(values, rateHz);
  return {
    id,
    name: id,
    unit,
    quantity: 'other',
    origin: 'sensor',
    runId: 'run',
    values,
    time,
    clock: times ? id : '',
  };
}

/** Each column is read by its id. */
export function formula(id, expression, columns, unit = '') {
  const inputs = columns.map(source => ({ symbol: source.id, columnId: source.id, unit: source.unit ?? '' }));
  return { id, name: id, unit, quantity: 'other', expression, inputs };
}
