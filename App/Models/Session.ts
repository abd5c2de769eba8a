import { CODE_LENGTH, tidyCode } from '../../contracts/sessionLimits';
import type { CloseReason } from '../../contracts/sessionMessages';

import type { Phrase } from './Fault';

export interface Participant {
  id: string;
  name: string;
  connected: boolean;
}

export type SessionEnding = Exclude<CloseReason, 'invalid' | 'tooFast'> | 'refused' | 'left';

/** The live session that this app hosts or has joined. */
export interface LiveSession {
  role: 'host' | 'guest';
  code: string;
  /** The host's experiment, or a guest's copy of it. */
  experimentId: string;
  connected: boolean;
  /** `live` while the host is connected. */
  state: 'open' | 'live' | 'closed';
  ending: SessionEnding | null;
  /** Null until the server has answered. Its link is null if no other device can reach the server. */
  invitation: { joinUrl: string | null; expiresAt: string } | null;
  locked: boolean;
  participantCount: number;
  /** Known to the host only. */
  participants: Participant[];
  /** Whole runs or media are on their way. */
  transferring: boolean;
  /** A guest's stopped runs that lack samples which the server has, and after the end all that lack any. */
  incompleteRunIds: string[];
  /** The columns whose sensor is overloaded at the host. */
  overloadedIds: string[];
  problem: Phrase | null;
}

export function newSession({
  role,
  code,
  experimentId,
}: Pick<LiveSession, 'role' | 'code' | 'experimentId'>): LiveSession {
  return {
    role,
    code,
    experimentId,
    connected: false,
    state: 'live',
    ending: null,
    invitation: null,
    locked: false,
    participantCount: 0,
    participants: [],
    transferring: false,
    incompleteRunIds: [],
    overloadedIds: [],
    problem: null,
  };
}

/** The code in what was typed, pasted or scanned, which may be a whole join link. Null if there is none. */
export function joinCodeOf(text: string): string | null {
  // Keyboards for East Asian scripts type Latin letters at full width.
  const code = tidyCode((/\/join\/([^/?#]+)/i.exec(text)?.[1] ?? text).normalize('NFKC'));
  return code.length === CODE_LENGTH && /^[A-Z\d]+$/.test(code) ? code : null;
}
