// What Hermes lacks and Kymo's libraries expect.
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import 'intl-pluralrules';
import 'react-native-get-random-values';

Object.assign(globalThis, { TextDecoder });
