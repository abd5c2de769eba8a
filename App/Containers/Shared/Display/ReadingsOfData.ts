import { chosenColumns, xColumnIdOf } from '../../../Models/Display';
import type { Column } from '../../../Models/Run';
import type { DisplayConfig } from '../../../Models/Tile';
import type { NumberText } from '../../../Signal/NumberText';
import { reachOf, unionOf } from '../../../Signal/Ticks';
import { columnColour, columnsIn, seriesColour, valueRangeIn, type DisplayData } from './DisplayData';

import type { Reading } from '../../../Components/Displays/Readout/Reading';

type Read = () => Reading[];

/** A column's live value, in its shown unit. NaN if it has none. */
export type LiveValue = (column: Column) => number;

const MOST_BARS = 60;

export function liveReadings(data: DisplayData, chosen: readonly Column[], live: LiveValue): Read {
  const faces = chosen.map(column => ({
    name: data.names.measurement(column.name),
    unit: column.unit,
    source: '',
    color: columnColour(data, column.id),
    seen: data.leastReachOf(column.id),
  }));
  return () =>
    faces.map((face, index) => {
      const value = live(chosen[index]);
      if (!Number.isNaN(value)) face.seen = unionOf([face.seen, { min: value, max: value }]);
      return { ...face, value };
    });
}

function lastReadings(data: DisplayData, chosen: readonly Column[], runCount: number, named: boolean): Read {
  const series = data.runs.slice(0, runCount).map((shown, runIndex) =>
    columnsIn(shown, chosen).map(({ id, name, unit, values }) => ({
      values,
      face: {
        unit,
        name: data.names.measurement(name),
        source: named ? data.names.run(shown.run) : '',
        color: seriesColour(data, chosen, chosen.length > 1 ? 0 : runIndex, id),
        seen: data.leastReachOf(id),
      },
    })),
  );
  const oldestFirst = series.reverse().flat();
  return () =>
    oldestFirst.map(({ face, values }) => ({
      ...face,
      value: values.at(values.length - 1),
      seen: unionOf([face.seen, reachOf(values)]),
    }));
}

/** A bar for each kept or typed row of the newest run, named by its x value. */
function rowReadings(data: DisplayData, config: DisplayConfig, numbers: NumberText): Read {
  const [newest] = data.runs;
  const labels = newest.columns.find(column => column.id === xColumnIdOf(config, data.setup));
  const chosen = chosenColumns(config, data.known, labels?.id);
  const columns = columnsIn(newest, chosen).map(column => ({ ...column, name: data.names.measurement(column.name) }));
  return () => {
    const length = Math.max(1, ...columns.map(column => column.values.length));
    const count = Math.min(length, Math.ceil(MOST_BARS / columns.length));
    const faces = columns.map(({ id, name, unit, values }) => ({
      name,
      unit,
      color: seriesColour(data, chosen, 0, id),
      seen: reachOf(values),
    }));
    return Array.from({ length: count }, (_, index) => length - count + index).flatMap(row =>
      columns.map(({ values }, index) => ({
        ...faces[index],
        value: values.at(row),
        source: labels ? `${numbers.format(labels.values.at(row))} ${labels.unit}`.trim() : numbers.format(row + 1),
      })),
    );
  };
}

/** Readings in one unit share their scale and decimal places. */
export function sharingScales(read: Read, config?: DisplayConfig): Read {
  return () => {
    const readings = read();
    const units = [...new Set(readings.map(reading => reading.unit))];
    const scales = units.map((unit, place) => ({
      seen: unionOf(readings.filter(reading => reading.unit === unit).map(reading => reading.seen)),
      range: config && valueRangeIn(config, unit, place),
    }));
    return readings.map(reading => ({ ...reading, ...scales[units.indexOf(reading.unit)] }));
  };
}

/** With no run on show, the live values. Otherwise the newest run's last, or for bars each run's. */
export function readingsOf(
  data: DisplayData,
  config: DisplayConfig,
  bars: boolean,
  sources: { live: LiveValue; numbers: NumberText },
): Read {
  const chosen = chosenColumns(config, data.known);
  const [newest] = data.runs;
  if (!newest || columnsIn(newest, chosen).length === 0)
    return sharingScales(liveReadings(data, chosen, sources.live), config);
  if (bars && newest.run.mode !== 'continuous')
    return sharingScales(rowReadings(data, config, sources.numbers), config);
  // Points are kept by watching the live value settle.
  if (newest.run.mode === 'keep' && newest.run.state === 'recording') {
    const sensed = columnsIn(newest, chosen).filter(column => column.origin === 'sensor');
    if (sensed.length > 0) return sharingScales(liveReadings(data, sensed, sources.live), config);
  }
  const named = bars ? data.runs.length > 1 || chosen.length === 1 : !newest.growing;
  return sharingScales(lastReadings(data, chosen, bars ? Math.ceil(MOST_BARS / chosen.length) : 1, named), config);
}
