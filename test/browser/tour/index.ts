import type { Page } from '@playwright/test';

import { guideFor } from './guide';
import { analysing, journal, recording, type Stop } from './ownWork';
import { authoring, files, lab, sharing, typing, upkeep } from './school';

/**
 * Visits every screen of the demo with real content, and its menus and dialogs.
 * A stop is named by its route, and then by what is open on it.
 */
export async function tour(page: Page, language: string, stop: Stop, pressMs?: number) {
  const guide = guideFor(page, language, pressMs);
  const isPhone = page.viewportSize()!.width < 600;
  await page.goto('/');
  for (const leg of [recording, analysing, journal, sharing, files, lab, authoring, typing, upkeep]) {
    if (leg !== authoring || !isPhone) await leg(guide, stop);
  }
}
