import { useMemo, useState } from 'react';

import { useWords } from '../../Helpers/useWords';
import { useDisplayData } from './Display/useDisplayData';
import { useLiveValue } from './Display/useLiveValue';

import { chosenColumns, xColumnIdOf } from '../../Models/Display';
import type { Experiment } from '../../Models/Experiment';
import type { DisplayConfig } from '../../Models/Tile';
import type { Extent, Samples } from '../../Signal/Samples';
import { isDrawable, noExtent, rangeAround, roundUp, unionOf } from '../../Signal/Ticks';
import { graphOf } from './Display/GraphOfData';

import type { GraphModel } from '../../Components/Displays/Graph/GraphModel';

const USUAL_SPAN = 10;

function aroundData(columns: readonly Samples[], margin: number): Extent | undefined {
  const extent = unionOf(columns.map(values => values.extent(0, values.length, noExtent())));
  return isDrawable(extent) ? rangeAround(extent, margin) : undefined;
}

/** From zero to well past the reading, or to both sides of zero for a reading near it. */
function aroundReading(reading: number): Extent {
  if (Number.isNaN(reading)) return { min: 0, max: USUAL_SPAN };
  if (Math.abs(reading) < 1) return { min: -USUAL_SPAN, max: USUAL_SPAN };
  const end = roundUp(2 * Math.abs(reading));
  return reading > 0 ? { min: 0, max: end } : { min: -end, max: 0 };
}

/** A graph's first pair of axes, held still for drawing on: at the limits given, or else wide enough for a guess. */
export function useSketchAxes(
  experiment: Experiment,
  config: DisplayConfig,
  ranges: DisplayConfig['ranges'],
): GraphModel {
  const { t } = useWords();
  const data = useDisplayData(experiment);
  const live = useLiveValue(experiment.inputs);
  const [reading] = useState(() => {
    const columns = chosenColumns(config, data.known, xColumnIdOf(config, data.setup));
    const readings = columns.filter(column => column.unit === columns[0].unit).map(live);
    return (
      readings
        .filter(Number.isFinite)
        .sort((a, b) => Math.abs(b) - Math.abs(a))
        .at(0) ?? NaN
    );
  });

  return useMemo(() => {
    const { model } = graphOf(
      data,
      { ...config, ranges },
      { fits: [], quantityName: ({ quantity }) => t(`quantities.${quantity}`) },
    );
    const { xAxis } = model;
    const yAxis = model.yAxes.at(0) ?? { name: '', unit: '' };
    const traces = model.traces.filter(trace => trace.axis === 0);
    const across = xAxis.range ??
      aroundData(
        traces.map(trace => trace.x),
        0,
      ) ?? { min: 0, max: xAxis.firstSpan ?? USUAL_SPAN };
    const up =
      yAxis.range ??
      aroundData(
        traces.map(trace => trace.y),
        0.5,
      ) ??
      aroundReading(reading);
    return { xAxis: { ...xAxis, range: across }, yAxes: [{ ...yAxis, range: up }], traces };
  }, [t, data, config, ranges, reading]);
}
