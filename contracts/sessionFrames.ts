import { MAX_PART_VALUES } from './sessionLimits';
import type { SeriesTally, SharedBatch } from './sessionMessages';

export type FloatArray = Float32Array | Float64Array;
type FloatArrayClass = Float32ArrayConstructor | Float64ArrayConstructor;

/** The class of `values` is the series' precision. */
export interface OutgoingBatch extends Omit<SharedBatch, 'values'> {
  values: FloatArray;
}

/** Nine digits tell every float32 from its neighbours, in half the bytes that its float64 form takes. */
const FLOAT32_DIGITS = 9;

// JSON can spell −0 and, by overflow, the infinities, but JSON.stringify loses all three.
function numberText(value: number, isFloat32: boolean): string {
  if (Number.isNaN(value)) return 'null';
  if (Object.is(value, -0)) return '-0';
  if (!Number.isFinite(value)) return value > 0 ? '1e999' : '-1e999';
  return isFloat32 && !Number.isInteger(value) ? value.toPrecision(FLOAT32_DIGITS) : String(value);
}

function batchText({ runId, measurementId, startIndex, overloads, values }: OutgoingBatch): string {
  const isFloat32 = values.BYTES_PER_ELEMENT === Float32Array.BYTES_PER_ELEMENT;
  const head = JSON.stringify({
    runId,
    measurementId,
    startIndex,
    overloads: overloads?.length ? overloads : undefined,
  });
  return `${head.slice(0, -1)},"values":[${Array.from(values, value => numberText(value, isFloat32)).join()}]}`;
}

export function samplesFrame(batches: readonly OutgoingBatch[]): string {
  return `{"type":"samples","batches":[${batches.map(batchText).join()}]}`;
}

export function cellsFrame(runId: string, series: readonly Omit<OutgoingBatch, 'runId' | 'startIndex'>[]): string {
  const batches = series.map(one => batchText({ ...one, runId, startIndex: 0 }));
  return `{"type":"cells","runId":${JSON.stringify(runId)},"batches":[${batches.join()}]}`;
}

export function valuesOf({ values }: SharedBatch, Precision: FloatArrayClass): FloatArray {
  return new Precision(values.map(value => value ?? NaN));
}

export type SlotKind = 'layout' | 'run' | 'cells';

/** The server keeps one message in each slot: the layout, and for each run its description and its cells. */
export function slotName(kind: SlotKind, runId?: string): string {
  return runId ? `${kind} ${runId}` : kind;
}

export interface RunPart {
  part: number;
  measurementId: string;
  startIndex: number;
  count: number;
}

/** How a stopped run is cut for upload. Both ends work it out from the lengths in `run-stopped`. */
export function partsOf(series: readonly Omit<SeriesTally, 'gaps'>[]): RunPart[] {
  const parts: RunPart[] = [];
  for (const { measurementId, length } of series) {
    for (let startIndex = 0; startIndex < length; startIndex += MAX_PART_VALUES) {
      parts.push({
        part: parts.length,
        measurementId,
        startIndex,
        count: Math.min(MAX_PART_VALUES, length - startIndex),
      });
    }
  }
  return parts;
}

export interface PartContent {
  values: FloatArray;
  /** A bit for each value, lowest first. */
  overloadFlags: Uint8Array;
}

export function encodePart({ values, overloadFlags }: PartContent): ArrayBuffer {
  const flagBytes = Math.ceil(values.length / 8);
  const bytes = new Uint8Array(values.byteLength + flagBytes);
  bytes.set(new Uint8Array(values.buffer, values.byteOffset, values.byteLength));
  bytes.set(overloadFlags.subarray(0, flagBytes), values.byteLength);
  return bytes.buffer;
}

/** Null if the bytes are not `count` values of that precision. */
export function decodePart(bytes: Uint8Array, count: number, Precision: FloatArrayClass): PartContent | null {
  const valueBytes = count * Precision.BYTES_PER_ELEMENT;
  if (bytes.length !== valueBytes + Math.ceil(count / 8)) return null;
  const values = new Precision(count);
  new Uint8Array(values.buffer).set(bytes.subarray(0, valueBytes));
  return { values, overloadFlags: new Uint8Array(bytes.subarray(valueBytes)) };
}
