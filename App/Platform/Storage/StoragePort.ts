export interface StoredRecord {
  kind: string;
  id: string;
  /** The experiment that it belongs to, or '' for none. */
  owner: string;
  json: string;
}

export interface BlockContents {
  startIndex: number;
  /** How many values `bytes` holds. */
  count: number;
  bytes: ArrayBuffer;
  flags: ArrayBuffer | null;
}

export interface StoredBlock extends BlockContents {
  runId: string;
  seriesId: string;
}

export type StorageChange =
  | { type: 'putRecord'; record: StoredRecord }
  | { type: 'removeRecord'; kind: string; id: string }
  | { type: 'removeOwned'; owner: string }
  | { type: 'putBlock'; block: StoredBlock }
  | { type: 'removeSeries'; runId: string; seriesId: string }
  | { type: 'removeBlocks'; runId: string };

export interface StorageReader {
  record(kind: string, id: string): Promise<StoredRecord | undefined>;
  /** In no particular order. Without `owner`, every record of the kind. */
  records(kind: string, owner?: string): Promise<StoredRecord[]>;
  /** Up to `limit` blocks of a series, in order, the first starting at or after `fromIndex`. */
  blocks(runId: string, seriesId: string, fromIndex: number, limit: number): Promise<BlockContents[]>;
  lastBlock(runId: string, seriesId: string): Promise<BlockContents | undefined>;
}

/** Records and sample blocks, in transactions. A full disk rejects with the fault `storage.full`. */
export interface StoragePort {
  /** `query` sees one state of the store. It may await nothing but the reader. */
  read<Result>(query: (reader: StorageReader) => Promise<Result>): Promise<Result>;
  /**
   * Runs `plan` with no other writer in any tab, then makes all the changes that it listed, or none.
   * It may await nothing but the reader. Reads and writes take effect in the order of their calls.
   */
  write<Result>(plan: (reader: StorageReader, changes: StorageChange[]) => Promise<Result> | Result): Promise<Result>;
  usedBytes(): Promise<number>;
  /** Asks the system never to clear the store to make room. */
  persist(): Promise<void>;
  /** The other tabs that share the store, or null where only one copy of the app can run. */
  readonly tabs: {
    tell(message: string): void;
    listen(listener: (message: string) => void): () => void;
  } | null;
}
