import { createContext, runInContext } from 'node:vm';

import { ABSENT_GLOBALS, ABSENT_INTL } from './hermesGlobals';

type Dependencies = Record<string, unknown> | number[];

interface Metro {
  __d(factory: unknown, id: number, dependencies?: Dependencies): void;
  __r(id: number): void;
}

const POLYFILLS = 'App/Platform/Polyfills.native.ts';

const AS_HERMES = `
  var window = globalThis, self = globalThis, navigator = { product: 'ReactNative' }, HermesInternal = {};
  for (const name of ${JSON.stringify(ABSENT_GLOBALS)}) delete globalThis[name];
  for (const name of ${JSON.stringify([...ABSENT_INTL, 'PluralRules'])}) delete Intl[name];`;

/**
 * Loads each module of a bundle that needs no device, libraries included, with only the globals that a phone has.
 * `sources` names the bundle's files in order.
 */
export function loadingFaults(bundle: string, sources: string[]): string[] {
  const phone = createContext({ TextEncoder, setTimeout, clearTimeout, queueMicrotask, atob, btoa }) as Metro;
  const modulesStart = bundle.indexOf('\n__d(');
  runInContext(AS_HERMES + bundle.slice(0, modulesStart), phone);

  const modules: { id: number; needs: unknown[] }[] = [];
  const define = phone.__d;
  phone.__d = (factory, id, dependencies = []): void => {
    modules.push({ id, needs: Object.values(dependencies) });
    define(factory, id, dependencies);
  };
  runInContext(bundle.slice(modulesStart).replace(/^__r\(\d+\);$/gm, ''), phone);

  const paths = sources.slice(-modules.length);
  const named = modules.map((module, index) => ({ ...module, path: paths[index] }));
  const needDevice = new Set(named.filter(({ path }) => path.includes('react-native')).map(({ id }) => id));
  for (const id of needDevice) for (const user of named) if (user.needs.includes(id)) needDevice.add(user.id);

  const loadable = [
    ...named.filter(({ path }) => path === POLYFILLS),
    ...named.filter(({ id }) => !needDevice.has(id)),
  ];
  return loadable.flatMap(({ id, path }) => {
    try {
      phone.__r(id);
      return [];
    } catch (error) {
      return `${path} does not load: ${String(error)}`;
    }
  });
}
