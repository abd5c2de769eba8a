import { cellsFrame, decodePart, encodePart, partsOf, valuesOf } from '../../contracts/sessionFrames';
import type { TestServer } from '../support/server';
import { connectPeer, forceFrame, hostSession, joinSession, layoutMessage, sharedRun } from '../support/sessionPeer';

/** Holds on one server, and with the host and the guests on different ones. */
export function sessionChecks(servers: () => [hosts: TestServer, guests: TestServer]) {
  test('a participant gets the layout without its answers, and the run in order and bit for bit', async () => {
    const { code, host } = await hostSession(servers()[0]);
    const guest = await joinSession(servers()[1], code.toLowerCase());
    const run = sharedRun();
    const values = Float32Array.of(9.81, NaN, -0, 1e-45, 3.4e38, -Infinity);
    host.send(layoutMessage());
    host.send({ type: 'run-started', run });
    host.send(forceFrame(run, 0, values));
    host.send({ type: 'run-stopped', run, series: [{ measurementId: 'force', length: 6, gaps: 1 }], stored: false });
    host.send({ type: 'close' });
    await guest.ended;
    const order = guest.received.map(({ type }) => type).filter(type => type !== 'pulse' && type !== 'participants');
    expect(order).toEqual(['welcome', 'live', 'layout', 'run-started', 'samples', 'run-stopped', 'closed']);
    expect(JSON.stringify(guest.all('layout'))).toContain('Which is larger?');
    expect(guest.texts.join()).not.toMatch(/correctIndex|response|feedback|studentNames/);
    expect([...valuesOf(guest.all('samples')[0].batches[0], Float32Array)]).toEqual([...values]);
  });

  test('a late joiner gets the latest layout and cells, and fetches earlier runs beside the socket', async () => {
    const [hosts, guests] = servers();
    const { code, host } = await hostSession(hosts);
    const [first, deleted, kept] = [sharedRun(1), sharedRun(2), sharedRun(3)];
    const values = Float32Array.from({ length: 70_000 }, (_, index) => Math.sin(index));
    const series = [{ measurementId: 'force', length: values.length, gaps: 0 }];
    const path = `/sessions/${code}/runs/${first.id}/parts`;
    for (const { part, startIndex, count } of partsOf(series)) {
      const bytes = encodePart({
        values: values.subarray(startIndex, startIndex + count),
        overloadFlags: Uint8Array.of(5),
      });
      expect((await hosts.call(`PUT ${path}/${part}`, host.token, new Uint8Array(bytes))).status).toBe(204);
    }
    host.send({ type: 'run-started', run: kept });
    for (const cell of [0.1, 0.1 + 0.2])
      host.send(cellsFrame(kept.id, [{ measurementId: 'volume', values: Float64Array.of(cell, -0) }]));
    for (const run of [first, deleted]) host.send({ type: 'run-stopped', run, series, stored: true });
    host.send({ type: 'run-deleted', runId: deleted.id });
    for (const title of ['Old', 'New']) host.send(layoutMessage(title));
    for (const locked of [true, false]) {
      host.received.length = 0;
      host.send({ type: 'lock', locked });
      await host.next('participants', message => message.locked === locked);
    }

    const guest = await joinSession(guests, code);
    expect(guest.received.filter(({ type }) => type !== 'pulse' && type !== 'participants')).toMatchObject([
      { type: 'welcome', role: 'guest' },
      { type: 'layout', layout: { title: 'New' } },
      { type: 'run-stopped', run: { id: first.id }, series, stored: true },
      { type: 'run-started', run: { id: kept.id } },
      { type: 'cells', batches: [{ values: [0.1 + 0.2, -0] }] },
      { type: 'live', runIds: [first.id, kept.id] },
    ]);
    for (const { part, startIndex, count } of partsOf(series)) {
      const content = decodePart((await guests.call(`GET ${path}/${part}`, guest.token)).bytes, count, Float32Array)!;
      expect(content.values.every((value, index) => value === values[startIndex + index])).toBe(true);
      expect(content.overloadFlags[0]).toBe(5);
    }
  });

  test('of 70 who join at once, exactly 60 get a seat', async () => {
    const { code, host } = await hostSession(servers()[0]);
    const joins = Array.from({ length: 70 }, (_, n) =>
      servers()[n % 2].call(`POST /sessions/${code}/join`, undefined, { name: `Seat ${n}` }),
    );
    const replies = await Promise.all(joins);
    expect(replies.map(reply => reply.status).sort()).toEqual([...Array(60).fill(200), ...Array(10).fill(409)]);
    expect(replies.find(reply => reply.status === 409)!.json.message).toBe('Session full.');
    await host.next('participants', ({ list }) => list?.length === 60);
    const returning = await connectPeer(servers()[1], code, replies.find(reply => reply.status === 200)!.json.token);
    expect((await returning.next('welcome')).role).toBe('guest');
  });

  test('the host sees names, locks, removes and closes, and participants see only a count', async () => {
    const [hosts, guests] = servers();
    const { code, host } = await hostSession(hosts);
    const [staying, removed] = [
      await joinSession(guests, code, 'Table 1'),
      await joinSession(guests, code, '<b>Table 2'),
    ];
    const { list } = await host.next('participants', ({ count }) => count === 2);
    expect(list!.map(({ name }) => name)).toEqual(['Table 1', '<b>Table 2']);
    expect(await staying.next('participants', ({ count }) => count === 2)).toEqual({
      type: 'participants',
      count: 2,
      state: 'live',
      locked: false,
    });

    host.send({ type: 'lock', locked: true });
    host.send({ type: 'remove', participantId: list![1].id });
    expect((await removed.next('closed')).reason).toBe('removed');
    expect((await (await connectPeer(hosts, code, removed.token)).next('closed')).reason).toBe('removed');
    const join = () => guests.call(`POST /sessions/${code}/join`, undefined, { name: 'Table 2' });
    expect((await join()).json.code).toBe('sessionLocked');

    const returned = await connectPeer(hosts, code, staying.token);
    expect((await staying.next('closed')).reason).toBe('replaced');
    expect((await guests.call(`DELETE /sessions/${code}`, host.token)).status).toBe(204);
    for (const peer of [host, returned]) expect((await peer.next('closed')).reason).toBe('closed');
    expect(await join()).toMatchObject({ status: 404, json: { code: 'sessionClosed' } });
  });

  test('signing out ends the right to publish, and deleting the account ends the session', async () => {
    const [hosts, guests] = servers();
    const { code, host, account } = await hostSession(hosts);
    const guest = await joinSession(guests, code);
    await guests.call('POST /auth/logout', account.token);
    expect((await host.next('closed')).reason).toBe('unauthorized');
    await guest.next('participants', ({ state }) => state === 'open');
    const { token } = (await hosts.call('POST /auth/login', undefined, account)).json;
    await hosts.call('DELETE /auth/account', token, account);
    expect((await guest.next('closed')).reason).toBe('closed');
  });

  test('a session outlives a restart, and the samples that the host sends again reach a later reconnect', async () => {
    const [hosts, guests] = servers();
    const { code, host } = await hostSession(hosts);
    const guest = await joinSession(guests, code);
    const run = sharedRun();
    host.send({ type: 'run-started', run });
    await guest.next('run-started');
    for (const server of new Set(servers())) await server.restart();
    expect([await host.ended, await guest.ended, guest.all('closed')]).toEqual([1012, 1012, []]);

    const hostAgain = await connectPeer(hosts, code, host.token);
    const early = await joinSession(guests, code);
    hostAgain.send(forceFrame(run, 0, [1, 2]));
    await early.next('samples');
    const guestAgain = await connectPeer(guests, code, guest.token);
    expect((await guestAgain.next('run-started')).run).toEqual(run);
    expect((await guestAgain.next('samples')).batches[0].values).toEqual([1, 2]);
    expect((await hostAgain.next('participants', ({ count }) => count === 2)).list).toHaveLength(2);
  });
}
