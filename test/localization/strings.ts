import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

function flatten(block: object, prefix = ''): [string, string][] {
  return Object.entries(block).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

export function stringsIn(folder: string, language: string) {
  return new Map(flatten(JSON.parse(readFileSync(join(folder, `${language}.json`), 'utf8'))));
}

export const PLURAL_ENDING = /_(zero|one|two|few|many|other)$/;

export function appSource() {
  const files = readdirSync('App', { recursive: true, encoding: 'utf8' }).filter(file => /\.tsx?$/.test(file));
  return files.map(file => readFileSync(join('App', file), 'utf8')).join('\n');
}
