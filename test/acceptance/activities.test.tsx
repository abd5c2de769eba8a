import { act, fireEvent, screen } from '@testing-library/react-native';

import { PRELOADED } from '../../App/Assets/Activities';
import { assessmentsOf } from '../../App/Models/Assessment';
import type { Activity } from '../../App/Models/LabActivity';
import { Fault } from '../../App/Models/Fault';
import { choose, startApp, tap, typeInto } from '../support/app';

const PENDULUM = "What sets a pendulum's beat?";

async function open(title: string) {
  const row = await screen.findByText(title);
  await act(async () => fireEvent.press(row));
}

test('check 5: a phone has no Page Builder, and assessments show the tablet notice', async () => {
  await startApp({ size: 'phone' });
  await tap('Open Lab Activity');
  await tap('Mine', 'tab');
  expect(await screen.findByRole('button', { name: 'Open a file' })).toBeOnTheScreen();
  expect(screen.queryByText('New activity')).toBeNull();

  await tap('Preloaded', 'tab');
  await open(PENDULUM);
  await tap('Next');
  expect(await screen.findAllByText('Open on a tablet to answer.')).toHaveLength(2);
  expect(screen.getByRole('radio', { name: /^About 2/ })).toBeDisabled();
  expect(screen.queryByPlaceholderText('Your answer')).toBeNull();

  await choose('Menu', 'Display Setup');
  expect(await screen.findByRole('radio', { name: 'Over time' })).toBeOnTheScreen();
  expect(screen.queryByText('Page Builder')).toBeNull();
});

test('check 9: offline, the Online tab says so and all 14 preloaded activities open', async () => {
  const { services } = await startApp({ size: 'tablet' });
  const listing = jest.spyOn(services.api, 'listActivities').mockRejectedValue(new Fault('serverErrors.unreachable'));
  await tap('Open Lab Activity');
  await screen.findByText(PENDULUM);
  expect(listing).not.toHaveBeenCalled();

  await tap('Online', 'tab');
  expect(await screen.findByText('Online activities unavailable')).toBeOnTheScreen();
  await tap('Retry');
  expect(listing).toHaveBeenCalledTimes(2);

  await tap('Preloaded', 'tab');
  for (const { title } of PRELOADED as Activity[]) {
    await open(title);
    expect(await screen.findByLabelText('Set-up diagram')).toBeOnTheScreen();
    expect(screen.getByText(title)).toBeOnTheScreen();
    await tap('Go back');
  }
  expect(await screen.findAllByText('Continue your last try')).toHaveLength(14);
});

test('check 11: an edited preloaded activity is saved under Mine, and the original is unchanged', async () => {
  const { services, ports } = await startApp({ size: 'tablet' });
  const before = JSON.stringify(await services.activities.preloaded());
  await tap('Open Lab Activity');
  await choose(`Options for ${PENDULUM}`, 'Edit a copy');
  await typeInto('Title', 'Pendulums for year 9');
  await tap('Pages', 'tab');
  await choose(/^Options for Page 1/, 'Delete page');

  await tap('Go back');
  await tap('Keep editing');
  expect(ports.leaving.holds).toBe(1);
  await tap('Save');

  expect(await screen.findByRole('tab', { name: 'Mine', selected: true })).toBeOnTheScreen();
  expect(await screen.findByText('Pendulums for year 9')).toBeOnTheScreen();
  const [copy] = await services.activities.mine();
  expect([copy.pages.length, assessmentsOf(copy.pages).length, ports.leaving.holds]).toEqual([4, 7, 0]);
  await tap('Preloaded', 'tab');
  expect(await screen.findByText(PENDULUM)).toBeOnTheScreen();
  expect(JSON.stringify(await services.activities.preloaded())).toBe(before);
});
