import { sensorTagUuid } from '../../App/Sensors/Drivers/Table/SensorTag';
import { sigUuid } from '../../App/Sensors/Wireless/Gatt';
import { Peripheral } from './Peripheral';

const INFRARED = 0xaa00;
const MOVEMENT = 0xaa80;

/** A CC2650 SensorTag that repeats one packet for each service. Null stands for a chip that failed its self-test. */
export function sensorTag(packets: ReadonlyMap<number, Uint8Array | null>): Peripheral {
  const tag = new Peripheral('CC2650 SensorTag', [sigUuid('aa80')]);
  for (const [number, packet] of packets) {
    const [service, data, configuration, period] = [0, 1, 2, 3].map(step => sensorTagUuid(number + step));
    let setting: Uint8Array = Uint8Array.of(packet ? 0 : 0xff);
    let tens = 100;
    const switchOn = (reading: Uint8Array): void => {
      let warm = number !== MOVEMENT;
      tag.sample(data, 10 * tens, () => {
        tag.notify(data, warm ? reading : new Uint8Array(reading.length));
        warm = true;
      });
    };
    tag.offer({ service, uuid: data, notifies: true });
    tag.offer({
      service,
      uuid: configuration,
      read: () => setting,
      write(bytes) {
        if (bytes.length !== (number === MOVEMENT ? 2 : 1)) throw new Error('Invalid length');
        if (!packet) return;
        setting = bytes;
        if (bytes[0] === 0) tag.stopSampling(data);
        else switchOn(packet);
      },
    });
    tag.offer({
      service,
      uuid: period,
      read: () => Uint8Array.of(tens),
      write([asked]) {
        if (asked < (number === INFRARED ? 30 : 10)) throw new Error('Invalid value');
        tens = asked;
      },
    });
  }
  return tag;
}
