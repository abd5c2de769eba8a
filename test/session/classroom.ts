import { setTimeout as sleep } from 'node:timers/promises';

import createSagaMiddleware, { END } from 'redux-saga';

import { Emitter } from '../../App/Models/Emitter';
import { inputFor, newExperiment, type Experiment } from '../../App/Models/Experiment';
import { newId } from '../../App/Models/Id';
import { type Run, typedColumn } from '../../App/Models/Run';
import { accountSaga } from '../../App/Sagas/AccountSaga';
import { recordingSaga } from '../../App/Sagas/RecordingSaga';
import { sessionSaga } from '../../App/Sagas/SessionSaga';
import { workspaceSaga } from '../../App/Sagas/WorkspaceSaga';
import type { SampleSink, SensorEvent } from '../../App/Sensors/Sensor';
import { emptySeriesFor } from '../../App/Services/Bank/HeldRun';
import { createServices } from '../../App/Services/Services';
import { accountActions } from '../../App/Stores/Account/Slice';
import { sessionActions } from '../../App/Stores/Session/Slice';
import { openStore } from '../../App/Stores/Store';
import { workspaceActions } from '../../App/Stores/Workspace/Slice';
import { MAX_LAG_MS, PULSE_MS } from '../../contracts/sessionLimits';
import { fakeOrigin } from '../fakes/origin';
import { type FakePorts, fakePorts } from '../fakes/ports';
import { runOf, storedColumns } from '../storage/contents';
import { eventually, startTestServer, TEST_LOGIN, type TestServer } from '../support/server';

export const school = { server: undefined as unknown as TestServer };
const stops: (() => Promise<unknown>)[] = [];

beforeAll(async () => (school.server = await startTestServer()));
afterEach(async () => {
  for (const stop of stops.splice(0).reverse()) await stop();
  expect(school.server.logged).toEqual([]);
});
afterAll(() => school.server.close());

/** The app without its screens, on the real server. */
export async function startDevice(given: Partial<FakePorts> = {}) {
  const ports = { ...fakePorts(), origin: fakeOrigin(school.server.address), ...given };
  const services = createServices(ports);
  const sagas = createSagaMiddleware();
  const store = openStore(ports.preferences, sagas, () => {
    for (const saga of [sessionSaga, accountSaga, workspaceSaga, recordingSaga]) sagas.run(saga, services);
  });
  stops.push(async () => {
    await services.session.end().catch(() => undefined);
    store.dispatch(END);
  });
  await eventually(() => store.getState().account.serverAddress);
  const session = () => store.getState().session.current!;
  const stored = async () => (await services.vault.open(store.getState().workspace.experiment!.id))!;
  return {
    ports,
    services,
    session,
    stored,
    state: store.getState,
    dispatch: store.dispatch,
    async open(experimentId: string) {
      store.dispatch(workspaceActions.openRequested({ experimentId }));
      await eventually(() => store.getState().workspace.experiment?.id === experimentId);
    },
    /** Every run's values, as they are on the disk. */
    values: async () => Promise.all((await stored()).runs.map(run => storedColumns(services.vault, run))),
    /** The newest run's force, as a display sees it. */
    shown: () => services.bank.peek(store.getState().workspace.runs.at(-1)?.id ?? '')?.get('force'),
  };
}

export type Device = Awaited<ReturnType<typeof startDevice>>;

export async function startHost(
  prepare: (host: Device) => Promise<Experiment> = host => storeLab(host),
  ports?: Partial<FakePorts>,
) {
  const host = await startDevice(ports);
  const { id: experimentId } = await prepare(host);
  await host.open(experimentId);
  host.dispatch(accountActions.signInRequested(TEST_LOGIN));
  await eventually(() => host.state().account.user);
  host.dispatch(sessionActions.hostRequested({ experimentId }));
  await eventually(() => host.session()?.connected);
  return host;
}

export async function startGuest(code: string, ports?: Partial<FakePorts>) {
  const guest = await startDevice(ports);
  guest.dispatch(sessionActions.joinRequested({ code, name: 'Table 1' }));
  await eventually(() => guest.session()?.connected);
  await guest.open(guest.session().experimentId);
  return guest;
}

/** Stalls a guest's socket until the server has given up sending to it. */
export async function fallBehind(guest: Device, host: Device) {
  guest.ports.socket.latest.pause();
  for (const ms of [PULSE_MS, MAX_LAG_MS + 1]) {
    school.server.skip(ms);
    await new Promise(resolve =>
      host.ports.socket.latest.on('message', text => String(text).includes('pulse') && resolve(0)),
    );
    await sleep(30);
  }
}

export async function storeLab({ services }: Device, change: Partial<Experiment> = {}) {
  const experiment = { ...newExperiment(newId(), 'Impulse', new Date()), ...change };
  await services.vault.create(experiment);
  return experiment;
}

/** Each cell takes 18 bytes of a frame. */
export async function storeTable(host: Device, mode: Run['mode'], columnCount: number, rowCount: number) {
  const { experimentId } = host.session();
  const columns = Array.from({ length: columnCount }, (_, n) =>
    typedColumn({ id: `c${n}`, name: 'Length', unit: 'm', quantity: 'length' }),
  );
  const run = runOf(experimentId, { mode, columns });
  await host.services.vault.stage(async stage => {
    for (const { id } of columns)
      await stage.append(run.id, { id, precision: 'float64' }, new Float64Array(rowCount).fill(Math.PI));
    return { experimentId, runs: [run] };
  });
  return run.id;
}

export async function rowCounts({ services, stored }: Device) {
  return Promise.all((await stored()).runs.map(({ id }) => services.vault.seriesLength(id, 'c0')));
}

/** Starts a run as the recorder does, and leaves its samples to the test. */
export async function beginRun(host: Device, change: Partial<Run> = {}) {
  const run = runOf(host.session().experimentId, { state: 'recording', ...change });
  const { writer } = await host.services.bank.begin(run, emptySeriesFor(run), () => undefined);
  stops.push(writer.close);
  const force = writer.series.get('force')!;
  return {
    force,
    series: writer.series,
    stop: writer.close,
    record: (count: number) => force.append(Array.from({ length: count }, (_, n) => Math.sin(force.length + n))),
  };
}

/** Connects a sensor that reads `level`, up to its limit of 900 N. */
export function attachDynamometer({ services }: Device) {
  const measurement = {
    id: 'force',
    deviceId: 'DYNAMO',
    name: 'Force',
    unit: 'N',
    quantity: 'force' as const,
    minValid: 0,
    maxValid: 900,
    maxRateHz: 100,
  };
  const dynamometer = { level: 0.1, input: inputFor(measurement) };
  let timer: NodeJS.Timeout;
  const stop = async () => clearInterval(timer);
  stops.push(() => services.hub.detach('DYNAMO'));
  services.hub.attach({
    device: { id: 'DYNAMO', model: 'Dynamometer', transport: 'ble', lastConnected: '' },
    measurements: [measurement],
    listen: new Emitter<SensorEvent>().listen,
    async start(_ids: readonly string[], _rateHz: number, sink: SampleSink) {
      let index = 0;
      await stop();
      sink.begin('force', { kind: 'periodic', periodMs: 10 });
      timer = setInterval(() => sink.batch('force', index++, [dynamometer.level]), 10);
    },
    stop,
    disconnect: stop,
  });
  return dynamometer;
}

export async function expectSameValues(guest: Device, host: Device) {
  const expected = await host.values();
  const text = JSON.stringify(expected);
  await eventually(async () => JSON.stringify(await guest.values()) === text).catch(() => undefined);
  expect(await guest.values()).toEqual(expected);
  expect([guest.session().problem, host.session()?.problem ?? null]).toEqual([null, null]);
}
