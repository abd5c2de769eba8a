import { useEffect } from 'react';

import { useServices } from '../Root/ServicesContext';

/** Has a browser ask before it reloads or closes the tab, for as long as that would lose something. */
export function useReloadGuard(atRisk: boolean): void {
  const { leaving } = useServices().ports;
  useEffect(() => (atRisk ? leaving.askFirst() : undefined), [atRisk, leaving]);
}
