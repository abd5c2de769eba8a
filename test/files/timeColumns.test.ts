import { imported, notesOn } from './device';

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

test.each([
  ['Time (s),x,Fall time (s)\n3,1,1\n5,2,2.5\n', ['x: 3=1 5=2', 'Fall time (s): 3=1 5=2.5']],
  ['Time (s),x,t (s)\n3,1,9\n5,2,7\n', ['x: 3=1 5=2', 't (s): 3=9 5=7']],
  ['No,Time (s),x,Fall time (s)\n1,3,1,1\n2,5,2,2.5\n', ['No: 3=1 5=2', 'x: 3=1 5=2', 'Fall time (s): 3=1 5=2.5']],
  ['x,Time (s),y,Time (s)\n1,3,7,4\n2,5,8,6\n', ['x: 3=1 5=2', 'y: 4=7 6=8']],
])('a last column of times is a result, unless every time follows its values: %j', async (text, columns) => {
  expect(await imported(text)).toEqual(['[]', ...columns]);
});

test.each([
  ['Time 1 (s)', 'Time 2 (s)', [9, 4]],
  ['t1 (s)', 't2 (s)', [4, 9]],
  ['Trial 1 time (s)', 'Trial 2 time (s)', [4, 9]],
])('%s beside %s is a measurement made twice', async (first, second, [a, b]) => {
  expect(await imported(`Height (m),${first},${second}\n1,${a},${a}.5\n2,${b},${b}.5\n`)).toEqual([
    '[]',
    'Height (m): 1 2',
    `${first}: ${a} ${b}`,
    `${second}: ${a}.5 ${b}.5`,
  ]);
});

test.each(['weeks', 'months', 'years'])('time in %s keeps its unit', async unit => {
  expect(await imported(`Time (${unit}),y\n1,5\n2,6\n`)).toEqual(['[]', `Time (${unit}): 1 2`, 'y: 5 6']);
});

test.each([
  ['Lap (mm:ss)', '5:30', '5:20'],
  ['Lap', '5:30.5', '5:20.1'],
])('%s beside changing dates is not the time of day', async (heading, first, second) => {
  const text = `Date,${heading},Pulse\n2025-03-01,${first},150\n2025-03-02,${second},151\n`;
  expect(await imported(text)).toEqual(['[]', 'Pulse: 0=150 86400=151']);
  expect(await notesOn(text)).toEqual([expect.stringContaining('“Lap” holds dates or clock times')]);
});

test('a run named over its values takes the time column before them', async () => {
  expect(await imported(',Hot,,Cold\nTime (s),T,Time (s),T\n0,80,0,5\n1,70,2,6\n')).toEqual([
    '[Hot]',
    'T: 0=80 1=70',
    '[Cold]',
    'T: 0=5 2=6',
  ]);
});

test.each([
  ['A: Fall time (s),B: Time (s),B: x\n1,0,5\n2,1,6\n', ['[A]', 'Fall time (s): 1 2', '[B]', 'x: 0=5 1=6']],
  ['Run 1: pH,Time trial 2: Laps\n7,1\n8,2\n', ['[]', 'Run 1: pH: 7 8', 'Time trial 2: Laps: 1 2']],
  ['Time (s),x,Half-life (s)\n0,5,9e8\n1,6,7\n', ['[]', 'x: 0=5 1=6', 'Half-life (s): 0=900000000 1=7']],
])('no column is lost for looking like a time: %j', async (text, expected) => {
  expect(await imported(text)).toEqual(expected);
});
