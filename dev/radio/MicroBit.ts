import { viewOf } from '../../App/Models/Bytes';
import { clamp } from '../../App/Models/Clamp';
import { microBitUuid } from '../../App/Sensors/Drivers/Table/MicroBit';
import { littleEndian } from '../../App/Sensors/Wireless/Bytes';
import { STANDARD_GRAVITY } from '../../App/Signal/Units';
import { int16 } from './Encoding';
import { Peripheral } from './Peripheral';

/** In m/s². */
export type Motion = (atMs: number) => readonly [x: number, y: number, z: number];

const ACCELEROMETER_PERIODS_MS = [10, 20, 40, 100, 1000];

/** A board whose program starts the accelerometer, temperature and magnetometer services. Its compass is uncalibrated. */
export function microBit(letters: string, motion: Motion, celsius = 24): Peripheral {
  const board = new Peripheral(`BBC micro:bit [${letters}]`);

  function offerSensor(
    parts: string[],
    nearestPeriod: (ms: number) => number,
    encode: (atMs: number) => number[],
  ): void {
    const [service, uuid, periodUuid] = parts.map(microBitUuid);
    let periodMs = nearestPeriod(20);
    const restart = (): void => board.sample(uuid, periodMs, atMs => board.notify(uuid, Uint8Array.from(encode(atMs))));
    board.offer({
      service,
      uuid,
      notifies: true,
      read: () => Uint8Array.from(encode(Date.now())),
      onSubscribed: restart,
    });
    board.offer({
      service,
      uuid: periodUuid,
      read: () => Uint8Array.from(littleEndian(periodMs, 2)),
      write(bytes) {
        periodMs = nearestPeriod(viewOf(bytes).getUint16(0, true));
        restart();
      },
    });
  }

  offerSensor(
    ['0753', 'ca4b', 'fb24'],
    ms => ACCELEROMETER_PERIODS_MS.find(period => period >= ms) ?? 1000,
    atMs => int16(...motion(atMs).map(value => clamp((1000 * value) / STANDARD_GRAVITY, -2048, 2047))),
  );
  offerSensor(
    ['6100', '9250', '1b25'],
    ms => ms,
    () => [celsius],
  );
  for (const part of ['fb11', '9715'])
    board.offer({ service: microBitUuid('f2d8'), uuid: microBitUuid(part), notifies: true });
  return board;
}
