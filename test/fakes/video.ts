import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createElement } from 'react';

import type { VideoPort } from '../../App/Platform/Video/VideoPort';

export function fakeVideo(): VideoPort {
  return {
    Player: ({ uri }) => createElement('Player', { testID: 'player', uri }),
    firstFrame: () => readFile(join(__dirname, '../journal/samples/located.jpg')),
  };
}
