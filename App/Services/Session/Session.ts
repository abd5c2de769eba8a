import type { GuestMessage, HostMessage, ServerMessage } from '../../../contracts/sessionMessages';
import type { LiveSession } from '../../Models/Session';
import type { Ports } from '../../Platform/Ports';
import type { Api } from '../Api';
import type { Bank } from '../Bank';
import type { Hub } from '../Hub';
import type { Journal } from '../Journal';
import type { Media } from '../Media/Media';
import type { Vault } from '../Vault';

import type { Transfers } from './Transfers';

export interface SessionNeeds {
  ports: Pick<Ports, 'clock' | 'documents' | 'keychain' | 'socket'>;
  api: Api;
  bank: Bank;
  hub: Hub;
  journal: Pick<Journal, 'saveText'>;
  media: Media;
  vault: Vault;
}

export type SessionEvent =
  | { type: 'changed'; session: LiveSession }
  | { type: 'seriesEdited' | 'skipped' }
  /** A guest's copy ends at that time, and nobody can say how much more the host recorded. */
  | { type: 'brokeOff'; runId: string; seconds: number };

export type HostCommand = Extract<HostMessage, { type: 'lock' | 'remove' }>;

/** The one live session that the app is in. Starting another leaves a joined one, and is refused while hosting. */
export interface Session {
  host(experimentId: string): Promise<void>;
  /** Gives the id of the copy, which has `title` until the host's arrives. */
  join(request: { code: string; name: string; title: string }): Promise<string>;
  /** Once the server is known: returns to a session there that a reload interrupted, and ends one anywhere else. */
  resume(): Promise<void>;
  /** Closes the session as its host, or leaves it as a guest. */
  end(): Promise<void>;
  command(command: HostCommand): void;
  /** Fetches the incomplete runs, and tries again whatever has failed. */
  repair(): void;
  /** The host's live value of a column of a guest's copy, or NaN. */
  reading(experimentId: string, columnId: string): number;
  listen(listener: (event: SessionEvent) => void): () => void;
}

/** All that is needed to connect again. */
export interface Ticket extends Pick<LiveSession, 'role' | 'code' | 'experimentId'> {
  address: string;
  token: string;
  expiresAt: number;
}

/** What a role is given to work with. */
export interface Venue {
  needs: SessionNeeds;
  ticket: Ticket;
  transfers: Transfers;
  readonly session: LiveSession;
  /** What is not sent now never will be. */
  readonly isEnding: boolean;
  send: (message: HostMessage | GuestMessage | string) => void;
  /** Whether there is a connection that can take one more frame, or as many as given. */
  isClear: (frames?: number) => boolean;
  show: (change: Partial<LiveSession>) => void;
  tell: (event: SessionEvent) => void;
  report: (error: unknown) => void;
  end: () => Promise<void>;
}

/** The host's or a guest's part in a session. */
export interface Role {
  /** Is given one message at a time. */
  hear(message: ServerMessage): Promise<void>;
  /** Sends what is still due, before the session is ended. */
  flush?(): void;
  repair?(): void;
  reading?(columnId: string): number;
  stop(): Promise<void>;
  /** After `stop`, when there is no coming back. `heardAll` is whether the host's last message is known to have come. */
  markLosses?(heardAll: boolean): Promise<void>;
}
