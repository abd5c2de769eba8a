import { useEffect, useRef } from 'react';
import { useAppSelector } from '../../Stores/Hooks';
import { usePhrase } from '../../Helpers/usePhrase';

import type { AccountJob } from '../../Stores/Account/Slice';

/** How a request about the account or the server is going, with its failure as a sentence. */
export function useAccountJob(name: AccountJob, onSuccess?: () => void): { busy: boolean; error?: string } {
  const say = usePhrase();
  const { busy = false, error = null } = useAppSelector(state => state.account.jobs[name]) ?? {};
  const wasBusy = useRef(false);
  useEffect(() => {
    if (wasBusy.current && !busy && !error) onSuccess?.();
    wasBusy.current = busy;
  }, [busy, error, onSuccess]);
  return { busy, error: error ? say(error) : undefined };
}
