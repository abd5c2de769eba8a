import { useCallback } from 'react';

import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';

import { painted } from '../../Helpers/AfterPaint';
import { phraseOf } from '../../Models/Fault';
import { takingTurns } from '../../Models/Turns';
import { journalActions } from '../../Stores/Journal/Slice';
import { uiActions } from '../../Stores/Ui/Slice';

import type { DisplayHandle } from '../../Components/Displays/Canvas/Scene';

// Snapshots reach the journal in the order in which they were asked for.
const inTurn = takingTurns();

/** Gives a function that saves a display, as it looks, to the open experiment's journal. */
export function useSnapshot(): (display: DisplayHandle | null, caption?: readonly string[]) => void {
  const dispatch = useAppDispatch();
  const experimentId = useAppSelector(state => state.workspace.experiment?.id);
  return useCallback(
    (display, caption) => {
      if (!experimentId || !display) return;
      inTurn(() => painted().then(() => display.snapshot(caption))).then(
        snapshot => dispatch(journalActions.snapshotTaken({ experimentId, ...snapshot })),
        (error: unknown) => dispatch(uiActions.toasted({ tone: 'error', phrase: phraseOf(error) })),
      );
    },
    [dispatch, experimentId],
  );
}
