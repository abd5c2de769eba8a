import { randomInt } from 'node:crypto';
import type { Writable } from 'node:stream';

import type { WebSocket } from 'ws';

import { MAX_LAG_MS, MAX_SESSION_STATE_BYTES, patienceFor, PULSE_MS, SILENCE_MS } from '../../contracts/sessionLimits';
import type { CloseReason, ServerMessage } from '../../contracts/sessionMessages';
import type { OccupiedSeat } from '../sessions/seats';

import { Missed } from './missed';

const AS_TEXT = { binary: false };
const MAX_UNSENT_BYTES = 4 * MAX_SESSION_STATE_BYTES;

interface Line {
  socket: WebSocket;
  wire: Writable;
  wantsSizes: boolean;
}

export function frameOf(message: ServerMessage): Buffer {
  return Buffer.from(JSON.stringify(message));
}

/** Ends a connection for a reason that reconnecting would not cure. */
export function dismiss(socket: WebSocket, reason: CloseReason, detail?: string): void {
  socket.send(frameOf({ type: 'closed', reason, detail }), AS_TEXT);
  socket.close(1000, reason);
}

/**
 * One connection in a room, and how far behind it is. The network's buffers hide a minute of samples,
 * so lag is measured by a pulse that the other end answers once it has read everything before it.
 */
export class Member {
  readonly socket: WebSocket;
  readonly seat: OccupiedSeat;
  /** Packets that arrived while a snapshot was being read for this member. Null at other times. */
  held: Buffer[] | null = null;
  /** The `participants` frame that it last got. */
  roster = '';
  readonly missed = new Missed();
  isBehind = false;
  private readonly wire: Writable;
  private readonly wantsSizes: boolean;
  private heldBytes = 0;
  /** What was sent before the unanswered pulse, and since the last one. */
  private bytesBeforePulse = 0;
  private bytesAfterPulse = 0;
  private pulse: number | null = null;
  private pulsedAt: number;
  private ending: CloseReason | null = null;

  constructor({ socket, wire, wantsSizes }: Line, seat: OccupiedSeat, now: number) {
    this.socket = socket;
    this.wire = wire;
    this.wantsSizes = wantsSizes;
    this.seat = seat;
    this.pulsedAt = now - PULSE_MS;
  }

  send(frame: Buffer | string): void {
    if (!this.hasRoom()) return;
    this.announce(frame.length);
    this.socket.send(frame, AS_TEXT);
  }

  sendReadings(packet: Buffer): void {
    if (!this.isBehind) this.relay(packet);
  }

  sendSamples(packet: Buffer, frame: Buffer): void {
    if (this.isBehind) this.missed.addSamples(frame);
    else this.relay(packet);
  }

  sendKept(packet: Buffer, frame: Buffer): void {
    if (this.isBehind) this.missed.addKept(frame);
    else this.relay(packet);
  }

  sendHeld(): void {
    const { held } = this;
    this.held = null;
    this.heldBytes = 0;
    held?.forEach(packet => this.relay(packet));
  }

  /** The session is over. A guest first gets what it missed, and its socket stays open until it has read that. */
  seeOut(reason: CloseReason, now: number): void {
    if (this.seat.role === 'host') return dismiss(this.socket, reason);
    if (this.ending) return;
    for (const frame of this.missed.frames) this.send(frame);
    this.sendHeld();
    this.sendPulse(now);
    this.send(frameOf({ type: 'closed', reason, incomplete: this.missed.needsSnapshot || undefined }));
    this.ending = reason;
    this.isBehind = true;
  }

  tick(now: number): void {
    const waited = now - this.pulsedAt;
    if (this.pulse === null) {
      if (waited >= PULSE_MS) this.sendPulse(now);
    } else if (waited > patienceFor(this.bytesBeforePulse)) {
      this.socket.terminate();
    } else if (waited > MAX_LAG_MS && !this.isBehind && !this.held && this.seat.role === 'guest') {
      this.isBehind = true;
      // Nothing follows this pulse, so its answer means that the backlog is gone.
      this.sendPulse(now);
    }
  }

  /** Takes a pulse's answer. True if the member is now owed kept frames. */
  answered(pulse: number): boolean {
    if (pulse !== this.pulse) return false;
    if (this.ending) {
      this.socket.close(1000, this.ending);
      return false;
    }
    this.pulse = null;
    this.bytesBeforePulse = 0;
    if (!this.isBehind) return false;
    this.isBehind = false;
    this.missed.trimSamples(0);
    this.send(frameOf({ type: 'skipped' }));
    return this.missed.hasKept();
  }

  /** A packet keeps its place among the frames of `send`, since ws queues nothing while compression is off. */
  private relay(packet: Buffer): void {
    if (!this.hasRoom()) return;
    if (this.held) {
      this.held.push(packet);
      this.heldBytes += packet.length;
    } else {
      this.announce(packet.length);
      this.wire.write(packet);
    }
  }

  /** An app sees nothing of a message until all of it is there, and would take a long one for silence. */
  private announce(bytes: number): void {
    this.bytesAfterPulse += bytes;
    if (this.wantsSizes && patienceFor(bytes) > SILENCE_MS) this.send(frameOf({ type: 'coming', bytes }));
  }

  /** Ends a connection with too much unsent. */
  private hasRoom(): boolean {
    if (this.socket.bufferedAmount + this.heldBytes > MAX_UNSENT_BYTES) this.socket.terminate();
    return this.socket.readyState === this.socket.OPEN && !this.ending;
  }

  private sendPulse(now: number): void {
    // Random, so that it cannot be answered unread.
    this.pulse = randomInt(2 ** 30);
    this.pulsedAt = now;
    this.bytesBeforePulse += this.bytesAfterPulse;
    this.bytesAfterPulse = 0;
    this.send(frameOf({ type: 'pulse', n: this.pulse }));
  }
}
