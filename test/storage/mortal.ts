import type { StoragePort, StorageReader } from '../../App/Platform/Storage/StoragePort';

/**
 * The storage of an app that is killed after `steps` steps, or at `kill()`. A step is the start of a
 * transaction, the moment before its commit, or the moment after. A dead app's calls never return.
 */
export function mortal(storage: StoragePort, steps = Infinity) {
  const runIds = new Set<string>();
  let left = steps;
  let mourn = () => {};
  const died = new Promise<void>(resolve => (mourn = resolve));

  function step() {
    if (left-- <= 0) throw new Error('Killed');
  }

  async function whileAlive<Result>(task: () => Promise<Result>): Promise<Result> {
    try {
      step();
      const result = await task();
      step();
      return result;
    } catch (error) {
      if (left >= 0) throw error;
      mourn();
      return new Promise(() => undefined);
    }
  }

  const port: StoragePort = {
    ...storage,
    read: query => whileAlive(() => storage.read(query)),
    write: plan =>
      whileAlive(() =>
        storage.write(async (reader: StorageReader, changes) => {
          const result = await plan(reader, changes);
          for (const change of changes) if (change.type === 'putBlock') runIds.add(change.block.runId);
          step();
          return result;
        }),
      ),
  };
  return { port, died, runIds, kill: () => void (left = 0), isDead: () => left < 0 };
}
