import type { ChannelLabel, Measurement } from '../../Models/Measurement';
import { probeKind } from '../Catalogue/Catalogue';
import { meaningOf } from '../Catalogue/Meaning';
import type { Channel } from './Driver';

export type ChannelLabels = Readonly<Record<string, ChannelLabel | undefined>>;

/** What a channel carries is part of its id, so that a calibration never passes to another probe. */
function labelled(bare: Measurement, label: ChannelLabel | undefined): Measurement {
  if (!label) return bare;
  if ('name' in label) return { ...bare, ...meaningOf(label.name, label.unit), id: `${bare.id}/${label.unit}` };
  const part = probeKind(label.kindId)?.parts[label.part];
  if (!part) return bare;
  const maxRateHz = Math.min(part.maxRateHz, bare.maxRateHz);
  return { ...bare, ...part, maxRateHz, id: `${bare.id}/${label.kindId}.${label.part}` };
}

export function measurementOf(deviceId: string, channel: Channel, labels: ChannelLabels): Measurement {
  const { key, bare, excludes, ...facts } = channel;
  const id = `${deviceId}/${key}`;
  const measurement = { ...facts, id, deviceId, excludes: excludes?.map(other => `${deviceId}/${other}`) };
  return bare ? labelled({ ...measurement, bareId: id }, labels[id]) : measurement;
}
