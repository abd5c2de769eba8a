import {
  GREETING_MS,
  MAX_FRAME_BYTES,
  patienceFor,
  SESSION_PROTOCOL,
  SILENCE_MS,
} from '../../../contracts/sessionLimits';
import { type ServerMessage, serverMessageSchema } from '../../../contracts/sessionMessages';
import { takingTurns } from '../../Models/Turns';
import type { OpenSocket, SocketPort } from '../../Platform/Socket/SocketPort';

import { Allowance } from './Allowance';

const FIRST_RETRY_MS = 250;
const LAST_RETRY_MS = 4000;
const POOR_BYTES_PER_MS = 100;

export interface LinkListener {
  /** The next message waits for it. It must not reject. */
  onMessage: (message: ServerMessage) => Promise<void>;
  onDrop: () => void;
}

function messageOf(text: string): ServerMessage {
  try {
    return serverMessageSchema.parse(JSON.parse(text));
  } catch {
    // The server passes on only what its own schemas accept, so they must differ from ours.
    return { type: 'closed', reason: 'outdated' };
  }
}

/** A session's socket, opened again with backoff whenever it drops, until the server or `stop` ends it. */
export class Link {
  private socket: OpenSocket | null = null;
  private allowance = new Allowance();
  private readonly inTurn = takingTurns();
  private timer?: ReturnType<typeof setTimeout>;
  private retryMs = FIRST_RETRY_MS;

  constructor(
    private readonly sockets: SocketPort,
    private readonly address: string,
    private readonly token: string,
    private readonly listener: LinkListener,
  ) {}

  connect(): void {
    this.stop();
    const socket = this.sockets.open(this.address, {
      onOpen: () => {
        // The server must give this attempt up first, or its late hello would take the seat from the next.
        this.after(GREETING_MS, () => this.retry());
        socket.send(JSON.stringify({ type: 'hello', token: this.token, protocol: SESSION_PROTOCOL, wantsSizes: true }));
      },
      onText: text => this.receive(socket, messageOf(text)),
      onClose: () => this.retry(),
    });
    this.socket = socket;
    this.allowance = new Allowance();
    this.after(GREETING_MS, () => this.retry());
  }

  send(text: string): void {
    this.socket?.send(text);
    this.allowance.spend(text);
  }

  /** Whether that many more frames would neither pile up in the socket nor pass the server's limits. */
  canTake(frames: number): boolean {
    return (this.socket?.unsentBytes() ?? Infinity) < MAX_FRAME_BYTES && this.allowance.covers(frames);
  }

  /** How long what has been sent may yet take to arrive, on a poor network. */
  backlogMs(): number {
    return Math.min(this.allowance.unconfirmedBytes() / POOR_BYTES_PER_MS, SILENCE_MS);
  }

  stop(): void {
    clearTimeout(this.timer);
    this.socket?.close();
    this.socket = null;
  }

  /** Runs once every message received so far has been handled. */
  afterMessages(task: () => Promise<void>): Promise<void> {
    return this.inTurn(task);
  }

  private receive(socket: OpenSocket, message: ServerMessage): void {
    if (message.type === 'closed') this.stop();
    else this.after(patienceFor(message.type === 'coming' ? message.bytes : 0), () => this.retry());
    // Only a connection that has lasted until a pulse counts as a success.
    if (message.type === 'pulse') this.retryMs = FIRST_RETRY_MS;
    // A pulse waits its turn, so that the server also learns when it is this device that is slow.
    void this.inTurn(() => {
      if (message.type === 'pulse' && socket === this.socket) {
        this.allowance.renew();
        socket.send(JSON.stringify(message));
      }
      return this.listener.onMessage(message);
    });
  }

  private retry(): void {
    this.stop();
    // Spread out, so that a class does not return to a restarted server at one moment.
    this.after(this.retryMs * (0.5 + Math.random() / 2), () => this.connect());
    this.retryMs = Math.min(2 * this.retryMs, LAST_RETRY_MS);
    void this.inTurn(async () => this.listener.onDrop());
  }

  private after(ms: number, task: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(task, ms);
  }
}
