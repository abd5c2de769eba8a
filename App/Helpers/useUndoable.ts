import { useCallback, useState } from 'react';

export interface Undoable<Value> {
  value: Value;
  change: (next: Value) => void;
  /** Absent when there is nothing to undo. */
  undo?: () => void;
  redo?: () => void;
}

const MAX_STEPS = 200;

export function useUndoable<Value>(initial: Value): Undoable<Value> {
  const [{ steps, at }, setHistory] = useState({ steps: [initial], at: 0 });

  const change = useCallback((next: Value) => {
    setHistory(history => {
      const kept = [...history.steps.slice(0, history.at + 1), next].slice(-MAX_STEPS);
      return { steps: kept, at: kept.length - 1 };
    });
  }, []);

  function stepTo(index: number): (() => void) | undefined {
    return index in steps ? () => setHistory({ steps, at: index }) : undefined;
  }

  return { value: steps[at], change, undo: stepTo(at - 1), redo: stepTo(at + 1) };
}
