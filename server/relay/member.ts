import { randomInt } from 'node:crypto';
import type { Writable } from 'node:stream';

import type { WebSocket } from 'ws';

import { MAX_LAG_MS, MAX_SESSION_STATE_BYTES, PULSE_MS, SILENCE_MS } from '../../contracts/sessionLimits';
import type { CloseReason, ServerMessage } from '../../contracts/sessionMessages';
import type { OccupiedSeat } from '../sessions/seats';

const AS_TEXT = { binary: false };
const MAX_UNSENT_BYTES = 4 * MAX_SESSION_STATE_BYTES;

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
  private readonly wire: Writable;
  private heldBytes = 0;
  private isBehind = false;
  private missedKeptFrame = false;
  private pulse: number | null = null;
  private pulsedAt: number;

  constructor(socket: WebSocket, wire: Writable, seat: OccupiedSeat, now: number) {
    this.socket = socket;
    this.wire = wire;
    this.seat = seat;
    this.pulsedAt = now - PULSE_MS;
  }

  send(frame: Buffer | string): void {
    if (this.hasRoom()) this.socket.send(frame, AS_TEXT);
  }

  sendPassing(packet: Buffer): void {
    if (!this.isBehind) this.relay(packet);
  }

  sendKept(packet: Buffer): void {
    if (!this.defers()) this.relay(packet);
  }

  sendHeld(): void {
    const { held } = this;
    this.held = null;
    this.heldBytes = 0;
    held?.forEach(packet => this.relay(packet));
  }

  /** True if it is behind, in which case it is owed a snapshot once it has caught up. */
  defers(): boolean {
    this.missedKeptFrame ||= this.isBehind;
    return this.isBehind;
  }

  tick(now: number): void {
    const waited = now - this.pulsedAt;
    if (this.pulse === null) {
      if (waited >= PULSE_MS) this.sendPulse(now);
    } else if (waited > SILENCE_MS) {
      this.socket.terminate();
    } else if (waited > MAX_LAG_MS && !this.isBehind && !this.held && this.seat.role === 'guest') {
      this.isBehind = true;
      // Nothing follows this pulse, so its answer means that the backlog is gone.
      this.sendPulse(now);
    }
  }

  /** Takes a pulse's answer. True if the member is now owed a snapshot. */
  answered(pulse: number): boolean {
    if (pulse !== this.pulse) return false;
    this.pulse = null;
    if (this.isBehind) this.send(frameOf({ type: 'skipped' }));
    const isOwed = this.missedKeptFrame;
    this.isBehind = this.missedKeptFrame = false;
    return isOwed;
  }

  /** A packet keeps its place among the frames of `send`, since ws queues nothing while compression is off. */
  private relay(packet: Buffer): void {
    if (!this.hasRoom()) return;
    if (!this.held) return void this.wire.write(packet);
    this.held.push(packet);
    this.heldBytes += packet.length;
  }

  /** Ends a connection with too much unsent. */
  private hasRoom(): boolean {
    if (this.socket.bufferedAmount + this.heldBytes > MAX_UNSENT_BYTES) this.socket.terminate();
    return this.socket.readyState === this.socket.OPEN;
  }

  private sendPulse(now: number): void {
    // Random, so that it cannot be answered unread.
    this.pulse = randomInt(2 ** 30);
    this.pulsedAt = now;
    this.send(frameOf({ type: 'pulse', n: this.pulse }));
  }
}
