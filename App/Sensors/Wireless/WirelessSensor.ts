import { Emitter } from '../../Models/Emitter';
import { Fault, type Phrase } from '../../Models/Fault';
import { withoutClashes, type Measurement } from '../../Models/Measurement';
import type { SensorDevice, Sighting } from '../../Models/SensorDevice';
import type { BluetoothPort } from '../../Platform/Bluetooth/BluetoothPort';
import type { Clock, SampleSink, Sensor, SensorEvent } from '../Sensor';
import { Connection } from './Connection';
import { Feed } from './Feed';
import { PATIENCE_MS, pause } from './Gatt';
import { measurementOf, type ChannelLabels } from './Labels';

const REACHING_MS = 10_000;
const RETRY_MS = 200;

export interface WirelessNeeds {
  bluetooth: Pick<BluetoothPort, 'connect'>;
  clock: Clock;
}

interface StreamRequest {
  measurementIds: readonly string[];
  rateHz: number;
  sink: SampleSink;
}

/** A platform's own error text means nothing to a student. */
function asFault(error: unknown): Fault {
  return error instanceof Fault ? error : new Fault('sensorLink.unreachable');
}

/** A Bluetooth sensor of any protocol. It outlives its link: after a dropout it reconnects and streams on. */
export class WirelessSensor implements Sensor {
  device: SensorDevice;
  measurements: readonly Measurement[] = [];
  private keys = new Map<string, string>();
  private readonly events = new Emitter<SensorEvent>();
  readonly listen = this.events.listen;
  private state: 'away' | 'linked' | 'ended' = 'away';
  private connection?: Connection;
  private attempt?: AbortController;
  private deadline?: ReturnType<typeof setTimeout>;
  private request?: StreamRequest;
  private feed?: Feed;

  constructor(
    private readonly needs: WirelessNeeds,
    private readonly sighting: Sighting,
    private labels: ChannelLabels = {},
  ) {
    const { id, model, batteryPct } = sighting;
    this.device = { id, model, batteryPct, transport: 'ble', lastConnected: new Date().toISOString() };
  }

  /** `disconnect` gives the attempt up. */
  async connect(): Promise<void> {
    const attempt = (this.attempt = new AbortController());
    const timer = setTimeout(() => attempt.abort(), REACHING_MS);
    let connection: Connection | undefined;
    const onDropped = (): void => (connection && connection === this.connection ? this.onDropped() : attempt.abort());
    try {
      connection = new Connection(await this.needs.bluetooth.connect(this.sighting.address, onDropped, attempt.signal));
      clearTimeout(timer);
      await connection.open({ clock: this.needs.clock, changed: () => this.onChanged() }, this.connection);
      if (attempt.signal.aborted) throw new Fault('sensorLink.unreachable');
    } catch (error) {
      clearTimeout(timer);
      await connection?.close();
      throw asFault(error);
    }
    this.attempt = undefined;
    this.connection = connection;
    this.state = 'linked';
    this.describe();
  }

  start(measurementIds: readonly string[], rateHz: number, sink: SampleSink): Promise<void> {
    this.request = { measurementIds, rateHz, sink };
    return this.stream();
  }

  async stop(): Promise<void> {
    this.request = undefined;
    this.feed?.close();
    // Nothing more reaches the sink, so a device that fails to stop does no harm.
    if (this.state === 'linked') await this.connection?.stop().catch(() => undefined);
  }

  async disconnect(): Promise<void> {
    const linked = this.state === 'linked';
    this.state = 'ended';
    clearTimeout(this.deadline);
    this.attempt?.abort();
    this.feed?.close();
    if (linked) await this.connection?.close();
  }

  relabel(labels: ChannelLabels): void {
    this.labels = labels;
    this.describe();
  }

  private describe(): void {
    if (!this.connection) return;
    const { channels, facts } = this.connection;
    this.device = { ...this.device, ...facts, batteryPct: facts.batteryPct ?? this.device.batteryPct };
    this.measurements = channels.map(channel => measurementOf(this.device.id, channel, this.labels));
    this.keys = new Map(this.measurements.map(({ id }, index) => [id, channels[index].key]));
    this.events.emit({ type: 'described' });
  }

  private wanted(): Measurement[] {
    const ids = this.request?.measurementIds ?? [];
    return withoutClashes(ids.flatMap(id => this.measurements.find(measurement => measurement.id === id) ?? []));
  }

  private async stream(): Promise<void> {
    this.feed?.close();
    const { request, connection } = this;
    if (!request || !connection || this.state !== 'linked') return;
    const ids = new Map(this.wanted().map(({ id }) => [this.keys.get(id) ?? id, id]));
    const onSilent = (): void => this.lose({ key: 'sensorLink.silent' });
    const feed = (this.feed = new Feed(request.sink, key => ids.get(key) ?? key, this.needs.clock, onSilent));
    try {
      await connection.start([...ids.keys()], request.rateHz, feed);
    } catch (error) {
      if (feed.closed) return;
      feed.close();
      throw asFault(error);
    }
  }

  private onChanged(): void {
    if (this.state !== 'linked') return;
    const { request } = this;
    const before = this.wanted().map(({ id }) => id);
    this.describe();
    this.feed?.expectOnly([...this.keys.values()]);
    const replugged = request === this.request && this.wanted().some(({ id }) => !before.includes(id));
    if (replugged) this.stream().catch(error => this.lose(asFault(error).phrase));
  }

  private onDropped(): void {
    if (this.state !== 'linked') return;
    this.state = 'away';
    this.feed?.close();
    // A link that drops again before its stream is back does not earn another five seconds.
    this.deadline ??= setTimeout(() => this.lose({ key: 'sensorLink.lost' }), PATIENCE_MS);
    this.events.emit({ type: 'dropped' });
    this.reconnect().catch(error => this.lose(asFault(error).phrase));
  }

  private async reconnect(): Promise<void> {
    while (this.state === 'away') await this.connect().catch(() => pause(RETRY_MS));
    const { connection } = this;
    await this.stream();
    if (this.state !== 'linked' || connection !== this.connection) return;
    clearTimeout(this.deadline);
    this.deadline = undefined;
    this.events.emit({ type: 'restored' });
  }

  private lose(reason: Phrase): void {
    if (this.state === 'ended') return;
    void this.disconnect();
    this.events.emit({ type: 'lost', reason });
  }
}
