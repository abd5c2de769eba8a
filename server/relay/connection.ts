import type { Writable } from 'node:stream';

import type { WebSocket } from 'ws';
import { ZodError } from 'zod';

import type { ErrorCode } from '../../contracts/apiErrors';
import {
  GREETING_MS,
  MAX_GUEST_FRAME_BYTES,
  MAX_HOST_BYTES,
  MAX_HOST_FRAMES,
  RATE_WINDOW_MS,
  SESSION_PROTOCOL,
} from '../../contracts/sessionLimits';
import { type CloseReason, guestMessageSchema, helloSchema, hostMessageSchema } from '../../contracts/sessionMessages';
import type { Backend } from '../backend';
import { causeOf } from '../causes';
import { Refusal } from '../http/refusal';
import { type OccupiedSeat, occupySeat, seatOf, vacateSeat } from '../sessions/seats';

import { carryOut, type Place } from './commands';
import { dismiss, frameOf, Member } from './member';
import type { Rooms } from './rooms';

/** What each role may send, and how much of it in one window. */
const RIGHTS = {
  host: { schema: hostMessageSchema, frames: MAX_HOST_FRAMES, bytes: MAX_HOST_BYTES },
  guest: { schema: guestMessageSchema, frames: 50, bytes: 50 * MAX_GUEST_FRAME_BYTES },
};

const REASONS: Partial<Record<ErrorCode, CloseReason>> = {
  sessionUnknown: 'expired',
  sessionClosed: 'closed',
  sessionFull: 'full',
  tooLarge: 'tooLarge',
  tooFast: 'tooFast',
};

export interface Door {
  backend: Backend;
  rooms: Rooms;
  code: string;
  /** The connection that the WebSocket runs on. */
  wire: Writable;
  shareableAddress: () => string | null;
  /** Refuses a seat that connects too often. */
  countEntry: (seatId: string) => Promise<void>;
}

/** Reads one socket: its hello, and then its messages, strictly in order. */
export class Connection {
  /** Settles once the socket has closed and its seat is vacated. */
  readonly ended: Promise<void>;
  private readonly socket: WebSocket;
  private readonly door: Door;
  private readonly helloTimer: NodeJS.Timeout;
  private seat: OccupiedSeat | null = null;
  private place: Place | null = null;
  private isRefused = false;
  private queue = Promise.resolve();
  private window = { start: 0, frames: 0, bytes: 0 };
  private queuedBytes = 0;

  constructor(socket: WebSocket, door: Door) {
    this.socket = socket;
    this.door = door;
    this.helloTimer = setTimeout(() => socket.terminate(), GREETING_MS);
    socket.on('message', (frame: Buffer, isBinary) => this.enqueue(frame, isBinary));
    // Each ping queues a pong, which would pile up for a client that does not read.
    socket.on('ping', frame => this.isTooFast(frame) && socket.terminate());
    this.ended = new Promise<void>(resolve => socket.once('close', () => resolve())).then(() => this.end());
  }

  private enqueue(frame: Buffer, isBinary: boolean): void {
    if (this.isRefused) return;
    if (isBinary) return this.refuse('invalid', 'Messages must be text');
    // While a message waits for the database, the rest wait in the network and not in memory.
    if (this.queuedBytes > 0) this.socket.pause();
    this.queuedBytes += frame.length + 1;
    this.queue = this.queue.then(async () => {
      try {
        if (!this.isRefused) await this.read(frame);
      } catch (error) {
        this.fail(error);
      }
      this.queuedBytes -= frame.length + 1;
      if (this.queuedBytes === 0 && this.socket.isPaused) this.socket.resume();
    });
  }

  private async read(frame: Buffer): Promise<void> {
    const role = this.seat?.role ?? 'guest';
    if (role === 'guest' && frame.length > MAX_GUEST_FRAME_BYTES) return this.refuse('tooLarge');
    if (this.isTooFast(frame)) return this.refuse('tooFast');
    const json: unknown = JSON.parse(frame.toString());
    return this.place
      ? carryOut(this.door.backend, this.place, RIGHTS[role].schema.parse(json), frame)
      : this.admit(json);
  }

  private isTooFast(frame: Buffer): boolean {
    const now = this.door.backend.now();
    if (now - this.window.start >= RATE_WINDOW_MS) this.window = { start: now, frames: 0, bytes: 0 };
    this.window.frames += 1;
    this.window.bytes += frame.length;
    const { frames, bytes } = RIGHTS[this.seat?.role ?? 'guest'];
    return this.window.frames > frames || this.window.bytes > bytes;
  }

  private async admit(json: unknown): Promise<void> {
    const { backend, rooms, code, wire, shareableAddress, countEntry } = this.door;
    const { token, protocol, wantsSizes } = helloSchema.parse(json);
    if (protocol !== SESSION_PROTOCOL) return this.refuse('outdated');
    const found = await seatOf(backend, code, token);
    // One answer for a wrong token and a wrong code, so that sockets cannot be used to search for codes.
    if (!found) return this.refuse('unauthorized');
    if (found.removed) return this.refuse('removed');
    await countEntry(found.id);
    const { session, seat } = await occupySeat(backend, found);
    clearTimeout(this.helloTimer);
    this.seat = seat;

    const member = new Member({ socket: this.socket, wire, wantsSizes }, seat, backend.now());
    const address = shareableAddress();
    const joinUrl = address && `${address}/join/${session.code}`;
    member.send(
      frameOf({ type: 'welcome', role: seat.role, expiresAt: new Date(session.expiresAt).toISOString(), joinUrl }),
    );
    this.place = { room: rooms.of(session), member };
    this.place.room.add(member);
    backend.bus.publish(session.code, 'seats');
  }

  private refuse(reason: CloseReason, detail?: string): void {
    this.isRefused = true;
    dismiss(this.socket, reason, detail);
  }

  private fail(error: unknown): void {
    if (error instanceof ZodError || error instanceof SyntaxError) return this.refuse('invalid', causeOf(error));
    const reason = error instanceof Refusal && REASONS[error.code];
    if (reason) return this.refuse(reason);
    // The fault is the server's, so the other end is left to reconnect and send again.
    this.door.backend.log(`Live session: ${causeOf(error)}`);
    this.isRefused = true;
    this.socket.close(1011);
  }

  private async end(): Promise<void> {
    clearTimeout(this.helloTimer);
    await this.queue;
    this.place?.room.drop(this.place.member);
    if (this.seat) await vacateSeat(this.door.backend, this.seat).catch((error: unknown) => this.fail(error));
  }
}
