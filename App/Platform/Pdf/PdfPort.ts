import type { Report } from '../../Models/Report';

export interface PdfPort {
  /** `asHtml` writes the same report as a page, for a system that prints one. */
  render(report: Report, asHtml: () => string): Promise<Uint8Array>;
}
