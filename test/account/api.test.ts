import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import { WebSocket } from 'ws';

import english from '../../App/Localization/en.json';
import { isUnencrypted, serverAddressOf } from '../../App/Models/Account';
import { createApi } from '../../App/Services/Api';
import { ERROR_STATUS } from '../../contracts/apiErrors';
import { startEchoServer } from '../../dev/server/echoServer';
import { FIXED_GRANT, startFixedLogin } from '../../dev/server/fixedLogin';
import { fakeKeychain } from '../fakes/keychain';
import { fakeOrigin } from '../fakes/origin';
import { startTestServer, TEST_LOGIN, type TestServer } from '../support/server';
import { forceFrame, sharedRun } from '../support/sessionPeer';

let server: TestServer;
const closers: (() => unknown)[] = [];
beforeAll(async () => (server = await startTestServer()));
afterAll(() => Promise.all([server.close(), ...closers.map(close => close())]));

const apiAt = (address: string | null, keychain = fakeKeychain()) =>
  createApi({ ports: { keychain, origin: fakeOrigin(address) } });
const uploadOf = (text: string) => ({ name: 'Kühlung "2" 冷却.kymo', type: 'application/zip', body: new Blob([text]) });

async function otherProgram(listener?: RequestListener) {
  const http = createServer(listener).listen(0, '127.0.0.1');
  await once(http, 'listening');
  closers.push(() => http.close().closeAllConnections());
  return { http, address: `http://127.0.0.1:${(http.address() as AddressInfo).port}` };
}

test('a sign-in outlives a relaunch, and is forgotten when the server changes', async () => {
  const standIn = await startFixedLogin();
  closers.push(standIn.close);
  const keychain = fakeKeychain();
  await apiAt(standIn.address, keychain).signIn(TEST_LOGIN);
  const relaunched = apiAt(standIn.address, keychain);
  expect(await relaunched.pointAt(null)).toEqual({ id: FIXED_GRANT.userId, email: TEST_LOGIN.email });
  expect(relaunched.token()).toBe(FIXED_GRANT.token);
  expect(await relaunched.pointAt(server.address)).toBeNull();
  expect([relaunched.token(), await keychain.read('account')]).toEqual([null, null]);
});

test("another device's wrong passwords keep out nobody who has signed in on this one", async () => {
  const teachers = [await server.newAccount(), await server.newAccount()];
  const keychain = fakeKeychain();
  const [whiteboard, student] = [apiAt(server.address, keychain), apiAt(server.address)];
  for (const teacher of teachers) {
    await whiteboard.signIn(teacher);
    await whiteboard.signOut();
    for (let n = 0; n < 10; n++)
      await expect(student.signIn({ ...teacher, password: 'a guess' })).rejects.toThrow('serverErrors.wrongLogin');
    await expect(student.signIn(teacher)).rejects.toThrow('serverErrors.tooFast');
  }
  for (const teacher of teachers)
    expect((await apiAt(server.address, keychain).signIn(teacher)).id).toBe(teacher.userId);
});

test("a device's marks go to no other server", async () => {
  const keychain = fakeKeychain();
  await apiAt(server.address, keychain).signIn(TEST_LOGIN);
  let sent: unknown;
  const other = await otherProgram(async (request, reply) => {
    sent = await json(request);
    reply.end(JSON.stringify(FIXED_GRANT));
  });
  await apiAt(other.address, keychain).signIn(TEST_LOGIN);
  expect(sent).toEqual({ ...TEST_LOGIN, marks: [] });
});

test('a refused token is cleared and announced once, and a wrong password is neither', async () => {
  const api = apiAt(server.address);
  const signedOut = jest.fn();
  api.onSignedOut(signedOut);
  await expect(api.signIn({ ...TEST_LOGIN, password: 'wrong' })).rejects.toThrow('serverErrors.wrongLogin');
  await api.signIn(TEST_LOGIN);
  await expect(api.deleteAccount('wrong')).rejects.toThrow('serverErrors.wrongPassword');
  expect(signedOut).not.toHaveBeenCalled();
  await server.call('POST /auth/logout', api.token()!);
  await Promise.all(
    [api.listFiles(), api.downloadFile('a')].map(call => expect(call).rejects.toThrow('serverErrors.signedOut')),
  );
  expect([api.token(), signedOut.mock.calls.length]).toEqual([null, 1]);
});

test('cloud files keep their names and bytes, and a stale save reports the newer version', async () => {
  const api = apiAt(server.address);
  await api.signIn(TEST_LOGIN);
  const first = await api.saveFile(uploadOf('one'));
  expect(first.name).toBe(uploadOf('').name);
  await api.saveFile(uploadOf('two'), { over: first });
  await expect(api.saveFile(uploadOf('three'), { over: first })).rejects.toMatchObject({
    phrase: { key: 'serverErrors.newerCopy', values: { version: 2 } },
  });
  expect(Buffer.from(await api.downloadFile(first.id)).toString()).toBe('two');
  expect((await api.renameFile(first.id, 'Cooling')).name).toBe('Cooling');
  await api.deleteFile(first.id);
  expect(await api.listFiles()).toEqual([]);
});

test("a guest with no account fetches the host's media and runs", async () => {
  const [host, guest] = [apiAt(server.address), apiAt(server.address)];
  await host.signIn(TEST_LOGIN);
  const { code } = await host.openSession();
  const part = { code, runId: sharedRun().id, part: 0 };
  const media = await host.uploadMedia(uploadOf('picture'), { sessionCode: code });
  await host.uploadRunPart(part, Uint8Array.of(1, 2, 255).buffer);
  const token = await guest.joinSession(code, 'Table 1');
  expect([...(await guest.downloadRunPart(part, token))]).toEqual([1, 2, 255]);
  expect(await guest.downloadMedia(media.id)).toHaveLength(7);
  await host.closeSession(code);
  await expect(guest.downloadRunPart(part, token)).rejects.toThrow('serverErrors.sessionClosed');
});

test('the echo stand-in returns a frame to every socket of a session', async () => {
  const echo = await startEchoServer();
  closers.push(echo.close);
  const sockets = [1, 2].map(() => new WebSocket(apiAt(echo.address).socketAddress('ACD347')));
  await Promise.all(sockets.map(socket => once(socket, 'open')));
  const frame = forceFrame(sharedRun(), 0, [1.5]);
  sockets[0].send(frame);
  expect(await Promise.all(sockets.map(async socket => String((await once(socket, 'message'))[0])))).toEqual([
    frame,
    frame,
  ]);
});

test('each way of not reaching Kymo has its own message', async () => {
  const answering = async (listener: RequestListener) => apiAt((await otherProgram(listener)).address).listActivities();
  await expect(apiAt(null).listActivities()).rejects.toThrow('serverErrors.noServer');
  await expect(answering((_, reply) => reply.end('<html>Wi-Fi login'))).rejects.toThrow('serverErrors.notKymo');
  await expect(answering((_, reply) => reply.writeHead(502).end('Bad gateway'))).rejects.toThrow(
    'serverErrors.unavailable',
  );
  await expect(answering(request => request.destroy())).rejects.toThrow('serverErrors.unreachable');
  await expect(apiAt(server.address).listActivities(AbortSignal.abort())).rejects.toThrow('common.cancelled');
});

test('the catalogue gives up after 10 s', async () => {
  const { http, address } = await otherProgram();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  try {
    const failed = jest.fn();
    const asked = apiAt(address).listActivities().catch(failed);
    await once(http, 'request');
    await jest.advanceTimersByTimeAsync(9999);
    expect(failed).not.toHaveBeenCalled();
    await Promise.all([jest.advanceTimersByTimeAsync(1), asked]);
    expect(failed.mock.calls[0][0].message).toBe('serverErrors.timedOut');
  } finally {
    jest.useRealTimers();
  }
});

test('every refusal of the server has a sentence', () => {
  expect(Object.keys(english.serverErrors)).toEqual(expect.arrayContaining(Object.keys(ERROR_STATUS)));
});

test.each([
  [' Kymo.School.example/ ', 'https://kymo.school.example'],
  ['https://kymo.school.example:443/join/ACD347?x=1', 'https://kymo.school.example'],
  ['http://192.168.1.20:5966/join/ACD347', 'http://192.168.1.20:5966'],
  ['192.168.1.20:5966', 'http://192.168.1.20:5966'],
  ['lab-pc.local:5966', 'http://lab-pc.local:5966'],
  ['10.school.example', 'https://10.school.example'],
  ['https://school.example@other.example', null],
  ['ftp://school.example', null],
  ['school.example:99999', null],
  ['two words', null],
  ['', null],
])('the address %j is read as %j', (typed, address) => expect(serverAddressOf(typed)).toBe(address));

test('only plain HTTP to another computer counts as unencrypted', () => {
  const addresses = ['http://localhost:5966', 'http://127.0.0.1', 'https://a.example', 'http://localhost.example'];
  expect(addresses.map(isUnencrypted)).toEqual([false, false, false, true]);
});
