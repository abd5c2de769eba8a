import type { Page } from '@playwright/test';

type Role = Parameters<Page['getByRole']>[0];

export function control(page: Page, name: string | RegExp, role: Role = 'button') {
  return page.getByRole(role, { name, exact: true });
}

export async function tap(page: Page, name: string | RegExp, role: Role = 'button') {
  await control(page, name, role).click();
}

/** Opens a popup menu or a drop-down list by its trigger's name, and picks an item. */
export async function choose(page: Page, trigger: string | RegExp, item: string | RegExp) {
  await tap(page, trigger);
  await tap(page, item, 'menuitem');
}
