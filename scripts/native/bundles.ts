import { readFileSync } from 'node:fs';

import { missingOnPhones } from './hermesGlobals';
import { loadingFaults } from './loading';
import { bundledSources, bundlePath } from './sources';
import { OUTPUT, reactNative, run, type NativePlatform } from './tools';

const HERMESC_FOLDERS: Partial<Record<NodeJS.Platform, string>> = { darwin: 'osx-bin', win32: 'win64-bin' };
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMESC_FOLDERS[process.platform] ?? 'linux64-bin'}/hermesc`;

const SHIPPED = /^(index\.js$|App\/|contracts\/)/;

function sourceFaults(path: string): string[] {
  if (!SHIPPED.test(path) || /\.web\.tsx?$/.test(path)) return [`${path} must not be in a phone bundle`];
  if (!/\.tsx?$/.test(path)) return [];
  return missingOnPhones(readFileSync(path, 'utf8'), path.endsWith('x') ? 'tsx' : 'ts').map(
    fault => `${path}: ${fault}`,
  );
}

function compile(bundle: string): Promise<string> {
  const args = ['-w', '-O', '-emit-binary', '-out', `${bundle}.hbc`, bundle];
  // For Linux, Hermes ships its compiler for x86-64 only.
  return process.platform === 'linux' && process.arch !== 'x64'
    ? run('qemu-x86_64', [HERMESC, ...args])
    : run(HERMESC, args);
}

/** Makes the release bundle, compiles it for Hermes, and checks the files that it reached. */
export async function bundleFaults(platform: NativePlatform): Promise<string[]> {
  const bundle = bundlePath(platform);
  // prettier-ignore
  await reactNative(
    'bundle', '--platform', platform, '--entry-file', 'index.js', '--dev', 'false', '--minify', 'false',
    '--bundle-output', bundle, '--sourcemap-output', `${bundle}.map`, '--assets-dest', `${OUTPUT}/${platform}`,
  );
  await compile(bundle);
  const sources = bundledSources(platform);
  return [
    ...sources.filter(source => !source.includes('node_modules')).flatMap(sourceFaults),
    ...loadingFaults(readFileSync(bundle, 'utf8'), sources),
  ];
}
