import { viewOf } from '../../../Models/Bytes';
import { bitsOf } from '../../Wireless/Bytes';
import { finiteOrGap } from '../../Wireless/Feed';

export const COMMANDS = {
  status: 0x10,
  start: 0x18,
  stop: 0x19,
  init: 0x1a,
  setPeriod: 0x1b,
  channelInfo: 0x50,
  availableChannels: 0x51,
  disconnect: 0x54,
  deviceInfo: 0x55,
  defaultChannels: 0x56,
};

export const COMMAND_MARK = 0x58;
export const MEASUREMENT_MARK = 0x20;
export const SAMPLES_DROPPED = 0x0d;

export function checksumOf(frame: Uint8Array): number {
  return (frame.reduce((sum, byte) => sum + byte, 0) - frame[3]) & 0xff;
}

export function commandFrame(command: number, counter: number, parameters: readonly number[]): Uint8Array {
  const frame = Uint8Array.of(COMMAND_MARK, 5 + parameters.length, counter, 0, command, ...parameters);
  frame[3] = checksumOf(frame);
  return frame;
}

interface Layout {
  channels: number[];
  count: number;
  valuesAt: number;
  whole?: boolean;
}

function declaredLayout(head: Uint8Array): Layout | undefined {
  const type = head[4];
  if (type === 0x06) return { channels: bitsOf(head[5] | (head[6] << 8)), count: head[7], valuesAt: 9 };
  if (type === 0x07) return { channels: bitsOf(viewOf(head).getUint32(5, true)), count: head[9], valuesAt: 11 };
  if (type < 0x08 || type > 0x0b) return undefined;
  return { channels: [head[6]], count: head[7], valuesAt: 8, whole: type === 0x09 || type === 0x0b };
}

/** Undefined unless these bytes begin a packet of samples whose stated length fits its stated contents. */
export function layoutOf(head: Uint8Array): Layout | undefined {
  const layout = head[0] === MEASUREMENT_MARK && head.length >= 12 ? declaredLayout(head) : undefined;
  return layout && head[1] === layout.valuesAt + 4 * layout.count * layout.channels.length ? layout : undefined;
}

/** The samples of a whole packet, by channel number. */
export function samplesIn(frame: Uint8Array): [channel: number, values: number[]][] {
  const layout = layoutOf(frame);
  if (!layout || frame.length !== frame[1]) return [];
  const view = viewOf(frame);
  return layout.channels.map((channel, place) => [
    channel,
    Array.from({ length: layout.count }, (_, sample) => {
      const at = layout.valuesAt + 4 * (sample * layout.channels.length + place);
      return layout.whole ? view.getInt32(at, true) : finiteOrGap(view.getFloat32(at, true));
    }),
  ]);
}
