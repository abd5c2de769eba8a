import type { DocumentFile, DocumentsPort } from '../../App/Platform/Documents/DocumentsPort';

export interface FakeDocument extends DocumentFile {
  bytes: Uint8Array;
  mimeType: string;
}

export function fakeDocument(name: string, content: Uint8Array | string, mimeType = ''): FakeDocument {
  const bytes = new Uint8Array(Buffer.from(content));
  return {
    name,
    bytes,
    mimeType,
    size: bytes.length,
    get formFile() {
      return new File([bytes], name, { type: mimeType });
    },
    read: async (from, to) => bytes.slice(from, to),
  };
}

export function fakeDocuments() {
  const listeners = new Set<(file: DocumentFile) => void>();
  const controls = {
    /** What the picker gives next. With none, the user backs out. */
    toPick: [] as DocumentFile[],
    shared: [] as FakeDocument[],
    /** Set to make the share sheet fail. */
    shareFailure: null as Error | null,
    drop: (file: DocumentFile) => listeners.forEach(listener => listener(file)),
  };
  const port: DocumentsPort = {
    pick: async () => controls.toPick.shift() ?? null,
    onDrop(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async write(name, mimeType, fill) {
      const chunks: Buffer[] = [];
      await fill(async chunk => {
        chunks.push(Buffer.from(chunk));
      });
      return fakeDocument(name, Buffer.concat(chunks), mimeType);
    },
    async share(file) {
      if (controls.shareFailure) throw controls.shareFailure;
      controls.shared.push(file as FakeDocument);
      return true;
    },
  };
  return Object.assign(controls, port);
}
