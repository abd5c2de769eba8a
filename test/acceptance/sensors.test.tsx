import { act, screen } from '@testing-library/react-native';

import { catalogueProbe, handDynamometer, KymoDevice } from '../../dev/radio/KymoDevice';
import { Peripheral } from '../../dev/radio/Peripheral';
import { startApp, tap, typeInto } from '../support/app';

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

async function startWith(device: Peripheral, row: string) {
  const app = await startApp();
  app.ports.bluetooth.add(device);
  await tap('New Experiment');
  await tap(row);
  return app;
}

async function startRun() {
  await tap('Next');
  await tap('Digits', 'radio');
  await tap('Next');
  await tap('Start');
}

test('check 6: with Bluetooth off, a banner links to the settings and the built-in sensors are still listed', async () => {
  const { ports } = await startApp();
  ports.bluetooth.setState('off');
  ports.bluetooth.add(handDynamometer());
  await tap('New Experiment');
  expect(await screen.findByRole('alert')).toHaveTextContent(/Bluetooth is off/);
  await tap('Open settings');
  expect(ports.bluetooth.settingsOpened).toEqual(['off']);
  for (const name of ['Accelerometer', 'Sound level']) expect(screen.getByRole('button', { name })).toBeEnabled();

  await act(async () => ports.bluetooth.setState('on'));
  expect(screen.queryByRole('alert')).toBeNull();
  expect(screen.getByText('D7A904')).toBeOnTheScreen();
});

test('check 7: three readings of 950 N on a 900 N dynamometer show the banner, which clears after 1 s in range', async () => {
  const dynamometer = handDynamometer();
  await startWith(dynamometer, 'Hand dynamometer');
  await startRun();
  const banner = () => screen.queryByText(/Overload/);
  const send = (newtons: number) => act(async () => dynamometer.send(0, [newtons]));

  await send(950);
  await send(950);
  expect(banner()).toBeNull();
  await send(950);
  expect(banner()).toHaveTextContent(/Hand dynamometer.*900 N/);
  await send(400);
  await pass(950);
  expect(banner()).toBeOnTheScreen();
  await pass(50);
  expect(banner()).toBeNull();
});

test('a sensor that is away for over 5 s ends the run, and one tap starts the next once it is back', async () => {
  const dynamometer = handDynamometer(() => 100);
  const { store, ports } = await startWith(dynamometer, 'Hand dynamometer');
  await startRun();
  await pass(500);
  expect(ports.background.notification).not.toBeNull();
  act(() => dynamometer.setInRange(false));
  await pass(5100);
  expect(screen.getByText('Sensor disconnected – run saved.')).toBeOnTheScreen();
  expect(ports.background.notification).toBeNull();

  dynamometer.setInRange(true);
  await pass(1500);
  await tap('Start');
  await pass(200);
  expect(store.getState().workspace.runs.map(run => run.state)).toEqual(['stopped', 'recording']);
});

test('a room of 30 sensors is listed nearest first with signal and battery, and can be filtered', async () => {
  const { ports } = await startApp();
  for (let bench = 10; bench < 39; bench++) {
    const options = { model: 'Force', id: `F000${bench}`, probe: catalogueProbe('force'), battery: bench };
    ports.bluetooth.add(new KymoDevice(options).withSignal(2 * bench - 115));
  }
  ports.bluetooth.add(new Peripheral('Temperature 055-808>68').withSignal(-99));
  await tap('New Experiment');
  const ids = (await screen.findAllByText(/^F000/)).map(text => text.props.children);
  expect([ids.length, ids[0], ids.at(-1)]).toEqual([29, 'F00038', 'F00010']);

  await typeInto('Filter by name or ID', 'f00038');
  expect(screen.getAllByLabelText(/^(Signal|Battery):/).map(fact => fact.props['aria-label'])).toEqual([
    'Signal: Strong',
    'Battery: 38%',
  ]);
  await typeInto('Filter by name or ID', '055-808');
  expect(screen.getByText('055808 · Not supported')).toBeOnTheScreen();
  expect(screen.getByLabelText('Battery: —')).toBeOnTheScreen();
});

test('a two-point pH calibration corrects the reading, is shown, and is saved with the run', async () => {
  let buffer = 7;
  const probe = catalogueProbe('ph', () => 7.4 + 0.9 * (buffer - 7));
  const { store } = await startWith(new KymoDevice({ model: 'pH', id: 'AC1D07', probe }), 'pH');
  await tap('Zero or calibrate pH');
  await tap('Two points');
  await pass(600);
  await tap('Next');
  await tap('Save');
  expect(screen.getByText('The reading has not changed since the first point.')).toBeOnTheScreen();
  buffer = 4;
  await pass(700);
  await tap('Save');
  buffer = 10;
  await pass(400);
  expect(screen.getByText('10.00 pH')).toBeOnTheScreen();

  await tap('Done');
  expect(await screen.findByText(/^calibrated /)).toBeOnTheScreen();
  await startRun();
  await pass(200);
  expect(store.getState().workspace.runs[0].columns[0].sensor?.calibration?.slope).toBeCloseTo(1 / 0.9, 3);
});
