import { readFileSync } from 'node:fs';

import type { Samples } from '../../App/Signal/Samples';
import { seriesOf } from '../../App/Signal/Views';

interface Case<Column> {
  id: string;
  x: Column;
  y: Column;
}

/** Reads a JSON list of cases, in which null is a gap. */
export function readCases<Extra = unknown>(path: string): (Case<Samples> & Extra)[] {
  const cases = JSON.parse(readFileSync(path, 'utf8')) as (Case<(number | null)[]> & Extra)[];
  const samples = (values: (number | null)[]): Samples => seriesOf(values.map(value => value ?? NaN));
  return cases.map(item => ({ ...item, x: samples(item.x), y: samples(item.y) }));
}
