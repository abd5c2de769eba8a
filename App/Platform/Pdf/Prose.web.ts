const THAI = /[\u0e00-\u0e7f]/;
const IDEOGRAPHS = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/u;
const RIGHT_TO_LEFT = /[\p{sc=Arabic}\p{sc=Hebrew}]/u;
/** A longer word, such as a link, may be cut to stay on the page. */
const WORD_PIECES = /.{1,30}/gsu;

/** A paragraph takes the direction of its first letter. */
export function runsRightToLeft(paragraph: string, otherwise: boolean): boolean {
  const [letter] = /\p{L}/u.exec(paragraph) ?? [];
  return letter ? RIGHT_TO_LEFT.test(letter) : otherwise;
}

export function paragraphsOf(text: string): string[] {
  // The font draws the Thai vowel "am" as two glyphs, and the typesetter then drops the end of the line.
  // So it is split here, with its ring before any tone mark, which must stand above the ring.
  return text
    .replace(/([\u0e48-\u0e4b]?)\u0e33/g, '\u0e4d$1\u0e32')
    .replaceAll('\t', '    ')
    .split(/\r\n?|\n/);
}

/** Where a line may break inside a run of letters. English hyphenation is never applied. */
export function breaksIn<Part>(
  word: string,
  builtIn?: (word: string) => Part[],
): (Part | { string: string; hyphen: null })[] {
  if (builtIn && IDEOGRAPHS.test(word)) return builtIn(word);
  const pieces = THAI.test(word) ? thaiWords(word) : (word.match(WORD_PIECES) ?? [word]);
  return pieces.map(string => ({ string, hyphen: null }));
}

/** The dictionary knows words only with "am" in one piece. */
function thaiWords(run: string): string[] {
  const words = new Intl.Segmenter('th', { granularity: 'word' }).segment(
    run.replace(/\u0e4d([\u0e48-\u0e4b]?)\u0e32/g, '$1\u0e33'),
  );
  return Array.from(words).flatMap(({ segment }) => paragraphsOf(segment));
}
