import { chosenColumns, marksOf, xColumnIdOf } from '../../../Models/Display';
import type { Setup } from '../../../Models/Experiment';
import type { FitResult } from '../../../Models/FitResult';
import type { Column } from '../../../Models/Run';
import type { DisplayConfig, Sketch } from '../../../Models/Tile';
import { alignedTo } from '../../../Signal/Align';
import type { ColumnData } from '../../../Signal/ColumnData';
import { fitCurveIn } from '../../../Signal/Fits/Curves';
import type { Samples } from '../../../Signal/Samples';
import { conversionBetween, convert } from '../../../Signal/Units';
import { converted } from '../../../Signal/Views';
import { columnsIn, rangeIn, seriesColour, valueRangeIn, type DisplayData, type ShownRun } from './DisplayData';

import type { Axis, Curve, GraphMarkup, GraphModel, Trace } from '../../../Components/Displays/Graph/GraphModel';

interface Extras {
  fits: readonly FitResult[];
  /** What to call an axis that several measurements share. */
  quantityName(column: Column): string;
}

function plannedSeconds({ stop, rateHz }: Setup): number | undefined {
  if (stop.kind === 'manual') return undefined;
  return stop.kind === 'timed' ? stop.seconds : stop.samples / rateHz;
}

/** Undefined if the run has nothing to put on the x-axis. */
function xValuesFor(column: ColumnData, { columns }: ShownRun, xColumn: Column | undefined): Samples | undefined {
  if (!xColumn) return column.time;
  const own = columns.find(({ id }) => id === xColumn.id);
  const conversion = own && conversionBetween(own.unit, xColumn.unit);
  return own && conversion ? converted(alignedTo(own, column), conversion) : undefined;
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
  const across = xColumn
    ? { name: names.measurement(xColumn.name), unit: xColumn.unit }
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
    for (const column of columnsIn(shown, chosen)) {
      const x = xValuesFor(column, shown, xColumn);
      if (!x) continue;
      const axis = units.indexOf(column.unit);
      traces.push({
        x,
        y: column.values,
        axis,
        group: chosen.length > 1 ? names.run(shown.run) : undefined,
        label: chosen.length > 1 ? names.measurement(column.name) : names.run(shown.run),
        color: seriesColour(data, chosen, runIndex, column.id),
        ascending: !xColumn,
        marks: marksOf(config, shown.run.mode),
        growing: shown.growing,
      });
      for (const fit of fits) {
        const belongs =
          fit.runId === column.runId && fit.measurementId === column.id && fit.xId === (xColumn?.id ?? null);
        const curve = belongs && fitCurveIn(fit, xAxis.unit, column.unit);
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
