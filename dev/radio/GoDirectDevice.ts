import { viewOf } from '../../App/Models/Bytes';
import { clamp } from '../../App/Models/Clamp';
import { GO_DIRECT_UUIDS } from '../../App/Sensors/Drivers/GoDirect/Conversation';
import {
  checksumOf,
  COMMAND_MARK,
  COMMANDS,
  MEASUREMENT_MARK,
  SAMPLES_DROPPED,
} from '../../App/Sensors/Drivers/GoDirect/Frames';
import { bitsOf, littleEndian, maskOf, piecesOf } from '../../App/Sensors/Wireless/Bytes';
import { float32, float64, padded, utf8 } from './Encoding';
import { Peripheral, type Signal } from './Peripheral';

/** A channel without a signal is event-driven. */
export interface FakeChannel {
  number: number;
  sensorId: number;
  name: string;
  unit: string;
  min: number;
  max: number;
  signal?: Signal;
  isDefault?: boolean;
  shortestMicros?: number;
  excludes?: number[];
}

const REPLY_MARK = 0x98;
const BATCH_MS = 100;
const STEP_MICROS = 1000;

function channelInfo(channel: FakeChannel): number[] {
  const { number, sensorId, name, unit, min, max, signal, shortestMicros = 1000, excludes = [] } = channel;
  const eventFlag = signal ? 0 : 1;
  return [
    [number, 0, ...littleEndian(sensorId, 4), eventFlag, eventFlag],
    [...padded(utf8(name), 60), ...padded(utf8(unit), 32)],
    [0.01, min, max].flatMap(float64),
    [...littleEndian(shortestMicros, 4), ...littleEndian(3600e6, 8), ...littleEndian(100_000, 4)],
    [...littleEndian(STEP_MICROS, 4), ...littleEndian(maskOf(excludes), 4)],
  ].flat();
}

/** A Vernier Go Direct sensor. */
export class GoDirectDevice extends Peripheral {
  /** Every command that passed its checksum. */
  readonly commands: Uint8Array[] = [];
  refusesStart = false;
  private incoming: number[] = [];
  private periodMs = 100;
  private toDrop = 0;

  constructor(
    private readonly orderCode: string,
    private readonly serial: string,
    private readonly channels: readonly FakeChannel[],
  ) {
    super(`${orderCode} ${serial}`);
    const { service, command, response } = GO_DIRECT_UUIDS;
    this.offer({ service, uuid: command, write: piece => this.receive(piece) });
    this.offer({ service, uuid: response, notifies: true, onSubscribed: () => (this.incoming = []) });
  }

  /** Loses this many samples, as when its buffer overflows, and then says so. */
  dropSamples(count: number): void {
    this.toDrop = count;
  }

  sendEvent(channel: number, value: number): void {
    this.sendPacket(0x0b, [0, channel, 1, ...littleEndian(value, 4)]);
  }

  sendPacket(type: number, body: readonly number[] = []): void {
    this.sendFrame(MEASUREMENT_MARK, [type, ...body]);
  }

  private sendFrame(mark: number, body: readonly number[]): void {
    const frame = Uint8Array.of(mark, 4 + body.length, 0, 0, ...body);
    frame[3] = checksumOf(frame);
    for (const piece of piecesOf(frame)) this.notify(GO_DIRECT_UUIDS.response, piece);
  }

  private receive(piece: Uint8Array): void {
    if (this.incoming.push(...piece) < (this.incoming[1] ?? Infinity)) return;
    const frame = Uint8Array.from(this.incoming.splice(0));
    if (frame[0] !== COMMAND_MARK || frame[3] !== checksumOf(frame)) return;
    this.commands.push(frame);
    const reply = [frame[4], frame[2], ...this.answer(frame[4], viewOf(frame))];
    void Promise.resolve().then(() => this.sendFrame(REPLY_MARK, reply));
  }

  private maskWhere(test: (channel: FakeChannel) => unknown): number[] {
    return littleEndian(maskOf(this.channels.filter(test).map(({ number }) => number)), 4);
  }

  private answer(command: number, frame: DataView): number[] {
    switch (command) {
      case COMMANDS.status:
        return [0, 0, 1, 2, 3, 0, 4, 5, 6, 0, 87, 1];
      case COMMANDS.deviceInfo: {
        const names = [this.orderCode, this.serial].flatMap(name => padded(utf8(name), 16));
        return padded([...names, ...utf8(this.advertisement.name)], 152);
      }
      case COMMANDS.defaultChannels:
        return this.maskWhere(channel => channel.isDefault);
      case COMMANDS.availableChannels:
        return this.maskWhere(() => true);
      case COMMANDS.channelInfo:
        return this.channels.filter(({ number }) => number === frame.getUint8(5)).flatMap(channelInfo);
      case COMMANDS.setPeriod:
        this.periodMs = (Math.ceil(frame.getUint32(7, true) / STEP_MICROS) * STEP_MICROS) / 1000;
        return [0];
      case COMMANDS.start:
        if (!this.refusesStart) this.start(frame.getUint32(7, true));
        return [Number(this.refusesStart)];
      default:
        this.stopSampling(this);
        return [0];
    }
  }

  private start(asked: number): void {
    const running = bitsOf(asked).flatMap(bit =>
      this.channels.filter(({ number, signal }) => number === bit && signal),
    );
    if (running.length === 0) return;
    const mask = maskOf(running.map(({ number }) => number));
    const batchSize = Math.min(Math.ceil(BATCH_MS / this.periodMs), Math.floor(61 / running.length));
    const rows: number[][] = [];
    const sendRows = (): void => {
      const tail = [rows.length, 0, ...float32(...rows.splice(0).flat())];
      if (mask > 0xffff) this.sendPacket(0x07, [...littleEndian(mask, 4), ...tail]);
      else this.sendPacket(0x06, [...littleEndian(mask, 2), ...tail]);
    };
    this.sample(this, this.periodMs, atMs => {
      if (this.toDrop > 0) {
        if (rows.length > 0) sendRows();
        if (--this.toDrop === 0) this.sendPacket(SAMPLES_DROPPED);
        return;
      }
      rows.push(running.map(({ signal, min, max }) => clamp(signal?.(atMs) ?? 0, min, max)));
      if (rows.length === batchSize) sendRows();
    });
  }
}
