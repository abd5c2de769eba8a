import type { PixelSize } from "./MediaItem";

export interface ReportPicture extends PixelSize {
  format: "jpg" | "png";
  bytes: Uint8Array;
}

/** Every text is final, translated and plain: a writer only lays it out. */
export type ReportBlock =
  | { kind: "heading"; text: string }
  | {
      kind: "item";
      label: string;
      picture?: ReportPicture;
      text: string;
      answer?: string;
      details: string[];
    };

/** The one description of an exported journal, from which both the HTML and the PDF are written. */
export interface Report {
  language: string;
  rightToLeft: boolean;
  title: string;
  /** The names and the date. */
  byline: string[];
  blocks: ReportBlock[];
}

export type ReportFormat = "pdf" | "html";
export type ReportTarget = "share" | "upload";

/** An exported journal, kept on the device until it has been delivered. */
export interface KeptReport {
  id: string;
  experimentId: string;
  fileName: string;
  format: ReportFormat;
  target: ReportTarget;
  createdAt: string;
}

/** A4, and the type sizes on it, in points. */
export const PAPER = {
  width: 595,
  height: 842,
  margin: 48,
  maxPictureHeight: 290,
  title: 22,
  heading: 15,
  body: 11,
  small: 9,
} as const;

export const PRINT_COLOURS = {
  text: "#10201D",
  label: "#55615F",
  accent: "#2FD0B5",
  rule: "#D5DBDA",
} as const;
