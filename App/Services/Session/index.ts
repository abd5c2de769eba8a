import { v5 } from 'uuid';

import { SESSION_LIFE_MS } from '../../../contracts/sessionLimits';
import { Emitter } from '../../Models/Emitter';
import { newExperiment } from '../../Models/Experiment';
import { Fault } from '../../Models/Fault';
import { takingTurns } from '../../Models/Turns';

import type { Attendance } from './Attendance';
import type { Session, SessionEvent, SessionNeeds, Ticket } from './Session';

export type { Session } from './Session';

/** Joining again under the same name leads to the same copy. A classmate on this device gets another. */
function copyIdOf(code: string, name: string): string {
  return v5(`kymo:join/${code}/${name.trim().toLowerCase()}`, v5.URL);
}

export function createSession(needs: SessionNeeds): Session {
  const { api, vault, ports } = needs;
  const events = new Emitter<SessionEvent>();
  const inTurn = takingTurns();
  let latest: Attendance | undefined;

  function current(): Attendance | undefined {
    return latest?.session.ending ? undefined : latest;
  }

  async function attend(ticket: Ticket): Promise<void> {
    latest = new (await import('./Attendance')).Attendance(needs, ticket, events.emit);
  }

  async function enter(seat: Omit<Ticket, 'address' | 'expiresAt'>): Promise<void> {
    const ticket = { ...seat, address: api.address() ?? '', expiresAt: ports.clock.date().getTime() + SESSION_LIFE_MS };
    await current()?.end();
    await ports.keychain.write('session', JSON.stringify(ticket));
    if (ticket.role === 'guest') await ports.keychain.write('seat', JSON.stringify(ticket));
    await attend(ticket);
  }

  /** A ticket that has expired, or is for another server, is thrown away. */
  async function storedTicket(name: 'session' | 'seat'): Promise<Ticket | null> {
    const ticket = JSON.parse((await ports.keychain.read(name)) ?? 'null') as Ticket | null;
    if (ticket?.address === api.address() && ticket.expiresAt > ports.clock.date().getTime()) return ticket;
    if (ticket) await ports.keychain.clear(name);
    return null;
  }

  function refuseWhileHosting(): void {
    if (current()?.ticket.role === 'host') throw new Fault('session.busy');
  }

  return {
    host: experimentId =>
      inTurn(async () => {
        refuseWhileHosting();
        const { code } = await api.openSession();
        await enter({ role: 'host', code, experimentId, token: api.token() ?? '' });
      }),
    join: ({ code, name, title }) =>
      inTurn(async () => {
        refuseWhileHosting();
        const joined = current()?.ticket;
        if (joined?.code === code) return joined.experimentId;
        const experimentId = copyIdOf(code, name);
        const seat = await storedTicket('seat');
        const token = seat?.experimentId === experimentId ? seat.token : await api.joinSession(code, name);
        if (!(await vault.summary(experimentId)))
          await vault.create({ ...newExperiment(experimentId, title, ports.clock.date()), sourceSessionCode: code });
        await enter({ role: 'guest', code, experimentId, token });
        return experimentId;
      }),
    resume: () =>
      inTurn(async () => {
        // After a change of server, the session's token must go nowhere near the new one.
        if (current()) return current()?.ticket.address === api.address() ? undefined : current()?.end();
        const ticket = await storedTicket('session');
        if (ticket) await attend(ticket);
      }),
    end: async () => current()?.end(),
    command: command => current()?.send(command),
    repair: () => current()?.repair(),
    reading: (experimentId, columnId) =>
      (latest?.ticket.experimentId === experimentId ? latest.role.reading?.(columnId) : undefined) ?? NaN,
    listen: events.listen,
  };
}
