import { MAX_RATE_HZ, MAX_UNIT_LENGTH } from '../../../../contracts/limits';
import { viewOf } from '../../../Models/Bytes';
import { Fault } from '../../../Models/Fault';
import type { ProbePart } from '../../../Models/ProbeKind';
import { probeKind } from '../../Catalogue/Catalogue';
import { restingLimits, UNLIMITED, type Limits } from '../../Catalogue/Limits';
import { meaningOf } from '../../Catalogue/Meaning';
import { textOf, unsignedAt } from '../../Wireless/Bytes';
import type { Channel } from '../../Wireless/Driver';
import type { Scaling } from './FrameSequencer';

interface KymoChannel {
  index: number;
  scaling: Scaling;
  channel: Channel;
}

export interface DeviceInfo {
  isInterface: boolean;
  channels: KymoChannel[];
}

const PROFILE_VERSION = 1;
const MAX_INDEX = 31;

class InfoReader {
  private offset = 0;

  constructor(private readonly bytes: Uint8Array) {}

  whole(size = 1): number {
    return unsignedAt(viewOf(this.take(size)), 0, size);
  }

  real(): number {
    return viewOf(this.take(4)).getFloat32(0, true);
  }

  /** The decimal that the maker wrote, such as 0.01, and not the float32 nearest to it. */
  decimal(): number {
    const value = this.real();
    const short = Number(value.toPrecision(7));
    return Math.fround(short) === value ? short : value;
  }

  text(): string {
    const length = this.whole();
    if (length > MAX_UNIT_LENGTH) throw new Fault('sensorLink.garbled');
    return textOf(this.take(length));
  }

  private take(size: number): Uint8Array {
    this.offset += size;
    if (this.offset > this.bytes.length) throw new Fault('sensorLink.garbled');
    return this.bytes.subarray(this.offset - size, this.offset);
  }
}

/** The two ends of int16 are where a value clips, so the limits stay inside them. */
function limitsOf(min: number, max: number, { scale, offset }: Scaling, fallback: Limits): Limits {
  const { minValid, maxValid } = min < max ? restingLimits(min, max) : fallback;
  const ends = [-32767 * scale + offset, 32766 * scale + offset];
  return {
    minValid: Math.fround(Math.max(minValid, Math.min(...ends))),
    maxValid: Math.fround(Math.min(maxValid, Math.max(...ends))),
  };
}

function readMeasurement(reader: InfoReader, key: string, kindPart: ProbePart | undefined): KymoChannel {
  const index = reader.whole();
  const scaling = { scale: reader.decimal(), offset: reader.decimal() };
  const [min, max, rateHz, name, unit] = [reader.real(), reader.real(), reader.whole(2), reader.text(), reader.text()];
  const reach = Math.fround(32768 * Math.abs(scaling.scale) + Math.abs(scaling.offset));
  if (index > MAX_INDEX || scaling.scale === 0 || !Number.isFinite(reach)) throw new Fault('sensorLink.garbled');

  // The catalogue's limits hold only in the catalogue's unit.
  const part = unit === '' || unit === kindPart?.unit ? kindPart : undefined;
  const channel: Channel = {
    ...(part ?? meaningOf(name, unit)),
    ...limitsOf(min, max, scaling, part ?? UNLIMITED),
    key,
    name: name || (kindPart?.name ?? `CH${index + 1}`),
    bare: !kindPart && name === '',
    maxRateHz: Math.min(MAX_RATE_HZ, rateHz || (kindPart?.maxRateHz ?? 1)),
  };
  if (!(channel.minValid < channel.maxValid)) throw new Fault('sensorLink.garbled');
  return { index, scaling, channel };
}

function readProbe(reader: InfoReader, position: number): KymoChannel[] {
  const port = reader.whole();
  const kindId = reader.text();
  const kind = probeKind(kindId);
  const socket = port > 0 ? { port, probe: kind?.name ?? kindId } : undefined;
  const place = port > 0 ? `port${port}` : `own${position}`;
  return Array.from({ length: reader.whole() }, (_, part) => {
    const { channel, ...rest } = readMeasurement(reader, `${place}.${kindId}.${part}`, kind?.parts[part]);
    return { ...rest, channel: { ...channel, socket } };
  });
}

export function parseDeviceInfo(bytes: Uint8Array): DeviceInfo {
  const reader = new InfoReader(bytes);
  const version = reader.whole();
  if (version !== PROFILE_VERSION) throw new Fault('sensorLink.otherVersion', { version });
  const portCount = reader.whole();
  const channels = Array.from({ length: reader.whole() }, (_, position) => readProbe(reader, position)).flat();
  const distinct = new Set(channels.flatMap(({ index, channel }) => [index, channel.key]));
  if (distinct.size < 2 * channels.length) throw new Fault('sensorLink.garbled');
  return { isInterface: portCount > 0, channels };
}
