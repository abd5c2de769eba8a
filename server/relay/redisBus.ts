import { randomBytes } from 'node:crypto';

import { Redis } from 'ioredis';

import { causeOf } from '../causes';

import { Bus, type Listener, NO_FRAME, type Signal, SIGNALS } from './bus';

const CHANNEL = 'kymo:session:';
const SENDER_BYTES = 8;
const MAX_UNSENT_BYTES = 16_000_000;

/** Also carries signals to the other servers. Without Redis, those on this server still arrive. */
export class RedisBus extends Bus {
  private readonly sender = randomBytes(SENDER_BYTES);
  private readonly publisher: Redis;
  private readonly subscriber: Redis;
  private readonly log: (line: string) => void;
  private failure: unknown;

  constructor(url: string, log: (line: string) => void) {
    super();
    this.log = log;
    // Samples that waited for Redis to return would be too late, so nothing is queued or sent twice.
    this.publisher = new Redis(url, {
      lazyConnect: true,
      enableOfflineQueue: false,
      autoResendUnfulfilledCommands: false,
      autoResubscribe: false,
      maxRetriesPerRequest: 0,
      socketTimeout: 5000,
      keepAlive: 10_000,
      retryStrategy: attempt => Math.min(attempt * 100, 1000),
    });
    this.subscriber = this.publisher.duplicate();
  }

  async connect(): Promise<this> {
    const clients = [this.publisher, this.subscriber];
    for (const client of clients) client.on('error', error => (this.failure = error));
    try {
      await Promise.all(clients.map(client => client.connect()));
    } catch (error) {
      this.close();
      throw this.failure ?? error;
    }
    this.subscriber.on('messageBuffer', (channel: Buffer, message: Buffer) => this.receive(channel, message));
    for (const client of clients) client.on('ready', () => void this.recover());
    this.reportLoss();
    return this;
  }

  override publish(code: string, signal: Signal, frame: Buffer = NO_FRAME): void {
    if (this.publisher.status === 'ready' && this.publisher.stream.writableLength < MAX_UNSENT_BYTES) {
      const message = Buffer.concat([this.sender, Buffer.of(SIGNALS.indexOf(signal)), frame]);
      void this.attempt(this.publisher.publish(CHANNEL + code, message));
    }
    super.publish(code, signal, frame);
  }

  override async subscribe(code: string, listener: Listener): Promise<void> {
    await Promise.all([super.subscribe(code, listener), this.attempt(this.subscriber.subscribe(CHANNEL + code))]);
  }

  override unsubscribe(code: string): void {
    super.unsubscribe(code);
    void this.attempt(this.subscriber.unsubscribe(CHANNEL + code));
  }

  override isWhole(): boolean {
    return this.publisher.status === 'ready' && this.subscriber.status === 'ready';
  }

  override close(): void {
    super.close();
    this.publisher.disconnect();
    this.subscriber.disconnect();
  }

  /** A command that fails with its connection is made up for by `recover`. */
  private async attempt(command: Promise<unknown>): Promise<void> {
    await command.catch((error: unknown) => {
      if (this.isWhole() && causeOf(error) !== causeOf(this.failure)) this.log(`Redis: ${causeOf(error)}`);
      this.failure = error;
    });
  }

  private receive(channel: Buffer, message: Buffer): void {
    if (this.sender.equals(message.subarray(0, SENDER_BYTES))) return;
    const signal = SIGNALS[message[SENDER_BYTES]];
    if (signal) super.publish(channel.toString().slice(CHANNEL.length), signal, message.subarray(SENDER_BYTES + 1));
  }

  private reportLoss(): void {
    this.subscriber.removeAllListeners('reconnecting');
    this.subscriber.once('reconnecting', () =>
      this.log('Redis is out of reach. Sessions do not cross servers for now.'),
    );
  }

  /** Signals were lost both ways, so every server of these sessions starts again from the database. */
  private async recover(): Promise<void> {
    if (!this.isWhole()) return;
    this.log('Redis is back.');
    this.reportLoss();
    for (const code of this.listeners.keys()) {
      await this.attempt(this.subscriber.subscribe(CHANNEL + code));
      this.publish(code, 'resync');
    }
  }
}
