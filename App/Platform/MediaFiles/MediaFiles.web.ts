import { openDB, type IDBPDatabase } from 'idb';

import { mimeOfFile } from '../../Models/MediaItem';
import { overlaid } from './Jpeg.web';
import type { MediaFilesPort } from './MediaFilesPort';
import { blobOf, forget } from './Picked.web';

type Folder = IDBPDatabase<{ files: { key: string; value: Blob } }>;

const addresses = new Map<string, string>();
let opening: Promise<Folder> | undefined;

function folder(): Promise<Folder> {
  return (opening ??= openDB('kymo-media', 1, {
    upgrade: (database: Folder) => database.createObjectStore('files'),
    terminated: () => (opening = undefined),
  }));
}

async function put(name: string, parts: (Blob | Uint8Array)[]): Promise<void> {
  await (await folder()).put('files', new Blob(parts as BlobPart[], { type: mimeOfFile(name) }), name);
}

export const mediaFiles: MediaFilesPort = {
  overlaid,
  write: (name, bytes) => put(name, [bytes]),

  async read(name) {
    const blob = await (await folder()).get('files', name);
    if (!blob) throw new Error(`There is no media file ${name}`);
    return new Uint8Array(await blob.arrayBuffer());
  },

  async uriOf(name) {
    const blob = await (await folder()).get('files', name);
    if (!blob) return null;
    const address = addresses.get(name) ?? URL.createObjectURL(blob);
    addresses.set(name, address);
    return address;
  },

  list: async () => (await folder()).getAllKeys('files'),

  async remove(name) {
    await (await folder()).delete('files', name);
    const address = addresses.get(name);
    if (address) URL.revokeObjectURL(address);
    addresses.delete(name);
  },

  readPicked: async (picked, start, end) => new Uint8Array(await blobOf(picked).slice(start, end).arrayBuffer()),

  async copyPicked(picked, name, patches) {
    const source = blobOf(picked);
    let copied = 0;
    const parts = patches.flatMap(({ offset, bytes }) => {
      const before = source.slice(copied, offset);
      copied = offset + bytes.length;
      return [before, bytes];
    });
    await put(name, [...parts, source.slice(copied)]);
  },

  discardPicked: async picked => forget(picked),
};
