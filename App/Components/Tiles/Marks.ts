import type { Selected } from '../../Helpers/useCaret';

export const MARKS = ['heading', 'bold', 'bullets', 'numbers', 'subscript', 'superscript'] as const;
export type Mark = (typeof MARKS)[number];

const WRAPPERS = { bold: '**', subscript: '~', superscript: '^' };
const LINE_MARKS = { heading: /^#+ /, bullets: /^[-*] /, numbers: /^\d+\. / };
const ANY_LINE_MARK = /^(#+|[-*]|\d+\.) /;

function wrapped({ text, start, end }: Selected, sign: string): Selected {
  // Markdown does not allow a space just inside the signs.
  const words = text.slice(start, end).trim();
  const from = text.indexOf(words, start);
  const [before, after] = [text.slice(0, from), text.slice(from + words.length)];
  if (before.endsWith(sign) && after.startsWith(sign)) {
    const at = from - sign.length;
    const plain = words.replaceAll('\\ ', ' ');
    return { text: before.slice(0, at) + plain + after.slice(sign.length), start: at, end: at + plain.length };
  }
  // Nor any bare space in a subscript or a superscript.
  const inside = sign === WRAPPERS.bold ? words : words.replace(/\\? /g, '\\ ');
  const at = from + sign.length;
  return { text: before + sign + inside + sign + after, start: at, end: at + inside.length };
}

function prefixed({ text, start, end }: Selected, mark: keyof typeof LINE_MARKS): Selected {
  const from = text.slice(0, start).lastIndexOf('\n') + 1;
  const to = `${text}\n`.indexOf('\n', Math.max(start, end - 1));
  const lines = text.slice(from, to).split('\n');
  const removing = lines.every(line => LINE_MARKS[mark].test(line));
  const block = lines
    .map(
      (line, index) =>
        (removing ? '' : { heading: '## ', bullets: '- ', numbers: `${index + 1}. ` }[mark]) +
        line.replace(ANY_LINE_MARK, ''),
    )
    .join('\n');
  return { text: text.slice(0, from) + block + text.slice(to), start: from + block.length, end: from + block.length };
}

/** Puts a mark on the selection, or takes it off if it is there. */
export function toggleMark(marked: Selected, mark: Mark): Selected {
  return mark === 'heading' || mark === 'bullets' || mark === 'numbers'
    ? prefixed(marked, mark)
    : wrapped(marked, WRAPPERS[mark]);
}
