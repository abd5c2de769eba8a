import type { Ports } from '../Platform/Ports';
import { createApi } from './Api';
import { createBank } from './Bank';
import { createCalculated } from './Calculated';
import { createHub } from './Hub';
import { createJournal } from './Journal';
import { createMedia } from './Media';
import { createReports } from './Reports';
import { createVault } from './Vault';

const FACTORIES = {
  api: createApi,
  bank: createBank,
  calculated: createCalculated,
  hub: createHub,
  journal: createJournal,
  media: createMedia,
  reports: createReports,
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
