import { randomBytes, randomUUID } from 'node:crypto';
import { request } from 'node:http';

import { SESSION_LIFE_MS } from '../../contracts/sessionLimits';
import { clearExpired } from '../../server/housekeeping';
import { eventually, formWith, type TestServer } from '../support/server';

export const SMALL_ACCOUNTS = { KYMO_ACCOUNT_STORAGE_MB: '3' };

/** Holds on one server, and across two: what `first` stores, `second` serves. */
export function uploadChecks(servers: () => [first: TestServer, second: TestServer]) {
  const blobCount = async () => (await servers()[0].backend().db.selectFrom('blobs').select('id').execute()).length;

  test('an upload is served whole and in ranges to anyone with its address, until it is deleted', async () => {
    const [first, second] = servers();
    const { token } = await first.newAccount();
    const video = randomBytes(1_300_000);
    const { json } = await first.call('POST /media', token, formWith(video, 'Fall "ü".mp4', 'video/mp4'));
    expect(json.url).toBe(`${first.address}/media/${json.id}`);
    expect(json.id).toHaveLength(43);
    const get = (range?: string) => second.call(`GET /media/${json.id}`, undefined, undefined, range ? { range } : {});
    expect((await get()).bytes.equals(video)).toBe(true);
    const middle = await get('bytes=500000-1200000');
    expect([middle.status, middle.headers.get('content-type')]).toEqual([206, 'video/mp4']);
    expect(middle.bytes.equals(video.subarray(500_000, 1_200_001))).toBe(true);
    expect((await get('bytes=2000000-')).status).toBe(416);
    expect((await second.call(`DELETE /media/${json.id}`, token)).status).toBe(204);
    expect((await get()).status).toBe(404);
  });

  test.each(['text/html', 'image/svg+xml', 'text/javascript', 'application/xhtml+xml'])(
    '%s is only ever a download',
    async type => {
      const [first, second] = servers();
      const { json } = await first.call(
        'POST /media',
        (await first.newAccount()).token,
        formWith('<script>1</script>', 'a.html', type),
      );
      expect(Object.fromEntries((await second.call(`GET /media/${json.id}`)).headers)).toMatchObject({
        'content-type': 'application/octet-stream',
        'content-disposition': "attachment; filename*=UTF-8''a.html",
        'x-content-type-options': 'nosniff',
        'content-security-policy': expect.stringMatching(/^sandbox(?!.*allow-scripts)/),
      });
    },
  );

  test('of two saves over one version, one wins and the other is told of the newer copy', async () => {
    const [first, second] = servers();
    const { token } = await first.newAccount();
    const experimentId = randomUUID();
    const { id } = (await first.call(`POST /files?experimentId=${experimentId}`, token, formWith('', 'Cooling.kymo')))
      .json;
    expect((await second.call(`GET /files/${id}`, token)).bytes).toHaveLength(0);
    const saves = await Promise.all(
      [first, second].map((server, n) => server.call(`PUT /files/${id}?version=1`, token, formWith(`copy ${n}`))),
    );
    const winner = saves.findIndex(save => save.status === 200);
    expect(saves[1 - winner].json).toMatchObject({ code: 'newerCopy', values: { version: 2 } });
    expect(String((await second.call(`GET /files/${id}`, token)).bytes)).toBe(`copy ${winner}`);
    await first.call(`PATCH /files/${id}`, token, { name: "../O'Neil; 冷却" });
    expect((await second.call('GET /files', token)).json).toMatchObject([
      { id, name: "../O'Neil; 冷却", size: 6, version: 2, experimentId },
    ]);
  });

  test("uploads sent at once cannot pass an account's storage, and the refused ones leave nothing", async () => {
    const { token } = await servers()[0].newAccount();
    const before = await blobCount();
    const replies = await Promise.all(
      [0, 1, 0, 1, 0].map(n => servers()[n].call('POST /files', token, formWith(new Uint8Array(1_000_000)))),
    );
    expect(replies.map(reply => reply.status).sort()).toEqual([201, 201, 201, 413, 413]);
    expect(replies.find(reply => reply.status === 413)!.json).toMatchObject({
      code: 'storageFull',
      values: { megabytes: 3 },
    });
    expect(await blobCount()).toBe(before + 3);
  });

  test('a save that is cut off keeps the old copy', async () => {
    const [first, second] = servers();
    const { token } = await first.newAccount();
    const { id } = (await first.call('POST /files', token, formWith('old'))).json;
    const before = await blobCount();
    const headers = { authorization: `Bearer ${token}`, 'content-type': 'multipart/form-data; boundary=b' };
    const cut = request(`${first.address}/files/${id}?version=1`, { method: 'PUT', headers }).on(
      'error',
      () => undefined,
    );
    cut.write(`--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n${'x'.repeat(100_000)}`);
    await eventually(async () => (await blobCount()) > before);
    cut.destroy();
    await eventually(async () => (await blobCount()) === before);
    expect(String((await second.call(`GET /files/${id}`, token)).bytes)).toBe('old');
  });

  test.each(['close', 'expiry', 'account'])("a session's uploads go with its %s", async end => {
    const [first, second] = servers();
    const { token, password } = await first.newAccount();
    const { code } = (await first.call('POST /sessions', token)).json;
    const { id } = (await first.call(`POST /media?session=${code}`, token, formWith('picture'))).json;
    const { blobId } = await first
      .backend()
      .db.selectFrom('uploads')
      .select('blobId')
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    if (end === 'close') await second.call(`DELETE /sessions/${code}`, token);
    if (end === 'account') await second.call('DELETE /auth/account', token, { password });
    if (end === 'expiry')
      await clearExpired({ ...second.backend(), now: () => second.backend().now() + SESSION_LIFE_MS });
    expect((await first.call(`GET /media/${id}`)).status).toBe(404);
    await expect(
      first
        .backend()
        .blobs.read(blobId, 0, 6)
        .then(bytes => bytes.toArray()),
    ).rejects.toBeDefined();
  });
}
