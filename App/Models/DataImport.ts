import type { Phrase } from './Fault';

export const TIME_UNITS = ['ns', 'µs', 'ms', 's', 'min', 'h', 'd'] as const;
export type TimeUnit = (typeof TIME_UNITS)[number];

/** What a table can leave open, and the answers that settle it. */
export const ANSWERS = {
  decimalMark: ['point', 'comma'],
  yearPlace: ['yearFirst', 'yearLast'],
  dateOrder: ['dayFirst', 'monthFirst'],
  shortClock: ['minutesSeconds', 'hoursMinutes'],
  backwards: ['split', 'sort'],
  markedRow: ['keep', 'leaveOut'],
} as const;
export type QuestionKind = keyof typeof ANSWERS;
export type Answer<Kind extends QuestionKind = QuestionKind> = (typeof ANSWERS)[Kind][number];

/** The user's answers and corrections. A column's key is the same in every run, so one correction serves them all. */
export type ImportChoices = { [Kind in QuestionKind]?: Answer<Kind> } & {
  /** Null numbers the rows. Left out, the time columns are recognised. */
  timeKey?: string | null;
  timeUnits?: Record<string, TimeUnit>;
};

export interface ImportDetails {
  title: string;
  /** The units that the user corrected, by column key. */
  units: Record<string, string>;
}

export interface Question {
  kind: QuestionKind;
  phrase: Phrase;
}

export interface NamedColumn {
  key: string;
  name: string;
  unit: string;
}

/** The most columns that the preview offers to correct. */
export const MAX_CORRECTABLE = 128;

export function distinctColumns<Column extends NamedColumn>(columns: readonly Column[]): Column[] {
  return [...new Map(columns.map(column => [column.key, column])).values()];
}

export interface PreviewColumn extends NamedColumn {
  count: number;
  mean: number;
  /** From its first value to its last. Null in a run without time. */
  seconds: number | null;
  firstValues: number[];
}

export interface PreviewRun {
  name: string;
  columns: PreviewColumn[];
}

/** What was understood of a table. */
export interface ImportPreview {
  runs: PreviewRun[];
  /** Every column that could be the time. */
  candidates: NamedColumn[];
  /** The columns read as time. Dates and clock times have no unit to choose. */
  times: (NamedColumn & { timeUnit: TimeUnit | null })[];
  /** They stay listed once answered, so that an answer can be changed. */
  questions: Question[];
  /** What was left out or taken for granted. */
  notes: Phrase[];
  /** Why the table cannot be imported with these choices. */
  refusal: Phrase | null;
}

/** What has to be settled before the import can go ahead. */
export function obstacleOf({ questions, refusal }: ImportPreview, choices: ImportChoices): Phrase | null {
  return questions.find(question => choices[question.kind] === undefined)?.phrase ?? refusal;
}
