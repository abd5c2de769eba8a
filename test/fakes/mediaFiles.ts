import { applyPatches } from '../../App/Models/BytePatch';
import { mimeOfFile, type PickedMedia } from '../../App/Models/MediaItem';
import type { MediaFilesPort } from '../../App/Platform/MediaFiles/MediaFilesPort';

const waiting = new Map<string, Uint8Array>();

/** A file as the fake camera and gallery hand it over. */
export function pickedOf(bytes: Uint8Array): PickedMedia {
  const uri = `picked:${waiting.size}`;
  waiting.set(uri, bytes);
  return { uri, size: bytes.length };
}

export function fakeMediaFiles() {
  const files = new Map<string, Uint8Array>();
  const copyOf = (bytes?: Uint8Array) => {
    if (!bytes) throw new Error('No such file');
    return new Uint8Array(bytes);
  };
  const port: MediaFilesPort = {
    write: async (name, bytes) => void files.set(name, copyOf(bytes)),
    read: async name => copyOf(files.get(name)),
    async uriOf(name) {
      const bytes = files.get(name);
      return bytes ? `data:${mimeOfFile(name)};base64,${Buffer.from(bytes).toString('base64')}` : null;
    },
    list: async () => [...files.keys()],
    remove: async name => void files.delete(name),
    readPicked: async ({ uri }, start, end) => copyOf(waiting.get(uri)?.subarray(start, end)),
    copyPicked: async ({ uri }, name, patches) => void files.set(name, applyPatches(copyOf(waiting.get(uri)), patches)),
    discardPicked: async ({ uri }) => void waiting.set(uri, new Uint8Array()),
  };
  return { ...port, files };
}
