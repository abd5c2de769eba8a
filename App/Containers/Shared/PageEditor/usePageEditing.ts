import { useState } from 'react';

import { useUndoable, type Undoable } from '../../../Helpers/useUndoable';

import { renumbered, type Page } from '../../../Models/Page';

export interface PageEditing extends Pick<Undoable<Page[]>, 'undo' | 'redo'> {
  /** The pages as they were when editing began. */
  initial: Page[];
  pages: Page[];
  pageIndex: number;
  changed: boolean;
  turnTo: (index: number) => void;
  setPages: (pages: Page[]) => void;
  editPage: (change: Partial<Pick<Page, 'tiles' | 'title'>>) => void;
}

/** The page to show after a change, so that even an undo on another page is seen. */
function pageToShow(before: readonly Page[], after: readonly Page[], openIndex: number): number {
  const edited = after.findIndex(
    page => !before.some(old => old.id === page.id && old.tiles === page.tiles && old.title === page.title),
  );
  const followed = after.findIndex(page => page.id === before[openIndex].id);
  return [edited, followed].find(index => index >= 0) ?? Math.min(openIndex, after.length - 1);
}

export function usePageEditing(given: Page[], firstIndex = 0): PageEditing {
  const [initial] = useState(given);
  const { value: pages, change, undo, redo } = useUndoable(initial);
  const [shown, show] = useState({ pages, index: Math.min(firstIndex, pages.length - 1) });
  const pageIndex = shown.pages === pages ? shown.index : pageToShow(shown.pages, pages, shown.index);
  if (shown.pages !== pages) show({ pages, index: pageIndex });

  return {
    initial,
    pages,
    pageIndex,
    undo,
    redo,
    changed: pages !== initial,
    turnTo: index => show({ pages, index }),
    setPages: next => change(renumbered(next)),
    editPage: edit => change(pages.map((page, index) => (index === pageIndex ? { ...page, ...edit } : page))),
  };
}
