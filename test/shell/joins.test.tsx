import { act, screen } from '@testing-library/react-native';

import * as journal from '../../App/Containers/Shared/useJournal';
import { handDynamometer } from '../../dev/radio/KymoDevice';
import { choose, startApp, tap, typeInto } from '../support/app';

beforeEach(() => void jest.useFakeTimers());
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));
const rate = async () => (await screen.findByLabelText('Sample rate (Hz)')).props.value;

async function tapEach(...names: (string | RegExp)[]) {
  for (const name of names) await tap(name);
}

test("the wizard's rate follows the sensors until one is typed", async () => {
  await startApp();
  await tapEach('New Experiment', 'Type a table without a sensor', 'Go back', 'Accelerometer', 'Next');
  expect(await rate()).toBe('100');
  await typeInto('Sample rate (Hz)', '25');
  await tapEach('Go back', 'Next');
  expect(await rate()).toBe('25');
});

test("a day's second experiment has a title of its own", async () => {
  const { store } = await startApp();
  await tapEach('New Experiment', 'Accelerometer', 'Next', 'Next');
  const { title } = store.getState().workspace.experiment!;
  await screen.findByRole('button', { name: 'Start' });
  await tapEach('Go back', 'New Experiment', 'Type a table without a sensor');
  expect(store.getState().workspace.experiment!.title).toBe(`${title} (2)`);
});

test('a run goes on through a screen that fails, and every other screen leads back to it', async () => {
  const { ports, services, store } = await startApp();
  ports.motion.accelerationAt = () => [0, 0, 9.81];
  await tapEach('New Experiment', 'Accelerometer', 'Next', 'Next', 'Start');
  await pass(500);
  expect(ports.leaving.holds).toBe(1);

  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const fault = jest.spyOn(journal, 'useJournal').mockImplementation(() => {
    throw new Error('Out of memory');
  });
  await tap('Journal');
  await screen.findByText(/^This screen could not be shown/);
  const [series] = services.bank.peek(store.getState().recording.runId!)!.values();
  const before = series.length;
  await pass(1000);
  expect(series.length - before).toBeGreaterThanOrEqual(95);

  fault.mockRestore();
  await tap('Retry');
  await screen.findByRole('button', { name: 'Add note' });
  await choose('Menu', 'Home');
  await tapEach('Open: Recording now', 'Stop');
  await pass(100);
  expect(screen.getByRole('button', { name: 'Runs: Run 1' })).toBeOnTheScreen();
  expect(ports.leaving.holds).toBe(0);
});

test('a sensor that is lost while another screen is in front is still announced', async () => {
  const { ports } = await startApp();
  const dynamometer = handDynamometer(() => 100);
  ports.bluetooth.add(dynamometer);
  await tapEach('New Experiment', /^Hand dynamometer/, 'Next', 'Next', 'Start');
  await pass(500);
  await tap('Journal');
  act(() => dynamometer.setInRange(false));
  await pass(5100);
  expect(screen.getByText('Sensor disconnected – run saved.')).toBeOnTheScreen();
});
