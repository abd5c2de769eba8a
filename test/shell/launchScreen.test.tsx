import { act, screen } from '@testing-library/react-native';

import { fakeStorage } from '../fakes/storage';
import { startApp } from '../support/app';

const EMPTY = /^No experiments yet/;

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

function storageAfter(wait: () => Promise<unknown>) {
  const storage = fakeStorage();
  return { ...storage, read: query => wait().then(() => storage.read(query)) };
}

test('Home arrives together with a list that is quick to read', async () => {
  let shownBefore;
  const storage = storageAfter(async () => {
    await new Promise(resolve => setTimeout(resolve, 60));
    shownBefore ??= screen.queryAllByText('Kymo').length;
  });
  await startApp({ ports: { storage } });
  expect(shownBefore).toBe(0);
  expect(screen.getByText(EMPTY)).toBeOnTheScreen();
});

test('a list that is slow to read does not keep Home away', async () => {
  let release;
  const held = new Promise(resolve => (release = resolve));
  await startApp({ ports: { storage: storageAfter(() => held) } });
  expect(screen.getByRole('button', { name: 'New Experiment' })).toBeEnabled();
  expect(screen.queryByText(EMPTY)).toBeNull();

  await act(async () => release());
  expect(await screen.findByText(EMPTY)).toBeOnTheScreen();
});
