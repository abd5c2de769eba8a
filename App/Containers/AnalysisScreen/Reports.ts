import type { TFunction } from 'i18next';

import type { FitResult } from '../../Models/FitResult';
import {
  consequencesOf,
  digitsToShow,
  equationOf,
  type Finding,
  FORM_TEXTS,
  parametersOf,
} from '../../Signal/Fits/Findings';
import { NO_VALUE, type NumberText } from '../../Signal/NumberText';
import type { Range } from '../../Signal/Points';
import type { Spectrum } from '../../Signal/Spectrum';
import type { Statistics } from '../../Signal/Statistics';
import { frequencyUnit, unitProduct } from '../../Signal/UnitAlgebra';
import type { Subject } from './Subject';
import type { CursorTool } from './useCursors';

import type { Report, ReportLine } from '../../Components/Analysis/ReportPanel';

export interface Voice {
  t: TFunction;
  numbers: NumberText;
}

const PLACE_DIGITS = 7;
const READING_DIGITS = 5;
const MAX_DECIMALS = 7;
const NO_BREAK = '\u00a0';

export function amount({ numbers }: Voice, value: number | null | undefined, unit: string, digits?: number): string {
  const text = numbers.format(value, { digits });
  return text === NO_VALUE || unit === '' ? text : `${text} ${unit}`;
}

export function placeText(voice: Voice, x: number | null, unit: string): string {
  return amount(voice, x, unit, PLACE_DIGITS);
}

export function rangeReport(voice: Voice, { x, runName }: Subject, { from, to }: Range): Report {
  const lines = [
    { name: voice.t('analysis.from'), value: placeText(voice, from, x.unit) },
    { name: voice.t('analysis.to'), value: placeText(voice, to, x.unit) },
  ];
  return { title: runName, lines };
}

export function statisticsReport(voice: Voice, { x, y }: Subject, statistics: Statistics): Report {
  const { t } = voice;
  const { count, min, max, mean, sd, area, minAt, maxAt } = statistics;
  const level = (value: number | null): string => amount(voice, value, y.unit, digitsToShow(value, sd && sd / 10));
  const at = (place: number | null): string | undefined =>
    min === max ? undefined : t('statistics.at', { place: placeText(voice, place, x.unit) });
  return {
    title: t('statistics.title'),
    lines: [
      { name: t('statistics.min'), value: level(min), note: at(minAt) },
      { name: t('statistics.max'), value: level(max), note: at(maxAt) },
      { name: t('statistics.mean'), value: level(mean) },
      { name: t('statistics.sd'), value: amount(voice, sd, y.unit) },
      { name: t('statistics.count'), value: amount(voice, count, '') },
      { name: t('statistics.area'), value: amount(voice, area, unitProduct([y.unit, 1], [x.unit, 1])) },
    ],
  };
}

/** The error has two digits, and the value ends at the same decimal place. */
function findingLine(voice: Voice, name: string, { value, error, unit }: Finding): ReportLine {
  const digits = digitsToShow(value, error);
  if (!error) return { name, value: amount(voice, value, unit, digits) };
  const decimals = Math.max(0, 1 - Math.floor(Math.log10(error)));
  const isPlain = decimals <= MAX_DECIMALS && Math.max(Math.abs(value), error) < 1e9;
  const valueText = voice.numbers.format(value, isPlain ? { decimals } : { digits });
  const errorText = voice.numbers.format(error, isPlain ? { decimals } : { digits: 2 });
  return { name, value: `${valueText} ± ${errorText} ${unit}`.trim() };
}

export function fitReport(voice: Voice, fit: FitResult): Report {
  const { t, numbers } = voice;
  const meanings = fit.type === 'linear' ? [t('fit.slope'), t('fit.intercept')] : [];
  // Enough digits that only an exact fit reads as 1.
  const r2Digits = Math.min(PLACE_DIGITS, digitsToShow(fit.r2, fit.r2 && 1 - fit.r2));
  return {
    title: t(`fit.type.${fit.type}`),
    form: `y = ${FORM_TEXTS[fit.type]}`,
    equation: equationOf(fit, numbers),
    lines: [
      ...consequencesOf(fit).map(finding => findingLine(voice, t(`fit.${finding.name}`), finding)),
      ...parametersOf(fit).map((finding, index) => findingLine(voice, meanings.at(index) ?? finding.name, finding)),
      {
        name: 'R²',
        value: amount(voice, fit.r2 && Number(fit.r2.toFixed(r2Digits)), '', r2Digits),
        note: t('cursor.over', { count: fit.count }),
      },
    ],
  };
}

/** One report for each cursor, and with two, one for their difference. */
export function cursorReports(voice: Voice, { x, y }: Subject, { cursors, tangent }: CursorTool): Report[] {
  const { t } = voice;
  const slopeUnit = unitProduct([y.unit, 1], [x.unit, -1]);
  const pointLines = (prefix: string, across: number, up: number): ReportLine[] => [
    { name: prefix + x.name, value: placeText(voice, across, x.unit) },
    { name: prefix + y.name, value: amount(voice, up, y.unit, READING_DIGITS) },
  ];
  const tangentLine = {
    name: t('fit.slope'),
    value: amount(voice, tangent?.slope, slopeUnit),
    note: tangent ? t('cursor.over', { count: tangent.count }) : undefined,
  };
  const reports = cursors.map((cursor, index) => ({
    title: t('cursor.named', { letter: cursor.label }),
    lines: [...pointLines('', cursor.x, cursor.y), ...(index === 0 ? [tangentLine] : [])],
  }));
  if (cursors.length < 2) return reports;
  const [across, up] = [cursors[1].x - cursors[0].x, cursors[1].y - cursors[0].y];
  const slopeLine = { name: t('fit.slope'), value: amount(voice, up / across, slopeUnit) };
  return [{ title: t('cursor.difference'), lines: [...pointLines('Δ ', across, up), slopeLine] }, ...reports];
}

export function spectrumReport(voice: Voice, { x, y }: Subject, { peak, resolution }: Spectrum): Report {
  const { t } = voice;
  const unit = frequencyUnit(x.unit);
  const digits = Math.min(PLACE_DIGITS, digitsToShow(peak?.frequency ?? null, resolution));
  return {
    title: t('spectrum.title'),
    lines: [
      { name: t('spectrum.peak'), value: amount(voice, peak?.frequency, unit, digits) },
      { name: t('fit.period'), value: amount(voice, peak && 1 / peak.frequency, x.unit, digits) },
      { name: t('spectrum.amplitude'), value: amount(voice, peak?.amplitude, y.unit, 3) },
      { name: t('spectrum.resolution'), value: amount(voice, resolution, unit, 2) },
    ],
  };
}

/** A report as lines to print under a snapshot. */
export function captionOf({ title, equation, lines }: Report): string[] {
  const figures = lines
    .map(({ name, value, note }) => `${name}: ${value}${note ? ` (${note})` : ''}`.replace(/ /g, NO_BREAK))
    .join(';  ');
  return equation ? [`${title} – ${equation}`, figures] : [`${title} – ${figures}`];
}
