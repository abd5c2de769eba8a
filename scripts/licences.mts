// Lists the licence of every package in the browser and phone bundles. It reads the maps that check:native leaves.
import { readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { build, type Rolldown } from 'vite';

import { bundledSources, packageFoldersOf } from './native/sources.js';
import { PLATFORMS } from './native/tools.js';

interface Work {
  name: string;
  licence: string;
  text: string;
}

interface Manifest {
  name: string;
  license?: string;
  author?: string | { name: string };
}

function read(path: string): string {
  return readFileSync(path, 'utf8');
}

function workIn(folder: string): Work {
  const { name, license = '', author } = JSON.parse(read(`${folder}/package.json`)) as Manifest;
  const files = readdirSync(folder).filter(file => /^(licen[cs]e|copying|notice)/i.test(file));
  // Some packages only name their licence.
  const stated = [license, typeof author === 'string' ? author : author?.name, `https://spdx.org/licenses/${license}`]
    .filter(Boolean)
    .join('\n\n');
  return { name, licence: license, text: files.map(file => read(`${folder}/${file}`)).join('\n\n') || stated };
}

/** Joins hard-wrapped lines, so that the text flows on a phone. */
function flowing(text: string): string {
  return text
    .trim()
    .split(/\r?\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

const web = (await build({ logLevel: 'error', build: { outDir: '../dist/licences' } })) as Rolldown.RolldownOutput;
const modules = [
  ...web.output.flatMap(file => (file.type === 'chunk' ? file.moduleIds : [])),
  ...PLATFORMS.flatMap(bundledSources),
  // These ship outside the bundles: in the service worker, and as native code.
  'node_modules/workbox-core',
  'node_modules/react-native-nitro-image',
];
const packages = packageFoldersOf(modules).map(workIn);
const fonts: Work = { name: 'Noto fonts', licence: 'OFL-1.1', text: read('App/Assets/Fonts/OFL.txt') };

const named = [...new Map([fonts, ...packages].map(work => [work.name, work])).values()];
named.sort((a, b) => a.name.localeCompare(b.name, 'en'));
const texts = [...new Set(named.map(work => flowing(work.text)))];
const works = named.map(work => ({ ...work, text: texts.indexOf(flowing(work.text)) }));
writeFileSync('App/Assets/licences.json', `${JSON.stringify({ works, texts }, null, 2)}\n`);
