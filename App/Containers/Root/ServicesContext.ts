import { createContext, useContext } from 'react';

import type { Services } from '../../Services/Services';

export const ServicesContext = createContext<Services | null>(null);

/** For reading series, live values and queries, and for platform views. Other effects go through a saga. */
export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices needs a ServicesContext above it');
  return services;
}
