import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';

export function mount(app: ReactElement): void {
  createRoot(document.getElementById('root') as HTMLElement).render(app);
}
