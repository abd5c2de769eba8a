import type { Ports } from '../Platform/Ports';
import { createActivities } from './Activities';
import { createApi } from './Api';
import { createBank } from './Bank';
import { createCalculated } from './Calculated';
import { createColumns } from './Columns';
import { createFiles } from './Files';
import { createFits } from './Fits';
import { createHub } from './Hub';
import { createJournal } from './Journal';
import { createMedia } from './Media';
import { createRadio } from './Radio';
import { createRecorder } from './Recorder';
import { createReports } from './Reports';
import { createSession } from './Session';
import { createVault } from './Vault';

const FACTORIES = {
  activities: createActivities,
  api: createApi,
  bank: createBank,
  calculated: createCalculated,
  columns: createColumns,
  files: createFiles,
  fits: createFits,
  hub: createHub,
  journal: createJournal,
  media: createMedia,
  radio: createRadio,
  recorder: createRecorder,
  reports: createReports,
  session: createSession,
  vault: createVault,
};

type Factories = typeof FACTORIES;

export type Services = { ports: Ports } & { [Name in keyof Factories]: ReturnType<Factories[Name]> };

/** Each service is made at first use, and takes the others that it needs from this same object. */
export function createServices(ports: Ports): Services {
  const services = { ports } as Services;
  const factories: Record<string, (needs: Services) => unknown> = FACTORIES;
  for (const [name, create] of Object.entries(factories)) {
    let service: unknown;
    Object.defineProperty(services, name, { get: () => (service ??= create(services)) });
  }
  return services;
}
