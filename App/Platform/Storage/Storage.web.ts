import { indexedDbStorage } from './IndexedDb';
import type { StoragePort } from './StoragePort';

const NAME = 'kymo';

let channel: BroadcastChannel | undefined;

function tabChannel(): BroadcastChannel {
  return (channel ??= new BroadcastChannel(NAME));
}

/** Missing on a plain-HTTP address. */
function manager(): StorageManager | undefined {
  return navigator.storage;
}

const { measure, ...database } = indexedDbStorage(NAME);

export const storage: StoragePort = {
  ...database,
  usedBytes: async () => (await manager()?.estimate())?.usage ?? measure(),
  persist: async () => {
    await manager()?.persist();
  },
  tabs: {
    tell: message => tabChannel().postMessage(message),
    listen: listener => {
      const hear = (event: MessageEvent<string>): void => listener(event.data);
      tabChannel().addEventListener('message', hear);
      return () => tabChannel().removeEventListener('message', hear);
    },
  },
};
