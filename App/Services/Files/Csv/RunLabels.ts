import { MAX_RUNS } from '../../../../contracts/limits';
import { groupBy } from './GroupBy';
import { readHeading, type Heading } from './Heading';
import { besideTimeWord, timeClaimOf } from './TimeWords';

/** A column's heading, with the run that it belongs to. */
export interface LabelledHeading extends Heading {
  /** Tells runs apart. A number stands for a run with no name. */
  run: string | number;
}

/** One way to read the headings. A column whose run it cannot tell has none. */
type Reading = (Heading & { run?: string | number })[];

/** One label more than the limit on runs is enough to refuse the table. */
function longestFirst(labels: readonly string[]): string[] {
  return [...new Set(labels)]
    .filter(Boolean)
    .slice(0, MAX_RUNS + 1)
    .sort((a, b) => b.length - a.length);
}

/** "Run 1: Force (N)" */
function byPrefix(texts: readonly string[], plain: readonly Heading[]): Reading {
  // A run's name may hold a colon of its own, and its time column shows where the name ends.
  const labels = longestFirst(
    texts.map(text => {
      const end = text.lastIndexOf(': ');
      return end > 0 && timeClaimOf(readHeading(text.slice(end + 2))) === 'plain' ? text.slice(0, end) : '';
    }),
  );
  return texts.map((text, index) => {
    const label = labels.find(known => text.startsWith(`${known}: `));
    if (label) return { ...readHeading(text.slice(label.length + 2)), run: label.trim() };
    const [, run, rest] = /^(.+?)(?:: |：)(.+)$/.exec(text) ?? /^(.+?):(?!\d)(.+)$/.exec(text) ?? [];
    const insideBrackets = run !== undefined && /[([][^)\]]*$/.test(run);
    return run === undefined || rest === undefined || insideBrackets
      ? plain[index]
      : { ...readHeading(rest.trim()), run: run.trim() };
  });
}

/** "Force (N) Run 1", and beside it "pH Run 1" */
function bySuffix(texts: readonly string[], plain: readonly Heading[]): Reading {
  const labels = longestFirst(
    texts.map(text => (/^.*[)\]] ([^()[\]]+)$/.exec(text) ?? /[)\]] ([^([].*)$/.exec(text))?.[1] ?? ''),
  );
  return texts.map((text, index) => {
    const run = labels.find(label => text.endsWith(` ${label}`));
    return run === undefined ? plain[index] : { ...readHeading(text.slice(0, -run.length).trim()), run };
  });
}

/** "Trial 1 time (s)", and beside it "Trial 1 force (N)" */
function byTimeName(headings: readonly Heading[]): Reading {
  const labels = longestFirst(headings.map(({ name }) => besideTimeWord(name) ?? ''));
  if (labels.length < 2) return [];
  return headings.map(({ name, unit }) => {
    const spaced = name.replace(/_/g, ' ');
    const run = labels.find(label => spaced.startsWith(`${label} `) || spaced.endsWith(` ${label}`));
    if (run === undefined) return { name, unit };
    const rest = spaced.startsWith(`${run} `) ? name.slice(run.length) : name.slice(0, -run.length);
    return { name: rest.replace(/^[ _-]+|[ _-]+$/g, ''), unit, run };
  });
}

/** A row of run names over the header, each at the first of its columns. */
function byGroupRow(headings: readonly Heading[], groups: readonly string[]): Reading {
  return headings.map(({ name, unit }, index) => ({ name, unit, run: groups[index] || undefined }));
}

/** The same headings again and again, with nothing to name the runs. */
function byRepetition(headings: readonly Heading[]): Reading {
  return headings.map(({ name, unit }, index) => ({ name, unit, run: name === headings[0]?.name ? index : undefined }));
}

/** A column that was added by hand belongs to the run before it. */
function filledIn(reading: Reading): LabelledHeading[] {
  let run = reading.find(heading => heading.run !== undefined)?.run ?? '';
  return reading.map(({ name, unit, run: own }) => ({ name, unit, run: (run = own ?? run) }));
}

function isMeasured(heading: Heading): boolean {
  return heading.name !== '' && timeClaimOf(heading) !== 'plain';
}

/** Capstone labels typed columns "Set". Beside whole runs, a label with no time and no measurement in common is no run. */
function withoutSideLabels(reading: Reading): Reading {
  if (reading.every(({ run }) => run === undefined)) return reading;
  const timed = new Set(reading.filter(heading => timeClaimOf(heading) === 'plain').map(({ run }) => run));
  const measured = new Set(
    reading.filter(heading => timed.has(heading.run) && isMeasured(heading)).map(({ name }) => name),
  );
  if (measured.size === 0) return reading;
  const runs = new Set([...timed, ...reading.filter(({ name }) => measured.has(name)).map(({ run }) => run)]);
  return reading.map(heading => (runs.has(heading.run) ? heading : { ...heading, run: undefined }));
}

/** Runs measure the same thing again. "Left: Force" beside "Right: Angle" is one run. */
function repeatsAcrossRuns(reading: Reading): boolean {
  if (reading.filter(({ run }) => run !== undefined).length < 2) return false;
  const alike = groupBy(filledIn(reading).filter(isMeasured), ({ name, unit }) => `${name}\n${unit}`);
  return [...alike.values()].some(headings => headings.some(({ run }) => run !== headings[0].run));
}

/** A label that is on a time column and on values names their run. */
function labelsTime(reading: Reading): boolean {
  const labelled = reading.filter(({ run }) => run !== undefined);
  return labelled.some(isMeasured) && labelled.some(heading => timeClaimOf(heading) === 'plain');
}

/** Without time, labels name runs if every column has one, and they are not just a part of each column's name. */
function labelsAll(reading: Reading): boolean {
  const named = reading.filter(({ name }) => name !== '');
  const labels = new Set(named.map(({ run }) => run));
  return !labels.has(undefined) && (repeatsAcrossRuns(reading) || labels.size < named.length);
}

/** "Run 1: Mass (g)", an empty column, then "Run 2: pH": whole tables, which share neither a name nor a time. */
export function tablesApart(texts: readonly string[]): Reading | undefined {
  const labels = texts.map(text => /^(.+?): ./.exec(text)?.[1]);
  const starts = labels.filter((_label, index) => texts[index] && !texts[index - 1]);
  const oneEach = [starts, labels].every(some => new Set(some.filter(Boolean)).size === starts.length);
  if (starts.length < 2 || !oneEach) return undefined;
  return labels.map((run, index) => ({
    ...readHeading(texts[index].slice(run ? run.length + 2 : 0)),
    run: run?.trim(),
  }));
}

/** Reads a header's cells, and tells which run each belongs to when runs stand side by side. */
export function labelRuns(texts: readonly string[], groups: readonly string[]): LabelledHeading[] {
  const plain = texts.map(readHeading);
  const written = [byPrefix(texts, plain), withoutSideLabels(bySuffix(texts, plain))];
  const startsWithTime = plain.length > 0 && timeClaimOf(plain[0]) !== null;
  return filledIn(
    tablesApart(texts) ??
      written.find(labelsTime) ??
      written.find(labelsAll) ??
      [byTimeName(plain), byGroupRow(plain, groups), startsWithTime ? byRepetition(plain) : []].find(
        repeatsAcrossRuns,
      ) ??
      plain,
  );
}
