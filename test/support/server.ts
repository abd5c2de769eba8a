import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { type CaughtMail, startMailSink } from '../../dev/server/mailSink';
import { TEST_LOGIN } from '../../dev/server/testLogin';
import { grantToken } from '../../server/accounts/tokens';
import { addUser } from '../../server/accounts/users';
import { type Environment, readSettings } from '../../server/settings';
import { type ServerOptions, startServer } from '../../server/start';

export { TEST_LOGIN };

interface TestServerOptions extends ServerOptions {
  /** Also starts a local SMTP server, whose mail lands in `mails`. */
  mail?: boolean;
  environment?: Environment;
}

export async function eventually<Value>(find: () => Value | Promise<Value>, timeoutMs = 10_000) {
  const deadline = performance.now() + timeoutMs;
  do {
    const found = await find();
    if (found) return found;
    await sleep(5);
  } while (performance.now() < deadline);
  throw new Error(`Timed out waiting for ${find}`);
}

let accounts = 0;

/** The real server on a free loopback port, with its data in a temporary folder and an account for TEST_LOGIN. */
export async function startTestServer({ mail = false, environment, ...options }: TestServerOptions = {}) {
  const dataFolder = await mkdtemp(join(tmpdir(), 'kymo-test-'));
  const mails: CaughtMail[] = [];
  const logged: string[] = [];
  const sink = mail ? await startMailSink(caught => mails.push(caught)) : null;
  let skippedMs = 0;
  const start = (PORT: string) =>
    startServer(readSettings({ PORT, KYMO_DATA: dataFolder, ...sink?.environment, ...environment }), {
      now: () => Date.now() + skippedMs,
      log: line => logged.push(line),
      ...options,
    });

  let running = await start('0');
  let isRunning = true;
  const { address } = running;
  await addUser(running.backend, TEST_LOGIN.email, TEST_LOGIN.password);

  async function stop() {
    if (isRunning) await running.close();
    isRunning = false;
  }

  return {
    address,
    dataFolder,
    mails,
    logged,
    backend: () => running.backend,
    /** Moves the server's clock on. */
    skip: (ms: number) => void (skippedMs += ms),
    /** Goes offline, keeping its data and its port for `restart`. */
    stop,
    async restart() {
      await stop();
      running = await start(new URL(address).port);
      isRunning = true;
    },
    async newAccount() {
      const login = { email: `account${++accounts}@school.example`, password: 'a long password' };
      const userId = await addUser(running.backend, login.email, login.password);
      return { ...login, ...(await grantToken(running.backend, userId!)) };
    },
    /** `call('POST /sessions', token, body)`. A FormData or Uint8Array body goes as it is, and any other as JSON. */
    async call(route: string, token?: string, body?: unknown, headers: Record<string, string> = {}) {
      const [method, path] = route.split(' ');
      const isBytes = ArrayBuffer.isView(body);
      const isJson = body !== undefined && !isBytes && !(body instanceof FormData);
      const response = await fetch(address + path, {
        method,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(isJson && { 'content-type': 'application/json' }),
          ...(isBytes && { 'content-type': 'application/octet-stream' }),
          ...headers,
        },
        body: isJson ? JSON.stringify(body) : (body as BodyInit),
      });
      const bytes = Buffer.from(await response.arrayBuffer());
      const json =
        bytes.length > 0 && response.headers.get('content-type')?.includes('json')
          ? JSON.parse(bytes.toString())
          : undefined;
      return { status: response.status, headers: response.headers, bytes, json };
    },
    async close() {
      await Promise.all([stop(), sink?.close()]);
      await rm(dataFolder, { recursive: true, force: true });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

export function formWith(
  content: string | Uint8Array<ArrayBuffer>,
  name = 'file.bin',
  type = 'application/octet-stream',
) {
  const form = new FormData();
  form.append('file', new Blob([content], { type }), name);
  return form;
}
