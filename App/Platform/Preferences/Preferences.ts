import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { PreferencesPort } from './PreferencesPort';

export const preferences: PreferencesPort = createAsyncStorage('kymo-preferences');
