import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { MAIL_CODE_MINUTES, MAIL_CODE_TRIES } from '../../contracts/apiLimits';
import { eventually, startTestServer, type TestServer } from '../support/server';

let server: TestServer;
beforeAll(
  async () => (server = await startTestServer({ mail: true, environment: { KYMO_SIGN_UP_DOMAINS: 'School.example' } })),
);
afterAll(() => server.close());

const post = (path: string, body: unknown) => server.call(`POST /auth/${path}`, undefined, body);
const password = 'a fresh password';

async function mailFor(task: string, email: string, language = 'en') {
  const before = server.mails.length;
  expect((await post(task, { email, language })).status).toBe(202);
  return eventually(() => server.mails.slice(before).find(mail => mail.to === email));
}

async function guess(count: number, login: object) {
  const statuses = [];
  for (let n = 0; n < count; n++) statuses.push((await post('login', { ...login, password: 'a guess' })).status);
  return statuses;
}

test('a login gives a token that works until sign-out, however the address is typed', async () => {
  const account = await server.newAccount();
  const { json } = await post('login', { email: ` ${account.email.toUpperCase()} `, password: account.password });
  expect(json).toEqual({ token: expect.any(String), userId: account.userId, mark: expect.any(String) });
  expect((await server.call('GET /auth/account', json.token)).json.email).toBe(account.email);
  expect((await server.call('POST /auth/logout', json.token)).status).toBe(204);
  expect((await server.call('GET /auth/account', json.token)).status).toBe(401);
  expect((await server.call('GET /auth/account', account.token)).status).toBe(200);
});

test('sign-up mails a code that works once, and no secret is stored or logged', async () => {
  const email = 'new@school.example';
  const { code, source } = await mailFor('sign-up', email, 'xx-unknown');
  expect(source).toContain('Subject: Your code for a new Kymo account');
  expect((await post('login', { email, password })).status).toBe(401);
  const { json } = await post('verify', { email, code: ` ${code!.slice(0, 4)} ${code!.slice(4)}`, password });
  expect((await post('login', { email, password })).json.userId).toBe(json.userId);
  expect((await post('verify', { email, code, password })).json.code).toBe('wrongCode');

  const files = readdirSync(server.dataFolder).map(file => readFileSync(join(server.dataFolder, file), 'latin1'));
  const written = [...files, ...server.logged].join();
  expect(written.includes('$argon2id$')).toBe(true);
  expect([password, json.token, code].filter(secret => written.includes(secret))).toEqual([]);
});

test('a reset replaces the password and ends every sign-in', async () => {
  const account = await server.newAccount();
  const { code } = await mailFor('reset', account.email);
  expect((await post('verify', { email: account.email, code, password: 'caf\u00e9 au lait' })).json.userId).toBe(
    account.userId,
  );
  expect((await post('login', account)).status).toBe(401);
  expect((await server.call('GET /auth/account', account.token)).status).toBe(401);
  expect((await post('login', { email: account.email, password: 'cafe\u0301 au lait' })).status).toBe(200);
});

test('a code dies after a few wrong tries, and with time', async () => {
  const email = 'tries@school.example';
  const first = await mailFor('sign-up', email);
  await Promise.all(
    Array.from({ length: MAIL_CODE_TRIES }, () => post('verify', { email, code: 'xxxxxxxx', password })),
  );
  expect((await post('verify', { email, code: first.code, password })).json.code).toBe('wrongCode');
  const second = await mailFor('sign-up', email);
  server.skip(MAIL_CODE_MINUTES * 60_000);
  expect((await post('verify', { email, code: second.code, password })).json.code).toBe('wrongCode');
});

test('no reply tells a registered address from an unknown one', async () => {
  const { email } = await server.newAccount();
  for (const path of ['login', 'reset', 'verify', 'sign-up']) {
    const known = await post(path, { email, password, code: 'xxxxxxxx' });
    const unknown = await post(path, { email: 'nobody@school.example', password, code: 'xxxxxxxx' });
    expect([unknown.status, unknown.json]).toEqual([known.status, known.json]);
  }
  await eventually(() => server.mails.filter(mail => mail.to === email).length === 2);
  await eventually(() => server.mails.some(mail => mail.to === 'nobody@school.example'));
  expect(server.mails.filter(mail => mail.to === 'nobody@school.example')).toHaveLength(1);
});

test("one student's wrong passwords stop that account's guesses and nobody else at the address", async () => {
  const [guessed, classmate] = [await server.newAccount(), await server.newAccount()];
  expect(await guess(30, guessed)).toEqual([...Array(10).fill(401), ...Array(20).fill(429)]);
  expect(Number((await post('login', guessed)).headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await post('login', classmate)).status).toBe(200);
  expect((await server.call('GET /auth/account', guessed.token)).status).toBe(200);
});

test('a device that has signed in before gets past a pause, with ten tries of its own', async () => {
  const teacher = await server.newAccount();
  const [laptop, labComputer] = [(await post('login', teacher)).json.mark, (await post('login', teacher)).json.mark];
  for (const marks of [[], [labComputer]]) {
    expect(await guess(11, { ...teacher, marks })).toEqual([...Array(10).fill(401), 429]);
    expect((await post('login', { ...teacher, marks })).status).toBe(429);
  }
  const { json } = await post('login', { ...teacher, marks: ['stale', laptop] });
  expect(json).toMatchObject({ userId: teacher.userId, mark: laptop });
});

test("a mark counts only unchanged, for its own account, and until that account's password changes", async () => {
  const [teacher, student] = [await server.newAccount(), await server.newAccount()];
  const [own, others] = [(await post('login', teacher)).json.mark, (await post('login', student)).json.mark];
  await guess(10, teacher);
  const marks = [others, `x${own}`, `${own}.x`, `${own}=`, `${own.slice(0, -1)}é`, '.'];
  expect((await post('login', { ...teacher, marks })).status).toBe(429);

  const renewed = { email: teacher.email, password };
  const { json } = await post('verify', { ...renewed, code: (await mailFor('reset', teacher.email)).code });
  expect((await post('login', { ...renewed, marks: [own] })).status).toBe(429);
  expect((await post('login', { ...renewed, marks: [json.mark] })).status).toBe(200);
});

test('mail is limited by address and by domain, and an address cannot carry a header', async () => {
  for (let n = 0; n < 5; n++) expect((await post('reset', { email: 'flooded@school.example' })).status).toBe(202);
  expect((await post('reset', { email: 'flooded@school.example' })).json.code).toBe('tooFast');
  expect((await post('sign-up', { email: 'a@other.example' })).json).toMatchObject({
    code: 'domainRefused',
    values: { domains: 'school.example' },
  });
  expect((await post('sign-up', { email: 'a@school.example\r\nBcc: b@school.example' })).json.values.cause).toMatch(
    /^email/,
  );
});

test('a token expires after 30 days', async () => {
  const { token } = await server.newAccount();
  server.skip(30 * 24 * 3_600_000);
  expect((await server.call('GET /auth/account', token)).json.code).toBe('signedOut');
});

test('without SMTP the server says so', async () => {
  const quiet = await startTestServer();
  expect((await quiet.call('GET /server')).json.sendsMail).toBe(false);
  expect((await quiet.call('POST /auth/sign-up', undefined, { email: 'a@school.example' })).json.code).toBe('mailOff');
  await quiet.close();
});
