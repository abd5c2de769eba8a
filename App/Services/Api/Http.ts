import axios, { type AxiosProgressEvent, type AxiosResponse } from 'axios';
import { strFromU8 } from 'fflate';
import type { ZodType } from 'zod';

import {
  catalogueSchema,
  cloudFileSchema,
  errorSchema,
  grantSchema,
  profileSchema,
  serverInfoSchema,
  uploadedMediaSchema,
} from '../../../contracts/api';
import { openedSessionSchema, seatSchema } from '../../../contracts/session';
import { isServerFault, serverFault } from '../../Models/Account';
import { Fault } from '../../Models/Fault';
import type { WorkControl } from '../../Signal/Work';

import type { Credentials } from './Credentials';

const REPLY_TIMEOUT_MS = 10_000;
/** A file may take any time, as long as it keeps moving. */
const STALL_TIMEOUT_MS = 60_000;

const schemas = {
  catalogueSchema,
  cloudFileSchema,
  grantSchema,
  profileSchema,
  serverInfoSchema,
  uploadedMediaSchema,
  openedSessionSchema,
  seatSchema,
};

export interface Call<Reply> extends WorkControl {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  address?: string;
  query?: Record<string, string | number | undefined>;
  body?: unknown;
  /** A token other than the account's, or null to send none. */
  token?: string | null;
  /** Picks the reply's schema, so that callers need not load the schemas at launch. */
  reply?: (all: typeof schemas) => ZodType<Reply>;
}

function refusalOf({ status, data }: AxiosResponse<unknown>): Fault {
  try {
    const text = typeof data === 'string' ? data : strFromU8(new Uint8Array(data as ArrayBuffer));
    const { code, values } = errorSchema.parse(JSON.parse(text));
    return serverFault(code, values);
  } catch {
    // The reply came from a proxy, or from some other program at that address.
    if (status === 401) return serverFault('signedOut');
    return serverFault(status >= 500 ? 'unavailable' : 'notKymo');
  }
}

async function exchange(call: Call<unknown>, responseType: 'text' | 'arraybuffer'): Promise<AxiosResponse<unknown>> {
  const sendsBytes = call.body instanceof ArrayBuffer;
  const sendsFile = sendsBytes || call.body instanceof FormData;
  const getsFile = responseType === 'arraybuffer';
  const stopper = new AbortController();
  const stop = (): void => stopper.abort();
  let deadline = setTimeout(stop, sendsFile || getsFile ? STALL_TIMEOUT_MS : REPLY_TIMEOUT_MS);
  let isOver = false;
  const moved = ({ progress }: AxiosProgressEvent): void => {
    if (isOver) return;
    clearTimeout(deadline);
    deadline = setTimeout(stop, STALL_TIMEOUT_MS);
    if (progress !== undefined) call.onProgress?.(progress);
  };
  if (call.signal?.aborted) stop();
  call.signal?.addEventListener('abort', stop);
  try {
    return await axios.request({
      baseURL: call.address,
      url: call.path,
      method: call.method,
      params: call.query,
      data: call.body,
      headers: {
        ...(call.token ? { Authorization: `Bearer ${call.token}` } : {}),
        ...(sendsBytes ? { 'Content-Type': 'application/octet-stream' } : {}),
      },
      responseType,
      validateStatus: null,
      signal: stopper.signal,
      onUploadProgress: sendsFile ? moved : undefined,
      onDownloadProgress: getsFile ? moved : undefined,
    });
  } catch {
    if (call.signal?.aborted) throw new Fault('common.cancelled');
    throw serverFault(stopper.signal.aborted ? 'timedOut' : 'unreachable');
  } finally {
    isOver = true;
    clearTimeout(deadline);
    call.signal?.removeEventListener('abort', stop);
  }
}

async function send(credentials: Credentials, call: Call<unknown>, type: 'text' | 'arraybuffer'): Promise<unknown> {
  const { address = credentials.requireAddress(), token = credentials.token() } = call;
  const response = await exchange({ ...call, address, token }, type);
  if (response.status < 300) return response.data;
  const refusal = refusalOf(response);
  if (call.token === undefined && isServerFault(refusal, 'signedOut')) await credentials.refused(token);
  throw refusal;
}

export async function ask<Reply = void>(credentials: Credentials, call: Call<Reply>): Promise<Reply> {
  const text = await send(credentials, call, 'text');
  try {
    return call.reply?.(schemas).parse(JSON.parse(String(text))) as Reply;
  } catch {
    throw serverFault('notKymo');
  }
}

export async function download(credentials: Credentials, call: Omit<Call<never>, 'method'>): Promise<Uint8Array> {
  return new Uint8Array((await send(credentials, { ...call, method: 'GET' }, 'arraybuffer')) as ArrayBuffer);
}
