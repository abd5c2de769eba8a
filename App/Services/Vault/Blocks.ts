import { BLOCK_SIZE, type SampleBlock } from '../../Models/SampleBlock';
import type { BlockContents, StorageChange } from '../../Platform/Storage/StoragePort';
import { storedRun, type Ledger } from './Ledger';
import type { Vault } from './Vault';

/** About a megabyte: few round trips, and none long enough to hold up a recording's save. */
export const BLOCKS_PER_BATCH = 256;

function bufferOf(view: ArrayBufferView): ArrayBuffer {
  const { buffer, byteOffset, byteLength } = view;
  return (byteLength === buffer.byteLength ? buffer : buffer.slice(byteOffset, byteOffset + byteLength)) as ArrayBuffer;
}

export function putBlock({ runId, measurementId, startIndex, values, overloadFlags }: SampleBlock): StorageChange {
  const flags = overloadFlags && bufferOf(overloadFlags);
  const block = { runId, seriesId: measurementId, startIndex, count: values.length, bytes: bufferOf(values), flags };
  return { type: 'putBlock', block };
}

function decode(runId: string, seriesId: string, { startIndex, count, bytes, flags }: BlockContents): SampleBlock {
  const values =
    bytes.byteLength === count * Float32Array.BYTES_PER_ELEMENT ? new Float32Array(bytes) : new Float64Array(bytes);
  return { runId, measurementId: seriesId, startIndex, values, overloadFlags: flags && new Uint8Array(flags) };
}

export function blockReading(ledger: Ledger): Pick<Vault, 'readBlocks' | 'seriesLength'> {
  return {
    readBlocks: async (runId, seriesId, visit, fromIndex = 0) => {
      for (let next = fromIndex - (fromIndex % BLOCK_SIZE); ; next += BLOCKS_PER_BATCH * BLOCK_SIZE) {
        const [batch] = await ledger.read(reader =>
          // A run that is deleted meanwhile must not pass for one that ends here.
          Promise.all([reader.blocks(runId, seriesId, next, BLOCKS_PER_BATCH), storedRun(reader, runId)]),
        );
        if (batch.length > 0) await visit(batch.map(block => decode(runId, seriesId, block)));
        // A short block was the series' end when it was read, whatever has been recorded since.
        if (batch[BLOCKS_PER_BATCH - 1]?.count !== BLOCK_SIZE) return;
      }
    },
    seriesLength: async (runId, seriesId) => {
      const last = await ledger.read(reader => reader.lastBlock(runId, seriesId));
      return last ? last.startIndex + last.count : 0;
    },
  };
}
