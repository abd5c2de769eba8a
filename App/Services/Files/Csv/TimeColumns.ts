import { fallsIn, firstOf, inSeconds, instantUnitOf } from './Clocks';
import type { Field } from './Fields';
import { groupBy } from './GroupBy';
import { besideTimeWord, statedTimeUnit } from './TimeWords';

/** A column of values, and the column that gives their time. */
export interface Timed {
  field: Field;
  time: Field | undefined;
}

/** Of time columns side by side, such as a date and the seconds elapsed, the first of these is the most exact. */
const EXACTNESS = ['elapsed', 'instant', 'dateTime', 'clock', 'stopwatch', 'number', 'shortClock', 'date'] as const;

/** Whether a column of numbers holds Unix time or day numbers. */
function holdsInstants(field: Field): boolean {
  return field.timeClaim !== null && instantUnitOf(field) !== undefined;
}

function sortOf(field: Field): (typeof EXACTNESS)[number] {
  if (field.kind !== 'number') return field.kind;
  if (holdsInstants(field)) return 'instant';
  return statedTimeUnit(field) ? 'elapsed' : 'number';
}

function spanOf(field: Field): number {
  const values = field.read();
  return inSeconds(values[values.length - 1] - firstOf(values), statedTimeUnit(field) ?? 's');
}

function rises(field: Field): boolean {
  return fallsIn(field.read(), 1).length === 0 && spanOf(field) > 0;
}

/** Minutes and seconds on one day after another, as in a runner's diary. */
function isLapTime({ kind, unit, timeClaim }: Field, fields: readonly Field[]): boolean {
  const inMinutes = kind === 'stopwatch' || (kind === 'shortClock' && /^m/i.test(unit));
  return inMinutes && timeClaim !== 'plain' && fields.some(field => field.kind === 'date');
}

/**
 * "Time (s)" and dates are the time, unless they never change. "Fall time (s)" may be a result, so it has to rise, and
 * beside another time column to cover much the same span. "Period (s)" must also be the first column, and a bare
 * "t2" beside a time is a thermometer.
 */
function recognise(fields: readonly Field[]): Field[] {
  const times = fields.filter(field =>
    field.kind === 'number' ? field.timeClaim === 'plain' || holdsInstants(field) : !isLapTime(field, fields),
  );
  for (const field of fields) {
    const claim = field.timeClaim;
    if (times.includes(field) || !(claim === 'partly' || (claim === 'unit' && field === fields[0])) || !rises(field))
      continue;
    const elapsed = times.find(time => sortOf(time) === 'elapsed');
    if (elapsed && !statedTimeUnit(field) && besideTimeWord(field.name) === null) continue;
    if (!elapsed || Math.abs(spanOf(field) / spanOf(elapsed) - 1) < 0.5) times.push(field);
  }
  return times;
}

function mostExact(neighbours: readonly Field[]): Field {
  const rank = (field: Field): number => EXACTNESS.indexOf(sortOf(field)) + (field.timeClaim === 'plain' ? 0 : 0.5);
  return neighbours.reduce((best, field) => (rank(field) < rank(best) ? field : best));
}

/** "Time 1 (s)" beside "Time 2 (s)" is one measurement made twice. */
function areTrials(neighbours: readonly Field[]): boolean {
  const headings = neighbours.filter(({ kind }) => kind === 'number').map(({ key }) => key.replace(/\d/g, ''));
  return new Set(headings).size < headings.length;
}

/** The time columns that one run uses. */
function timesOf(fields: readonly Field[], timeKey: string | undefined): Field[] {
  const chosen = fields.filter(field => field.key === timeKey);
  if (chosen.length > 0) return chosen;
  const times = new Set(recognise(fields.filter(field => !field.constant)));
  const clusters: Field[][] = [];
  fields.forEach((field, index) => {
    if (!times.has(field)) return;
    if (times.has(fields[index - 1])) clusters[clusters.length - 1].push(field);
    else clusters.push([field]);
  });
  const picked = clusters.filter(cluster => cluster[0] === fields[0] || !areTrials(cluster)).map(mostExact);
  if (picked.length < 2) return picked;
  // A date at the far end of the row is not the time of the columns beside it.
  const best = sortOf(mostExact(picked));
  return picked.filter(field => sortOf(field) === best || (field.kind === 'number' && !holdsInstants(field)));
}

/** Gives each column of values the nearest time column before it, in its own run if that has one. */
export function pairWithTimes(fields: readonly Field[], timeKey: string | null | undefined): Timed[] {
  const runs = groupBy(fields, field => field.run);
  const timesByRun = new Map([...runs].map(([run, own]) => [run, timeKey === null ? [] : timesOf(own, timeKey)]));
  const times = new Set([...timesByRun.values()].flat());
  const isValue = (field: Field): boolean =>
    field.kind === 'number' && (times.size === 0 || field.timeClaim === 'unit' || !holdsInstants(field));

  const keysByRun = new Map(
    [...runs].map(([run, own]) => [
      run,
      own.filter(field => !times.has(field) && isValue(field)).map(({ key }) => key),
    ]),
  );
  /** Runs share a time column that stands alone, or if they measure the same thing. A spectrum beside a run has no time. */
  function borrowed(time: Field | undefined, { run }: Field): Field | undefined {
    const lenders = (time && keysByRun.get(time.run)) ?? [];
    return lenders.length === 0 || lenders.some(key => keysByRun.get(run)?.includes(key)) ? time : undefined;
  }

  const [first] = times;
  const last = fields[fields.length - 1];
  const timeComesLast =
    times.has(last) && first !== fields[0] && (first.timeClaim !== 'plain' || last.timeClaim !== 'partly');
  const timeOf = new Map<Field, Field | undefined>();
  let latest: Field | undefined;
  for (const field of timeComesLast ? [...fields].reverse() : fields) {
    if (times.has(field)) latest = field;
    else if (isValue(field))
      timeOf.set(
        field,
        latest?.run === field.run ? latest : (timesByRun.get(field.run)?.[0] ?? borrowed(latest, field)),
      );
  }
  // A table of nothing but times is a table of measured times.
  if (timeOf.size === 0 && timeKey === undefined) return pairWithTimes(fields, null);
  // A time column with nothing to time is a result, such as "Fall time (s)" at the end of a run.
  const used = new Set(timeOf.values());
  for (const own of timesByRun.values()) {
    const time = own.filter(field => used.has(field)).pop();
    for (const field of own) if (!used.has(field) && isValue(field)) timeOf.set(field, time);
  }
  return fields.filter(field => timeOf.has(field)).map(field => ({ field, time: timeOf.get(field) }));
}
