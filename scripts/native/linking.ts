import { existsSync, readdirSync } from 'node:fs';

import { devDependencies } from '../../package.json';
import { OUTPUT, PLATFORMS, reactNative, type NativePlatform } from './tools';

interface Config {
  project: Partial<Record<NativePlatform, object>>;
  dependencies: Partial<Record<string, { platforms: Record<NativePlatform, object | null> }>>;
}

function hasNativeCode(name: string): boolean {
  const folder = `node_modules/${name}`;
  return existsSync(`${folder}/android`) && readdirSync(folder).some(file => file.endsWith('.podspec'));
}

/** Every library with native code must link on both platforms, and its specs must generate. */
export async function linkingFaults(): Promise<string[]> {
  const { project, dependencies } = JSON.parse(await reactNative('config')) as Config;
  await reactNative('codegen', '--platform', 'all', '--outputPath', `${OUTPUT}/codegen`);
  const libraries = Object.keys(devDependencies).filter(hasNativeCode);
  return PLATFORMS.flatMap(platform => [
    ...(project[platform] ? [] : [`No ${platform} project was found`]),
    ...libraries
      .filter(name => !dependencies[name]?.platforms[platform])
      .map(name => `${name} does not link on ${platform}`),
  ]);
}
