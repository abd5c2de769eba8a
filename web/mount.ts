import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';

import { catchUp, noteTap } from '../App/Helpers/AfterPaint';
import { assistKeyboard } from './keyboard';

export function mount(app: ReactElement): void {
  // A screen reader's click and dictated text come with no pointer or key before them.
  for (const type of ['pointerdown', 'keydown', 'click', 'beforeinput']) addEventListener(type, catchUp, true);
  addEventListener('click', noteTap, true);
  assistKeyboard();
  createRoot(document.getElementById('root') as HTMLElement).render(app);
}
