import { fromByteArray } from 'base64-js';
import escapeHtml from 'escape-html';

import { withUprightFigures } from '../../Models/Bidi';
import { readsRightToLeft } from '../../Models/Language';
import { MEDIA_FORMATS } from '../../Models/MediaItem';
import { PAPER, PRINT_COLOURS, type Report, type ReportItem, type ReportPicture } from '../../Models/Report';

const POLICY = "default-src 'none'; img-src data:; media-src data:; style-src 'unsafe-inline'";
const STYLE = `
@page { margin: ${PAPER.margin}pt }
body { max-width: 46em; margin: 0 auto; padding: 1em; color: ${PRINT_COLOURS.text}; background: #fff;
  font: 1em/1.5 'Noto Sans', system-ui, sans-serif; overflow-wrap: anywhere }
header { padding-bottom: .6em; border-bottom: 2pt solid ${PRINT_COLOURS.accent} }
h1 { margin: 0 0 .2em; font-size: ${PAPER.title}pt }
h2 { margin: 1.2em 0 0; font-size: ${PAPER.heading}pt; page-break-after: avoid }
h3 { margin: 0; font-size: 1em; page-break-after: avoid }
article { padding: .8em 0; border-bottom: 1px solid ${PRINT_COLOURS.rule}; page-break-inside: avoid }
p { margin: .3em 0 0; white-space: pre-wrap; unicode-bidi: plaintext }
img, video { display: block; max-width: 100%; max-height: 80vh; margin: .5em auto }
.remark, header p { color: ${PRINT_COLOURS.label} }
.remark { font-size: .85em }
.answer { padding: 0 .6em; border-inline-start: 2pt solid ${PRINT_COLOURS.accent} }
@media print {
  body { max-width: none; padding: 0; font-size: ${PAPER.body}pt }
  img, video { max-height: ${PAPER.maxPictureHeight}pt }
}`;

function dataUri(mime: string, bytes: Uint8Array): string {
  return `data:${mime};base64,${fromByteArray(bytes)}`;
}

function paragraph(text: string | undefined, style = 'text'): string {
  const lines = text?.replace(/.+/g, line => withUprightFigures(line));
  return lines ? `<p class="${style}">${escapeHtml(lines)}</p>` : '';
}

function figure({ format, bytes, motion }: ReportPicture, label: string): string {
  const still = dataUri(MEDIA_FORMATS[format].mime, bytes);
  const source = motion ? dataUri(motion.mime, motion.bytes) : still;
  return motion?.mime.startsWith('video')
    ? `<video controls aria-label="${escapeHtml(label)}" poster="${still}" src="${source}"></video>`
    : `<img alt="${escapeHtml(label)}" src="${source}">`;
}

function article({ label, picture, text, answer, remark }: ReportItem): string {
  const texts = paragraph(text) + paragraph(answer, 'answer') + paragraph(remark, 'remark');
  return `<article><h3>${escapeHtml(label)}</h3>${picture ? figure(picture, label) : ''}${texts}</article>`;
}

/** One page that needs no other file and runs no script. */
export function reportAsHtml({ language, title, byline, sections }: Report): string {
  return [
    '<!doctype html>',
    `<html lang="${escapeHtml(language)}" dir="${readsRightToLeft(language) ? 'rtl' : 'ltr'}">`,
    '<head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">',
    `<meta http-equiv="Content-Security-Policy" content="${POLICY}">`,
    `<title>${escapeHtml(title)}</title><style>${STYLE}</style></head>`,
    `<body><header><h1><bdi>${escapeHtml(title)}</bdi></h1>${byline.map(line => paragraph(line)).join('')}</header><main>`,
    ...sections.flatMap(({ heading, items }) => [`<h2>${escapeHtml(heading)}</h2>`, ...items.map(article)]),
    '</main></body></html>',
  ].join('\n');
}
