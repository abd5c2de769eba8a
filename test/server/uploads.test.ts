import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';

import { startTestServer, type TestServer } from '../support/server';
import { SMALL_ACCOUNTS, uploadChecks } from './uploadChecks';

let server: TestServer;
beforeAll(async () => (server = await startTestServer({ environment: SMALL_ACCOUNTS })));
afterEach(() => expect(server.logged).toEqual([]));
afterAll(() => server.close());

uploadChecks(() => [server, server]);

test('an oversized upload is refused before its bytes are sent', async () => {
  const { token } = await server.newAccount();
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': 'multipart/form-data; boundary=b',
    'content-length': 300e6,
  };
  const upload = request(`${server.address}/media`, { method: 'POST', headers });
  upload.flushHeaders();
  const [response] = await once(upload, 'response');
  expect(await json(response)).toMatchObject({ code: 'tooLarge', values: { megabytes: 250 } });
  upload.destroy();
});

test('a request with no file names the cause', async () => {
  const { token } = await server.newAccount();
  const form = new FormData();
  form.append('note', 'text');
  expect((await server.call('POST /media', token, form)).json.values.cause).toBe('The form holds no file');
  expect((await server.call('POST /media', token, {})).json.values.cause).toMatch(/not multipart/);
});
