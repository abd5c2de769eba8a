import { act, fireEvent, screen } from '@testing-library/react-native';

import { choose, startApp, tap, typeInto } from '../support/app';

async function expectLines(...lines) {
  for (const line of lines) expect(await screen.findAllByLabelText(line)).not.toEqual([]);
}

test('a unit, a rate and a language apply, and outlast a restart', async () => {
  const { ports } = await startApp();
  await tap('New Experiment');
  await tap(/^Type a table/);
  await typeInto('Name of column 1', 'x');
  await typeInto('Name of column 2', 'T');
  await typeInto('Unit of column 2', '°C');
  await tap('Next');
  for (const [index, value] of [0, 10, 1, '12,5', 2, 15, 3, 17.5].entries()) {
    const label = `${index % 2 ? 'T (°C)' : 'x'}, row ${Math.floor(index / 2) + 1}`;
    await typeInto(label, String(value));
    await act(async () => fireEvent(screen.getByLabelText(label), 'blur'));
  }
  await choose('Menu', 'Settings');
  await choose(/^Temperature:/, '°F');
  await choose(/^Motion and force/, '20 Hz');
  await tap('Go back');
  await tap('Analyse');
  await choose('Fit', /^Linear/);
  await tap('Cursor', 'switch');
  await tap('Second cursor', 'switch');
  await expectLines('Mean: 56.75 °F', 'Standard deviation: 5.809 °F', 'Intercept: 50 °F', /^Δ T: −?4.5 °F/);

  await choose('Menu', 'Settings');
  await choose(/^Language/, 'Deutsch');
  await screen.findByText('Einstellungen');
  await screen.unmountAsync();

  await startApp({ ports });
  await tap(/^Experiment, /);
  await tap('Auswerten');
  expect(await screen.findByText('y = 4,5·x + 50')).toBeOnTheScreen();
  await choose('Menü', 'Startseite');
  await tap('Neues Experiment');
  await tap(/^Beschleunigungssensor/);
  await tap('Weiter');
  expect(await screen.findByLabelText('Abtastrate (Hz)')).toHaveDisplayValue('20');
});
