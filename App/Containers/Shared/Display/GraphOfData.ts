import { chosenColumns, marksOf, xColumnIdOf } from '../../../Models/Display';
import type { Setup } from '../../../Models/Experiment';
import type { FitResult } from '../../../Models/FitResult';
import type { Column } from '../../../Models/Run';
import type { DisplayConfig, Sketch } from '../../../Models/Tile';
import { alignedTo } from '../../../Signal/Align';
import { type ColumnData, inUnit } from '../../../Signal/ColumnData';
import { fitCurveIn } from '../../../Signal/Fits/Curves';
import { conversionBetween, convert } from '../../../Signal/Units';
import { settledPart } from '../../../Signal/Views';
import { columnsIn, rangeIn, seriesColour, valueRangeIn, type DisplayData, type ShownRun } from './DisplayData';

import type { Axis, Curve, GraphMarkup, GraphModel, Trace } from '../../../Components/Displays/Graph/GraphModel';

interface Extras {
  fits: readonly FitResult[];
  /** What to call an axis that several measurements share. */
  quantityName(column: Column): string;
}

/** A graph against another column is outlined afresh when a row changes, so it waits this long for a slope to settle. */
const UNSEEN_LAG_SECONDS = 0.25;

function plannedSeconds({ stop, rateHz }: Setup): number | undefined {
  if (stop.kind === 'manual') return undefined;
  return stop.kind === 'timed' ? stop.seconds : stop.samples / rateHz;
}

/** In the axis's unit, or else in the run's own. Undefined if the run has nothing to put on the x-axis. */
function xFor(column: ColumnData, { columns }: ShownRun, xColumn: Column): ColumnData | undefined {
  const own = columns.find(({ id }) => id === xColumn.id);
  return own && inUnit({ ...own, values: alignedTo(own, column) }, xColumn.unit);
}

/** The headings of the x-axis's column in the runs that cannot be converted to its unit. */
function otherHeadings({ runs, names }: DisplayData, xColumn: Column): string[] {
  const others = runs
    .flatMap(shown => columnsIn(shown, [xColumn]))
    .filter(own => !conversionBetween(own.unit, xColumn.unit));
  return [...new Set(others.map(names.column))];
}

/** A sketch in the axes' units. It is left out while the axes measure something else. */
export function sketchMarkup(sketch: Sketch | undefined, xUnit: string, yUnits: readonly string[]): GraphMarkup {
  const strokesAxis = yUnits.findIndex(unit => sketch && conversionBetween(sketch.yUnit, unit));
  if (!sketch || strokesAxis < 0 || !conversionBetween(sketch.xUnit, xUnit)) return {};
  const inAxisUnits = ([x, y]: [number, number]): [number, number] => [
    convert(x, sketch.xUnit, xUnit),
    convert(y, sketch.yUnit, yUnits[strokesAxis]),
  ];
  return { strokesAxis, strokes: sketch.strokes.map(stroke => stroke.map(inAxisUnits)) };
}

export function graphOf(
  data: DisplayData,
  config: DisplayConfig,
  { fits, quantityName }: Extras,
): { model: GraphModel; markup: GraphMarkup } {
  const { runs, names, setup } = data;
  const xColumn = data.known.find(column => column.id === xColumnIdOf(config, setup));
  const chosen = chosenColumns(config, data.known, xColumn?.id);
  const others = xColumn ? otherHeadings(data, xColumn) : [];
  const across = xColumn
    ? { name: [...others, names.measurement(xColumn.name)].join(', '), unit: xColumn.unit }
    : data.clockOf(runs[0]?.run.mode ?? setup.mode);
  const xAxis: Axis = {
    ...across,
    range: rangeIn(config.ranges?.x, across.unit),
    firstSpan: xColumn ? undefined : plannedSeconds(setup),
  };

  const plotted = [...chosen, ...runs.flatMap(shown => columnsIn(shown, chosen))];
  const units = [...new Set(plotted.map(column => column.unit))];
  const yAxes = units.map((unit, place): Axis => {
    const [first, ...others] = plotted.filter(column => column.unit === unit);
    const name = others.every(other => other.id === first.id) ? names.measurement(first.name) : quantityName(first);
    return { name, unit, range: valueRangeIn(config, unit, place) };
  });

  const traces: Trace[] = [];
  const curves: Curve[] = [];
  runs.forEach((shown, runIndex) => {
    const heldBack =
      xColumn && shown.growing && shown.run.mode === 'continuous' ? shown.run.rateHz * UNSEEN_LAG_SECONDS : 0;
    for (const column of columnsIn(shown, chosen)) {
      const x = xColumn ? xFor(column, shown, xColumn) : { ...across, values: column.time };
      if (!x) continue;
      const source = names.run(shown.run) + (others.length > 0 ? `, ${names.column(x)}` : '');
      const axis = units.indexOf(column.unit);
      traces.push({
        x: settledPart(x.values, heldBack),
        y: settledPart(column.values, heldBack),
        axis,
        group: chosen.length > 1 ? source : undefined,
        label: chosen.length > 1 ? names.measurement(column.name) : source,
        color: seriesColour(data, chosen, runIndex, column.id),
        ascending: !xColumn,
        marks: marksOf(config, shown.run.mode),
        growing: shown.growing,
      });
      for (const fit of fits) {
        const belongs =
          fit.runId === column.runId && fit.measurementId === column.id && fit.xId === (xColumn?.id ?? null);
        const curve = belongs && fitCurveIn(fit, x.unit, column.unit);
        if (curve) curves.push({ ...curve, axis });
      }
    }
  });

  const markers = xColumn
    ? []
    : runs.flatMap(({ run }) => run.markers.map(({ seconds, label }) => ({ x: seconds, label })));
  return {
    model: { xAxis, yAxes, traces, markers, hint: data.hint, followSpan: xColumn ? undefined : config.followSeconds },
    markup: { curves, ...sketchMarkup(config.prediction, xAxis.unit, units) },
  };
}
