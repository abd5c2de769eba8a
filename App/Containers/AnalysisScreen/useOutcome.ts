import { useEffect, useState } from 'react';

import { type Phrase, phraseOf } from '../../Models/Fault';
import { finishInSlices, type Work } from '../../Signal/Work';
import type { Subject } from './Subject';

export interface Outcome<Result> {
  /** The last result stays until the next is there, or turns out to be slow. */
  result?: Result;
  /** Set while work that takes noticeable time is under way. */
  share?: number;
  failure?: Phrase;
}

export const POLL_MS = 250;
const NOTHING = {};

/** Does work on a subject in slices, and again whenever `work` or the samples change. Null switches it off. */
export function useOutcome<Result>({ x, y }: Subject, work: (() => Work<Result>) | null): Outcome<Result> {
  const [outcome, setOutcome] = useState<Outcome<Result>>(NOTHING);

  useEffect(() => {
    if (!work) return setOutcome(NOTHING);
    const controller = new AbortController();
    const { signal } = controller;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let seen = '';
    const report = (next: Outcome<Result>): void => (signal.aborted ? undefined : setOutcome(next));

    async function refresh(start: () => Work<Result>): Promise<void> {
      const state = [x, y].map(({ values }) => `${values.length} ${values.revision}`).join();
      if (state !== seen) {
        seen = state;
        await finishInSlices(start(), { signal, onProgress: share => report({ share }) }).then(
          result => report({ result }),
          error => report({ failure: phraseOf(error) }),
        );
      }
      if (!signal.aborted) timer = setTimeout(() => void refresh(start), POLL_MS);
    }

    void refresh(work);
    return () => {
      controller.abort();
      clearTimeout(timer);
    };
  }, [work, x, y]);

  return work ? outcome : NOTHING;
}
