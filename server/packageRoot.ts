import { existsSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

// This code runs from server/ in a checkout, and from dist/server/ once bundled.
function rootAbove(folder: string): string {
  if (existsSync(join(folder, 'package.json'))) return folder;
  if (dirname(folder) === folder) throw new Error("Kymo's package.json is missing. Install Kymo again.");
  return rootAbove(dirname(folder));
}

const root = rootAbove(__dirname);

export function packagePath(path: string): string {
  return join(root, path);
}

export const VERSION = (JSON.parse(readFileSync(packagePath('package.json'), 'utf8')) as { version: string }).version;
