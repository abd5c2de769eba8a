import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { build } from 'esbuild';
import { strToU8, zipSync } from 'fflate';

import pendulum from '../../App/Assets/Activities/pendulum.json';
import { packagePath } from '../../server/packageRoot';
import { eventually, startTestServer, type TestServer } from '../support/server';

const folder = mkdtempSync(join(tmpdir(), 'kymo-command-'));
const bundle = packagePath(`dist/test/cli-${process.pid}.js`);
const shipped = { ...pendulum, id: randomUUID(), title: 'Shipped' };
let server: TestServer;

function write(name: string, content: string | Uint8Array) {
  writeFileSync(join(folder, name), content);
  return join(folder, name);
}

function start(args: string[], input = '', env = {}) {
  const child = spawn(process.execPath, [bundle, ...args], {
    env: { KYMO_DATA: server.dataFolder, ...env } as NodeJS.ProcessEnv,
  });
  const result = { out: '', error: '' };
  child.stdout.on('data', text => (result.out += text));
  child.stderr.on('data', text => (result.error += text));
  child.stdin.end(input);
  return { child, result, ended: once(child, 'close').then(([status]) => ({ ...result, status })) };
}

const kymo = (...args: Parameters<typeof start>) => start(...args).ended;
const failure = (cause: RegExp) => ({ status: 1, out: '', error: expect.stringMatching(cause) });
const titles = async () => (await server.call('GET /activities')).json.map(({ title }: { title: string }) => title);
const zipped = (manifest: object, files = {}) =>
  zipSync({
    'kymo.json': strToU8(JSON.stringify({ format: 'kymo', version: 1, kind: 'activity', ...manifest })),
    ...files,
  });

beforeAll(async () => {
  await build({
    entryPoints: [packagePath('server/cli.ts')],
    outfile: bundle,
    bundle: true,
    platform: 'node',
    packages: 'external',
  });
  mkdirSync(join(folder, 'catalogue'));
  write('catalogue/broken.json', JSON.stringify({ ...shipped, subject: 'music' }));
  write('catalogue/good.json', JSON.stringify(shipped));
  server = await startTestServer({ catalogueFolder: join(folder, 'catalogue') });
});

afterAll(async () => {
  await server.close();
  for (const path of [folder, bundle]) rmSync(path, { recursive: true });
});

test('the first start says where the server is and how to make an account, and a signal stops it', async () => {
  const { child, result, ended } = start(['serve', '--port', '0'], '', {
    KYMO_DATA: join(folder, 'new/data'),
    PORT: 'ignored',
  });
  try {
    await eventually(() => result.out.includes('kymo user add EMAIL'), 60_000);
    expect(result.out).toContain('Only this computer can reach it');
    expect(await (await fetch(`${/http:\S+/.exec(result.out)}/health`)).json()).toEqual({ status: 'ok' });
  } finally {
    child.kill();
  }
  expect((await ended).status).toBe(0);
});

test('a port in use and a missing certificate stop the start, by name', async () => {
  expect(await kymo(['serve'], '', { PORT: new URL(server.address).port })).toEqual(failure(/PORT.*EADDRINUSE/));
  expect(await kymo(['serve', '--tls-cert', join(folder, 'none'), '--tls-key', 'k'])).toEqual(
    failure(/--tls-cert.*ENOENT/),
  );
});

test('an SQLite that cannot load is told apart from a bad data folder', async () => {
  const withoutAddon = write(
    'withoutAddon.cjs',
    `const { dlopen } = process;
    process.dlopen = (module, path) => dlopen(module, path.replace('better_sqlite3', 'missing'));`,
  );
  expect(await kymo(['user', 'list'], '', { NODE_OPTIONS: `--require ${JSON.stringify(withoutAddon)}` })).toEqual(
    failure(/^kymo: SQLite is not built.*server\.md$/m),
  );
  expect(await kymo(['user', 'list'], '', { KYMO_DATA: write('a file', '') })).toEqual(failure(/^kymo: KYMO_DATA: /));
});

test('accounts are managed beside a running server', async () => {
  const email = 'head@school.example';
  const login = async (password: string) =>
    (await server.call('POST /auth/login', undefined, { email, password })).status;
  expect(await kymo(['user', 'add', email], 'short\n')).toEqual(failure(/8 to 200 characters/));
  expect((await kymo(['user', 'add', 'Head@School.example'], 'first password\r\n')).out).toBe(`Added ${email}.\n`);
  expect(await kymo(['user', 'add', email], 'other password')).toEqual(failure(/already has an account/));
  expect(await login('first password')).toBe(200);
  expect((await kymo(['user', 'list'])).out).toMatch(/^head@school.example\t[\d-]+\t0.0 MB$/m);
  await kymo(['user', 'reset', email], 'second password');
  expect([await login('first password'), await login('second password')]).toEqual([401, 200]);
  await kymo(['user', 'remove', email]);
  expect(await login('second password')).toBe(401);
});

test('an invalid catalogue file is reported with its cause and hides no other', async () => {
  const { json, headers } = await server.call('GET /activities');
  expect(json).toEqual([shipped]);
  expect(server.logged).toEqual([expect.stringMatching(/^broken.json .*subject/)]);
  expect(
    (await server.call('GET /activities', undefined, undefined, { 'if-none-match': headers.get('etag')! })).status,
  ).toBe(304);
});

test("a school's activity is added from JSON, replaced by a higher version with its picture, and removed", async () => {
  const own = { ...pendulum, id: randomUUID(), title: 'Ours', version: 1 };
  await kymo(['activity', 'add', write('own.json', `\uFEFF${JSON.stringify(own)}`)]);
  expect(await titles()).toEqual(['Shipped', 'Ours']);

  const id = randomUUID();
  const item = { id, type: 'photo', localUri: `${id}.png`, width: 1, height: 1, byteLength: 7, annotations: [] };
  const tile = { id: randomUUID(), x: 0, y: 0, w: 4, h: 4, kind: 'image', config: { mediaId: id, caption: '' } };
  const second = {
    ...own,
    version: 2,
    pages: [...own.pages, { id: randomUUID(), order: own.pages.length, title: '', tiles: [tile] }],
  };
  const refused: [string | Uint8Array, RegExp][] = [
    [JSON.stringify({ ...own, title: 'Edited' }), /the catalogue has version 1/],
    [JSON.stringify({ ...own, pages: [] }), /pages: /],
    [JSON.stringify(second), /is not in the file/],
    [zipped({ version: 2 }), /a newer Kymo/],
    [zipped({ activity: second, media: [item] }).subarray(0, 200), /cannot be unpacked/],
  ];
  for (const [content, cause] of refused)
    expect(await kymo(['activity', 'add', write('bad', content)])).toEqual(failure(cause));

  await kymo([
    'activity',
    'add',
    write('own.kymo', zipped({ activity: second, media: [item] }, { [`media/${id}.png`]: strToU8('picture') })),
  ]);
  expect((await server.call('GET /activities')).json).toEqual([shipped, { ...second, media: [item] }]);
  expect(String((await server.call(`GET /activities/${own.id}/media/${id}`)).bytes)).toBe('picture');
  await kymo(['activity', 'remove', own.id]);
  expect(await titles()).toEqual(['Shipped']);
});
