import { fonts } from '../Fonts/Fonts.web';
import type { PdfPort } from './PdfPort';

/** A page cannot print itself to a file, so in browsers the report is typeset in script. */
export const pdf: PdfPort = {
  render: async report => (await import('./Typeset.web')).typeset(report, fonts),
};
