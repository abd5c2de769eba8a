import { act, configure, screen } from '@testing-library/react-native';

import { openVault, storedColumns } from '../storage/contents';
import { startApp, tap } from '../support/app';

configure({ asyncUtilTimeout: 1000 });
beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

test('check 2: shaking a phone for 3 s gives Run 1 about 300 samples at 100 Hz', async () => {
  const { ports } = await startApp({ size: 'phone' });
  await tap('New Experiment');
  await tap('Accelerometer');
  await tap('Next');
  await tap('Graph', 'radio');
  await tap('Next');
  await tap('Start');
  ports.motion.accelerationAt = seconds => [15 * Math.sin(20 * seconds), 0, 9.81];
  await act(() => jest.advanceTimersByTimeAsync(3000));
  await tap('Stop');
  await tap('Runs: Run 1');
  expect(await screen.findByText('300 samples · 100 Hz')).toBeOnTheScreen();

  const { vault } = openVault(ports.storage);
  const [{ id }] = await vault.summaries();
  const { runs } = (await vault.open(id))!;
  const [x, , z] = Object.values(await storedColumns(vault, runs[0]));
  expect(runs).toMatchObject([{ number: 1, rateHz: 100, state: 'stopped' }]);
  expect([x.length, Math.round(Math.min(...x)), Math.round(Math.max(...x))]).toEqual([300, -15, 15]);
  expect(z).toEqual(new Array(300).fill(Math.fround(9.81)));
});
