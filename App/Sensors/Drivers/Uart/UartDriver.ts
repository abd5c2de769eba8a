import { Fault } from '../../../Models/Fault';
import type { GattLink } from '../../../Platform/Bluetooth/BluetoothPort';
import { UNLIMITED } from '../../Catalogue/Limits';
import type { Channel, Driver, DriverContext, Session } from '../../Wireless/Driver';
import type { Feed } from '../../Wireless/Feed';
import { PaceSurvey, rateOfInterval } from '../../Wireless/PaceSurvey';
import { lineReader, valuesInLine } from './Lines';

export function uartUuid(part: string): string {
  return `6e40${part}-b5a3-f393-e0a9-e50e24dcca9e`;
}

export const UART_SERVICE = uartUuid('0001');

const KEY_PREFIX = 'text.';
const MAX_CHANNELS = 16;

class UartSession implements Session {
  private readonly survey: PaceSurvey;
  private readonly reporters = new Map<string, (value: number) => void>();

  constructor(private readonly context: DriverContext) {
    this.survey = new PaceSurvey(context.clock);
  }

  /** A name that came only once, such as "version:2" at start-up, is not a channel. */
  get channels(): Channel[] {
    const keys = this.survey.keys.filter(key => this.survey.knows(key));
    return keys.map(key => ({
      ...UNLIMITED,
      key,
      name: key.slice(KEY_PREFIX.length),
      unit: '',
      quantity: 'other',
      maxRateHz: rateOfInterval(this.survey.intervalMs(key)),
      bare: true,
    }));
  }

  async open(link: GattLink): Promise<Session> {
    await this.resume(link);
    await this.survey.finished();
    return this;
  }

  async resume(link: GattLink): Promise<Session> {
    // A micro:bit has the two characteristics the other way round.
    const text = link.characteristics.find(({ service, canNotify }) => service === UART_SERVICE && canNotify);
    if (!text) throw new Fault('sensorLink.garbled');
    await text.subscribe(lineReader(line => this.receive(line)));
    return this;
  }

  async start(keys: readonly string[], _rateHz: number, feed: Feed): Promise<void> {
    for (const key of keys) this.reporters.set(key, feed.readings(key, this.survey.intervalMs(key)));
  }

  async stop(): Promise<void> {
    this.reporters.clear();
  }

  private receive(line: string): void {
    for (const [name, value] of valuesInLine(line)) {
      const key = KEY_PREFIX + name;
      if (this.survey.knows(key)) this.reporters.get(key)?.(value);
      else this.learn(key);
    }
  }

  private learn(key: string): void {
    const { keys } = this.survey;
    if (keys.length >= MAX_CHANNELS && !keys.includes(key)) return;
    this.survey.heard(key);
    if (this.survey.knows(key)) this.context.changed();
  }
}

export const uartDriver: Driver = {
  services: [UART_SERVICE],
  open: (link, context) => new UartSession(context).open(link),
};
