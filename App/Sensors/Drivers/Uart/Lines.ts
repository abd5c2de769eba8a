import { textOf } from '../../Wireless/Bytes';

const LINE_FEED = 0x0a;
const MAX_LINE_BYTES = 256;
const FIELD = /^(?:([^:\uFFFD]{1,40}):)?\s*([+-]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[+-]?\d+)?)$/i;

export type LineValue = [name: string, value: number];

/** A field is `number` or `name:number`. One with no name is called after its place, from CH1. */
export function valuesInLine(line: string): LineValue[] {
  return line.split(/[,\t]/).flatMap((text, place): LineValue[] => {
    const match = FIELD.exec(text.trim());
    if (!match || !Number.isFinite(Math.fround(Number(match[2])))) return [];
    return [[match[1]?.trim() || `CH${place + 1}`, Number(match[2])]];
  });
}

/** Gives a function that takes a stream's pieces. The first line may have lost its start, so it is dropped. */
export function lineReader(onLine: (line: string) => void): (piece: Uint8Array) => void {
  const line = new Uint8Array(MAX_LINE_BYTES);
  let length = 0;
  let spoiled = true;
  return piece => {
    for (const byte of piece) {
      if (byte === LINE_FEED) {
        if (!spoiled) onLine(textOf(line.subarray(0, length)));
        length = 0;
        spoiled = false;
      } else if (byte === 0 || length === MAX_LINE_BYTES) {
        // Zeros between lines are the padding of a board that sends whole buffers.
        spoiled ||= length > 0;
      } else {
        line[length++] = byte;
      }
    }
  };
}
