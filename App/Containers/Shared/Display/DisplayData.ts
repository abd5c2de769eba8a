import { traceColour } from '../../../Theme';

import type { Names } from '../../../Localization/Names';
import type { Setup } from '../../../Models/Experiment';
import type { Column, Run } from '../../../Models/Run';
import type { AxisRange, DisplayConfig } from '../../../Models/Tile';
import type { ColumnData } from '../../../Signal/ColumnData';
import type { Extent } from '../../../Signal/Samples';
import { convert } from '../../../Signal/Units';

export interface ShownRun {
  run: Run;
  columns: readonly ColumnData[];
  /** Samples are arriving, from a sensor or from a shared session. */
  growing: boolean;
}

/** What every display of an experiment is made from. */
export interface DisplayData {
  setup: Setup;
  /** In the units shown. */
  known: readonly Column[];
  /** The newest first. */
  runs: readonly ShownRun[];
  names: Names;
  /** What to say while there is nothing to show. */
  hint: string;
  /** A small part of a sensor's range, so that a sensor at rest is not shown to the last digit of its noise. */
  leastReachOf(columnId: string): Extent;
  /** The name of a run's own x-axis: time, or the row in a typed table. */
  clockOf(mode: Run['mode']): { name: string; unit: string };
}

const FADES = [0, 0.45, 0.62, 0.72];

function faded(colour: string, share: number): string {
  return colour.replace(/[\dA-F]{2}/gi, channel => {
    const level = parseInt(channel, 16);
    return Math.round(level + (255 - level) * share)
      .toString(16)
      .padStart(2, '0');
  });
}

/** A measurement has the same colour on every display. */
export function columnColour({ known }: Pick<DisplayData, 'known'>, columnId: string): string {
  return traceColour(
    Math.max(
      0,
      known.findIndex(column => column.id === columnId),
    ),
  );
}

/** Where a display has one measurement, colour tells the runs apart. With more, earlier runs fade. */
export function seriesColour(data: DisplayData, chosen: readonly Column[], runIndex: number, columnId: string): string {
  if (chosen.length > 1) return faded(columnColour(data, columnId), FADES[Math.min(runIndex, FADES.length - 1)]);
  return traceColour(data.known.findIndex(column => column.id === columnId) + data.runs[runIndex].run.number - 1);
}

export function columnsIn({ columns }: ShownRun, chosen: readonly Column[]): ColumnData[] {
  return chosen.flatMap(({ id }) => columns.find(column => column.id === id) ?? []);
}

/** Undefined if the range was typed for another kind of quantity. */
export function rangeIn(range: AxisRange | undefined, unit: string): Extent | undefined {
  const extent = range && { min: convert(range.min, range.unit, unit), max: convert(range.max, range.unit, unit) };
  return extent && extent.min < extent.max ? extent : undefined;
}

/** The fixed range of a display's first or second unit. It follows its quantity if the measurements change. */
export function valueRangeIn({ ranges }: DisplayConfig, unit: string, place: number): Extent | undefined {
  const [own, other] = place === 0 ? [ranges?.y, ranges?.y2] : [ranges?.y2, ranges?.y];
  return rangeIn(own, unit) ?? rangeIn(other, unit);
}
