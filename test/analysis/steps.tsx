import { act, fireEvent, screen } from '@testing-library/react-native';

import { startApp, tap, typeInto } from '../support/app';

export async function typeCell(label, value) {
  await typeInto(label, String(value));
  await act(async () => fireEvent(screen.getByLabelText(label), 'blur'));
}

/** `columns` maps a heading such as "Mass (kg)" to its values. */
export async function typeTable(columns, ports = {}) {
  const app = await startApp({ ports });
  await tap('New Experiment');
  await tap(/^Type a table/);
  const headings = Object.keys(columns);
  if (headings.length === 1) await tap('Remove column 2');
  for (const [index, heading] of headings.entries()) {
    const [name, unit = ''] = heading.split(/ \(|\)/);
    await typeInto(`Name of column ${index + 1}`, name);
    await typeInto(`Unit of column ${index + 1}`, unit);
  }
  await tap('Next');
  for (const heading of headings) {
    for (const [row, value] of columns[heading].entries()) await typeCell(`${heading}, row ${row + 1}`, value);
  }
  return app;
}

export async function expectLines(...lines) {
  for (const line of lines) expect(await screen.findByLabelText(line)).toBeOnTheScreen();
}
