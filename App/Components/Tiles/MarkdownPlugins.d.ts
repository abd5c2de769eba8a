declare module 'markdown-it-sub' {
  export default function subscripts(reader: import('markdown-it').MarkdownIt): void;
}

declare module 'markdown-it-sup' {
  export default function superscripts(reader: import('markdown-it').MarkdownIt): void;
}
