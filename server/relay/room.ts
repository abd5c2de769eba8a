import { setTimeout as sleep } from 'node:timers/promises';

import { MAX_LAG_MS, MAX_SESSION_STATE_BYTES, SILENCE_MS } from '../../contracts/sessionLimits';
import type { Backend } from '../backend';
import { causeOf } from '../causes';
import type { SessionRow } from '../database/tables';
import { touchSeats } from '../sessions/seats';
import { type Snapshot, snapshotOf } from '../sessions/sharedFrames';

import type { Signal } from './bus';
import { frameOf, type Member } from './member';
import { packetOf } from './packet';
import { callRoll } from './roster';

/** How often seats are renewed, and the database is read in case a signal was lost. */
const REVIEW_MS = 15_000;
/** A class that joins at once is announced in a few messages, not one for each pair of students. */
const ROLL_PAUSE_MS = 100;

/** The connections that one server holds to one session. */
export class Room {
  private readonly backend: Backend;
  private readonly session: SessionRow;
  private readonly members = new Set<Member>();
  private readonly guests = new Set<Member>();
  private readonly subscribed: Promise<void>;
  /** The last seconds of samples, so that a short drop of a connection loses none. */
  private readonly recent: { at: number; frame: Buffer }[] = [];
  private recentBytes = 0;
  /** Shared by all who connect before the next kept frame. */
  private snapshot: Promise<Snapshot> | null = null;
  private roll: 'idle' | 'calling' | 'due' = 'idle';
  private reviewedAt: number;
  private usedAt: number;

  constructor(backend: Backend, session: SessionRow) {
    this.backend = backend;
    this.session = session;
    this.reviewedAt = this.usedAt = backend.now();
    this.subscribed = backend.bus.subscribe(session.code, (signal, frame) => this.hear(signal, frame));
  }

  add(member: Member): void {
    this.members.add(member);
    if (member.seat.role === 'guest') this.guests.add(member);
    void this.catchUp(member, true);
  }

  drop(member: Member): void {
    this.members.delete(member);
    this.guests.delete(member);
  }

  /** Sends a guest the kept frames it lacks, then tells the member that what follows is live, as is what came meanwhile. */
  async catchUp(member: Member, afresh: boolean): Promise<void> {
    if (afresh) member.missed.askForSnapshot();
    if (member.isBehind) return;
    const held: Buffer[] = [];
    member.held = held;
    const recent = afresh ? this.recent.map(entry => entry.frame) : [];
    try {
      await this.subscribed;
      const snapshot = await (this.snapshot ??= snapshotOf(this.backend, this.session.code));
      if (member.held !== held) return;
      if (snapshot.isClosed) return member.seeOut('closed', this.backend.now());
      const kept = member.missed.takeKept(snapshot.frames);
      if (this.guests.has(member)) for (const frame of [...kept, ...recent]) member.send(frame);
      const keptBytes = member.seat.role === 'host' ? snapshot.keptBytes : undefined;
      member.send(frameOf({ type: 'live', runIds: snapshot.runIds, keptBytes }));
      member.sendHeld();
    } catch (error) {
      this.snapshot = null;
      this.report(error);
      member.socket.terminate();
    }
  }

  /** False once the room has stood empty for long enough to be given up. */
  tick(now: number): boolean {
    this.forgetOldSamples(now);
    if (this.members.size === 0) return now - this.usedAt < SILENCE_MS;
    this.usedAt = now;
    for (const member of this.members) {
      if (now >= this.session.expiresAt) member.seeOut('expired', now);
      member.tick(now);
    }
    if (now - this.reviewedAt >= REVIEW_MS) {
      this.reviewedAt = now;
      this.snapshot = null;
      const seats = [...this.members].map(member => member.seat);
      touchSeats(this.backend, seats).then(
        () => this.callRoll(),
        (error: unknown) => this.report(error),
      );
    }
    return true;
  }

  private hear(signal: Signal, frame: Buffer): void {
    switch (signal) {
      case 'samples': {
        const packet = packetOf(frame);
        for (const guest of this.guests) guest.sendSamples(packet, frame);
        this.remember(frame);
        break;
      }
      case 'readings': {
        const packet = packetOf(frame);
        for (const guest of this.guests) guest.sendReadings(packet);
        break;
      }
      case 'kept': {
        this.snapshot = null;
        const packet = packetOf(frame);
        for (const guest of this.guests) guest.sendKept(packet, frame);
        break;
      }
      case 'resync':
        this.snapshot = null;
        for (const guest of this.guests) void this.catchUp(guest, true);
        void this.callRoll();
        break;
      case 'seats':
        void this.callRoll();
    }
  }

  private remember(frame: Buffer): void {
    const at = this.backend.now();
    this.recent.push({ at, frame });
    this.recentBytes += frame.length;
    this.forgetOldSamples(at);
  }

  private forgetOldSamples(now: number): void {
    const { recent } = this;
    while (recent.length > 0 && (now - recent[0].at > MAX_LAG_MS || this.recentBytes > MAX_SESSION_STATE_BYTES)) {
      this.recentBytes -= recent[0].frame.length;
      recent.shift();
    }
  }

  private async callRoll(): Promise<void> {
    const wasIdle = this.roll === 'idle';
    this.roll = 'due';
    if (!wasIdle) return;
    while (this.roll === 'due' && this.members.size > 0) {
      this.roll = 'calling';
      await callRoll(this.backend, this.session.code, [...this.members]).catch((error: unknown) => this.report(error));
      await sleep(ROLL_PAUSE_MS, undefined, { ref: false });
    }
    this.roll = 'idle';
  }

  private report(error: unknown): void {
    if (this.members.size > 0) this.backend.log(`Live session: ${causeOf(error)}`);
  }
}
