export interface FontFace {
  family: string;
  /** Addresses of TrueType files. The large families use one file for both. */
  regular: string;
  bold: string;
  /** Worth its download only if the faces before it lack one of the text's characters. */
  reserve?: boolean;
}

export interface FontsPort {
  /** Whether Skia takes the characters that these faces lack from the system's fonts. */
  readonly systemFallback: boolean;
  /** The faces that a text needs, in the order to try them. The first is always Noto Sans. */
  facesFor(text: string, language: string): FontFace[];
}
