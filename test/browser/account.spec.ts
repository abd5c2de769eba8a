import { expect, type Page, test } from '@playwright/test';

import { eventually, formWith, startTestServer, type TestServer } from '../support/server';
import { control, tap } from './steps';

let server: TestServer;
test.beforeAll(async () => (server = await startTestServer({ mail: true })));
test.afterAll(() => server.close());

const field = (page: Page, label: string) => control(page, label, 'textbox');

test('a teacher signs up on another server, stays signed in for the tab only, and deletes the account', async ({
  page,
  context,
}) => {
  const login = { email: 'new@school.example', password: 'a fresh password' };
  await page.goto('/settings');
  await tap(page, 'Change server');
  await field(page, 'Server address').fill(`${server.address}/join/ACD347`);
  await tap(page, 'Save');
  await tap(page, 'Sign in');
  await tap(page, 'Create an account');
  await expect(control(page, 'Send code')).toBeVisible();
  await field(page, 'Email').fill(login.email);
  await page.keyboard.press('Enter');
  await field(page, 'Code').fill((await eventually(() => server.mails[0])).code!);
  await page.keyboard.press('Enter');
  await page.keyboard.type(`${login.password}\n`);
  await expect(control(page, 'Sign out')).toBeVisible();

  await expect(page).toHaveURL('/settings');
  await page.reload();
  await expect(control(page, 'Sign out')).toBeVisible();
  const otherTab = await context.newPage();
  await otherTab.goto('/settings');
  await expect(otherTab.getByText(server.address)).toBeVisible();
  await expect(control(otherTab, 'Sign in')).toBeVisible();

  const { token } = (await server.call('POST /auth/login', undefined, login)).json;
  for (let n = 0; n < 10; n++) await server.call('POST /auth/login', undefined, { ...login, password: 'a guess' });
  expect((await server.call('POST /auth/login', undefined, login)).status).toBe(429);
  // The pause spares this browser, in any tab.
  await tap(otherTab, 'Sign in');
  await field(otherTab, 'Email').fill(login.email);
  await field(otherTab, 'Password').fill(login.password);
  await otherTab.keyboard.press('Enter');
  await expect(control(otherTab, 'Sign out')).toBeVisible();
  await otherTab.close();

  const { id } = (await server.call('POST /media', token, formWith('report', 'Cooling.pdf'))).json;
  await tap(page, 'Online storage');
  await tap(page, 'Delete Cooling.pdf');
  await tap(page, 'Delete');
  await expect(page.getByText('0 MB of 1000 MB used')).toBeVisible();
  expect((await server.call(`GET /media/${id}`)).status).toBe(404);
  await tap(page, 'Close');

  await tap(page, 'Delete account');
  await field(page, 'Password').fill(login.password);
  await tap(page, 'Delete');
  await expect(control(page, 'Sign in')).toBeVisible();
  expect((await server.call('GET /auth/account', token)).status).toBe(401);
});
