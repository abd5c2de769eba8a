import { MAX_COLUMNS } from '../../../contracts/limits';
import type { Experiment, SensorInput, Setup } from '../../Models/Experiment';
import { Fault } from '../../Models/Fault';
import { type Measurement, rateCapHz } from '../../Models/Measurement';
import { KEPT_TIME_ID, type RunColumn, typedColumn } from '../../Models/Run';
import { correctionFor } from '../../Signal/Correction';
import type { Conversion } from '../../Signal/Units';
import type { Hub } from '../Hub/Hub';

/** One sensor column of a run, and what fills it. */
export interface Feed {
  column: RunColumn;
  measurement: Measurement;
  correction: Conversion;
}

/** All that a run needs, fixed at its start, so that later edits and other screens cannot disturb it. */
export interface Plan extends Pick<Setup, 'mode' | 'rateHz' | 'start' | 'stop'> {
  experimentId: string;
  feeds: Feed[];
  columns: RunColumn[];
}

function feedFor(input: SensorInput, hub: Hub): Feed {
  const { id, name, unit, quantity, boundTo, zero, reversed } = input;
  const found = boundTo === null ? undefined : hub.find(boundTo);
  const correction = found && correctionFor({ ...found, input });
  if (!correction) throw new Fault('recording.notConnected');
  const { sensor, measurement, calibration } = found;
  const { deviceId, minValid, maxValid } = measurement;
  const facts = { deviceId, model: sensor.device.model, minValid, maxValid, calibration, zero, reversed };
  return { column: { id, name, unit, quantity, origin: 'sensor', sensor: facts }, measurement, correction };
}

export function planFor({ id, inputs, setup }: Experiment, hub: Hub): Plan {
  const { mode, start, stop } = setup;
  if (inputs.length === 0 || mode === 'table') throw new Fault('recording.notConnected');
  const feeds = inputs.map(input => feedFor(input, hub));
  if (mode === 'continuous' && start.kind === 'threshold' && !inputs.some(input => input.id === start.measurementId)) {
    throw new Fault('recording.noThresholdSensor');
  }
  const recorded = feeds.map(feed => feed.column);
  const kept = [...setup.typedColumns.map(typedColumn), ...recorded].map(column => ({
    ...column,
    timeId: KEPT_TIME_ID,
  }));
  if (mode === 'keep' && kept.length > MAX_COLUMNS) throw new Fault('recording.tooWide', { limit: MAX_COLUMNS });
  const rateHz = Math.min(setup.rateHz, rateCapHz(feeds.map(feed => feed.measurement)));
  return { experimentId: id, mode, rateHz, start, stop, feeds, columns: mode === 'keep' ? kept : recorded };
}

export function measurementIdsOf(plan: Plan): string[] {
  return [...new Set(plan.feeds.map(feed => feed.measurement.id))];
}
