import { act, screen, waitFor } from '@testing-library/react-native';

import { fakeCamera } from '../fakes/camera';
import { fakeOrigin } from '../fakes/origin';
import { beginRun, school, startGuest, startHost } from '../session/classroom';
import { storedColumns } from '../storage/contents';
import { choose, layOut, startApp, tap, typeInto } from '../support/app';
import { eventually, TEST_LOGIN } from '../support/server';
import { forceFrame, hostSession, sharedRun } from '../support/sessionPeer';

// One test renders one app, so each end is taken through its screens with the other running beside it.
test('check 8: a signed-in host on a tablet shares and records, and a participant gets the same values', async () => {
  const { ports, services, store } = await startApp({
    size: 'tablet',
    ports: { origin: fakeOrigin(school.server.address) },
  });
  ports.motion.accelerationAt = seconds => [Math.sin(20 * seconds), 0, 9.81];
  for (const step of ['New Experiment', 'Accelerometer', 'Next']) await tap(step);
  await tap('Graph', 'radio');
  await tap('Next');
  await screen.findByRole('button', { name: 'Start' });
  await choose('Menu', 'Share Session');
  await tap('Sign in');
  await typeInto('Email', TEST_LOGIN.email);
  await typeInto('Password', TEST_LOGIN.password);
  await tap('Sign in');
  await tap('Start sharing');
  await screen.findByText(/^Only this computer can join/);
  const guest = await act(() => startGuest(screen.getByText(/^[A-Z\d]{6}$/).props.children));
  await screen.findByText('Table 1');

  await tap('Go to the experiment');
  await tap('Start');
  await act(() => eventually(async () => Object.values((await guest.values())[0] ?? {})[0]?.length));
  await tap('Stop');
  await screen.findByRole('button', { name: 'Start' });
  const recorded = await storedColumns(services.vault, store.getState().workspace.runs[0]);
  await waitFor(async () => expect(await guest.values()).toEqual([recorded]));
  for (const step of ['Open', 'Close session', 'Close']) await tap(step);
  await screen.findByRole('button', { name: 'Start sharing' });
  expect(await eventually(() => guest.session().ending)).toBe('closed');
});

test('check 8: a participant on a phone joins, follows the run, and analyses the imported copy offline', async () => {
  const host = await startHost();
  const camera = fakeCamera();
  camera.inView.code = `${school.server.address}/join/ZZZZZZ`;
  const { ports } = await startApp({ size: 'phone', ports: { camera } });
  await tap('Join Session');
  await tap(/QR code/);
  await typeInto('Your name', 'Table 1');
  await tap('Join');
  await screen.findByText('That join code is wrong or has expired.');
  await typeInto('Join code', host.session().code.toLowerCase());
  await tap('Join');
  await screen.findByText('Impulse');

  const run = await act(() => beginRun(host));
  run.force.append(Array.from({ length: 200 }, (_, index) => (index % 2 ? 2 : 5)));
  await screen.findByText('0:02.0');
  await act(() => run.stop().then(host.services.session.end));
  await screen.findByText('The session is closed.');
  await act(() => school.server.stop());
  await tap('Save as a file');
  await waitFor(() => expect(ports.documents.shared.map(file => file.name)).toEqual(['Impulse.kymo']));

  await tap('Runs: Run 1');
  await screen.findByText(/^200 samples · 100 Hz · imported$/i);
  await tap('Done');
  await tap('Analyse');
  layOut();
  expect(await screen.findByLabelText(/^Mean: 3\.5\sN$/)).toBeOnTheScreen();
});

test('a participant who lacks the end of a run at the close is told, and the list of runs counts what is missing', async () => {
  await school.server.restart();
  const { code, host } = await hostSession(school.server);
  await startApp({ size: 'phone', ports: { origin: fakeOrigin(school.server.address) } });
  await tap('Join Session');
  await typeInto('Join code', code);
  await typeInto('Your name', 'Table 1');
  await tap('Join');
  const run = sharedRun();
  host.send({ type: 'run-started', run });
  await screen.findByRole('button', { name: 'Runs: Run 1' });
  host.send(forceFrame(run, 0, [1, 2]));
  host.send({ type: 'run-stopped', run, series: [{ measurementId: 'force', length: 5, gaps: 0 }], stored: false });
  host.send({ type: 'close' });
  await screen.findByText('The session is closed.');
  expect(screen.getByText('You missed part of Run 1.')).toBeOnTheScreen();
  await tap('Close');
  await tap('Runs: Run 1');
  await screen.findByText(/^5 samples .* 3 missing/);
});
