import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';

import { phraseOf } from '../../App/Models/Fault';
import { imported, newDevice, notesOn, readTable, refusalOf } from './device';

const column = (...cells: string[]) => `Time (s)\tF (N)\n${cells.map((cell, row) => `${row}\t${cell}\n`).join('')}`;
const timed = (...times: string[]) => `When\tF\n${times.map((time, row) => `${time}\t${row}\n`).join('')}`;

describe('cells as people write them', () => {
  test.each([
    '-1234.5',
    '-1234,5',
    '-1,234.5',
    '-1.234,5',
    '-1\u00a0234,5',
    "-1'234.5",
    '−1234.5',
    '(1234.5)',
    '1234.5-',
    '-1.2345E3',
    '－１２３４．５',
    '-١٢٣٤٫٥',
    ' -1234.5 N',
  ])('%s is −1234.5', async cell => expect(await imported(column(cell))).toEqual(['[]', 'F (N): 0=-1234.5']));

  test.each([
    ['2025-03-30T01:59:00+01:00', '2025-03-30T03:00:30+02:00', 90],
    ['2025/1/31', '2025/2/1', 86_400],
    ['12/1/2025 11:59 PM', '13/1/2025 12:01 AM', 120],
    ['1/12/25 23:59', '1/13/25 0:01', 120],
    ['31 Jan 2025', '1-Feb-25', 86_400],
    ['January 31, 2025 10:00', 'Feb 1, 2025 10:00', 86_400],
    ['2025年1月31日 10:00', '2025年1月31日 10:05', 300],
    ['1.2.2025 10.00.00', '1.2.2025 10.00.30', 30],
    ['59:59.5', '00:00.5', 1],
    ['0:12.5', '0:26', 13.5],
    ['0:58', '1:01.5', 3.5],
    ['9:59:59,5', '10:00:01,0', 1.5],
  ])('from %s to %s is %d s', async (first, last, seconds) => {
    expect(await imported(timed(first, last))).toEqual(['[]', `F: 0=0 ${seconds}=1`]);
  });

  test('a spreadsheet’s day numbers are dates', async () => {
    expect(await imported('Date,F\n45658.5,1\n45659,2\n')).toEqual(['[]', 'F: 0=1 43200=2']);
  });

  test('a later cell settles how an earlier one is read', async () => {
    expect(await imported(column('1,234', '2.5'))).toEqual(['[]', 'F (N): 0=1234 1=2.5']);
    expect(await imported(column('1.234', '2,5'))).toEqual(['[]', 'F (N): 0=1234 1=2.5']);
    expect(await imported(column('1,234', '2,5'))).toEqual(['[]', 'F (N): 0=1.234 1=2.5']);
  });

  test('any separator, decimal mark, quoting, line end and title give the same values', async () => {
    const value = fc.integer({ min: -1e7, max: 1e7 }).map(whole => whole / 1000);
    const style = fc.record({
      delimiter: fc.constantFrom(',', ';', '\t'),
      comma: fc.boolean(),
      quoted: fc.boolean(),
      lineEnd: fc.constantFrom('\n', '\r\n', '\r'),
      above: fc.constantFrom<string[][]>(
        [],
        [['My lab'], []],
        [['Device', 'Phone'], ['Rate', '100'], ['Saved', '2025-01-31'], []],
      ),
      trailing: fc.boolean(),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(value, { minLength: 2, maxLength: 20 }), style, async (values, how) => {
        const write = (cell: string | number) => {
          const text = typeof cell === 'number' && how.comma ? String(cell).replace('.', ',') : String(cell);
          return how.quoted || text.includes(how.delimiter) ? `"${text}"` : text;
        };
        const rows = [...how.above, ['Time (s)', 'Force (N)'], ...values.map((force, row) => [row / 2, force])];
        const text = rows
          .map(row => row.map(write).join(how.delimiter) + (how.trailing ? how.delimiter : ''))
          .join(how.lineEnd);
        expect(await imported(text)).toEqual([
          '[]',
          `Force (N): ${values.map((force, row) => `${row / 2}=${force}`).join(' ')}`,
        ]);
      }),
    );
  });

  test('a long table, with or without words, reads the same as with every cell quoted, whatever odd row it has', async () => {
    const oddRow = fc.array(
      fc.constantFrom(
        '7',
        '-0',
        '1e999',
        '-1e999',
        '',
        '+1',
        '.5',
        '007',
        '1.500',
        '1,500',
        '2,25',
        '1e',
        '-',
        '5.',
        '-0',
        '0.30000000000000004',
        '1.5E-3',
        '😀',
        '--',
        'Mean',
      ),
      { maxLength: 7 },
    );
    const property = fc.asyncProperty(
      fc.constantFrom(',.', ';.', ';,', '\t,'),
      oddRow,
      fc.nat(299),
      fc.constantFrom([], ['warm'], ['2025-03-30', 'trial 2'], ['тепло', '1234567890123456789']),
      fc.nat(3),
      async ([delimiter, mark], odd, at, words, place) => {
        const beside = (cells: string[], added: string[]) => [
          ...cells.slice(0, place),
          ...added,
          ...cells.slice(place),
        ];
        const rows = Array.from({ length: 300 }, (_, row) =>
          beside(
            [row / 4, row * 3, row / 8 - 9].map(value => String(value).replace('.', mark)),
            words,
          ),
        );
        rows[at] = odd.filter(cell => !cell.includes(delimiter));
        const read = (quote: string) =>
          imported(
            [beside(['a', 'b', 'c'], ['d', 'e'].slice(0, words.length)), ...rows]
              .map(row => `${row.map(cell => quote + cell + quote).join(delimiter)}\n`)
              .join(''),
          ).catch(phraseOf);
        expect(await read('')).toEqual(await read('"'));
      },
    );
    await fc.assert(property, {
      examples: [
        [',.', ['', 'Mean', '7', '7'], 250, ['warm'], 1],
        [';,', ['7', '7', '2,25', '--', '7'], 250, ['2025-03-30', 'trial 2'], 2],
        [',.', ['', '7', ''], 299, [], 0],
        [',.', ['', '', '7'], 199, [], 0],
        [',.', ['7', '7', '7', '1e999', '7', '7', '7'], 250, [], 0],
        [';,', ['7', '1.500', '7'], 250, [], 0],
        [';,', ['7', '7', '2,25'], 250, [], 0],
        [';,', ['7', '2.000', '7'], 250, [], 0],
      ],
    });
  });

  test('a decimal of any length is read to the nearest float64', async () => {
    const decimal = fc.stringMatching(/^-?\d{1,9}\.\d{1,9}$/);
    await fc.assert(
      fc.asyncProperty(fc.array(decimal, { minLength: 100 }), async decimals => {
        const cells = [...Array<string>(60).fill('0.5'), ...decimals];
        const [, force] = await imported(column(...cells));
        expect(force).toBe(`F (N): ${cells.map((cell, row) => `${row}=${Number(cell)}`).join(' ')}`);
      }),
      { numRuns: 20 },
    );
  });

  test.each(['\n', '\r\n', '\r'])('a long log with %j line ends keeps every row and its number', async lineEnd => {
    const rows = Array.from({ length: 60_000 }, (_, row) => `${row},${row % 10},${row % 3 ? '' : 'µ'}`);
    const { preview } = await readTable(['Time (s),F,Note', ...rows, '60000,oops,'].join(lineEnd));
    expect(preview.runs[0].columns).toMatchObject([{ count: 60_000, mean: 4.5, seconds: 59_999 }]);
    expect(preview.notes[0].values).toMatchObject({ row: 60_002, text: 'oops' });
  });

  test('characters, line ends and quoted line breaks survive the edges of the pieces that a long file is read in', async () => {
    const rows = Array.from(
      { length: 60_000 },
      (_, row) => `${row},"µ${'°'.repeat(row % 7)}\r\n""x""",${row % 10}\r\n`,
    );
    const { preview } = await readTable(`Time (s),Note,F\r\n${rows.join('')}60000,,oops\r\n`);
    expect(preview.runs[0].columns).toMatchObject([{ count: 60_000, mean: 4.5, seconds: 59_999 }]);
    expect(preview.notes[1].values).toMatchObject({ row: 60_002, text: 'oops' });
  });
});

describe('what is ambiguous is asked', () => {
  test.each([
    [
      column('1,234', '2,345'),
      'Row 2 has “1,234”. Which decimal mark',
      { decimalMark: 'point' },
      'F (N): 0=1234 1=2345',
    ],
    [column('1,234', '2,345'), 'Which decimal mark', { decimalMark: 'comma' }, 'F (N): 0=1.234 1=2.345'],
    [
      timed('01/02/2025', '02/02/2025'),
      'Row 2 has “01/02/2025”. Which comes first',
      { dateOrder: 'dayFirst' },
      'F: 0=0 86400=1',
    ],
    [timed('01/02/2025', '02/02/2025'), 'the day or the month', { dateOrder: 'monthFirst' }, 'F: 0=0 2678400=1'],
    [
      timed('0:00', '1:30'),
      'Row 2 has “0:00”. What do its two parts count?',
      { shortClock: 'minutesSeconds' },
      'F: 0=0 90=1',
    ],
    [timed('0:00', '1:30'), 'two parts', { shortClock: 'hoursMinutes' }, 'F: 0=0 5400=1'],
    [timed('59:30', '1:00:00'), 'Row 2 has “59:30”', { shortClock: 'minutesSeconds' }, 'F: 0=0 30=1'],
    [timed('9:59:30', '10:00'), 'Row 3 has “10:00”', { shortClock: 'hoursMinutes' }, 'F: 0=0 30=1'],
    ['Time (s),F\n0,1\n2,3\n1,2\n', '“Time” runs backwards in row 4', { backwards: 'sort' }, 'F: 0=1 1=2 2=3'],
  ] as const)('%j', async (text, question, answer, expected) => {
    expect(await refusalOf(imported(text))).toContain(question);
    expect(await imported(text, answer)).toEqual(['[]', expected]);
  });

  test('time that starts again can begin a new run', async () => {
    expect(await imported('Time (s),F\n0,1\n1,2\n0,3\n1,4\n', { backwards: 'split' })).toEqual([
      '[]',
      'F: 0=1 1=2',
      '[]',
      'F: 0=3 1=4',
    ]);
  });

  test('the time column and its unit can be corrected, for every run at once', async () => {
    const text = 'A: tick,A: F,B: tick,B: F\n0,1,0,3\n500,2,250,4\n';
    const timeKey = (await readTable(text)).preview.candidates[0].key;
    expect(await imported(text, { timeKey, timeUnits: { [timeKey]: 'ms' } })).toEqual([
      '[A]',
      'F: 0=1 0.5=2',
      '[B]',
      'F: 0=3 0.25=4',
    ]);
    expect(await imported(column('5'), { timeKey: null })).toEqual(['[]', 'Time (s): 0', 'F (N): 5']);
  });
});

describe('what is left out or assumed is named', () => {
  test.each([
    [
      column('1', 'about 2', '3 kg', '4'),
      '“about 2” in row 3 of “F” could not be read, so it is left as a gap. Cells like this: 2.',
    ],
    ['Water (°C)\nabout 20.5\n21\n22\n', '“about 20.5” in row 2 of “Water” could not be read'],
    ['x,y\nerror,error\n1,2\n3,4\n', '“error” in row 2 of “x” could not be read'],
    [column('1.5', '02.03.2025', '3.5'), '“02.03.2025” in row 3 of “F” could not be read'],
    ['Time (s),F\n0,1\n,2\n2,3\n', 'Row 3 has no time in “Time”, so it is left out. Rows like this: 1.'],
    ['Name,Mass (kg)\nAnn,20\nBo,30\nTotal,50\n', 'Row 4 is marked “Total”.'],
    ['Name,Mass (kg)\nAnn,20\n', '“Name” holds text, so it is left out.'],
    ['Date,F\n2025-01-02,1\n2025-01-02,2\n', '“Date” holds dates or clock times.'],
    ['Time (s),Pace,F\n0,5:30,1\n10,5:20,2\n', '“Pace” holds dates or clock times.'],
    ['Distance (m),Ann,Bo\n100,0:12.5,0:13.0\n200,0:26.1,0:27.0\n', '“Bo” holds dates or clock times.'],
    ['Time of day,F\n9,1\n10,2\n', '“Time of day” has no unit'],
    ['time,F\n0,1\n100,2\n', '“time” has no unit, so it is read as seconds.'],
    [Buffer.from('Time (s),T (°C)\n0,1\n', 'latin1'), 'save the file as CSV (UTF-8)'],
  ])('%j', async (content, note) => expect((await notesOn(content)).join('\n')).toContain(note));
});

describe('a file that cannot be read names the cause', () => {
  const wide = (columns: number) =>
    `${Array.from({ length: columns }, (_, index) => `c${index}`)}\n${Array(columns).fill(1)}\n`;
  test.each([
    ['empty', '', 'This file is empty.'],
    ['a header alone', 'Time,Force\n', 'No column of numbers'],
    ['UTF-16', Buffer.from('Time,F\n0,1\n', 'utf16le'), 'CSV (UTF-8)'],
    ['an open quote', 'Time,F\n0,1\n1,"2\n2,3\n', 'A quotation mark in row 3'],
    [
      'commas that are both separator and decimal mark',
      'time,ax\n0,01,9,81\n',
      'Row 2 has more values than the header has names.',
    ],
    ['a workbook', zipSync({ 'xl/workbook.xml': strToU8('<a/>') }), 'spreadsheet workbook'],
    ['a zip of other things', zipSync({ 'a.jpg': strToU8('a') }), 'This zip holds no CSV file.'],
    ['a zip cut short', zipSync({ 'a.csv': strToU8('a\n1\n') }).subarray(0, 60), 'damaged or incomplete'],
    ['65 columns', wide(65), 'more columns than the limit of 64'],
    ['20,000 columns', wide(20_000), 'more columns than the limit of 64'],
  ])('%s', async (_title, content, message) => expect(await refusalOf(imported(content))).toContain(message));

  test('101 runs', async () => {
    const restarts = (runs: number) => imported(`Time (s),F\n${'0,1\n1,2\n'.repeat(runs)}`, { backwards: 'split' });
    expect(await restarts(100)).toHaveLength(200);
    expect(await refusalOf(restarts(101))).toContain('more runs than the limit of 100');
  });

  test('an oversized table is refused before it is read', async () => {
    const read = jest.fn(async () => strToU8('Time'));
    expect(await refusalOf(newDevice().files.open({ name: 'a.csv', size: 500e6 + 1, read }))).toBe(
      'The file is larger than the limit of 500 MB.',
    );
    expect(read).toHaveBeenCalledTimes(1);
  });

  test('a few values far apart cannot claim endless memory', async () => {
    const text = `${wide(5000)}${'\n'.repeat(100_000)}${Array(5000).fill(1)}\n`;
    expect(await refusalOf(imported(text))).toContain('more cells than the limit of 40 million');
  });
});
