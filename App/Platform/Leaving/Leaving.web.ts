import type { LeavingPort } from './LeavingPort';

export const leaving: LeavingPort = {
  askFirst() {
    const ask = (event: BeforeUnloadEvent): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  },
};
