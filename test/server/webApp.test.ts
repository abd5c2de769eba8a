import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';

import { LINKS } from '../../App/Containers/Root/Links';
import { startTestServer, type TestServer } from '../support/server';

const folder = mkdtempSync(join(tmpdir(), 'kymo-web-'));
let server: TestServer;

beforeAll(async () => {
  mkdirSync(join(folder, 'web/assets'), { recursive: true });
  const files = {
    'outside.txt': 'private',
    'web/index.html': '<title>Kymo</title>',
    'web/sw.js': 'worker',
    'web/assets/a.js': 'script',
    'web/assets/a.js.br': brotliCompressSync('script'),
    'web/assets/a.js.gz': gzipSync('script'),
    'web/assets/a.wasm': 'module',
  };
  for (const [path, content] of Object.entries(files)) writeFileSync(join(folder, path), content);
  server = await startTestServer({ webFolder: join(folder, 'web') });
});

afterAll(async () => {
  await server.close();
  rmSync(folder, { recursive: true });
});

test("every screen's address gives the app, never from a stale cache", async () => {
  for (const path of Object.values(LINKS.config!.screens)) {
    const { bytes, headers } = await server.call(`GET /${String(path).replace(/:\w+\??/g, 'x')}`);
    expect([path, String(bytes), headers.get('cache-control')]).toEqual([path, '<title>Kymo</title>', 'no-cache']);
    expect(headers.get('content-security-policy')).toContain("script-src 'self' 'wasm-unsafe-eval';");
  }
  expect((await server.call('GET /sw.js')).headers.get('cache-control')).toBe('no-cache');
});

test.each([
  ['br, gzip', 'br'],
  ['gzip', 'gzip'],
  ['identity', null],
])('an asset asked for with %s is cached for good', async (accepted, used) => {
  const { bytes, headers } = await server.call('GET /assets/a.js', undefined, undefined, {
    'accept-encoding': accepted,
  });
  expect([String(bytes), headers.get('content-encoding')]).toEqual(['script', used]);
  expect(headers.get('cache-control')).toContain('immutable');
  expect(headers.get('content-type')).toContain('javascript');
});

test('WebAssembly has its type, a missing file is not the app, and nothing outside the folder is served', async () => {
  expect((await server.call('GET /assets/a.wasm')).headers.get('content-type')).toBe('application/wasm');
  for (const path of ['/assets/gone.js', '/nothing', '/assets/'])
    expect((await server.call(`GET ${path}`)).json.code).toMatch(/notFound|invalid/);
  for (const path of ['/..%2foutside.txt', '/assets/%2e%2e%2f%2e%2e%2foutside.txt', '/%00', '/%']) {
    expect([400, 404]).toContain((await server.call(`GET ${path}`)).status);
  }
  expect(server.logged).toEqual([]);
});

test('a browser that opens a wrong address lands on Home', async () => {
  const { url, status } = await fetch(`${server.address}/jion/ABCDEF`, { headers: { accept: 'text/html' } });
  expect([url, status]).toEqual([`${server.address}/`, 200]);
});
