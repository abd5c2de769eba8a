import { viewOf } from '../../../Models/Bytes';
import { clamp } from '../../../Models/Clamp';
import { Fault } from '../../../Models/Fault';
import { clippingLimits, shareLimits, UNLIMITED, type Limits } from '../../Catalogue/Limits';
import { meaningOf } from '../../Catalogue/Meaning';
import { bitsOf, textOf } from '../../Wireless/Bytes';
import type { Channel } from '../../Wireless/Driver';
import type { Conversation } from './Conversation';
import { COMMANDS } from './Frames';

export interface GoDirectChannel {
  number: number;
  eventDriven: boolean;
  shortestMicros: number;
  stepMicros: number;
  excluded: number[];
  channel: Channel;
}

/** Vernier warns of lost samples above this rate over Bluetooth. */
const RADIO_CAP_HZ = 100;
const CHANNEL_INFO_BYTES = 154;

function limitsOf(min: number, max: number, unit: string): Limits {
  if (!(min < max) || !Number.isFinite(Math.fround(max - min))) return UNLIMITED;
  return unit === '%' && max === 100 ? shareLimits(max) : clippingLimits(min, max);
}

/** Undefined for a channel with no sensor behind it. */
export function parseChannelInfo(reply: Uint8Array): GoDirectChannel | undefined {
  if (reply.length < CHANNEL_INFO_BYTES) throw new Fault('sensorLink.garbled');
  const view = viewOf(reply);
  const sensorId = view.getUint32(8, true);
  if (sensorId === 0) return undefined;
  const meaning = meaningOf(textOf(reply.subarray(14, 74)), textOf(reply.subarray(74, 106)));
  // A count or a gate's state sits at the end of its range without being overloaded.
  const isWhole = reply[12] === 1;
  const shortestMicros = view.getUint32(130, true);
  return {
    number: reply[6],
    eventDriven: reply[13] === 1,
    shortestMicros,
    stepMicros: view.getUint32(146, true),
    excluded: bitsOf(view.getUint32(150, true)),
    channel: {
      ...meaning,
      ...(isWhole ? UNLIMITED : limitsOf(view.getFloat64(114, true), view.getFloat64(122, true), meaning.unit)),
      key: `channel${reply[6]}.${sensorId}`,
      maxRateHz: clamp(Math.floor(1e6 / shortestMicros), 1, RADIO_CAP_HZ),
    },
  };
}

async function askMask(conversation: Conversation, command: number): Promise<number[]> {
  const reply = await conversation.ask(command);
  if (reply.length < 10) throw new Fault('sensorLink.garbled');
  return bitsOf(viewOf(reply).getUint32(6, true));
}

export async function askChannels(conversation: Conversation): Promise<GoDirectChannel[]> {
  const defaults = await askMask(conversation, COMMANDS.defaultChannels);
  const found: GoDirectChannel[] = [];
  for (const number of await askMask(conversation, COMMANDS.availableChannels)) {
    const described = parseChannelInfo(await conversation.ask(COMMANDS.channelInfo, [number]));
    if (described?.number === number) found.push(described);
  }
  return found.map(item => {
    const rivals = found.filter(other => other !== item && item.excluded.includes(other.number));
    const excludes = rivals.map(rival => rival.channel.key);
    return { ...item, channel: { ...item.channel, excludes, secondary: !defaults.includes(item.number) } };
  });
}

/** The device does not say which period it took, so it is only asked for one that it can keep exactly. */
export function periodMicrosFor(chosen: readonly GoDirectChannel[], rateHz: number): number {
  const step = Math.max(1, ...chosen.map(({ stepMicros }) => stepMicros));
  const shortest = Math.max(1e6 / RADIO_CAP_HZ, ...chosen.map(({ shortestMicros }) => shortestMicros));
  return step * Math.max(Math.round(1e6 / rateHz / step), Math.ceil(shortest / step));
}
