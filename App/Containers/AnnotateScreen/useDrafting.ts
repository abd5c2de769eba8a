import { useRef, useState } from 'react';

import { useUndoable, type Undoable } from '../../Helpers/useUndoable';

import type { Annotation } from '../../Models/Annotation';
import { drafted, draftingOf, type Drafting, type DraftingAction } from '../../Models/Drafting';

export interface Editor extends Pick<Undoable<unknown>, 'undo' | 'redo'> {
  drafting: Drafting;
  act(action: DraftingAction): void;
}

export function useDrafting(stored: Annotation[]): Editor {
  const { value: marks, change, undo, redo } = useUndoable(stored);
  const [shown, setShown] = useState(() => draftingOf(stored));
  // A finger can report several times between two renders.
  const latestRef = useRef(shown);

  function act(action: DraftingAction): void {
    const next = drafted({ ...latestRef.current, marks }, action);
    latestRef.current = next;
    setShown(next);
    if (next.marks !== marks) change(next.marks);
  }

  function travel(step: () => void): void {
    act({ type: 'cancel' });
    step();
  }

  return { drafting: { ...shown, marks }, act, undo: undo && (() => travel(undo)), redo: redo && (() => travel(redo)) };
}
