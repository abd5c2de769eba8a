import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import subsetFont from 'subset-font';
import type { Plugin } from 'vite';

const PACKAGE = '@react-native-vector-icons/material-design-icons';
const FONT = 'MaterialDesignIcons.ttf';
const GLYPH_MAP = 'MaterialDesignIcons.json';

function quotedWords(folder: string): string[] {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter(path => /\.tsx?$/.test(path))
    .flatMap(path => readFileSync(join(folder, path), 'utf8').match(/(?<=['"])[a-z\d-]+(?=['"])/g) ?? []);
}

/** Cuts the icon font and its list of 7,000 names down to those that the sources spell out in full. */
export function iconsInUse(): Plugin {
  return {
    name: 'kymo:icons',
    apply: 'build',
    async config() {
      const read = (path: string): Buffer => readFileSync(join('node_modules', PACKAGE, path));
      const words = new Set(['App', 'dev'].filter(folder => existsSync(folder)).flatMap(quotedWords));
      const glyphs = JSON.parse(String(read(`glyphmaps/${GLYPH_MAP}`))) as Record<string, number>;
      const used = Object.fromEntries(Object.entries(glyphs).filter(([name]) => words.has(name)));
      const font = await subsetFont(read(`fonts/${FONT}`), String.fromCodePoint(...Object.values(used)));

      const folder = resolve('node_modules/.cache/kymo-icons', createHash('sha1').update(font).digest('hex'));
      if (!existsSync(join(folder, FONT))) {
        mkdirSync(folder, { recursive: true });
        writeFileSync(join(folder, GLYPH_MAP), JSON.stringify(used));
        writeFileSync(join(folder, FONT), font);
      }
      const alias = [FONT, GLYPH_MAP].map(file => ({
        find: new RegExp(`^.*/${file}$`),
        replacement: join(folder, file),
      }));
      return { resolve: { alias } };
    },
  };
}
