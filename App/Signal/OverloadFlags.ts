import { BLOCK_BITS, BLOCK_SIZE, eachBlockIn, isFlagged, withFlag } from '../Models/SampleBlock';

/** Which of a series' samples were out of range. A block with none takes no room. */
export class OverloadFlags {
  private readonly blocks = new Map<number, { bits: Uint8Array; count: number }>();

  has(index: number): boolean {
    return isFlagged(this.blocks.get(index >> BLOCK_BITS)?.bits, index % BLOCK_SIZE);
  }

  add(index: number): void {
    if (this.has(index)) return;
    const old = this.blocks.get(index >> BLOCK_BITS);
    this.blocks.set(index >> BLOCK_BITS, {
      bits: withFlag(old?.bits, index % BLOCK_SIZE),
      count: (old?.count ?? 0) + 1,
    });
  }

  /** `bits` has one bit for each of `count` samples from `start` on. */
  addAll(start: number, count: number, bits: Uint8Array | null | undefined): void {
    for (let index = 0; bits && index < count; index++) {
      if (isFlagged(bits, index)) this.add(start + index);
    }
  }

  truncate(length: number): void {
    const lastBlock = length >> BLOCK_BITS;
    const kept = this.indices(lastBlock * BLOCK_SIZE, length);
    for (const block of this.blocks.keys()) if (block >= lastBlock) this.blocks.delete(block);
    for (const index of kept) this.add(index);
  }

  copyOfBlock(block: number): Uint8Array | null {
    return this.blocks.get(block)?.bits.slice() ?? null;
  }

  count(from: number, to: number): number {
    let total = 0;
    if (this.blocks.size === 0) return total;
    eachBlockIn(from, to, (block, start, end) => {
      if (end - start === BLOCK_SIZE) total += this.blocks.get(block)?.count ?? 0;
      else total += this.indices(block * BLOCK_SIZE + start, block * BLOCK_SIZE + end).length;
    });
    return total;
  }

  indices(from: number, to: number): number[] {
    const indices: number[] = [];
    eachBlockIn(from, to, (block, start, end) => {
      const bits = this.blocks.get(block)?.bits;
      for (let index = start; bits && index < end; index++) {
        if (isFlagged(bits, index)) indices.push(block * BLOCK_SIZE + index);
      }
    });
    return indices;
  }
}
