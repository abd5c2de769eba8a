import { SESSION_LIFE_MS } from '../../../contracts/sessionLimits';
import { Emitter } from '../../Models/Emitter';
import { newExperiment } from '../../Models/Experiment';
import { Fault } from '../../Models/Fault';
import { newId } from '../../Models/Id';
import { takingTurns } from '../../Models/Turns';

import type { Attendance } from './Attendance';
import type { Session, SessionEvent, SessionNeeds, Ticket } from './Session';

export type { Session } from './Session';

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
    await attend(ticket);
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
        const token = await api.joinSession(code, name);
        const experimentId = newId();
        await vault.create({ ...newExperiment(experimentId, title, ports.clock.date()), sourceSessionCode: code });
        await enter({ role: 'guest', code, experimentId, token });
        return experimentId;
      }),
    resume: () =>
      inTurn(async () => {
        // After a change of server, the session's token must go nowhere near the new one.
        if (current()) return current()?.ticket.address === api.address() ? undefined : current()?.end();
        const ticket = JSON.parse((await ports.keychain.read('session')) ?? 'null') as Ticket | null;
        if (ticket?.address === api.address() && ticket.expiresAt > ports.clock.date().getTime()) await attend(ticket);
        else if (ticket) await ports.keychain.clear('session');
      }),
    end: async () => current()?.end(),
    command: command => current()?.send(command),
    repair: () => current()?.repair(),
    reading: (experimentId, columnId) =>
      (latest?.ticket.experimentId === experimentId ? latest.role.reading?.(columnId) : undefined) ?? NaN,
    listen: events.listen,
  };
}
