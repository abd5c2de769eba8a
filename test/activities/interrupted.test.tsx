import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { newExperiment } from '../../App/Models/Experiment';
import { newId } from '../../App/Models/Id';
import { mediaIdsOf, newPage } from '../../App/Models/Page';
import { newSession } from '../../App/Models/Session';
import { withStarter } from '../../App/Models/Starters';
import type { AssessmentTile } from '../../App/Models/Tile';
import { sessionActions } from '../../App/Stores/Session/Slice';
import { fakeDocument } from '../fakes/documents';
import { sample } from '../journal/samples';
import { choose, startApp, tap, typeInto } from '../support/app';
import { SIZES } from '../support/sizes';
import { openLab, takePhoto, typeNote } from './labSteps';

async function beginNote(text: string) {
  const app = await openLab();
  await choose('Menu', 'Journal');
  await typeNote(text);
  return app;
}

async function beginActivity(title: string) {
  const app = await startApp({ size: 'tablet' });
  await tap('Open Lab Activity');
  await choose(/^Options for What sets a pendulum/, 'Edit a copy');
  await typeInto('Title', title);
  return app;
}

test('question tiles that were left empty are neither counted nor handed in', async () => {
  const [first, ...empty] = withStarter([], 'quiz') as AssessmentTile[];
  const written = { ...first, config: { ...first.config, prompt: 'Why?' } };
  const { ports } = await openLab({ pages: [newPage([written, ...empty])] });
  await typeInto('Why?', 'Gravity');
  await tap('Hand in');
  await tap('Share');

  await waitFor(() => expect(ports.documents.shared).toHaveLength(1));
  const [, ...questions] = Buffer.from(ports.documents.shared[0].bytes).toString().split('<article>');
  expect(questions).toEqual([expect.stringMatching(/Why\?.*Gravity/)]);
  expect(screen.getByText('1 of 1')).toBeOnTheScreen();
});

test("a browser's Back and reload ask before they drop a half-written note", async () => {
  const { ports, router } = await beginNote('It slows down');
  await act(async () => router.goBack());
  await tap('Keep editing');
  expect(screen.getByDisplayValue('It slows down')).toBeOnTheScreen();
  expect(ports.leaving.holds).toBe(1);

  await act(async () => router.goBack());
  await tap('Discard');
  await choose('Menu', 'Journal');
  await screen.findByText(/^Nothing here yet/);
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  expect(ports.leaving.holds).toBe(0);
});

test('a half-written note outlasts a photo that is dropped on the window', async () => {
  const { ports, router, store } = await beginNote('It slows down');
  await act(async () => ports.documents.drop(fakeDocument('bench.jpg', sample('located.jpg'))));
  await waitFor(() => expect(store.getState().import.job?.failure).toBeTruthy());
  await act(async () => router.goBack());
  await tap('Save');
  expect(await screen.findByText('It slows down')).toBeOnTheScreen();
});

test("the way back to another experiment's session asks before it drops an unsaved photo", async () => {
  const { ports, services, store } = await openLab();
  const shown = newExperiment(newId(), 'Demonstration', new Date());
  await act(() => services.vault.create(shown));
  const session = newSession({ role: 'guest', code: 'ABC234', experimentId: shown.id });
  act(() => void store.dispatch(sessionActions.changed(session)));
  await choose('Menu', 'Journal');
  await takePhoto(ports);

  await tap(/^Open: /);
  await tap('Keep editing');
  expect(screen.getByRole('button', { name: 'Save to journal' })).toBeOnTheScreen();
  await tap(/^Open: /);
  await tap('Discard');
  await waitFor(() => expect(store.getState().workspace.experiment?.title).toBe('Demonstration'));
});

test('an activity being written outlasts a screen that shrinks, as when a phone is folded', async () => {
  const { ports } = await beginActivity('Rolling cans');
  for (const size of [SIZES.phone, SIZES.tablet]) {
    const metrics = { ...size, scale: 1, fontScale: 1 };
    ports.device.screenSize = () => size;
    await act(async () => Dimensions.set({ window: metrics, screen: metrics }));
  }
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Rolling cans');
});

test("a tile's Done waits for the video that is still being copied", async () => {
  const { ports, services } = await beginActivity('Rolling cans');
  const { copyPicked } = ports.mediaFiles;
  let finish = () => {};
  const copying = jest.spyOn(ports.mediaFiles, 'copyPicked').mockImplementation(async (...given) => {
    await new Promise<void>(resolve => (finish = resolve));
    return copyPicked(...given);
  });
  ports.gallery.toPick.push(sample('located.mov'));
  await tap('Pages', 'tab');
  await choose('Add tile', 'Video');
  await tap('Choose from gallery');
  await waitFor(() => expect(copying).toHaveBeenCalled());
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Done' })));

  await act(async () => finish());
  await tap('Done');
  await tap('Save');
  await screen.findByText('Rolling cans');
  expect(mediaIdsOf((await services.activities.mine())[0].pages)).toHaveLength(1);
});
