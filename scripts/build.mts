// Builds the named targets into dist/, each only if a source is newer than its last build.
import { build as bundle } from 'esbuild';
import { mkdirSync, readFileSync, readdirSync, statSync, utimesSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { build } from 'vite';

const SOURCES = ['App', 'contracts', 'dev', 'patches', 'server', 'web', 'package-lock.json', 'vite.config.mts'];

function pathsIn(path: string): string[] {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats) return [];
  return [path, ...(stats.isDirectory() ? readdirSync(path).flatMap(name => pathsIn(join(path, name))) : [])];
}

async function buildBrowserApp(configFile: string, folder: string): Promise<void> {
  await build({ configFile, logLevel: 'error' });
  // The on-demand fonts are too large to be worth a second copy in the package.
  const compressible = pathsIn(folder).filter(
    path => /\.(js|css|wasm|ttf)$/.test(path) && !/on-demand.*\.ttf$/.test(path),
  );
  for (const path of compressible) writeFileSync(`${path}.gz`, gzipSync(readFileSync(path)));
}

const TARGETS: Record<string, () => Promise<unknown>> = {
  web: () => buildBrowserApp('vite.config.mts', 'dist/web'),
  demo: () => buildBrowserApp('dev/demo/vite.config.mts', 'dist/demo'),
  server: () =>
    bundle({
      entryPoints: ['server/cli.ts'],
      outdir: 'dist/server',
      bundle: true,
      platform: 'node',
      target: 'node20',
      packages: 'external',
    }),
};

const started = new Date();
const newestSource = Math.max(...SOURCES.flatMap(pathsIn).map(path => statSync(path).mtimeMs));
mkdirSync('dist', { recursive: true });

for (const target of process.argv.slice(2)) {
  const stamp = `dist/.${target}-built`;
  const builtAt =
    statSync(`dist/${target}`, { throwIfNoEntry: false }) && statSync(stamp, { throwIfNoEntry: false })?.mtimeMs;
  if (builtAt && builtAt > newestSource) continue;
  console.error(`Building dist/${target}…`);
  await TARGETS[target]();
  writeFileSync(stamp, '');
  utimesSync(stamp, started, started);
}
