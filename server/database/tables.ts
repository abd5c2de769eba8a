import type { Kysely } from 'kysely';

// Times are Unix milliseconds, and flags are 0 or 1, which SQLite and PostgreSQL both return as numbers.

export interface UserRow {
  id: string;
  email: string;
  passwordHash: string;
  createdAt: number;
}

export interface SessionRow {
  code: string;
  hostId: string;
  expiresAt: number;
  closed: number;
  locked: number;
}

export type Role = 'host' | 'guest';

export interface SeatRow {
  id: string;
  code: string;
  role: Role;
  name: string;
  /** A guest's own token, or the account token that the host last connected with. */
  tokenHash: string;
  /** Names the one socket that may use the seat. */
  connectionId: string | null;
  seenAt: number;
  removed: number;
  joinedAt: number;
}

export interface UploadRow {
  id: string;
  ownerId: string;
  kind: 'media' | 'file' | 'part';
  sessionCode: string | null;
  name: string;
  type: string;
  size: number;
  version: number;
  /** A cloud file's experiment, or a part's run. */
  sourceId: string | null;
  blobId: string;
  updatedAt: number;
}

export interface Tables {
  users: UserRow;
  tokens: { hash: string; userId: string; expiresAt: number };
  mailCodes: { email: string; hash: string; tries: number; expiresAt: number };
  sessions: SessionRow;
  seats: SeatRow;
  sharedFrames: { code: string; slot: string; runId: string | null; rank: number; size: number; body: string };
  blobs: { id: string; keepUntil: number };
  blobChunks: { blobId: string; start: number; bytes: Buffer };
  uploads: UploadRow;
  activities: { id: string; digest: string; body: string };
  activityMedia: { activityId: string; mediaId: string; size: number; blobId: string };
}

export type Database = Kysely<Tables>;
