import { Fault } from '../../../Models/Fault';
import type { GattLink } from '../../../Platform/Bluetooth/BluetoothPort';
import { littleEndian, maskOf } from '../../Wireless/Bytes';
import type { Driver, Session } from '../../Wireless/Driver';
import type { Feed } from '../../Wireless/Feed';
import { batteryIn } from '../../Wireless/Gatt';
import { askChannels, periodMicrosFor, type GoDirectChannel } from './Channels';
import { Conversation, GO_DIRECT_UUIDS } from './Conversation';
import { COMMANDS, SAMPLES_DROPPED, samplesIn } from './Frames';

const EVERY_CHANNEL = 0xff;
const SAMPLE_AT_ZERO = 1;

interface Lane {
  push(values: readonly number[]): void;
  reportLoss?(): void;
}

function laneFor({ channel, eventDriven }: GoDirectChannel, periodMs: number, feed: Feed): Lane {
  if (!eventDriven) return feed.counted(channel.key, periodMs);
  const report = feed.readings(channel.key);
  return { push: values => values.forEach(value => report(value)) };
}

async function start(conversation: Conversation, chosen: GoDirectChannel[], rateHz: number, feed: Feed): Promise<void> {
  const micros = periodMicrosFor(chosen, rateHz);
  await conversation.ask(COMMANDS.setPeriod, [EVERY_CHANNEL, 0, ...littleEndian(micros, 8)]);

  // Samples may come before the reply to Start.
  const lanes = new Map(chosen.map(item => [item.number, laneFor(item, micros / 1000, feed)]));
  conversation.onMeasurement = frame => {
    if (frame[4] === SAMPLES_DROPPED) lanes.forEach(lane => lane.reportLoss?.());
    for (const [number, values] of samplesIn(frame)) lanes.get(number)?.push(values);
  };
  const mask = littleEndian(maskOf([...lanes.keys()]), 4);
  const reply = await conversation.ask(COMMANDS.start, [EVERY_CHANNEL, SAMPLE_AT_ZERO, ...mask, ...littleEndian(0, 8)]);
  if (reply[6] !== 0) throw new Fault('sensorLink.refused');
}

async function openSession(link: GattLink, known?: GoDirectChannel[]): Promise<Session> {
  const conversation = await Conversation.begin(link);
  const status = await conversation.ask(COMMANDS.status);
  const described = known ?? (await askChannels(conversation));
  return {
    channels: described.map(({ channel }) => channel),
    facts: { batteryPct: batteryIn(status.subarray(16, 17)) },
    start(keys, rateHz, feed) {
      const chosen = described.filter(({ channel }) => keys.includes(channel.key));
      return start(conversation, chosen, rateHz, feed);
    },
    async stop() {
      conversation.onMeasurement = undefined;
      await conversation.ask(COMMANDS.stop, [EVERY_CHANNEL, 0, ...littleEndian(0xffffffff, 4)]);
    },
    async close() {
      await conversation.ask(COMMANDS.disconnect);
    },
    resume: next => openSession(next, described),
  };
}

export const goDirectDriver: Driver = { services: [GO_DIRECT_UUIDS.service], open: link => openSession(link) };
