import type {
  CloudFile,
  CodeRequest,
  Login,
  Profile,
  ServerInfo,
  UploadedMedia,
  Verification,
} from '../../../contracts/api';
import type { OpenedSession } from '../../../contracts/session';
import type { AccessTask, User } from '../../Models/Account';
import type { WorkControl } from '../../Signal/Work';

/** A file to send: a Blob in browsers, and on phones a file:// address that the system streams from disk. */
export interface Upload {
  name: string;
  type: string;
  body: Blob | { uri: string };
}

export interface AccountCalls {
  /** Asks `address`, or the current server, what it offers. It sends no token. */
  describeServer(address?: string): Promise<ServerInfo>;
  signIn(login: Login): Promise<User>;
  /** Forgets the token even when the server cannot be reached. */
  signOut(): Promise<void>;
  requestCode(task: AccessTask, request: CodeRequest): Promise<void>;
  verify(verification: Verification): Promise<User>;
  profile(): Promise<Profile>;
  deleteAccount(password: string): Promise<void>;
}

export interface CloudSave {
  experimentId?: string;
  /** The copy to replace, at the version last seen. A newer one gives `serverErrors.newerCopy` with its `version`. */
  over?: Pick<CloudFile, 'id' | 'version'>;
}

export interface FileCalls {
  /** With `sessionCode`, the upload is deleted when that session ends. */
  uploadMedia(upload: Upload, options?: WorkControl & { sessionCode?: string }): Promise<UploadedMedia>;
  /** The account's uploads that belong to no session, newest first. */
  listMedia(): Promise<UploadedMedia[]>;
  downloadMedia(id: string, control?: WorkControl): Promise<Uint8Array>;
  deleteMedia(id: string): Promise<void>;
  listFiles(): Promise<CloudFile[]>;
  saveFile(upload: Upload, options?: WorkControl & CloudSave): Promise<CloudFile>;
  downloadFile(id: string, control?: WorkControl): Promise<Uint8Array>;
  renameFile(id: string, name: string): Promise<CloudFile>;
  deleteFile(id: string): Promise<void>;
  /** The catalogue's entries, each still to be checked. It sends no token, and gives up after 10 s. */
  listActivities(signal?: AbortSignal): Promise<unknown[]>;
  /** A picture or video of a catalogue activity. Its entry lists their items as `media`. */
  downloadActivityMedia(activityId: string, mediaId: string, control?: WorkControl): Promise<Uint8Array>;
}

export interface RunPartAddress {
  code: string;
  runId: string;
  part: number;
}

export interface SessionCalls {
  openSession(): Promise<OpenedSession>;
  closeSession(code: string): Promise<void>;
  /** Gives the guest's token. */
  joinSession(code: string, name: string): Promise<string>;
  uploadRunPart(address: RunPartAddress, bytes: ArrayBuffer, control?: WorkControl): Promise<void>;
  downloadRunPart(address: RunPartAddress, guestToken: string, control?: WorkControl): Promise<Uint8Array>;
  socketAddress(code: string): string;
}

export interface Identity {
  /** The server in use, or null while an installed app has none. */
  address(): string | null;
  /** Changes server, with null for the default one. Gives the user signed in there, and forgets any other token. */
  pointAt(address: string | null): Promise<User | null>;
  token(): string | null;
  /** Calls back when the server refuses the token, which is forgotten by then. Gives the way to stop. */
  onSignedOut(listener: () => void): () => void;
}

/** The one HTTP client. Every failure is a Fault under `serverErrors`, or `common.cancelled`. */
export type Api = Identity & AccountCalls & FileCalls & SessionCalls;
