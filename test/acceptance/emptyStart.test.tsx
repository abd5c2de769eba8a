import { screen } from '@testing-library/react-native';

import { startApp } from '../support/app';

test('check 1: a fresh install shows the empty message and the four actions', async () => {
  await startApp();

  expect(
    await screen.findByText('No experiments yet – connect a sensor or start with a lab activity.'),
  ).toBeOnTheScreen();
  for (const name of ['New Experiment', 'Open Lab Activity', 'Join Session', 'Help']) {
    expect(screen.getByRole('button', { name })).toBeEnabled();
  }
});
