import { existsSync, readdirSync, readFileSync } from 'node:fs';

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

/** What Gradle 9 and the Android plugin refuse in an older library. */
function gradleFaults(name: string): string[] {
  const groovy = `node_modules/${name}/android/build.gradle`;
  const script = readFileSync(existsSync(groovy) ? groovy : `${groovy}.kts`, 'utf8');
  return [
    ...(/^\s*jcenter\(/m.test(script) ? [`${name} uses jcenter(), which Gradle 9 has removed`] : []),
    ...(/^\s*namespace\b/m.test(script) ? [] : [`${name} declares no Android namespace`]),
  ];
}

/** Every library with native code must link on both platforms, and its specs must generate. */
export async function linkingFaults(): Promise<string[]> {
  const { project, dependencies } = JSON.parse(await reactNative('config')) as Config;
  await reactNative('codegen', '--platform', 'all', '--outputPath', `${OUTPUT}/codegen`);
  const libraries = Object.keys(devDependencies).filter(hasNativeCode);
  const unlinked = PLATFORMS.flatMap(platform => [
    ...(project[platform] ? [] : [`No ${platform} project was found`]),
    ...libraries
      .filter(name => !dependencies[name]?.platforms[platform])
      .map(name => `${name} does not link on ${platform}`),
  ]);
  return [...unlinked, ...libraries.flatMap(gradleFaults)];
}
