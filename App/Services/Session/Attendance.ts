import type { ServerMessage } from '../../../contracts/sessionMessages';
import { isServerFault } from '../../Models/Account';
import { Fault, phraseOf } from '../../Models/Fault';
import { changedFields } from '../../Models/Same';
import { type LiveSession, newSession, type SessionEnding } from '../../Models/Session';

import { Guest } from './Guest';
import { Host } from './Host';
import { Link } from './Link';
import type { Role, SessionEvent, SessionNeeds, Ticket, Venue } from './Session';
import { Transfers } from './Transfers';

/** How long a host waits for the server to confirm a close over the socket. One over HTTP overtakes the last frames. */
const CLOSE_MS = 3000;
/** After these, a guest's copy may be written again, by another tab or another join. */
const RESUMABLE: SessionEnding[] = ['left', 'replaced'];

/** This app's stay in one session, in either role: its connection, what the screens are told, and its end. */
export class Attendance implements Venue {
  readonly transfers: Transfers;
  readonly role: Role;
  session: LiveSession;
  isEnding = false;
  private readonly link: Link;
  private onFinished?: () => void;

  constructor(
    readonly needs: SessionNeeds,
    readonly ticket: Ticket,
    readonly tell: (event: SessionEvent) => void,
  ) {
    this.session = newSession(ticket);
    this.transfers = new Transfers(transferring => this.show({ transferring }), this.report);
    this.link = new Link(needs.ports.socket, needs.api.socketAddress(ticket.code), ticket.token, {
      onMessage: message => this.hear(message).catch(this.report),
      onDrop: () => this.dropped(),
    });
    this.role = ticket.role === 'host' ? new Host(this) : new Guest(this);
    tell({ type: 'changed', session: this.session });
    this.link.connect();
  }

  readonly send: Venue['send'] = message => {
    if (this.session.connected) this.link.send(typeof message === 'string' ? message : JSON.stringify(message));
  };

  readonly isClear = (frames = 1): boolean => this.session.connected && (this.isEnding || this.link.canTake(frames));

  readonly show = (change: Partial<LiveSession>): void => {
    const changes = changedFields<Partial<LiveSession>>(this.session, change);
    if (this.session.ending || Object.keys(changes).length === 0) return;
    this.session = { ...this.session, ...changes };
    this.tell({ type: 'changed', session: this.session });
  };

  readonly report = (error: unknown): void => this.show({ problem: phraseOf(error) });

  readonly end = async (): Promise<void> => {
    if (this.session.ending) return;
    const isHost = this.ticket.role === 'host';
    this.isEnding = true;
    this.role.flush?.();
    this.send({ type: isHost ? 'close' : 'leave' });
    let ending: SessionEnding = 'left';
    try {
      if (isHost) ending = await this.confirmClose().then(() => 'closed');
    } finally {
      this.link.stop();
      await this.link.afterMessages(() => this.finish(ending));
    }
  };

  /** Connecting again makes both roles go over everything, so it is also how a failure is tried again. */
  repair(): void {
    if (this.session.ending) return;
    if (this.session.problem) {
      this.show({ problem: null, connected: false });
      this.link.connect();
    }
    this.role.repair?.();
  }

  private async confirmClose(): Promise<void> {
    if (this.session.connected) {
      await new Promise<void>(resolve => {
        const timer = setTimeout(resolve, CLOSE_MS + this.link.backlogMs());
        this.onFinished = () => resolve(clearTimeout(timer));
      });
    }
    if (this.session.ending) return;
    const { api } = this.needs;
    if (api.token() !== this.ticket.token) throw new Fault('session.notClosed');
    await api.closeSession(this.ticket.code).catch((error: unknown) => {
      const isOver = isServerFault(error, 'sessionClosed') || isServerFault(error, 'sessionUnknown');
      if (!isOver) throw new Fault('session.notClosed');
    });
  }

  private async hear(message: ServerMessage): Promise<void> {
    if (this.session.ending) return;
    if (message.type === 'closed') {
      const { reason, incomplete } = message;
      const heardAll = reason === 'closed' && !incomplete && this.session.connected && this.session.state === 'live';
      return this.finish(reason === 'invalid' || reason === 'tooFast' ? 'refused' : reason, heardAll);
    }
    if (message.type === 'welcome')
      this.show({ invitation: { joinUrl: message.joinUrl, expiresAt: message.expiresAt } });
    if (message.type === 'live') this.show({ connected: true });
    if (message.type === 'participants') {
      const { count, state, locked, list = [] } = message;
      this.show({ participantCount: count, state, locked, participants: list });
    }
    await this.role.hear(message);
  }

  private dropped(): void {
    this.show({ connected: false });
    if (this.needs.ports.clock.date().getTime() > this.ticket.expiresAt) this.finish('expired').catch(this.report);
  }

  /** Everything is saved before the end is shown, since a file of the copy is offered then. */
  private async finish(ending: SessionEnding, heardAll = false): Promise<void> {
    if (this.session.ending) return;
    this.link.stop();
    this.transfers.stop();
    await this.role.stop().catch(this.report);
    if (!RESUMABLE.includes(ending)) await this.role.markLosses?.(heardAll).catch(this.report);
    await this.needs.ports.keychain.clear('session').catch(this.report);
    if (this.ticket.role === 'guest' && ending !== 'replaced')
      await this.needs.ports.keychain.clear('seat').catch(this.report);
    this.show({ ending, state: 'closed', connected: false });
    this.onFinished?.();
  }
}
