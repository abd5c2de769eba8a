import { JOURNAL_SERVICE, journalUuid } from '../../App/Sensors/Drivers/Table/ScienceJournal';
import { ENVIRONMENT_SERVICE, HEART_RATE_SERVICE } from '../../App/Sensors/Drivers/Table/Standard';
import { UART_SERVICE, uartUuid } from '../../App/Sensors/Drivers/Uart/UartDriver';
import { piecesOf } from '../../App/Sensors/Wireless/Bytes';
import { sigUuid } from '../../App/Sensors/Wireless/Gatt';
import { utf8 } from './Encoding';
import { Peripheral, type Attribute } from './Peripheral';

export type PacketSource = (atMs: number) => Uint8Array;

/** Offers a characteristic that sends at the board's own pace from the moment it is subscribed to. */
export function offerStream(board: Peripheral, place: Attribute, intervalMs: number, packetAt: PacketSource): void {
  const send = (atMs: number): void => piecesOf(packetAt(atMs)).forEach(piece => board.notify(stream, piece));
  const stream = board.offer({ ...place, notifies: true, onSubscribed: () => board.sample(stream, intervalMs, send) });
}

interface EnvironmentValue {
  /** The 16-bit UUID. */
  short: string;
  packetAt: PacketSource;
  /** It notifies changes. Otherwise it can only be read. */
  notifies?: boolean;
}

export function environmentSensor(name: string, values: readonly EnvironmentValue[]): Peripheral {
  const sensor = new Peripheral(name, [ENVIRONMENT_SERVICE]);
  for (const { short, packetAt, notifies } of values) {
    const read = (): Uint8Array => packetAt(Date.now());
    const onSubscribed = (): void => {
      let last = read().join();
      sensor.sample(attribute, 1000, atMs => {
        const packet = packetAt(atMs);
        if (packet.join() !== last) sensor.notify(attribute, packet);
        last = packet.join();
      });
    };
    const attribute = sensor.offer({
      service: ENVIRONMENT_SERVICE,
      uuid: sigUuid(short),
      notifies,
      read,
      onSubscribed,
    });
  }
  return sensor;
}

export function heartRateStrap(name: string, packetAt: PacketSource): Peripheral {
  const strap = new Peripheral(name, [HEART_RATE_SERVICE]);
  offerStream(strap, { service: HEART_RATE_SERVICE, uuid: sigUuid('2a37') }, 1000, packetAt);
  return strap;
}

/** The sketch waits 100 ms and then reads its sensors, so it falls short of 10 Hz. Keys are the UUIDs' second parts. */
export function scienceJournalBoard(digits: string, packets: Readonly<Record<string, PacketSource>>): Peripheral {
  const board = new Peripheral(`BLE Sense - ${digits}`, [JOURNAL_SERVICE]);
  for (const [part, packetAt] of Object.entries(packets)) {
    offerStream(board, { service: JOURNAL_SERVICE, uuid: journalUuid(part) }, 107, packetAt);
  }
  return board;
}

/** Adds Nordic's UART service. A micro:bit has its two characteristics `swapped`. */
export function offerText(
  board: Peripheral,
  intervalMs: number,
  textAt: (atMs: number) => string,
  swapped = false,
): void {
  const [receives, sends] = (swapped ? ['0003', '0002'] : ['0002', '0003']).map(uartUuid);
  board.offer({ service: UART_SERVICE, uuid: receives, write: () => undefined });
  offerStream(board, { service: UART_SERVICE, uuid: sends }, intervalMs, atMs => Uint8Array.from(utf8(textAt(atMs))));
}

export function uartBoard(name: string, intervalMs: number, textAt: (atMs: number) => string): Peripheral {
  const board = new Peripheral(name, [UART_SERVICE]);
  offerText(board, intervalMs, textAt);
  return board;
}
