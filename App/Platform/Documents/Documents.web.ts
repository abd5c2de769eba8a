import { chooseFile } from './ChooseFile.web';
import type { DocumentFile, DocumentsPort } from './DocumentsPort';

/** Safari starts a download some time after the click, and fails if its address is gone by then. */
const DOWNLOAD_ADDRESS_MS = 60_000;

function documentOf(file: File): DocumentFile {
  return {
    name: file.name,
    size: file.size,
    formFile: file,
    read: async (from, to) => new Uint8Array(await file.slice(from, to).arrayBuffer()),
  };
}

function carriesFiles(event: DragEvent): boolean {
  return event.dataTransfer?.types.includes('Files') ?? false;
}

export const documents: DocumentsPort = {
  async pick() {
    // No `accept`: Safari on iOS greys out every extension that it does not know, `.kymo` among them.
    const file = await chooseFile();
    return file && documentOf(file);
  },

  onDrop(listener) {
    function allow(event: DragEvent): void {
      if (carriesFiles(event)) event.preventDefault();
    }
    function take(event: DragEvent): void {
      allow(event);
      const file = event.dataTransfer?.files[0];
      if (file) listener(documentOf(file));
    }
    window.addEventListener('dragover', allow);
    window.addEventListener('drop', take);
    return () => {
      window.removeEventListener('dragover', allow);
      window.removeEventListener('drop', take);
    };
  },

  async write(name, type, fill) {
    // A Blob for each chunk moves it out of the script's heap, and lets the browser page it to disk.
    const parts: Blob[] = [];
    await fill(async chunk => {
      parts.push(new Blob([chunk as BlobPart]));
    });
    return documentOf(new File(parts, name, { type }));
  },

  async share({ name, formFile }) {
    const href = 'uri' in formFile ? formFile.uri : URL.createObjectURL(formFile);
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_ADDRESS_MS);
    return true;
  },
};
