import { imported } from './device';

test.each(['Impulse (Ns)', 'Conductance (µS)', 'Conductance (nS)', 'Conductance (S)', 'Inductance (H)'])(
  '%s is not a time',
  async heading => expect(await imported(`${heading},y\n1,5\n2,6\n`)).toEqual(['[]', `${heading}: 1 2`, 'y: 5 6']),
);

test.each([
  ['TIME (S)', 2000],
  ['Time (H)', 7_200_000],
  ['Time (uS)', 0.002],
])('%s is one', async (heading, seconds) => {
  expect(await imported(`${heading},y\n0,5\n2000,6\n`)).toEqual(['[]', `y: 0=5 ${seconds}=6`]);
});

test('beside a time, a thermometer called t2 is no second time, however far it rises', async () => {
  expect(await imported('Time (s),t1,t2\n0,20,21\n20,30,45\n')).toEqual(['[]', 't1: 0=20 20=30', 't2: 0=21 20=45']);
});
