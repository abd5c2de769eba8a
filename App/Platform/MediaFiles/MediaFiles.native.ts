import { fromByteArray, toByteArray } from 'base64-js';
import { Dirs, FileSystem } from 'react-native-file-access';

import { applyPatches, patchesWithin } from '../../Models/BytePatch';
import { newId } from '../../Models/Id';
import { takingTurns } from '../../Models/Turns';
import { removeIfThere } from '../Documents/Removal.native';
import type { MediaFilesPort } from './MediaFilesPort';

const COPY_STEP_BYTES = 512 * 1024;

const inTurn = takingTurns();

/** Asked for at each use, because iOS moves the app's folder at every update. */
function folder(): string {
  return `${Dirs.DocumentDir}/media`;
}

function pathOf(name: string): string {
  return `${folder()}/${name}`;
}

async function writeWhole(name: string, fill: (path: string) => Promise<void>): Promise<void> {
  const unfinished = `${Dirs.CacheDir}/${newId()}`;
  try {
    await fill(unfinished);
    // Android refuses to make a folder twice.
    await inTurn(async () => (await FileSystem.exists(folder())) || FileSystem.mkdir(folder()));
    await FileSystem.mv(unfinished, pathOf(name));
  } catch (error) {
    await removeIfThere(unfinished);
    throw error;
  }
}

export const mediaFiles: MediaFilesPort = {
  write: (name, bytes) => writeWhole(name, path => FileSystem.writeFile(path, fromByteArray(bytes), 'base64')),
  read: async name => toByteArray(await FileSystem.readFile(pathOf(name), 'base64')),
  uriOf: async name => ((await FileSystem.exists(pathOf(name))) ? encodeURI(`file://${pathOf(name)}`) : null),
  list: async () => ((await FileSystem.exists(folder())) ? FileSystem.ls(folder()) : []),
  remove: name => removeIfThere(pathOf(name)),

  readPicked: async ({ uri }, start, end) =>
    toByteArray(await FileSystem.readFileChunk(uri, start, end - start, 'base64')),

  copyPicked: ({ uri, size }, name, patches) =>
    writeWhole(name, async path => {
      // iOS appends only to a file that exists.
      await FileSystem.writeFile(path, '');
      for (let start = 0; start < size; start += COPY_STEP_BYTES) {
        const end = Math.min(size, start + COPY_STEP_BYTES);
        const read = await FileSystem.readFileChunk(uri, start, end - start, 'base64');
        const changes = patchesWithin(patches, start, end);
        // Decoding is slow without a JIT, and most of a video needs no change.
        const written = changes.length > 0 ? fromByteArray(applyPatches(toByteArray(read), changes)) : read;
        await FileSystem.appendFile(path, written, 'base64');
      }
    }),

  discardPicked: ({ uri }) => removeIfThere(uri),
};
