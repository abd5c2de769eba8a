import { sessionChecks } from '../server/sessionChecks';
import { SMALL_ACCOUNTS, uploadChecks } from '../server/uploadChecks';
import { eventually, startTestServer, type TestServer } from '../support/server';
import { forceFrame, hostSession, joinSession, layoutMessage, sharedRun } from '../support/sessionPeer';
import { type Daemon, temporaryPostgres, temporaryRedis } from './services';

let postgres: Daemon, redis: Daemon, first: TestServer, second: TestServer;

beforeAll(async () => {
  [postgres, redis] = [await temporaryPostgres(), await temporaryRedis()];
  await Promise.all([postgres.start(), redis.start()]);
  const options = { mail: true, environment: { ...SMALL_ACCOUNTS, DATABASE_URL: postgres.url, REDIS_URL: redis.url } };
  // Together, so that both meet an empty database.
  [first, second] = await Promise.all([startTestServer(options), startTestServer(options)]);
});

afterAll(async () => {
  await Promise.all([first?.close(), second?.close()]);
  await Promise.all([postgres?.close(), redis?.close()]);
});

async function untilHealth(status: string) {
  for (const server of [first, second])
    await eventually(async () => (await server.call('GET /health')).json.status === status);
}

describe('two servers on PostgreSQL and Redis', () => {
  afterEach(() => expect([...first.logged, ...second.logged]).toEqual([]));
  sessionChecks(() => [first, second]);
  uploadChecks(() => [first, second]);

  test('a code mailed by one is taken by the other', async () => {
    const email = 'either@school.example';
    await first.call('POST /auth/sign-up', undefined, { email });
    const { code } = await eventually(() => first.mails[0]);
    const { token } = (await second.call('POST /auth/verify', undefined, { email, code, password: 'a long password' }))
      .json;
    expect((await first.call('GET /auth/account', token)).json).toMatchObject({ email, usedBytes: 0 });
  });
});

test("while Redis is down the host's own server carries on, and afterwards the other catches up", async () => {
  const { code, host } = await hostSession(first);
  const [near, far] = [await joinSession(first, code), await joinSession(second, code)];
  const run = sharedRun();
  await redis.stop();
  await untilHealth('degraded');
  host.send(layoutMessage('While apart'));
  host.send({ type: 'run-started', run });
  host.send(forceFrame(run, 0, [1]));
  await near.next('samples');
  expect(far.all('layout')).toEqual([]);

  await redis.start();
  await untilHealth('ok');
  expect((await far.next('layout')).layout.title).toBe('While apart');
  await far.next('run-started');
  host.send(forceFrame(run, 1, [2]));
  expect((await far.next('samples')).batches).toMatchObject([{ startIndex: 1, values: [2] }]);
});

test('samples keep flowing while PostgreSQL restarts', async () => {
  const { code, host } = await hostSession(first);
  const guest = await joinSession(second, code);
  await postgres.stop();
  expect((await first.call('GET /health')).status).toBe(503);
  host.send(forceFrame(sharedRun(), 0, [1]));
  await guest.next('samples');
  await postgres.start();
  await untilHealth('ok');
  host.send(layoutMessage('Back'));
  expect((await guest.next('layout')).layout.title).toBe('Back');
});

test.each([
  ['REDIS_URL', () => redis],
  ['DATABASE_URL', () => postgres],
])('a %s that does not answer stops the start, by name', async (name, service) => {
  await service().stop();
  const environment = { DATABASE_URL: postgres.url, REDIS_URL: redis.url };
  await expect(startTestServer({ environment })).rejects.toThrow(new RegExp(`^${name}: .*ECONNREFUSED`));
  await service().start();
});
