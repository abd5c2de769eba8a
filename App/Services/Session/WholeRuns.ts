import {
  decodePart,
  encodePart,
  type FloatArray,
  type OutgoingBatch,
  type PartContent,
  partsOf,
} from '../../../contracts/sessionFrames';
import type { SeriesTally } from '../../../contracts/sessionMessages';
import { Fault } from '../../Models/Fault';
import { MAX_RUN_VALUES, type Run, storedSeriesOf } from '../../Models/Run';
import { withFlag } from '../../Models/SampleBlock';
import type { Series } from '../../Signal/Series';
import type { WorkControl } from '../../Signal/Work';
import type { RunSeries } from '../Bank/Bank';
import { seriesIn } from '../Bank/Rows';

import type { Venue } from './Session';

export const ARRAY_CLASSES = { float32: Float32Array, float64: Float64Array };

export function sliceOf(
  series: Series,
  from: number,
  to: number,
): Required<Pick<OutgoingBatch, 'values' | 'overloads'>> {
  return {
    values: new ARRAY_CLASSES[series.precision](series.read(from, to)),
    overloads: series.overloadedIndices(from, to).map(index => index - from),
  };
}

/** A series holds only finite numbers and gaps, whatever a host sends. */
export function finite(values: FloatArray): FloatArray {
  for (const infinity of [Infinity, -Infinity]) {
    for (let at = values.indexOf(infinity); at >= 0; at = values.indexOf(infinity, at)) values[at] = NaN;
  }
  return values;
}

export function tallyOf(all: RunSeries): SeriesTally[] {
  return [...all].map(([measurementId, series]) => ({
    measurementId,
    length: series.length,
    gaps: series.gapCount(0, series.length),
  }));
}

export async function uploadRun(
  { needs, ticket }: Venue,
  runId: string,
  all: RunSeries,
  control: WorkControl,
): Promise<SeriesTally[]> {
  const tally = tallyOf(all);
  for (const { part, measurementId, startIndex, count } of partsOf(tally)) {
    const { values, overloads } = sliceOf(seriesIn(all, measurementId), startIndex, startIndex + count);
    const overloadFlags = overloads.reduce<Uint8Array>(withFlag, new Uint8Array(Math.ceil(count / 8)));
    await needs.api.uploadRunPart({ code: ticket.code, runId, part }, encodePart({ values, overloadFlags }), control);
  }
  return tally;
}

/** The parts of a run of the host's, in order. */
export async function downloadRun(
  { needs, ticket }: Venue,
  run: Run,
  tally: SeriesTally[],
  control: WorkControl,
): Promise<(PartContent & { measurementId: string })[]> {
  if (tally.reduce((sum, { length }) => sum + length, 0) > 2 * MAX_RUN_VALUES) throw new Fault('session.damaged');
  const precisions = new Map(storedSeriesOf(run).map(({ id, precision }) => [id, precision]));
  const parts = [];
  for (const { part, measurementId, count } of partsOf(tally)) {
    const bytes = await needs.api.downloadRunPart({ code: ticket.code, runId: run.id, part }, ticket.token, control);
    const precision = precisions.get(measurementId);
    const content = precision && decodePart(bytes, count, ARRAY_CLASSES[precision]);
    if (!content) throw new Fault('session.damaged');
    parts.push({ ...content, values: finite(content.values), measurementId });
  }
  return parts;
}
