import { act, screen } from '@testing-library/react-native';

import { assessmentsOf } from '../../App/Models/Assessment';
import { Fault } from '../../App/Models/Fault';
import { newPage, replaceTile } from '../../App/Models/Page';
import { newTile, type AssessmentTile, type DisplayTile, type Sketch, type Tile } from '../../App/Models/Tile';
import type { Journal } from '../../App/Services/Journal';
import { createServices } from '../../App/Services/Services';
import { MAX_PAGES } from '../../contracts/limits';
import { fakePorts } from '../fakes/ports';
import { sample } from '../journal/samples';
import { choose, startApp, tap } from '../support/app';
import { exampleActivity } from './examples';
import { openLab, takePhoto, typeNote } from './labSteps';

/** Holds back the next save. Gives the function that ends it, with a fault if it is to fail. */
function slowDown(journal: Journal, method: 'saveText' | 'saveAnnotated') {
  const save = journal[method] as (...given: unknown[]) => Promise<void>;
  let end: (fault?: Fault) => void;
  const ended = new Promise<Fault | undefined>(resolve => (end = resolve));
  jest.spyOn(journal, method).mockImplementationOnce(async (...given) => {
    const fault = await ended;
    if (fault) throw fault;
    await save(...given);
  });
  return (fault?: Fault) => act(async () => end(fault));
}

test("the Page Builder's Save keeps an answer and a sketch that were given meanwhile in another tab", async () => {
  const blank = newTile('assessment', { x: 0, y: 0, w: 4, h: 4 }) as AssessmentTile;
  const question = { ...blank, config: { ...blank.config, prompt: 'Why?' } };
  const graph = newTile('graph', { x: 0, y: 0, w: 4, h: 4 }) as DisplayTile;
  const { lab, services } = await openLab({ pages: [newPage([graph]), newPage([question])], pageIndex: 1 });
  await choose('Menu', 'Page Builder');
  await choose('Add tile', 'Text');
  await tap('Done');
  const answered = { ...question, config: { ...question.config, response: 'Gravity' } };
  const prediction: Sketch = { xUnit: 's', yUnit: 'm', strokes: [[[0, 1]]] };
  const sketched = { ...graph, config: { ...graph.config, prediction } };
  await act(() => services.vault.edit(lab.id, { pages: replaceTile(replaceTile(lab.pages, answered), sketched) }));
  await tap('Save');

  const { pages } = (await services.vault.open(lab.id))!.experiment;
  expect(pages[0].tiles).toEqual([sketched]);
  expect(pages[1].tiles).toHaveLength(2);
  expect(assessmentsOf(pages)).toEqual([answered.config]);
});

test("the Page Builder's Save keeps the pages that another tab changed, added and deleted meanwhile", async () => {
  const [aim, method, spare, added] = ['Aim', 'Method', 'Spare', 'Added'].map(title => ({ ...newPage([]), title }));
  const { lab, services } = await openLab({ pages: [aim, spare, method], pageIndex: 2 });
  await choose('Menu', 'Page Builder');
  await choose('Add tile', 'Graph');
  await act(() => services.vault.edit(lab.id, { pages: [{ ...aim, title: 'Our aim' }, method, added] }));
  await tap('Save');

  const { pages, pageIndex } = (await services.vault.open(lab.id))!.experiment;
  expect(pages.map(({ title, tiles }) => `${title}: ${tiles.length}`)).toEqual(['Our aim: 0', 'Method: 1', 'Added: 0']);
  expect(pageIndex).toBe(1);
});

test("the Page Builder stays open while its pages and another tab's are too many together", async () => {
  const pages = Array.from({ length: MAX_PAGES - 1 }, () => newPage([]));
  const { lab, router, services } = await openLab({ pages, pageIndex: pages.length - 1 });
  await choose('Menu', 'Page Builder');
  await tap('Add page');
  await act(() => services.vault.edit(lab.id, { pages: [...pages, newPage([])] }));
  await tap('Save');
  expect(await screen.findByText(/over the limit of 50/)).toBeOnTheScreen();

  await choose(/^Options for Page/, 'Delete page');
  await tap('Save');
  expect(router.getCurrentRoute()?.name).toBe('Player');
  expect((await services.vault.open(lab.id))!.experiment.pages).toHaveLength(MAX_PAGES);
});

test('a slow save that was left does not close the next photo', async () => {
  const { ports, router, services } = await openLab();
  const finish = slowDown(services.journal, 'saveAnnotated');
  await choose('Menu', 'Journal');
  await takePhoto(ports);
  await tap('Save to journal');
  await act(async () => router.goBack());
  await tap('Discard');
  await takePhoto(ports);
  await finish();

  expect(router.getCurrentRoute()?.name).toBe('Annotate');
  await tap('Save to journal');
  expect(await screen.findByRole('heading', { name: /^2\. / })).toBeOnTheScreen();
});

test('a photo that is stored while Help covers it closes when Help does', async () => {
  const { ports, router, services } = await openLab();
  const finish = slowDown(services.journal, 'saveAnnotated');
  await choose('Menu', 'Journal');
  await takePhoto(ports);
  await tap('Save to journal');
  await tap('About this screen');
  await finish();

  expect(router.getCurrentRoute()?.name).toBe('Help');
  await act(async () => router.goBack());
  expect(router.getCurrentRoute()?.name).toBe('Journal');
});

test.each([
  ['is stored', undefined, 'First'],
  ['fails', new Fault('journal.full', { limit: 77 }), /77/],
])('a slow note that was left and then %s leaves the next note alone', async (_, fault, outcome) => {
  const { services } = await openLab();
  const finish = slowDown(services.journal, 'saveText');
  await choose('Menu', 'Journal');
  await typeNote('First');
  for (const step of ['Save', 'Cancel', 'Discard']) await tap(step);
  await typeNote('Second');
  await finish(fault);

  expect(screen.getByDisplayValue('Second')).toBeOnTheScreen();
  await tap('Save');
  expect(await screen.findByText('Second')).toBeOnTheScreen();
  expect(screen.getByText(outcome)).toBeOnTheScreen();
});

/** Opens an online activity with one picture. Its first download waits for `delay`, and fails if that does. */
async function openIllustrated(delay: () => Promise<void>) {
  const bytes = sample('code.png');
  const item = await createServices(fakePorts()).media.addBytes(bytes);
  const tile = { ...newTile('image', { x: 0, y: 0, w: 4, h: 4 }), config: { mediaId: item.id, caption: 'Bench' } };
  const lab = exampleActivity({ title: 'Our swing', pages: [newPage([tile as Tile])] });
  const { services } = await startApp();
  jest.spyOn(services.api, 'listActivities').mockResolvedValue([{ ...lab, media: [item] }]);
  const fetching = jest.spyOn(services.api, 'downloadActivityMedia');
  fetching.mockImplementationOnce(() => delay().then(() => bytes)).mockResolvedValue(bytes);
  await tap('Open Lab Activity');
  await tap('Online', 'tab');
  await tap(/^Our swing/);
  return fetching;
}

test('an activity that is reopened while its picture downloads waits for the same download', async () => {
  let arrive = () => {};
  const fetching = await openIllustrated(() => new Promise(resolve => (arrive = resolve)));
  await screen.findByRole('button', { name: 'Hand in' });
  await choose('Menu', 'Home');
  await tap(/^Our swing/);
  await screen.findByRole('button', { name: 'Hand in' });
  await act(async () => arrive());

  expect(await screen.findByRole('img', { name: 'Bench' })).toBeOnTheScreen();
  expect(fetching).toHaveBeenCalledTimes(1);
});

test("an online activity's picture that failed to come is fetched when its experiment is opened from Home", async () => {
  const fetching = await openIllustrated(() => Promise.reject(new Fault('offline')));
  await screen.findByText(/pictures and videos could not be downloaded/);

  await choose('Menu', 'Home');
  await tap(/^Our swing/);
  await screen.findByRole('button', { name: 'Hand in' });
  expect(fetching).toHaveBeenCalledTimes(2);
  expect(await screen.findByRole('img', { name: 'Bench' })).toBeOnTheScreen();
});
