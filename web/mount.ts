import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';

import { assistKeyboard } from './keyboard';

export function mount(app: ReactElement): void {
  assistKeyboard();
  createRoot(document.getElementById('root') as HTMLElement).render(app);
}
