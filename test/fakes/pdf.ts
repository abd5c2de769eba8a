import type { PdfPort } from '../../App/Platform/Pdf/PdfPort';

/** Its "PDF" is the page that a phone would print, after a PDF signature. */
export function fakePdf(): PdfPort {
  return { render: async (_report, asHtml) => new TextEncoder().encode(`%PDF-${asHtml()}`) };
}
