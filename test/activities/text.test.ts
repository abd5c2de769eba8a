import fc from 'fast-check';

import { blocksOf } from '../../App/Components/Tiles/Markdown';
import { toggleMark, type Mark } from '../../App/Components/Tiles/Marks';

const wordsOf = (markdown: string) => blocksOf(markdown).map(block => block.spans.map(span => span.text).join(''));

/** Applies a mark to the part of the text between square brackets. */
function marked(sketch: string, mark: Mark) {
  return toggleMark(
    { text: sketch.replace(/[[\]]/g, ''), start: sketch.indexOf('['), end: sketch.indexOf(']') - 1 },
    mark,
  ).text;
}

test('headings, nested lists and quotes become blocks', () => {
  const blocks = blocksOf('## Steps\n3. Pour\n   - slowly\n4. Stir\n\n> Goggles on');
  expect(blocks.map(({ heading, listDepth, marker, quoted }) => [heading, listDepth, marker, quoted])).toEqual([
    [2, 0, null, false],
    [0, 1, '3.', false],
    [0, 2, '•', false],
    [0, 1, '4.', false],
    [0, 0, null, true],
  ]);
});

test('bold, subscripts and superscripts combine', () => {
  const [{ spans }] = blocksOf('**H~2~O** m^3^');
  expect(spans.map(({ text, bold, script }) => [text, bold, script])).toEqual([
    ['H', true, null],
    ['2', true, 'sub'],
    ['O', true, null],
    [' m', false, null],
    ['3', false, 'sup'],
  ]);
});

test.each([
  '<script>alert(1)</script>',
  '![x](http://example.org/x.png)',
  '[x](javascript:void 0)',
  'Add ~5 mL, then ~10 mL',
  '2 * 3 * 4',
  'one\ntwo',
])('%j stays as it was typed', text => expect(wordsOf(text)).toEqual([text]));

test('no mix of marks loses a word', () => {
  const piece = fc.constantFrom('x', 'x', ' ', '\n', '**', '*', '~', '^', '# ', '- ', '1. ', '> ');
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 18, size: 'max' }), pieces => {
      expect(wordsOf(pieces.join('')).join('').match(/x/g)?.length).toBe(pieces.join('').match(/x/g)?.length);
    }),
  );
});

test.each<[string, Mark, string]>([
  ['Press [Start ]now', 'bold', 'Press **Start** now'],
  ['Press **[Start]** now', 'bold', 'Press Start now'],
  ['CO[2]', 'subscript', 'CO~2~'],
  ['e[n + 1]', 'superscript', 'e^n\\ +\\ 1^'],
  ['e^[n\\ +\\ 1]^', 'superscript', 'en + 1'],
  ['Intro\n[Pour\nStir\n]End', 'numbers', 'Intro\n1. Pour\n2. Stir\nEnd'],
  ['1. P[our\n2. St]ir', 'bullets', '- Pour\n- Stir'],
  ['## Ti[]tle', 'heading', 'Title'],
  ['[]', 'heading', '## '],
])('%j with %s', (sketch, mark, result) => expect(marked(sketch, mark)).toBe(result));
