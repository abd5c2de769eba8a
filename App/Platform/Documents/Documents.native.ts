import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import { fromByteArray, toByteArray } from 'base64-js';
import { Dirs, FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';

import { Fault } from '../../Models/Fault';
import { newId } from '../../Models/Id';
import type { DocumentFile, DocumentsPort } from './DocumentsPort';
import { removeIfThere } from './Removal.native';

const PICKED_NAME = 'picked';
const ANY_TYPE = 'application/octet-stream';

let swept: Promise<void> | undefined;

/**
 * A folder for one file, in the cache because Android's share provider serves nothing else. A shared file
 * is read by the other app at its leisure, so files are cleared only by the next launch.
 */
async function newFolder(): Promise<string> {
  const root = `${Dirs.CacheDir}/documents`;
  // Files that will not go are left to the system, which empties caches itself.
  await (swept ??= removeIfThere(root).catch(() => undefined));
  const folder = `${root}/${newId()}`;
  await FileSystem.mkdir(folder);
  return folder;
}

async function documentAt(path: string, name: string, type: string): Promise<DocumentFile> {
  const { size } = await FileSystem.stat(path);
  return {
    name,
    size,
    formFile: { uri: `file://${path.split('/').map(encodeURIComponent).join('/')}`, name, type },
    async read(from, to) {
      // Android pads a chunk that passes the end of the file with zeros.
      const length = Math.min(to, size) - from;
      return length > 0 ? toByteArray(await FileSystem.readFileChunk(path, from, length, 'base64')) : new Uint8Array();
    },
  };
}

/** A provider's stream may not seek, or may be a cloud spreadsheet with no bytes until it is converted. */
async function pickLocalCopy(): Promise<DocumentFile> {
  const [picked] = await pick({ allowVirtualFiles: true });
  const convertVirtualFileToType = picked.convertibleToMimeTypes?.find(type => type.mimeType === 'text/csv')?.mimeType;
  const [copy] = await keepLocalCopy({
    files: [{ uri: picked.uri, fileName: PICKED_NAME, ...(convertVirtualFileToType && { convertVirtualFileToType }) }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Fault('fileFaults.unreadable', { cause: copy.copyError });
  const path = `${await newFolder()}/${PICKED_NAME}`;
  await FileSystem.mv(copy.localUri, path);
  return documentAt(path, picked.name ?? PICKED_NAME, picked.type ?? ANY_TYPE);
}

export const documents: DocumentsPort = {
  async pick() {
    try {
      return await pickLocalCopy();
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
      throw error;
    }
  },

  // React Native has no drag and drop between apps.
  onDrop: () => () => undefined,

  async write(name, type, fill) {
    const folder = await newFolder();
    const path = `${folder}/${name}`;
    try {
      // iOS appends only to a file that exists.
      await FileSystem.writeFile(path, '');
      await fill(chunk =>
        typeof chunk === 'string'
          ? FileSystem.appendFile(path, chunk)
          : FileSystem.appendFile(path, fromByteArray(chunk), 'base64'),
      );
      return await documentAt(path, name, type);
    } catch (error) {
      await removeIfThere(folder);
      throw error;
    }
  },

  async share({ name, formFile }) {
    if (!('uri' in formFile)) throw new TypeError('Only a file on disk can be shared');
    const { success } = await Share.open({
      url: formFile.uri,
      type: formFile.type,
      subject: name,
      failOnCancel: false,
    });
    return success;
  },
};
