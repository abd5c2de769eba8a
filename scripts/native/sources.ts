import { existsSync, readFileSync } from 'node:fs';
import { relative, sep } from 'node:path';

import { OUTPUT, type NativePlatform } from './tools';

export function bundlePath(platform: NativePlatform): string {
  return `${OUTPUT}/${platform}.bundle`;
}

/** The files in a release bundle, in its order, from the project's root. */
export function bundledSources(platform: NativePlatform): string[] {
  const { sources } = JSON.parse(readFileSync(`${bundlePath(platform)}.map`, 'utf8')) as { sources: string[] };
  return sources
    .filter(source => !/^(__prelude__|require-)/.test(source))
    .map(source => relative('.', source).split(sep).join('/'));
}

export function packageFoldersOf(paths: string[]): string[] {
  const folders = paths.flatMap(path => /node_modules\/(.*node_modules\/)?(@[^/]+\/)?[^/]+/.exec(path)?.[0] ?? []);
  return [...new Set(folders)].filter(folder => existsSync(`${folder}/package.json`));
}
