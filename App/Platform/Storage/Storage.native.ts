import { open } from 'react-native-nitro-sqlite';

import { sqliteStorage } from './Sqlite';
import type { StoragePort } from './StoragePort';

export const storage: StoragePort = sqliteStorage(() => open({ name: 'kymo.sqlite' }));
