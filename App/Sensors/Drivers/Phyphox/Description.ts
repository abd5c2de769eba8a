import { unzipSync } from 'fflate';

import { viewOf } from '../../../Models/Bytes';
import type { GattLink } from '../../../Platform/Bluetooth/BluetoothPort';
import { textOf } from '../../Wireless/Bytes';
import { characteristicOf, pause } from '../../Wireless/Gatt';

function phyphoxUuid(part: string): string {
  return `cddf${part}-30f7-4671-8b43-5e40ba53514a`;
}

export const PHYPHOX_UUIDS = {
  experimentService: phyphoxUuid('0001'),
  description: phyphoxUuid('0002'),
  request: phyphoxUuid('0003'),
  dataService: phyphoxUuid('1001'),
  readings: phyphoxUuid('1002'),
};

const MAX_BYTES = 100_000;
const STEP_MS = 50;
const STALL_MS = 1500;

function xmlIn(body: Uint8Array): string {
  if (textOf(body.subarray(0, 2)) !== 'PK') return textOf(body);
  try {
    const files = unzipSync(body, { filter: file => file.name.endsWith('.phyphox') && file.originalSize <= MAX_BYTES });
    return textOf(Object.values(files)[0] ?? new Uint8Array());
  } catch {
    return '';
  }
}

/** The XML with which a board describes itself. Empty if it sends none, or stops part-way. */
export async function fetchDescription(link: GattLink): Promise<string> {
  const source = characteristicOf(link, PHYPHOX_UUIDS.description);
  if (!source?.canNotify) return '';
  const body: number[] = [];
  let length = Infinity;
  let quietMs = 0;
  await source.subscribe(piece => {
    if (length !== Infinity) {
      body.push(...piece);
      quietMs = 0;
    } else if (piece.length >= 11 && textOf(piece.subarray(0, 7)) === 'phyphox') {
      const stated = viewOf(piece).getUint32(7);
      length = stated <= MAX_BYTES ? stated : 0;
    }
  });
  await characteristicOf(link, PHYPHOX_UUIDS.request)?.write(Uint8Array.of(1));
  for (; body.length < length && quietMs < STALL_MS; quietMs += STEP_MS) await pause(STEP_MS);
  await source.unsubscribe();
  return body.length < length ? '' : xmlIn(Uint8Array.from(body).subarray(0, length));
}
