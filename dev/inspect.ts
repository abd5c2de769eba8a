/** Prints, as JSON, what the app's own maths and readers make of a file: `npm run inspect -- KIND FILE`. */
import { translator } from '../App/Localization';
import { phraseOf } from '../App/Models/Fault';

type Inspector = (path: string) => unknown;

const INSPECTORS = new Map<string, () => Promise<Inspector>>([
  ['stats', async () => (await import('./inspect/stats')).inspectStats],
  ['fit', async () => (await import('./inspect/fit')).inspectFit],
  ['frames', async () => (await import('./inspect/frames')).inspectFrames],
  ['import', async () => (await import('./inspect/import')).inspectImport],
]);

async function inspect([kind, path]: string[]): Promise<void> {
  const load = INSPECTORS.get(kind);
  if (!load || !path) throw new Error(`usage: inspect ${[...INSPECTORS.keys()].join('|')} FILE`);
  const inspector = await load();
  process.stdout.write(`${JSON.stringify(await inspector(path))}\n`);
}

inspect(process.argv.slice(2)).catch((error: unknown) => {
  const { key, values = {} } = phraseOf(error);
  process.stderr.write(`${translator.t(key, values)}\n`);
  process.exitCode = 1;
});
