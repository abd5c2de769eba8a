import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { cellsFrame } from '../../contracts/sessionFrames';
import { MAX_FRAME_BYTES } from '../../contracts/sessionLimits';
import { hostMessageSchema } from '../../contracts/sessionMessages';
import { formWith, startTestServer, type TestServer } from '../support/server';
import { connectPeer, forceFrame, hostSession, joinSession, layoutMessage, sharedRun } from '../support/sessionPeer';

let server: TestServer;
beforeAll(async () => (server = await startTestServer()));
afterEach(() => expect(server.logged).toEqual([]));
afterAll(() => server.close());

const run = sharedRun();
const HOST_MESSAGES = [
  JSON.parse(forceFrame(run, 0, [1])),
  { type: 'readings', readings: [{ measurementId: 'force', value: 1, overloaded: false }] },
  layoutMessage(),
  { type: 'run-started', run },
  { type: 'run-stopped', run, series: [], stored: false },
  { type: 'run-deleted', runId: run.id },
  JSON.parse(cellsFrame(run.id, [{ measurementId: 'force', values: Float64Array.of(1) }])),
  { type: 'lock', locked: true },
  { type: 'remove', participantId: randomUUID() },
  { type: 'close' },
];

test('every route that needs a token answers only those it is for', async () => {
  const { code, account } = await hostSession(server);
  const other = await hostSession(server);
  const [guest, outsider] = [await joinSession(server, code), await joinSession(server, other.code)];
  const file = (await server.call('POST /files', account.token, formWith('a'))).json.id;
  const media = (await server.call('POST /media', account.token, formWith('a'))).json.id;
  const part = `/sessions/${code}/runs/${run.id}/parts/0`;
  for (const list of ['GET /files', 'GET /media'])
    expect((await server.call(list, other.account.token)).json).toEqual([]);

  const callers = [undefined, 'forged', outsider.token, guest.token, other.account.token, account.token];
  const routes: [string, number[], unknown?][] = [
    ['GET /auth/account', [401, 401, 401, 401, 200, 200]],
    ['GET /files', [401, 401, 401, 401, 200, 200]],
    ['POST /files', [401, 401, 401, 401, 201, 201], formWith('b')],
    [`GET /files/${file}`, [401, 401, 401, 401, 404, 200]],
    [`GET /media/${file}`, [404, 404, 404, 404, 404, 404]],
    [`PUT /files/${file}?version=1`, [401, 401, 401, 401, 404, 200], formWith('b')],
    [`PATCH /files/${file}`, [401, 401, 401, 401, 404, 200], { name: 'b' }],
    [`DELETE /files/${file}`, [401, 401, 401, 401, 404, 204]],
    ['GET /media', [401, 401, 401, 401, 200, 200]],
    ['POST /media', [401, 401, 401, 401, 201, 201], formWith('b')],
    [`POST /media?session=${code}`, [401, 401, 401, 401, 403, 201], formWith('b')],
    [`DELETE /media/${media}`, [401, 401, 401, 401, 404, 204]],
    ['POST /sessions', [401, 401, 401, 401, 201, 201]],
    [`PUT ${part}`, [401, 401, 401, 401, 403, 204], Uint8Array.of(1)],
    [`GET ${part}`, [401, 404, 404, 200, 404, 200]],
    [`GET /media/${code}_${run.id}_0`, [404, 404, 404, 404, 404, 404]],
    [`DELETE /sessions/${code}`, [401, 401, 401, 401, 403, 204]],
    ['DELETE /auth/account', [401, 401, 401, 401, 403, 403], { password: 'not the password' }],
    ['POST /auth/logout', [401, 401, 401, 401, 204, 204]],
  ];
  for (const [route, expected, body] of routes) {
    const statuses = [];
    for (const token of callers) statuses.push((await server.call(route, token, body)).status);
    expect([route, statuses]).toEqual([route, expected]);
  }
});

test("a socket opens only with this session's tokens, sent in its first message", async () => {
  const { code, account } = await hostSession(server);
  const other = await hostSession(server);
  for (const token of ['forged', other.account.token, (await joinSession(server, other.code)).token]) {
    const peer = await connectPeer(server, code, token);
    await peer.ended;
    expect(peer.received).toEqual([{ type: 'closed', reason: 'unauthorized' }]);
  }
  const silent = await connectPeer(server, `${code}?token=${account.token}`);
  silent.send({ type: 'close' });
  expect((await silent.next('closed')).reason).toBe('invalid');
  const newer = await connectPeer(server, code);
  newer.send({ type: 'hello', token: account.token, protocol: 2 });
  expect((await newer.next('closed')).reason).toBe('outdated');
});

test("a guest can send none of the host's messages, and a host cannot remove another's guest", async () => {
  expect(HOST_MESSAGES).toHaveLength(hostMessageSchema.options.length - 1);
  const { code, host } = await hostSession(server);
  const witness = await joinSession(server, code);
  const other = await hostSession(server);
  other.host.send({
    type: 'remove',
    participantId: (await host.next('participants', ({ count }) => count === 1)).list![0].id,
  });
  for (const message of HOST_MESSAGES) {
    const guest = await joinSession(server, code);
    guest.send(message);
    expect((await guest.next('closed')).reason).toBe('invalid');
  }
  host.send(forceFrame(run, 7, [7]));
  await witness.next('samples');
  const seen = witness.received.filter(({ type }) => !['welcome', 'live', 'pulse', 'participants'].includes(type));
  expect(seen).toMatchObject([{ batches: [{ startIndex: 7 }] }]);
});

test('floods, oversized frames and too much kept state end only the connection that sent them', async () => {
  const { code, host } = await hostSession(server);
  const [flooding, bulky, huge, witness] = await Promise.all([1, 2, 3, 4].map(() => joinSession(server, code)));
  for (let n = 0; n < 500; n++) flooding.send({ type: 'pulse', n });
  bulky.send({ type: 'pulse', n: 1, padding: 'x'.repeat(2000) });
  huge.send('x'.repeat(MAX_FRAME_BYTES + 1));
  expect((await flooding.next('closed')).reason).toBe('tooFast');
  expect((await bulky.next('closed')).reason).toBe('tooLarge');
  expect(await huge.ended).toBe(1009);
  const pinging = await joinSession(server, code);
  for (let n = 0; n < 100; n++) pinging.socket.ping();
  expect(await pinging.ended).toBe(1006);
  for (let n = 0; n < 202; n++) host.send(cellsFrame(randomUUID(), []));
  expect((await host.next('closed')).reason).toBe('tooLarge');
  await witness.next('participants', ({ state }) => state === 'open');
  expect(witness.all('cells')).toHaveLength(201);
});

function mutated(value: unknown, path: number[], replacement: unknown): unknown {
  if (path.length === 0 || typeof value !== 'object' || value === null) return replacement;
  const keys = Object.keys(value);
  const key = keys[path[0] % (keys.length + 1)] ?? (Array.isArray(value) ? keys.length : 'extra');
  const copy = (Array.isArray(value) ? [...value] : { ...value }) as Record<string, unknown>;
  copy[key] = mutated(copy[key], path.slice(1), replacement);
  return copy;
}

test('whatever a socket sends, the server stays sound and passes on only valid messages', async () => {
  const { code, account } = await hostSession(server);
  const witness = await joinSession(server, code);
  const { token } = await joinSession(server, code);
  const junk = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.constantFrom(-1, 2 ** 53, 1e308, '\u0000', '\ud800', '__proto__'),
  );
  const nearMiss = fc
    .tuple(fc.constantFrom(...HOST_MESSAGES.slice(0, -1)), fc.array(fc.nat(), { minLength: 1, maxLength: 7 }), junk)
    .map(([message, path, value]) => JSON.stringify(mutated(message, path, value)));
  const frames = fc.oneof(
    { arbitrary: nearMiss, weight: 6 },
    fc.string(),
    fc.json(),
    fc.uint8Array(),
    fc.constant('['.repeat(100_000)),
  );
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(account.token, account.token, token, undefined), frames, async (sender, frame) => {
      const peer = await connectPeer(server, code, sender);
      peer.socket.send(frame);
      peer.send('not JSON');
      await peer.ended;
      expect(['invalid', 'tooLarge']).toContain(peer.all('closed')[0].reason);
    }),
    { numRuns: 150 },
  );
  (await connectPeer(server, code, account.token)).send(forceFrame(run, 99_999, [5]));
  expect((await witness.next('samples', ({ batches }) => batches[0]?.startIndex === 99_999)).batches[0].values).toEqual(
    [5],
  );
});
