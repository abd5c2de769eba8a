import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { newExperiment } from '../../App/Models/Experiment';
import { Fault } from '../../App/Models/Fault';
import { newId } from '../../App/Models/Id';
import { accountActions } from '../../App/Stores/Account/Slice';
import { quartersOf } from '../journal/pixels';
import { holdsLocation, sample } from '../journal/samples';
import { choose, layOut, startApp, tap, typeInto } from '../support/app';

async function openJournal(ports?) {
  const app = await startApp({ ports });
  if (!ports) await act(() => app.services.vault.create(newExperiment(newId(), 'Pendulum', new Date())));
  await tap(/^Pendulum/);
  await screen.findByRole('button', { name: 'Snapshot' });
  await choose('Menu', 'Journal');
  return app;
}

async function addNote(text) {
  await tap('Add note');
  await act(async () => fireEvent.changeText(screen.getByDisplayValue(''), text));
  await tap('Save');
  await screen.findByText(text);
}

function expectEntries(...names) {
  return waitFor(() => expect(screen.queryAllByText(/^\d+\. /).map(label => label.props.children)).toEqual(names));
}

async function sharedText({ documents }) {
  await waitFor(() => expect(documents.shared).toHaveLength(1));
  return Buffer.from(documents.shared[0].bytes).toString();
}

/** In pixels of the upright sample, which the 360 × 640 view shows ten times as large. */
function drag(from, to) {
  for (const [name, [x, y]] of [
    ['responderGrant', from],
    ['responderMove', to],
    ['responderRelease', to],
  ]) {
    const [pageX, pageY] = [20 + x * 10, y * 10];
    const nativeEvent = { pageX, pageY, locationX: pageX, locationY: pageY, touches: [] };
    fireEvent(screen.getByLabelText('Image to annotate'), name, { nativeEvent });
  }
}

test('check 10: a PDF of two snapshots and a note holds three entries in order', async () => {
  const { ports, services } = await openJournal();
  await addNote('It swings <b>slowly</b> & evenly');
  await tap('Go back');
  await tap('Snapshot');
  await tap('Snapshot');
  await waitFor(async () => expect(await services.vault.collection('journal').list()).toHaveLength(3));
  await choose('Menu', 'Journal');
  await tap('Move 1. Note down');
  await expectEntries('1. Snapshot', '2. Note', '3. Snapshot');
  await tap('Export journal');
  await typeInto('Student names', 'Group 4');
  await tap('Share');

  const [head, ...entries] = (await sharedText(ports)).split('<article>');
  expect(ports.documents.shared[0]).toMatchObject({ name: 'Pendulum.pdf', mimeType: 'application/pdf' });
  expect(head).toMatch(new RegExp(`<h1>.*Pendulum.*Group 4.*${new Date().getFullYear()}`));
  expect(entries).toEqual([
    expect.stringMatching(/^<h3>1\. Snapshot<\/h3><img [^>]*src="data:image\/png;base64,iVBOR/),
    expect.stringMatching(/^<h3>2\. Note<\/h3>.*It swings &lt;b&gt;slowly&lt;\/b&gt; &amp; evenly/),
    expect.stringMatching(/^<h3>3\. Snapshot<\/h3><img [^>]*src="data:image\/png;base64,iVBOR/),
  ]);
});

test('a failed upload keeps its file across a restart, and Retry sends that file', async () => {
  const first = await openJournal();
  act(() => void first.store.dispatch(accountActions.signedIn({ userId: newId(), email: 'class@school.example' })));
  jest.spyOn(first.services.api, 'uploadMedia').mockRejectedValue(new Fault('serverErrors.unreachable'));
  await addNote('Handed in');
  await tap('Export journal');
  await tap('Upload for a link');
  expect(await screen.findByRole('alert')).toHaveTextContent(/cannot be reached/);
  screen.unmount();

  const { ports, services } = await openJournal(first.ports);
  const render = jest.spyOn(ports.pdf, 'render');
  const upload = jest.spyOn(services.api, 'uploadMedia');
  upload.mockResolvedValue({ url: 'https://school.example/media/1' } as never);
  await tap('Export journal');
  await tap('Retry');

  expect(await screen.findByText('https://school.example/media/1')).toBeOnTheScreen();
  expect(upload.mock.calls[0][0]).toMatchObject({ name: 'Pendulum.pdf', type: 'application/pdf' });
  expect(render).not.toHaveBeenCalled();
  expect(await ports.mediaFiles.list()).toEqual([]);
});

test('Retry beside a failed stage repeats that stage alone', async () => {
  const { ports } = await openJournal();
  const render = jest.spyOn(ports.pdf, 'render');
  jest.spyOn(ports.documents, 'share').mockRejectedValueOnce(new Error('No app took the file'));
  await addNote('Handed in');
  await tap('Export journal');
  await tap('Share');
  await tap('Retry');

  await screen.findByText('Journal exported');
  expect(await sharedText(ports)).toContain('Handed in');
  expect(render).toHaveBeenCalledTimes(1);
  expect(await ports.mediaFiles.list()).toEqual([]);
});

test('a note that cannot be stored stays in its dialog', async () => {
  const { ports } = await openJournal();
  const note = 'A long observation. '.repeat(900).trim();
  await tap('Add note');
  await act(async () => fireEvent.changeText(screen.getByDisplayValue(''), note));
  ports.storage.fillDisk();
  await tap('Save');
  await screen.findByRole('alert');
  await tap('Cancel');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();

  ports.storage.freeDisk();
  await tap('Save');
  expect(await screen.findByText(note)).toBeOnTheScreen();
});

test('a photo is captured, measured, saved and edited again, and goes with its entry', async () => {
  const { ports, store } = await openJournal();
  ports.camera.inView.photo = sample('located.jpg');
  await tap('Add image');
  expect(ports.permissions.asked).toEqual([]);
  await tap('Take photo');
  await tap('Capture');
  await tap('Distance', 'radio');
  layOut();
  drag([1, 24], [31, 64]);
  await tap('Scale bar', 'radio');
  drag([0, 2], [20, 2]);
  await tap('Done');
  expect(screen.getByText('Type a length above zero.')).toBeOnTheScreen();
  await typeInto('Real length', '2,5');
  await tap('Done');
  await tap('Undo');
  await tap('Redo');
  await tap('Save to journal');
  await expectEntries('1. Photo');

  const finished = await ports.mediaFiles.read(store.getState().journal.entries?.[0].item?.localUri ?? '');
  expect(quartersOf(finished)).toBe('690×1380 blue red white green');
  expect([...ports.mediaFiles.files.values()].map(holdsLocation)).toEqual([false, false]);

  await choose('Options for 1. Photo', 'Annotate');
  await tap('Marks');
  expect(screen.getByText('6.25 cm (50 px)')).toBeOnTheScreen();
  await tap('Remove 2.5 cm (20 px)');
  expect(screen.getByText('50 px')).toBeOnTheScreen();
  await tap('Close');
  await tap('Go back');
  await tap('Discard');
  await choose('Options for 1. Photo', 'Delete');
  await tap('Delete');
  await screen.findByText(/^Nothing here yet/);
  expect(await ports.mediaFiles.list()).toEqual([]);
});

test('with the camera denied the gallery still works, and says why it refuses a file', async () => {
  const { ports } = await openJournal();
  ports.permissions.answers.camera = 'denied';
  ports.gallery.toPick.push(sample('photo.heic'), sample('located.mov'));
  await tap('Add image');
  await tap('Take photo');
  await tap('Open settings');
  expect(ports.permissions.settingsOpened).toBe(1);

  await tap('Choose from gallery');
  await screen.findByText(/^This is a HEIC/);
  await tap('Choose from gallery');
  await tap('Play 1. Video');
  expect(screen.getByTestId('player').props.uri).toMatch(/^data:video\/quicktime/);
});
