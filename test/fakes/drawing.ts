import type { DeskListener, DrawingPort } from '../../App/Platform/Drawing/DrawingPort';

export function fakeDrawing(): DrawingPort & { desks: Set<DeskListener> } {
  const desks = new Set<DeskListener>();
  return {
    desks,
    ready: () => Promise.resolve(),
    inSoftware: () => false,
    softwareScreenIn: () => null,
    watchDesk(_view, listener) {
      desks.add(listener);
      return () => void desks.delete(listener);
    },
  };
}
