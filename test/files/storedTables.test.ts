import { fakeStorage } from '../fakes/storage';
import { newDevice, readTable, refusalOf } from './device';

describe('storing a table', () => {
  test('even time is a rate, instants give the start, and corrected units convert', async () => {
    const device = newDevice();
    const { preview, store } = await readTable(
      'timestamp,T,a (g)\n1700000000000,1,1\n1700000000050,2,1\n1700000000100,3,1\n',
      {},
      device,
    );
    const { id } = await store({ title: 'Mine', units: { [preview.runs[0].columns[0].key]: 'degC' } });
    const { experiment, runs } = (await device.vault.open(id))!;
    expect(experiment).toMatchObject({ title: 'Mine', nextRunNumber: 2 });
    expect(runs).toMatchObject([{ rateHz: 20, state: 'imported', startedAt: '2023-11-14T22:13:20.000Z' }]);
    expect(runs[0].columns.map(({ unit, quantity, timeId }) => [unit, quantity, timeId])).toEqual([
      ['°C', 'temperature', undefined],
      ['g', 'other', undefined],
    ]);
  });

  test.each<[string, (row: number) => number | string, (row: number) => number]>([
    ['Time (s)', row => 3 * row, row => 3 * row],
    ['Time (min)', row => row, row => 60 * row],
    ['timestamp', row => (1_700_000_000.123 + row / 10).toFixed(3), row => row / 10],
    ['Date', row => (45_658.5 + row / 1440).toPrecision(15), row => 60 * row],
  ])('the times under %s are kept exactly', async (heading, cellAt, secondsAt) => {
    const device = newDevice();
    const rows = Array.from({ length: 200 }, (_, row) => row);
    const { store } = await readTable(`${heading},T\n${rows.map(row => `${cellAt(row)},20\n`).join('')}`, {}, device);
    const [run] = (await device.vault.open((await store({ title: 'Cooling', units: {} })).id))!.runs;
    const [{ time }] = await device.bank.using(run, () => device.columns.of(run, [], {}));
    expect([...time.read(0, time.length)]).toEqual(rows.map(secondsAt));
  });

  test('a table without time is graphed against its first column', async () => {
    const { pages } = await (await readTable('V (mL),p (kPa)\n20,101\n10,202\n')).store({ title: 'Boyle', units: {} });
    expect(pages[0].tiles[0].config).toMatchObject({ axes: { x: 'file:1' }, marks: 'points' });
  });

  test('Cancel and a full disk leave nothing, and the same table can be stored afterwards', async () => {
    const storage = fakeStorage();
    const device = newDevice(storage);
    const { store } = await readTable(`F\n${'1.5\n'.repeat(200_000)}`, {}, device);
    const details = { title: 'Long', units: {} };
    expect(await refusalOf(store(details, { signal: AbortSignal.abort() }))).toBe('Cancelled.');
    storage.fillDisk(20);
    expect(await refusalOf(store(details))).toMatch(/full/);
    expect(await device.vault.summaries()).toEqual([]);
    storage.freeDisk();
    await store(details);
    expect(await device.vault.summaries()).toHaveLength(1);
  });
});
