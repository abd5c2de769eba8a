import { readFileSync } from 'node:fs';

import { works } from '../../App/Assets/licences.json';
import { bundledSources, packageFoldersOf } from './sources';
import { PLATFORMS } from './tools';

export function creditFaults(): string[] {
  const credited = new Set(works.map(work => work.name));
  return packageFoldersOf(PLATFORMS.flatMap(bundledSources))
    .map(folder => (JSON.parse(readFileSync(`${folder}/package.json`, 'utf8')) as { name: string }).name)
    .filter(name => !credited.has(name))
    .map(name => `${name} is not on the Licences screen: run npm run licences`);
}
