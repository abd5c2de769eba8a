import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';

import type { AwakePort } from './AwakePort';

export const awake: AwakePort = {
  keep: on => (on ? activateKeepAwake() : deactivateKeepAwake()),
};
