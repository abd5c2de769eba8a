import 'fake-indexeddb/auto';

import { Emitter } from '../../App/Models/Emitter';
import { newId } from '../../App/Models/Id';
import { indexedDbStorage } from '../../App/Platform/Storage/IndexedDb';
import type { StoragePort } from '../../App/Platform/Storage/StoragePort';
import { fakeStorage } from '../fakes/storage';

/** One browser profile. Each call of the result opens another tab on it. */
export function newBrowser(): () => StoragePort {
  const name = newId();
  const messages = new Emitter<{ from: object; message: string }>();
  return () => {
    const database = indexedDbStorage(name);
    return {
      ...database,
      usedBytes: database.measure,
      persist: async () => undefined,
      tabs: {
        tell: message => messages.emit({ from: database, message }),
        listen: listener => messages.listen(({ from, message }) => from !== database && listener(message)),
      },
    };
  };
}

/** One phone. Each call of the result is another launch on its database. */
export function newPhone(): () => StoragePort {
  const { database } = fakeStorage();
  return () => fakeStorage(database);
}

export const DEVICES = [
  ['SQLite', newPhone],
  ['IndexedDB', newBrowser],
] as const;
