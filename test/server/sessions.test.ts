import { setTimeout as sleep } from 'node:timers/promises';

import { cellsFrame } from '../../contracts/sessionFrames';
import {
  MAX_FRAME_BYTES,
  MAX_LAG_MS,
  PULSE_MS,
  SEAT_IDLE_MS,
  SESSION_LIFE_MS,
  SILENCE_MS,
} from '../../contracts/sessionLimits';
import { frameOf } from '../../server/relay/member';
import { seatsOf } from '../../server/sessions/seats';
import { eventually, startTestServer, type TestServer } from '../support/server';
import { connectPeer, forceFrame, hostSession, joinSession, layoutMessage, sharedRun } from '../support/sessionPeer';
import { sessionChecks } from './sessionChecks';

type Peer = Awaited<ReturnType<typeof connectPeer>>;

let server: TestServer;
beforeAll(async () => (server = await startTestServer()));
afterEach(() => expect(server.logged).toEqual([]));
afterAll(() => server.close());

const join = (code: string, name = 'Table 1') => server.call(`POST /sessions/${code}/join`, undefined, { name });

/** Moves the clock on, and waits until the server has acted on it and has heard `awake` answer. */
async function pass(ms: number, awake: Peer) {
  const seen = awake.all('pulse');
  server.skip(ms);
  await awake.next('pulse', pulse => !seen.includes(pulse));
  await sleep(30);
}

/** Has the server keep that many tables, each nearly as large as a frame. */
async function keepTables(count: number, host: Peer, witness: Peer) {
  for (let n = 0; n < count; n++) {
    host.send(cellsFrame(sharedRun().id, []).padEnd(0.95 * MAX_FRAME_BYTES));
    await witness.next('cells');
  }
}

sessionChecks(() => [server, server]);

test('a code has no look-alikes, is read as people type it, and expires after four hours', async () => {
  const { token } = await server.newAccount();
  const { json } = await server.call('POST /sessions', token, undefined, { 'content-type': 'application/json' });
  expect(json).toEqual({ code: expect.stringMatching(/^[^01258BILOSZa-z]{6}$/), state: 'open' });
  const guest = await joinSession(server, `${json.code.slice(0, 3).toLowerCase()}-${json.code.slice(3)}`);
  server.skip(SESSION_LIFE_MS);
  expect((await guest.next('closed')).reason).toBe('expired');
  expect(await join(json.code)).toMatchObject({ status: 404, json: { code: 'sessionUnknown' } });
});

test("one student's wrong codes do not keep the class out", async () => {
  const { code } = await hostSession(server);
  for (let n = 0; n < 100; n++) expect((await join(`ZZ%00${n}`)).status).toBe(404);
  expect((await join(code, '  ')).json.values.cause).toMatch(/^name/);
  expect((await join(code)).status).toBe(200);
});

test('an unused seat is freed, a connected one is not, and leaving frees one at once', async () => {
  const { code, host } = await hostSession(server);
  const present = await joinSession(server, code);
  const absent = await Promise.all(Array.from({ length: 59 }, () => join(code)));
  expect((await join(code)).status).toBe(409);
  for (let step = 0; step < 4; step++) await pass(SEAT_IDLE_MS / 4, present);
  const newcomers = await Promise.all(Array.from({ length: 60 }, () => join(code)));
  expect(newcomers.filter(reply => reply.status === 200)).toHaveLength(59);
  expect((await (await connectPeer(server, code, absent[0].json.token)).next('closed')).reason).toBe('full');
  present.send({ type: 'leave' });
  await present.ended;
  await (await connectPeer(server, code, absent[0].json.token)).next('welcome');
  expect(host.all('closed')).toEqual([]);
});

test('a participant more than 5 s behind skips to live and catches up on the layout, and the others miss nothing', async () => {
  const { code, host } = await hostSession(server);
  const [slow, quick] = [await joinSession(server, code), await joinSession(server, code)];
  const run = sharedRun();
  host.send(forceFrame(run, 0, [0]));
  await slow.next('samples');
  slow.socket.pause();
  await pass(PULSE_MS, quick);
  await pass(MAX_LAG_MS + 1, quick);
  host.send(forceFrame(run, 1, [1]));
  host.send(layoutMessage('Missed'));
  await quick.next('layout');

  slow.socket.resume();
  await slow.next('skipped');
  await slow.next('live');
  host.send(forceFrame(run, 2, [2]));
  for (const peer of [slow, quick]) await peer.next('samples', ({ batches }) => batches[0].startIndex === 2);
  expect(slow.all('layout')).toMatchObject([{ layout: { title: 'Missed' } }]);
  expect(slow.all('samples').map(({ batches }) => batches[0].startIndex)).toEqual([0, 2]);
  expect(quick.all('samples').map(({ batches }) => batches[0].startIndex)).toEqual([0, 1, 2]);
});

test('a guest that takes minutes over the kept messages gets each once, and then only what has changed', async () => {
  const { code, host } = await hostSession(server);
  const quick = await joinSession(server, code);
  await keepTables(2, host, quick);
  const slow = await connectPeer(server, code, (await join(code)).json.token);
  slow.socket.pause();
  await host.next('participants', ({ count }) => count === 2);
  for (const ms of [PULSE_MS, ...Array(6).fill(SILENCE_MS / 2)]) await pass(ms, quick);
  host.send(layoutMessage('Missed'));
  await quick.next('layout');

  slow.socket.resume();
  await slow.next('layout');
  await eventually(() => slow.all('live').length === 2);
  expect(slow.all('cells')).toHaveLength(2);
  expect(slow.texts.filter(text => text.includes('coming'))).toEqual([]);
});

test('a guest that asks is told the size of a large message ahead of it, kept or live', async () => {
  const { code, host } = await hostSession(server);
  await keepTables(1, host, await joinSession(server, code));
  const guest = await connectPeer(server, code);
  guest.send({ type: 'hello', token: (await join(code)).json.token, wantsSizes: true });
  await guest.next('cells');
  host.send(layoutMessage());
  await keepTables(1, host, guest);
  const table = [{ type: 'coming', bytes: expect.closeTo(0.95 * MAX_FRAME_BYTES, -2) }, { type: 'cells' }];
  expect(guest.received.filter(({ type }) => type !== 'pulse' && type !== 'participants')).toMatchObject([
    { type: 'welcome' },
    ...table,
    { type: 'live' },
    { type: 'layout' },
    ...table,
  ]);
});

test('a close waits for a guest that is still reading, and not for ever for one that is not', async () => {
  const { code, host } = await hostSession(server);
  const [slow, stalled, quick] = await Promise.all([1, 2, 3].map(() => joinSession(server, code)));
  for (const { socket } of [slow, stalled]) socket.pause();
  await keepTables(4, host, quick);
  host.send({ type: 'close' });
  await quick.ended;
  // Longer than a closed socket is given.
  await sleep(2500);
  slow.socket.resume();
  expect([await slow.ended, slow.all('cells').length, slow.received.at(-1)]).toEqual([
    1000,
    4,
    { type: 'closed', reason: 'closed' },
  ]);

  server.skip(SESSION_LIFE_MS / 8);
  await eventually(async () => (await seatsOf(server.backend(), code)).every(seat => !seat.connectionId));
  stalled.socket.terminate();
});

test.each(['catches up', 'is closed'])('a guest that misses more than the server holds for it, and %s', async end => {
  const { code, host } = await hostSession(server);
  const [slow, quick] = [await joinSession(server, code), await joinSession(server, code)];
  slow.socket.pause();
  for (const ms of [PULSE_MS, MAX_LAG_MS + 1]) await pass(ms, quick);
  host.send(layoutMessage());
  const table = cellsFrame(sharedRun().id, []).padEnd(MAX_FRAME_BYTES);
  for (let n = 0; n < 5; n++) host.send(table);
  await eventually(() => quick.all('cells').length === 5);
  if (end === 'is closed') {
    host.send({ type: 'close' });
    await quick.ended;
  }
  slow.received.length = 0;
  slow.socket.resume();
  await slow.next(end === 'is closed' ? 'closed' : 'live');
  expect(slow.received.filter(({ type }) => type !== 'pulse' && type !== 'participants')).toMatchObject(
    end === 'is closed'
      ? [{ type: 'closed', incomplete: true }]
      : ['skipped', 'layout', 'cells', 'live'].map(type => ({ type })),
  );
});

test('what the host sends while a guest is being caught up follows `live`, in order and once', async () => {
  const { code, host } = await hostSession(server);
  const witness = await joinSession(server, code);
  const [gone, kept, fresh] = [1, 2, 3].map(number => sharedRun(number));
  for (const run of [gone, kept]) host.send({ type: 'run-started', run });
  await witness.next('run-started', ({ run }) => run.id === kept.id);

  const { db, bus } = server.backend();
  const selectFrom = db.selectFrom.bind(db);
  const reading = jest.spyOn(db, 'selectFrom').mockImplementation(table => {
    if (table === 'sharedFrames') {
      bus.publish(code, 'kept', frameOf({ type: 'run-started', run: fresh }));
      bus.publish(code, 'samples', Buffer.from(forceFrame(fresh, 0, [1])));
      bus.publish(code, 'kept', frameOf({ type: 'run-deleted', runId: gone.id }));
    }
    return selectFrom(table);
  });
  const guest = await joinSession(server, code).finally(() => reading.mockRestore());
  await guest.next('run-deleted');
  expect(guest.received.filter(({ type }) => type !== 'pulse' && type !== 'participants')).toMatchObject([
    { type: 'welcome' },
    { type: 'run-started', run: gone },
    { type: 'run-started', run: kept },
    { type: 'live', runIds: [gone.id, kept.id] },
    { type: 'run-started', run: fresh },
    { type: 'samples', batches: [{ runId: fresh.id }] },
    { type: 'run-deleted', runId: gone.id },
  ]);
});

test('a table that arrives while a class is being caught up is passed on unread', async () => {
  const { code } = await hostSession(server);
  const guests = await Promise.all([1, 2, 3].map(() => joinSession(server, code)));
  const table = cellsFrame(sharedRun().id, [{ measurementId: 'length', values: Float64Array.of(1, 2) }]);
  const frame = Buffer.from(table);
  const reading = jest.spyOn(frame, 'toString');
  server.backend().bus.publish(code, 'resync');
  server.backend().bus.publish(code, 'kept', frame);
  await Promise.all(guests.map(guest => guest.next('cells')));
  expect(reading).not.toHaveBeenCalled();
});

test('a guest is dropped, to connect again, once too much has piled up behind its catching up', async () => {
  const { code } = await hostSession(server);
  const guest = await joinSession(server, code);
  const { db, bus } = server.backend();
  const frame = Buffer.from(forceFrame(sharedRun(), 0, [1]).padEnd(MAX_FRAME_BYTES));
  // SQLite has one connection, so no snapshot is read until this ends.
  await db.connection().execute(async () => {
    bus.publish(code, 'resync');
    for (let n = 0; n < 20; n++) bus.publish(code, 'samples', frame);
    await eventually(() => guest.socket.readyState === guest.socket.CLOSED);
  });
  expect(guest.all('closed')).toEqual([]);
});

test('a connection that stays silent is dropped, and its seat waits', async () => {
  const { code, host } = await hostSession(server);
  const silent = await joinSession(server, code);
  await host.next('participants', ({ count }) => count === 1);
  silent.socket.pause();
  host.received.length = 0;
  for (const ms of [PULSE_MS, MAX_LAG_MS + 1, SILENCE_MS + 1]) await pass(ms, host);
  expect(await host.next('participants')).toMatchObject({ count: 0, list: [{ connected: false }] });
});

test('the link is null on loopback, and uses the public address when there is one', async () => {
  expect((await (await hostSession(server)).host.next('welcome')).joinUrl).toBeNull();
  const published = await startTestServer({ environment: { KYMO_PUBLIC_URL: 'https://kymo.school.example/' } });
  const { code, host } = await hostSession(published);
  expect((await host.next('welcome')).joinUrl).toBe(`https://kymo.school.example/join/${code}`);
  await published.close();
});
