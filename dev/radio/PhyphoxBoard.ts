import { gzipSync } from 'fflate';

import { PHYPHOX_UUIDS } from '../../App/Sensors/Drivers/Phyphox/Description';
import { littleEndian, piecesOf } from '../../App/Sensors/Wireless/Bytes';
import { padded, utf8 } from './Encoding';
import { Peripheral } from './Peripheral';
import { offerStream, type PacketSource } from './StreamingBoards';

interface Sketch {
  packetAt: PacketSource;
  intervalMs?: number;
  description?: Uint8Array;
  /** Like a Nano 33 IoT, it sends its description only when asked. An ESP32 starts on subscription. */
  waitsForRequest?: boolean;
}

export function descriptionHeader(body: Uint8Array): Uint8Array {
  // A gzip file ends with the CRC-32 and the length of its contents.
  const checksum = gzipSync(body).slice(-8, -4).reverse();
  return Uint8Array.from(padded([...utf8('phyphox'), ...littleEndian(body.length, 4).reverse(), ...checksum], 20));
}

/** An Arduino or ESP32 that runs the phyphox BLE library. */
export function phyphoxBoard(
  name: string,
  { packetAt, intervalMs = 50, description, waitsForRequest }: Sketch,
): Peripheral {
  const service = PHYPHOX_UUIDS.experimentService;
  const board = new Peripheral(name, [service]);
  const describe = (): void => {
    const pieces = description ? [descriptionHeader(description), ...piecesOf(description)] : [];
    board.sample(describe, 10, () => {
      const piece = pieces.shift();
      if (piece) board.notify(PHYPHOX_UUIDS.description, piece);
      else board.stopSampling(describe);
    });
  };
  board.offer({
    service,
    uuid: PHYPHOX_UUIDS.description,
    notifies: true,
    onSubscribed: waitsForRequest ? undefined : describe,
  });
  if (waitsForRequest) board.offer({ service, uuid: PHYPHOX_UUIDS.request, write: describe });
  offerStream(board, { service: PHYPHOX_UUIDS.dataService, uuid: PHYPHOX_UUIDS.readings }, intervalMs, packetAt);
  return board;
}
