import { imported, notesOn, readTable, refusalOf } from './device';

const list = (rows: string) => `Name,Height\n${rows.replaceAll(' = ', ',').replaceAll('; ', '\n')}\n`;

async function rowsLeftOut(text: string) {
  const { notes } = (await readTable(text)).preview;
  return notes.filter(({ key }) => key === 'importNotes.summaryRow').map(({ values }) => values?.row);
}

describe('a row is not left out for its label', () => {
  test.each([
    ['among the class', 'Ada = 150; Max = 162; Min = 141; Zoe = 155'],
    ['first', 'Max = 162; Min = 141; Zoe = 155'],
    ['alone', 'Max = 162; Min = 141'],
    ['last and tallest', 'Ada = 150; Bo = 155; Max = 162'],
    ['last, tallest and shortest', 'Ada = 150; Bo = 155; Max = 162; Min = 141'],
    ['as tall as one above', 'Ada = 150; Bo = 155; Max = 155; Zoe = 149'],
    ['in a class of equals', 'Ada = 150; Bo = 150; Max = 150; Min = 150'],
    ['a grade', 'Poor = 3; Fair = 5; Average = 11; Good = 7'],
    ['a place', 'Valley = 31; Slope = 22; Summit = 9'],
  ])('%s', async (_title, rows) => {
    expect(await imported(list(rows))).toEqual(['[]', `Height: ${rows.match(/\d+/g)!.join(' ')}`]);
    expect(await notesOn(list(rows))).toEqual(['“Name” holds text, so it is left out.']);
  });

  test('in a long log of two pupils', async () => {
    const rows = Array.from({ length: 60_000 }, (_, row) => `${row % 2 ? 'Max' : 'Ada'},${row},${row % 4}\n`);
    const { preview } = await readTable(`Name,Time (s),F\n${rows.join('')}Mean,,1.5\nSD,,1.118\n`);
    expect(preview).toMatchObject({ questions: [], runs: [{ columns: [{ count: 60_000, mean: 1.5 }] }] });
    expect(preview.notes.slice(1).map(({ values }) => values?.text)).toEqual(['Mean', 'SD']);
  });
});

describe('summaries are left out, and each is named', () => {
  test.each([
    ['Ada = 150; Bo = 161; Total = 311', '150 161', [4]],
    ['Ada = 150; Bo = 161; Min = 150; Max = 161', '150 161', [4, 5]],
    ['Ada = 150; Bo = 161; Max: = 161', '150 161', [4]],
    ['Ada = 150; Bo = 161; Max = 161; Mean = 155.5', '150 161', [4, 5]],
    ['Ada = 150; Bo = 155; Max = 162; ; Average = 155.7', '150 155 162', [6]],
    ['Ada = 150; Max = 162; Min = 141; Zoe = 155; Mean = 152; Max = 162; Min = 141', '150 162 141 155', [6, 7, 8]],
    ['A = 2; B = 4; C = 9; Median = 4; SD = 3.61; Std dev = 2.94; Range = 7; Count = 3', '2 4 9', [5, 6, 7, 8, 9]],
    ['A = 2; B = 4; Mean = 3; Slope = 2', '2 4', [4, 5]],
    ['A = 1; B = 2; Total = 3; C = 4; D = 5; Total = 9; Total = 12', '1 2 4 5', [4, 7, 8]],
    ['1 = 150; 2 = 161; Max = 161; Slope = 11', '150 161', [4, 5]],
    ['2025-03-01 = 150; 2025-03-02 = 161; Max = 161', '0=150 86400=161', [4]],
    [' = 150;  = 161; Mean = 155.5', '150 161', [4]],
  ])('%s', async (rows, heights, named) => {
    expect((await imported(list(rows))).pop()).toBe(`Height: ${heights}`);
    expect(await rowsLeftOut(list(rows))).toEqual(named);
  });

  test('they are checked as the decimal mark has them, and take their own columns along', async () => {
    const text = 'Name;Steps;Share\nAda;1.200;\nBo;900,5;\nTotal;2.100,5;100\n';
    expect(await imported(text)).toEqual(['[]', 'Steps: 1200 900.5']);
    expect((await readTable(text)).preview.candidates).toHaveLength(1);
  });

  test('many are counted, and hide no other note', async () => {
    const notes = await notesOn(`time,F\n${Array.from({ length: 30 }, (_, row) => `${row},1\nSum,1\n`).join('')}`);
    expect(notes[0]).toContain('read as seconds');
    expect(notes.filter(note => note.includes('“Sum”'))).toHaveLength(19);
    expect(notes.pop()).toBe('More notes like these: 11.');
  });
});

test.each([
  ['Ada = 150; Bo = 161; Max = 161', 'Row 4 is marked “Max”', '150 161 161', '150 161'],
  ['Ada = 150; Bo = 161; Total = 301', 'Row 4 is marked “Total”', '150 161 301', '150 161'],
  ['Mean = 155.5; Ada = 150; Bo = 161', 'Row 2 is marked “Mean”', '155.5 150 161', '150 161'],
  ['Poor = 3; Fair = 5; Average = 4; Good = 7', 'Row 4 is marked “Average”', '3 5 4 7', '3 5 7'],
  ['1 = 10; 2 = 20; Max = 45', 'Row 4 is marked “Max”', '10 20 45', '10 20'],
  ['Valley = 31; Summit = 9; Slope = 22', 'Row 4 is marked “Slope”', '31 9 22', '31 9'],
  ['Ada = 150; Bo = 162; Max = 162; Mean = 158', 'Row 4 is marked “Max”', '150 162 162', '150 162'],
])('%s could be either, so Kymo asks', async (rows, question, kept, leftOut) => {
  expect(await refusalOf(imported(list(rows)))).toContain(question);
  expect((await imported(list(rows), { markedRow: 'keep' })).pop()).toBe(`Height: ${kept}`);
  expect((await imported(list(rows), { markedRow: 'leaveOut' })).pop()).toBe(`Height: ${leftOut}`);
});
