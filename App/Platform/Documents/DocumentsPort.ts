/** Bytes that are read a range at a time, so that a large file is never in memory whole. */
export interface ReadableFile {
  readonly name: string;
  readonly size: number;
  /** The bytes in [from, to), cut short at the end of the file. */
  read(from: number, to: number): Promise<Uint8Array>;
}

/** What `FormData.append` takes for a file: a Blob in browsers, a description of the file in React Native. */
type FormFile = Blob | { uri: string; name: string; type: string };

/** A file that was picked, dropped or written. It does not outlive this launch of the app. */
export interface DocumentFile extends ReadableFile {
  readonly formFile: FormFile;
}

/** Adds bytes, or text as UTF-8, to the file being written. The chunk may be reused once the promise settles. */
export type Append = (chunk: Uint8Array | string) => Promise<void>;

export interface DocumentsPort {
  /** Opens the system's document picker. Null if the user backs out. */
  pick(): Promise<DocumentFile | null>;
  /** Hears of a file dropped anywhere on the app. Returns the function that stops listening. */
  onDrop(listener: (file: DocumentFile) => void): () => void;
  /** Makes a temporary file from what `fill` appends. If `fill` throws, nothing is left. */
  write(name: string, mimeType: string, fill: (append: Append) => Promise<void>): Promise<DocumentFile>;
  /** Hands a file to the share sheet, or downloads it in a browser. False if the user closed the sheet. */
  share(file: DocumentFile): Promise<boolean>;
}
