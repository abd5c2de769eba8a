import type { OriginPort } from './OriginPort';

export const origin: OriginPort = { address: () => window.location.origin };
