import { newPage } from '../../App/Models/Page';
import { joinCodeOf } from '../../App/Models/Session';
import { newTile, type Tile, TILE_KINDS } from '../../App/Models/Tile';
import { accountActions } from '../../App/Stores/Account/Slice';
import { sessionActions } from '../../App/Stores/Session/Slice';
import { workspaceActions } from '../../App/Stores/Workspace/Slice';
import { holdsLocation, sample } from '../journal/samples';
import { eventually, startTestServer } from '../support/server';
import { joinSession } from '../support/sessionPeer';
import { beginRun, type Device, school, startDevice, startGuest, startHost, storeLab } from './classroom';

const experimentOf = (device: Device) => device.state().workspace.experiment!;
const tileOf = (device: Device, kind: string) =>
  experimentOf(device)
    .pages.flatMap(page => page.tiles)
    .find(tile => tile.kind === kind)!;
const withConfig = (tile: Tile, config?: object) => ({ ...tile, config: { ...tile.config, ...config } }) as Tile;
const editTile = (device: Device, kind: string, config: object) =>
  device.dispatch(workspaceActions.tileEdited(withConfig(tileOf(device, kind), config)));
const formula = (id: string) => ({ id, name: id, unit: '', quantity: 'other' as const, expression: '1', inputs: [] });

async function everyKindOfTile(host: Device) {
  const configs: Record<string, object> = {
    image: { mediaId: (await host.services.media.addBytes(sample('located.gif'))).id },
    video: { mediaId: (await host.services.media.addBytes(sample('located.mp4'))).id },
    text: { markdown: 'Pull gently.' },
    assessment: {
      type: 'choice',
      prompt: 'Which?',
      options: ['A', 'B'],
      correctIndex: 1,
      feedback: 'It is B',
      response: 'B',
    },
  };
  const tiles = TILE_KINDS.map(kind => withConfig(newTile(kind, { x: 0, y: 0, w: 6, h: 4 }), configs[kind]));
  return storeLab(host, {
    pages: tiles.map((tile, order) => ({ ...newPage([tile]), order })),
    studentNames: 'Table 9',
  });
}

test('every kind of tile arrives with its media, and no answer leaves the host', async () => {
  const sent: string[] = [];
  const host = await startHost(device => {
    const { open } = device.ports.socket;
    device.ports.socket.open = (...args) => {
      const socket = open(...args);
      return { ...socket, send: text => sent.push(text) && socket.send(text) };
    };
    return everyKindOfTile(device);
  });
  const guest = await startGuest(host.session().code);
  await eventually(() => tileOf(guest, 'video'));
  expect(experimentOf(guest).pages.map(page => page.tiles[0].kind)).toEqual(TILE_KINDS);
  for (const kind of ['image', 'video']) {
    const { mediaId } = tileOf(guest, kind).config as { mediaId: string };
    const item = await eventually(() => guest.services.media.get(mediaId));
    const bytes = await guest.services.media.read(item);
    expect([Buffer.compare(bytes, await host.services.media.read(item)), holdsLocation(bytes)]).toEqual([0, false]);
  }
  expect(sent.join()).toContain('Which?');
  expect(sent.join()).not.toMatch(/correctIndex|response|It is B|Table 9/);
});

test("the host's changes are mirrored, and a participant's answers, sketch, formulas and page stay", async () => {
  const host = await startHost(everyKindOfTile);
  const guest = await startGuest(host.session().code);
  await eventually(() => tileOf(guest, 'video'));
  const prediction = { xUnit: 's', yUnit: 'N', strokes: [[[0, 1]]] };
  editTile(guest, 'assessment', { response: 'A' });
  editTile(guest, 'graph', { prediction });
  editTile(guest, 'table', { measurementIds: ['own'] });
  guest.dispatch(workspaceActions.edited({ pageIndex: 3, formulas: [formula('own')] }));

  editTile(host, 'assessment', { prompt: 'Which one?' });
  editTile(host, 'graph', { marks: 'points' });
  host.dispatch(workspaceActions.edited({ formulas: [formula('shared')], title: 'Momentum' }));
  await eventually(() => experimentOf(guest).title === 'Momentum');
  expect(tileOf(guest, 'assessment').config).toMatchObject({ prompt: 'Which one?', response: 'A' });
  expect(tileOf(guest, 'graph').config).toMatchObject({ marks: 'points', prediction });
  expect(tileOf(guest, 'table').config).toMatchObject({ measurementIds: ['own'] });
  expect(experimentOf(guest)).toMatchObject({ pageIndex: 3, formulas: [{ id: 'shared' }, { id: 'own' }] });

  host.dispatch(workspaceActions.edited({ formulas: [], pageIndex: 1 }));
  await eventually(() => experimentOf(guest).pageIndex === 1);
  expect(experimentOf(guest).formulas).toMatchObject([{ id: 'own' }]);

  host.dispatch(workspaceActions.edited({ pages: experimentOf(host).pages.slice(0, 2) }));
  await eventually(() => experimentOf(guest).pages.length === 2);
  expect(await guest.services.journal.list(experimentOf(guest).id)).toMatchObject([{ text: 'Which one?\n\nA' }]);
});

test("an answer given just as the host's pages arrive is kept", async () => {
  const host = await startHost(everyKindOfTile);
  const guest = await startGuest(host.session().code);
  await eventually(() => tileOf(guest, 'video'));
  const { vault } = guest.services;
  jest.spyOn(vault, 'edit').mockImplementationOnce((...hostsEdit) => {
    editTile(guest, 'assessment', { response: 'A' });
    return vault.edit(...hostsEdit);
  });
  editTile(host, 'text', { markdown: 'Pull harder.' });
  await eventually(() => JSON.stringify(tileOf(guest, 'text')).includes('harder'));
  expect(tileOf(guest, 'assessment').config).toMatchObject({ response: 'A' });
});

test('each refusal of a join has its own message, and leaves no experiment', async () => {
  const host = await startHost();
  const { code } = host.session();
  const student = await startDevice();
  async function refusalOf(tried: string) {
    student.dispatch(sessionActions.joinRequested({ code: tried, name: 'Table 1' }));
    return (await eventually(() => student.state().session.refusal)).key;
  }
  expect(await refusalOf('ZZZZZZ')).toBe('serverErrors.sessionUnknown');
  for (let seat = 0; seat < 60; seat++) await host.services.api.joinSession(code, 'Seat');
  expect(await refusalOf(code)).toBe('serverErrors.sessionFull');
  host.dispatch(sessionActions.lockRequested(true));
  await eventually(() => host.session().locked);
  expect(await refusalOf(code)).toBe('serverErrors.sessionLocked');
  await host.services.session.end();
  expect(await refusalOf(code)).toBe('serverErrors.sessionClosed');
  expect(await student.services.vault.summaries()).toEqual([]);
});

test('a guest who is removed, or whose session closes mid-run, has saved all that arrived', async () => {
  const host = await startHost();
  const [removed, staying] = [await startGuest(host.session().code), await startGuest(host.session().code)];
  const run = await beginRun(host);
  run.record(7);
  await eventually(() => removed.shown()?.length === 7 && host.session().participantCount === 2);
  host.dispatch(sessionActions.removalRequested({ participantId: host.session().participants[0].id }));
  expect(await eventually(() => removed.session().ending)).toBe('removed');
  run.record(2);
  host.dispatch(sessionActions.endRequested());
  expect(await eventually(() => staying.session().ending)).toBe('closed');
  expect([(await removed.values())[0].force.length, (await staying.values())[0].force.length]).toEqual([7, 9]);
});

test.each(['signing out', 'deleting the experiment', 'changing the server'])(
  '%s closes a hosted session',
  async how => {
    const host = await startHost();
    const witness = await joinSession(school.server, host.session().code);
    const other = how === 'changing the server' ? await startTestServer() : null;
    if (other) host.dispatch(accountActions.serverChosen(other.address));
    else if (how === 'signing out') host.dispatch(accountActions.signOutRequested());
    else await host.services.vault.remove(host.session().experimentId);
    expect((await witness.next('closed').finally(() => other?.close())).reason).toBe('closed');
  },
);

test('a guest who deletes the copy gives up the seat', async () => {
  const host = await startHost();
  const guest = await startGuest(host.session().code);
  await eventually(() => host.session().participants.length === 1);
  await guest.services.vault.remove(guest.session().experimentId);
  await eventually(() => host.session().participants.length === 0 && guest.session().ending);
  expect(await guest.ports.keychain.read('session')).toBeNull();
});

test.each([
  [' acd-347 ', 'ACD347'],
  ['ＡＣＤ３４７', 'ACD347'],
  ['http://192.168.1.20:5966/join/ACD347?x', 'ACD347'],
  ['ACD34', null],
  ['../../', null],
])('%j is the join code %j', (text, code) => expect(joinCodeOf(text)).toBe(code));
