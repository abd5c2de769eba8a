import { imported, notesOn, readTable, refusalOf } from './device';

describe('spaces between numbers', () => {
  test.each([
    ['t F\n1 100\n2 200\n', 'Row 2 has “1 100”'],
    ['1 100\n2 200\n3', 'Row 1 has “1 100”'],
    ['t F\n1 100,5\n2 200,5\n', 'Row 2 has “1 100,5”'],
    ['Lab 3, Ada\n\nTime (s) Force (N)\n0 1.5\n', 'Row 4 has “0 1.5”'],
    ['Springs\n  0.0e0  -1.5\n  1.0e0   2.5\n', 'Row 2 has “0.0e0  -1.5”'],
  ])('are named where they may part columns: %j', async (text, row) => {
    expect(await refusalOf(imported(text))).toContain(`${row}. Separate columns with commas`);
  });

  test.each([
    ['Mass (g)\n\n1 100\n2 200\n', 'Mass (g): 1100 2200'],
    ['Step count\n1 100\n2 050\n', 'Step count: 1100 2050'],
    ['Step count\n1 100\n900\n', 'Step count: 1100 900'],
    ['Step count\n1\u00a0100\n2\u00a0200\n', 'Step count: 1100 2200'],
    ['Steps up,Steps down\n3 300,1 100\n4 400,2 200\n', 'Steps down: 1100 2200'],
    ['1, 100\n2, 200\n', 'B: 100 200'],
    ['1 ,100\n2 ,200\n', 'B: 100 200'],
  ])('group thousands, or pad cells, where the file shows it: %j', async (text, column) => {
    expect((await imported(text)).pop()).toBe(column);
  });
});

describe('a year of two digits', () => {
  const dated = (...dates: string[]) => `Date,T\n${dates.map((date, row) => `${date},${row}\n`).join('')}`;
  const apart = (days: number) => ['[]', `T: 0=0 ${days * 86_400}=1`];

  test.each([
    ['25-03-01', '25-03-02', 1, 365],
    ['25/03/01 6:00', '25/03/02 18:00', 1.5, 365.5],
    ['25.03.01', '25.03.02', 1, 365],
    ['24-03-01', '25-03-01', 365, 1],
    ['23/03/01', '24/03/01', 366, 1],
    ['23.09.15', '24.09.15', 366, 1],
    ['24/10/01', '25/12/01', 426, 62],
  ])('may be at either end of %s and %s', async (first, last, ifFirst, ifLast) => {
    const text = dated(first, last);
    expect(await refusalOf(imported(text))).toBe(`Row 2 has “${first}”. Where is the year?`);
    expect(await imported(text, { yearPlace: 'yearFirst' })).toEqual(apart(ifFirst));
    expect(await imported(text, { yearPlace: 'yearLast' })).toEqual(apart(ifLast));
  });

  test.each([
    ['13/03/25', '14/03/25'],
    ['31.12.24', '01.01.25'],
    ['19/03/19', '20/03/19'],
    ['03-12-25', '03-13-25'],
    ['13-03-99', '14-03-99'],
    ['13-Mar-25', '14-Mar-25'],
    ['25年3月1日', '25年3月2日'],
  ])('needs no question in %s and %s', async (first, last) => {
    expect(await imported(dated(first, last))).toEqual(apart(1));
  });

  test('is not first if that lies in the future', async () => {
    const now = jest.spyOn(Date, 'now').mockReturnValue(Date.UTC(2027, 0, 8));
    const lines = await imported(dated('26/03/25', '27/03/25')).finally(() => now.mockRestore());
    expect(lines).toEqual(apart(1));
  });

  test('leaves the day and month open only if it is last', async () => {
    const text = dated('12-03-01', '12-03-02');
    expect(await imported(text, { yearPlace: 'yearFirst' })).toEqual(apart(1));
    expect(await refusalOf(imported(text, { yearPlace: 'yearLast' }))).toContain('the day or the month');
  });
});

describe('a table under another', () => {
  const stacked = (upper: string, lower: string) => `${upper}\n0,1\n1,2\n${lower}\n5,7\n6,8\n`;

  test.each([
    ['Time (s),F', 'Time (s),F (mN)', 'Row 4 has “F (mN)”'],
    ['Time (s),F (N)', '\nTime (min),T (°C)', 'Row 5 has “Time (min)”'],
    ['x,Load (coins)', 'x,Load (bags)', 'Row 4 has “Load (bags)”'],
    ['Time,F\ns,N', 'Time,F\ns,mN', 'Row 6 has “mN”'],
    ['Time (s),F (N)', 'Time (s),Load (bags)', 'Row 4 has “Load (bags)”'],
    ['x,Load (coins)', 'y,Height (bricks)', 'Row 4 has “Height (bricks)”'],
    ['Time (s),F (N)', 'Time (s),pH', 'Row 4 has “pH”'],
    ['Trial,pH', 'Trial,Bubbles', 'Row 4 has “Bubbles”'],
    ['Mass,Length', '\nCircuit\nVolts,Amps', 'Row 6 has “Volts”'],
    ['Time,F\ns,N', 'Time,Load\ns,bags', 'Row 5 has “Load”'],
  ])('%j is not merged with %j', async (upper, lower, row) => {
    expect(await refusalOf(imported(stacked(upper, lower)))).toContain(`${row}. The name or unit differs`);
  });

  test.each([
    ['Mass (g)\n1\n2\n\npH\n7\n', 'Row 5 has “pH”'],
    ['Time (s),F (N)\n0,1\n1,2\n\nLoad (bags),\n5,\n6,\n', 'Row 5 has “Load (bags)”'],
    ['F (N)\n1\n2\n\nLoad (bags),Sag\n5,7\n6,7\n7,7\n', 'Row 5 has “Load (bags)”'],
    ['Name,H (cm)\nAda,5\nBo,6\n\nTime (s),Drop (cm)\n0,1\n1,2\n', 'Row 5 has “Time (s)”'],
    ['x,y\n0,1\n1,2\n\nmoved the cart\n2,3\n\nVolts,Amps\n3,4\n', 'Row 8 has “Volts”'],
    ['Load (coins)\n1\n2\nHeight (bricks)\n3\n', 'Row 4 has “Height (bricks)”'],
    ['Name,Height (cm)\nAda,150\nBo,151\nName,Span (hands)\nAda,9\n', 'Row 4 has “Span (hands)”'],
    ['Name,Height (cm)\nAda,150\nBo,151\n,\nPlant,Leaves (count)\nBean,9\n', 'Row 5 has “Leaves (count)”'],
    ['Time (s),F (N),x (m)\n0,1,1\n1,2,2\nTime (s),Load (bags),\n5,7,\n', 'Row 4 has “Load (bags)”'],
    ['Time (s),F (N)\n0,1\n1,2\nTime (s),Load (bags),Sag\n5,7,1\n', 'Row 4 has “Load (bags)”'],
  ])('is refused whatever its shape: %j', async (text, row) => {
    expect(await refusalOf(imported(text))).toContain(`${row}. The name or unit differs`);
  });

  test('does not displace a short log that then gained many columns', async () => {
    const lines = await imported('Time (s),a\n0,1\n1,2\nTime (s),a,b,c\n2,3,0,0\n3,4,0,0\n4,5,0,0\n');
    expect(lines[1]).toBe('a: 0=1 1=2 2=3 3=4 4=5');
  });

  describe('that is much wider', () => {
    const wide = '\nTime (s),F (N),x (m),v (m/s)\n0,1,2,3\n1,2,3,4\n2,3,4,5\n3,3,4,5\n';

    test.each([
      ['Name,Score\nAda,11\nBo,12\n', 1],
      ['Class 7B\n\nName,Score\nAda,absent\nBo,12\nCy,9\n', 3],
      ['Name,Height (cm)\nAda,151\n', 1],
    ])('does not hide the upper one without a word: %j', async (upper, row) => {
      expect(await notesOn(upper + wide)).toEqual([
        `The table that starts in row ${row} is left out. To import it, save it as a file of its own.`,
      ]);
    });

    test.each(['Cooling\n', 'Rate,100\nGain,2\n', 'Settings\nRate,100\nGain,2\n', 'Teacher,Lee\nGroup,4\n'])(
      'finds none in a title or in details: %j',
      async upper => expect(await notesOn(upper + wide)).toEqual([]),
    );
  });

  test('is refused between long logs', async () => {
    const log = '1,2\n'.repeat(40_000);
    const text = `x,F (N)\n${log}y,Load (bags)\n${log}`;
    expect(await refusalOf(imported(text))).toContain('Row 40002 has “Load (bags)”');
  });

  test.each([
    'Name,H (cm)\nAda,1\nBo,forgot kit (again)\nCy,2\nDi,3\n',
    'Name,H (cm)\n\nAda,1\n\nCy,2\n\nBo,forgot kit\n\nDi,3\n',
    'Name,H (cm)\nAda,1\nCy,2\n\nBo,absent (ill)\nDi,3\n',
    'x,H (cm)\n1,1\n2,2\nerror (timeout),error (timeout)\n3,3\n',
    'x,H (cm)\n1,1\n2,2\n\nmoved the cart (again)\n3,3\n',
    'H (cm)\n1\n2\n\nSecond go\nH (cm)\n3\n',
    'Group,Ada\nx,H (cm)\n1,1\n2,2\n\nGroup,Bo\nx,H (cm)\n3,3\n',
    'H (cm)\n1\n2\nabout 3 (guess)\n3\n',
    'H (cm)\n1\n2\n3\n\nMeasured by Ada (7B)\n',
    'Name,H (cm)\nAda,1\nCy,2\nDi,3\n\nStatistic,Value\nMean,2\n',
  ])('is not seen in a remark or a summary: %j', async text => {
    expect((await imported(text)).pop()).toBe('H (cm): 1 2 3');
  });

  test('other names in the same units are noted', async () => {
    expect(await notesOn(stacked('x,y', 'x2,y2'))).toEqual([
      expect.stringContaining('“x2” in row 4'),
      expect.stringContaining('“y2” in row 4'),
    ]);
  });

  test.each(['\ufeffTime (s), F (N)', 'Time (sec),Pull (N)', 'Group (A),'])('%j changes no unit', async lower => {
    expect(await imported(stacked('Time (s),F (N)', lower))).toEqual(['[]', 'F (N): 0=1 1=2 5=7 6=8']);
  });
});

describe('the header', () => {
  test.each([
    'Name,Height\nAda,absent\nBo,150\nCy,151\n',
    'Name,Height\nAda,Absent\nMin,not measured\nBo,150\nCy,151\n',
    'Name,House,Height\nAda,Red,欠席\nBo,Red,150\nCy,Blue,151\n',
  ])('is not a first pupil with no result: %j', async text => {
    expect(await imported(text)).toEqual(['[]', 'Height: 150 151']);
    expect((await readTable(text)).preview.notes.pop()?.values).toMatchObject({ row: 2, column: 'Height' });
  });

  test.each([
    ['1,forgot kit\n2,12.5\n3,13\n', ['A: 1 2 3', 'B: NaN 12.5 13']],
    ['Ada,11,forgot kit\nBen,12,12.5\n', ['B: 11 12', 'C: NaN 12.5']],
    ['Ada,forgot kit,11\nBen,12.5,12\n', ['B: NaN 12.5', 'C: 11 12']],
    ['Ada,11,12,absent\nBen,12,13,14\n', ['B: 11 12', 'C: 12 13', 'D: NaN 14']],
    ['Ada,11,\nBo,10,n/a\nBen,12,12.5\nCy,13,14\n', ['B: 11 10 12 13', 'C: NaN NaN 12.5 14']],
    ['2025-03-01,sensor off\n2025-03-02,5\n', ['B: 0=NaN 86400=5']],
  ])('is not the first row of a table with none, if its values are like those below: %j', async (text, columns) => {
    expect(await imported(text)).toEqual(['[]', ...columns]);
  });

  test.each([
    ['Name,jump distance\nBen,12.5\n', 'jump distance: 12.5'],
    ['Name,2024,Change\nBen,12,3\nCy,13,4\n', 'Change: 3 4'],
    ['Trial,10,20\n1,10.1,19.9\n2,9.9,20.2\n', '20: 19.9 20.2'],
    ['Name,1,2,Best\nBen,1,2,2\nCy,3,1,3\n', 'Best: 2 3'],
    ['1,2,Mean\n1,3,2\n2,2,2\n', 'Mean: 2 2'],
    ['Depth (m),20\n1,19\n2,21\n', '20: 19 21'],
  ])('may hold numbers, or any words: %j', async (text, column) => {
    expect((await imported(text)).pop()).toBe(column);
  });

  test.each([
    ['2025-03-01\n10:30\nx,y\n1,2\n3,4\n5,6\n', ['x: 1 3 5', 'y: 2 4 6']],
    ['Device,Phone\nSensor,F (N)\nRate,100\nGain,2\nTime (s),F (N)\n0,1\n1,2\n', ['F (N): 0=1 1=2']],
    ['Device,Phone (mine)\nRate,100\nGain,2\nx,y,z\n1,2,3\n4,5,6\n', ['x: 1 4', 'y: 2 5', 'z: 3 6']],
    ['Group,4,\n1,5,12\n2,6,13\n', ['Group: 1 2', '4: 5 6', 'C: 12 13']],
    ['Teacher,Lee\nName,Height\nBo,150\n', ['Height: 150']],
    ['School,North,Spring\nClass,Present,Absent\nRed,25,2\n', ['Present: 25', 'Absent: 2']],
    ['Site,Hill\nYear,CO2\n2001,371\n2002,373\n', ['Year: 2001 2002', 'CO2: 371 373']],
    ['Time,Height\nWeeks,cm\n1,3\n2,5\n', ['Time (Weeks): 1 2', 'Height (cm): 3 5']],
    ['Time (s),T,\n,°C,°C\n0,80,81\n', ['T (°C): 0=80', 'C (°C): 0=81']],
    ['Group,4,\nMass (g),L (cm),\n,1,2\n10,5,6\n20,7,8\n', ['Mass (g): 10 20', 'L 1 (cm): 5 7', 'L 2 (cm): 6 8']],
  ])('is told from details and units: %j', async (text, columns) => {
    expect(await imported(text)).toEqual(['[]', ...columns]);
  });
});
