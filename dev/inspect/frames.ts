import { readFileSync } from 'node:fs';

import { FrameSequencer, type Scaling } from '../../App/Sensors/Drivers/Kymo/FrameSequencer';

interface FramesCase extends Scaling {
  id: string;
  frames: string[];
}

/** A file has no arrival times, so no time passes between Start and Stop. A gap prints as null. */
export function valuesOfFrames({ frames, ...scaling }: Omit<FramesCase, 'id'>): number[] {
  const values: number[] = [];
  const sequencer = new FrameSequencer(
    scaling,
    () => 0,
    (startIndex, batch) => {
      while (values.length < startIndex) values.push(NaN);
      values.push(...Array.from(batch));
    },
  );
  for (const frame of frames) sequencer.push(Uint8Array.from(Buffer.from(frame, 'hex')));
  sequencer.flush();
  return values;
}

export function inspectFrames(path: string): { id: string; values: number[] }[] {
  const cases: FramesCase[] = JSON.parse(readFileSync(path, 'utf8'));
  return cases.map(item => ({ id: item.id, values: valuesOfFrames(item) }));
}
