import markdownIt, { type Token } from 'markdown-it';
import subscripts from 'markdown-it-sub';
import superscripts from 'markdown-it-sup';

export interface Span {
  text: string;
  bold: boolean;
  italic: boolean;
  script: 'sub' | 'sup' | null;
}

/** A heading or a paragraph, with what the lists and quotes around it do to it. */
export interface Block {
  /** 0 for a paragraph. */
  heading: number;
  listDepth: number;
  /** The bullet or number, on the first block of a list item. */
  marker: string | null;
  quoted: boolean;
  spans: Span[];
}

// Links, images and HTML stay off, so that text from a file or a session can neither fetch nor run anything.
const reader = markdownIt('zero')
  .enable(['heading', 'list', 'blockquote', 'emphasis', 'newline', 'escape'])
  .use(subscripts)
  .use(superscripts);

function spansOf(tokens: readonly Token[]): Span[] {
  const open: Record<string, number> = { strong: 0, em: 0, sub: 0, sup: 0 };
  return tokens.flatMap(token => {
    if (token.nesting !== 0) open[token.tag] += token.nesting;
    const text = token.tag === 'br' ? '\n' : token.content;
    const script = open.sub > 0 ? 'sub' : open.sup > 0 ? 'sup' : null;
    return text ? { text, bold: open.strong > 0, italic: open.em > 0, script } : [];
  });
}

export function blocksOf(markdown: string): Block[] {
  const blocks: Block[] = [];
  // The next number of each open list, or null for bullets.
  const lists: (number | null)[] = [];
  let marker: string | null = null;
  let heading = 0;
  let quotes = 0;

  for (const token of reader.parse(markdown, {})) {
    if (token.tag === 'blockquote') quotes += token.nesting;
    else if (token.type === 'heading_open') heading = token.markup.length;
    else if (token.type === 'bullet_list_open') lists.push(null);
    else if (token.type === 'ordered_list_open') lists.push(Number(token.attrGet('start') ?? 1));
    else if (token.type.endsWith('list_close')) lists.pop();
    else if (token.type === 'list_item_open') {
      const number = lists.pop() ?? null;
      lists.push(number === null ? null : number + 1);
      marker = number === null ? '•' : `${number}.`;
    } else if (token.type === 'inline' || (token.type === 'list_item_close' && marker !== null)) {
      blocks.push({
        heading,
        listDepth: lists.length,
        marker,
        quoted: quotes > 0,
        spans: spansOf(token.children ?? []),
      });
      marker = null;
      heading = 0;
    }
  }
  return blocks;
}
