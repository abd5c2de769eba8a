import type { GuestMessage, HostMessage } from '../../contracts/sessionMessages';
import type { Backend } from '../backend';
import { closeSession, lockSession } from '../sessions/records';
import { removeGuest } from '../sessions/seats';
import { forgetRun, keepFrame } from '../sessions/sharedFrames';

import { frameOf, type Member } from './member';
import type { Room } from './room';

export interface Place {
  room: Room;
  member: Member;
}

/** Carries out a message that passed the schema of its sender's role. `frame` is the message as it arrived. */
export async function carryOut(
  backend: Backend,
  { room, member }: Place,
  message: HostMessage | GuestMessage,
  frame: Buffer,
): Promise<void> {
  const { bus } = backend;
  const { code, id } = member.seat;
  switch (message.type) {
    case 'samples':
    case 'readings':
      return bus.publish(code, message.type, frame);
    case 'pulse':
      return member.answered(message.n) ? room.catchUp(member, false) : undefined;
    case 'layout':
    case 'run-started':
    case 'run-stopped':
    case 'cells': {
      // Cells go on as they came, to keep every bit. The others go as parsed, without answers or unknown fields.
      const kept = message.type === 'cells' ? frame : frameOf(message);
      await keepFrame(backend, code, message, kept);
      return bus.publish(code, 'kept', kept);
    }
    case 'run-deleted':
      await forgetRun(backend, code, message.runId);
      return bus.publish(code, 'kept', frameOf(message));
    case 'lock':
      return lockSession(backend, code, message.locked);
    case 'remove':
      return removeGuest(backend, code, message.participantId);
    case 'close':
      return closeSession(backend, code);
    case 'leave':
      await removeGuest(backend, code, id);
      return member.socket.close(1000);
  }
}
