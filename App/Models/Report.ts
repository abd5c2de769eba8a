import type { PixelSize } from './MediaItem';

export interface ReportPicture extends PixelSize {
  format: 'jpg' | 'png';
  bytes: Uint8Array;
  /** The GIF or the video of which this is the first frame, for a format that can play it. */
  motion?: { mime: string; bytes: Uint8Array };
}

/** Every text is final, translated and plain: a writer only lays it out. */
export interface ReportItem<Picture = ReportPicture> {
  label: string;
  picture?: Picture;
  text: string;
  answer?: string;
  remark?: string;
}

/** The one description of an exported journal, from which both the HTML and the PDF are written. */
export interface Report<Picture = ReportPicture> {
  language: string;
  title: string;
  /** The names and the date. */
  byline: string[];
  sections: { heading: string; items: ReportItem<Picture>[] }[];
}

/** A report whose pictures are still the ids of media items. */
export type ReportOutline = Report<string>;

export type ReportFormat = 'pdf' | 'html';
export type ReportTarget = 'share' | 'upload';

/** An exported journal, kept on the device until it has been delivered. */
export interface KeptReport {
  id: string;
  experimentId: string;
  fileName: string;
  format: ReportFormat;
  target: ReportTarget;
  createdAt: string;
}

export type ReportRequest = Pick<KeptReport, 'experimentId' | 'format' | 'target'> & { outline: ReportOutline };

export function storedNameOf({ id, format }: KeptReport): string {
  return `${id}.${format}`;
}

/** A4, and the type sizes on it, in points. */
export const PAPER = {
  width: 595,
  height: 842,
  margin: 48,
  maxPictureHeight: 400,
  title: 22,
  heading: 15,
  body: 11,
  small: 9,
} as const;

/** In pixels: about 250 an inch at the largest size that a page gives a picture. */
export const PRINT_BOX = { width: 1720, height: 1380 };

export const PRINT_COLOURS = {
  text: '#10201D',
  label: '#55615F',
  accent: '#2FD0B5',
  rule: '#D5DBDA',
} as const;
