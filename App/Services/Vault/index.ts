import { takingTurns } from '../../Models/Turns';
import type { ClockPort } from '../../Platform/Clock/ClockPort';
import type { StoragePort } from '../../Platform/Storage/StoragePort';
import { blockReading } from './Blocks';
import { collectionIn } from './Collections';
import { duplicate } from './Duplicate';
import { experimentKeeping } from './Experiments';
import { Ledger } from './Ledger';
import { runKeeping } from './Runs';
import { storeStaged } from './Staging';
import type { Vault } from './Vault';

export type { Vault } from './Vault';

interface VaultNeeds {
  ports: { storage: StoragePort; clock: ClockPort };
}

export function createVault({ ports: { storage, clock } }: VaultNeeds): Vault {
  const ledger = new Ledger(storage, clock);
  const experiments = experimentKeeping(ledger);
  // A copy that is still being made needs its original's samples and media.
  const inTurn = takingTurns();
  const vault: Vault = {
    ...experiments,
    ...runKeeping(ledger),
    ...blockReading(ledger),
    ready: () => ledger.open(),
    duplicate: (experimentId, title) => inTurn(() => duplicate(vault, experimentId, title, clock.date())),
    remove: experimentId => inTurn(() => experiments.remove(experimentId)),
    stage: fill => storeStaged(ledger, fill),
    collection: name => collectionIn(ledger, name),
    usedBytes: () => storage.usedBytes(),
    listen: listener => ledger.listen(listener),
  };
  return vault;
}
