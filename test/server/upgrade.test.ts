import { cpSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import { startTestServer, TEST_LOGIN } from '../support/server';

const FIXTURES = join(__dirname, 'fixtures');

test.each(readdirSync(FIXTURES))('the data folder of release %s opens whole', async release => {
  const server = await startTestServer();
  try {
    await server.stop();
    cpSync(join(FIXTURES, release), server.dataFolder, { recursive: true });
    await server.restart();

    const { token } = (await server.call('POST /auth/login', undefined, TEST_LOGIN)).json;
    const [file] = (await server.call('GET /files', token)).json;
    const [link] = (await server.call('GET /media', token)).json;
    expect(String((await server.call(`GET /files/${file.id}`, token)).bytes)).toBe('kept in the cloud');
    expect(String((await server.call(`GET /media/${link.id}`)).bytes)).toBe('a journal');
  } finally {
    await server.close();
  }
});
