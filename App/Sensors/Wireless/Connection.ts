import { Fault } from '../../Models/Fault';
import { takingTurns } from '../../Models/Turns';
import type { GattLink } from '../../Platform/Bluetooth/BluetoothPort';
import { DRIVERS } from '../Drivers';
import type { Channel, DriverContext, Session } from './Driver';
import type { Feed } from './Feed';
import { answeredWithin, BATTERY_LEVEL, batteryIn, characteristicOf, PATIENCE_MS } from './Gatt';

/** A phyphox board may spend 8 s on its description, and is then listened to. */
const OPENING_MS = 30_000;

/** Every protocol that one link speaks. A micro:bit, for one, can have both its own sensors and text lines. */
export class Connection {
  private readonly sessions = new Map<unknown, Session>();
  private streaming: Session[] = [];
  private readonly inTurn = takingTurns();
  private batteryPct?: number;

  constructor(private readonly link: GattLink) {}

  get channels(): Channel[] {
    return [...this.sessions.values()].flatMap(session => session.channels);
  }

  get facts(): NonNullable<Session['facts']> {
    return Object.assign({ batteryPct: this.batteryPct }, ...[...this.sessions.values()].map(({ facts }) => facts));
  }

  async open(context: DriverContext, earlier?: Connection): Promise<void> {
    const services = new Set(this.link.characteristics.map(characteristic => characteristic.service));
    const drivers = DRIVERS.filter(driver => driver.services.some(service => services.has(service)));
    if (drivers.length === 0) throw new Fault('sensorLink.nothingToRead');
    for (const driver of drivers) {
      const opening = earlier?.sessions.get(driver)?.resume?.(this.link) ?? driver.open(this.link, context);
      this.sessions.set(driver, await answeredWithin(OPENING_MS, opening));
    }
    if (this.channels.length === 0 && this.facts.transport !== 'interface') throw new Fault('sensorLink.silent');
    // A sensor is of use without its battery level.
    await answeredWithin(PATIENCE_MS, this.followBattery(context)).catch(() => undefined);
  }

  start(keys: readonly string[], rateHz: number, feed: Feed): Promise<void> {
    return this.inTurn(async () => {
      await this.stopSessions();
      for (const session of this.sessions.values()) {
        const own = keys.filter(key => session.channels.some(channel => channel.key === key));
        if (own.length === 0 || feed.closed) continue;
        this.streaming.push(session);
        await answeredWithin(PATIENCE_MS, session.start(own, rateHz, feed));
      }
    });
  }

  stop(): Promise<void> {
    return this.inTurn(() => this.stopSessions());
  }

  /** The link is closed whether or not the device acknowledges the parting. */
  async close(): Promise<void> {
    const parting = this.inTurn(async () => {
      await this.stopSessions();
      for (const session of this.sessions.values()) await session.close?.();
    });
    await answeredWithin(1000, parting).catch(() => undefined);
    await this.link.close();
  }

  private async stopSessions(): Promise<void> {
    for (const session of this.streaming.splice(0)) await answeredWithin(PATIENCE_MS, session.stop());
  }

  private async followBattery(context: DriverContext): Promise<void> {
    const level = characteristicOf(this.link, BATTERY_LEVEL);
    if (!level) return;
    this.batteryPct = batteryIn(await level.read());
    if (!level.canNotify) return;
    await level.subscribe(bytes => {
      const percent = batteryIn(bytes) ?? this.batteryPct;
      if (percent === this.batteryPct) return;
      this.batteryPct = percent;
      context.changed();
    });
  }
}
