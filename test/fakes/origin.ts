import type { OriginPort } from '../../App/Platform/Origin/OriginPort';

export function fakeOrigin(address: string | null = null): OriginPort {
  return { address: () => address };
}
