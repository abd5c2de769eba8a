import { configureStore, type Middleware, type Reducer, type Store } from '@reduxjs/toolkit';
import { persistReducer, persistStore, type PersistConfig } from 'redux-persist';

import type { PreferencesPort } from '../Platform/Preferences/PreferencesPort';
import { PERSISTENCE, REDUCERS, type RootState } from './Reducers';
import { sharedPreferences } from './SharedPreferences';

type Persistence = Partial<Record<string, Omit<PersistConfig<unknown>, 'key' | 'storage'>>>;

/** `onRestored` runs once every persisted topic has been read back. */
export function openStore(preferences: PreferencesPort, effects: Middleware, onRestored: () => void): Store<RootState> {
  const storage = sharedPreferences(preferences);
  const reducers = Object.entries<Reducer>(REDUCERS).map(([key, reducer]) => {
    const persistence = (PERSISTENCE as Persistence)[key];
    // With a time-out, a slow read would be overwritten by the initial state.
    return [key, persistence ? persistReducer({ ...persistence, key, storage, timeout: 0 }, reducer) : reducer];
  });
  const store = configureStore({
    reducer: Object.fromEntries(reducers) as typeof REDUCERS,
    // Some actions carry bytes, and the default checks would walk through them.
    middleware: defaults => defaults({ thunk: false, serializableCheck: false, immutableCheck: false }).concat(effects),
    devTools: false,
  });
  persistStore(store, null, onRestored);
  return store;
}
