import { damaged, tagAt, uint32At, uint64At } from './Bytes';

/** MP4 and QuickTime files are trees of these. */
export interface Box {
  type: string;
  start: number;
  body: number;
  end: number;
}

export const LONGEST_BOX_HEADER = 16;

/** `header` holds the bytes from `start` on, and `limit` is where the parent ends. */
export function boxFrom(header: Uint8Array, start: number, limit: number): Box {
  const shortSize = uint32At(header, 0);
  const body = start + (shortSize === 1 ? LONGEST_BOX_HEADER : 8);
  const end = shortSize === 0 ? limit : start + (shortSize === 1 ? uint64At(header, 8) : shortSize);
  if (end < body || end > limit) throw damaged();
  return { type: tagAt(header, 4), start, body, end };
}

export function childrenOf(bytes: Uint8Array, parent: Box): Box[] {
  const children: Box[] = [];
  // QuickTime may end a list with four zero bytes.
  for (let at = parent.body; at + 8 <= parent.end;) {
    const child = boxFrom(bytes.subarray(at), at, parent.end);
    children.push(child);
    at = child.end;
  }
  return children;
}

/** The content of the box that `path` leads to. */
export function contentAt(bytes: Uint8Array, root: Box, path: string): Uint8Array | undefined {
  let box: Box | undefined = root;
  for (const type of path.split('/')) box = box && childrenOf(bytes, box).find(child => child.type === type);
  return box && bytes.subarray(box.body, box.end);
}
