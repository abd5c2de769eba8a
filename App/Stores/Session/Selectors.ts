import type { LiveSession } from '../../Models/Session';

export function selectHostedSession({
  session: { current },
}: {
  session: { current: LiveSession | null };
}): LiveSession | null {
  return current?.role === 'host' && !current.ending ? current : null;
}
