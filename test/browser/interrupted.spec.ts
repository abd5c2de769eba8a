import { expect, test, type Page } from '@playwright/test';

import { TEST_LOGIN } from '../../dev/server/testLogin';
import { samplePath } from '../journal/samples';
import { openJournal, pickFromGallery } from './journalSteps';
import { elapsedSeconds, recordUntil, setUpWith } from './recordingSteps';
import { choose, control, tap } from './steps';

async function visitOtherJournal(page: Page) {
  await choose(page, 'Menu', 'Home');
  await tap(page, /^Pendulum/);
  await choose(page, 'Menu', 'Journal');
}

/** Takes the way back from another experiment's unsaved photo, refusing once. */
async function returnFromPhoto(page: Page) {
  await visitOtherJournal(page);
  await tap(page, 'Add image');
  await pickFromGallery(page, samplePath('located.jpg'));
  await expect(control(page, 'Save to journal')).toBeVisible();
  await tap(page, /^Open: /);
  await tap(page, 'Keep editing');
  await expect(control(page, 'Save to journal')).toBeVisible();
  await tap(page, /^Open: /);
  await tap(page, 'Discard');
}

test('Back and reload ask before they drop a half-written note', async ({ page }) => {
  await openJournal(page);
  await visitOtherJournal(page);
  const note = control(page, 'Note', 'textbox');
  await tap(page, 'Add note');
  await note.fill('It slows down');
  for (let round = 0; round < 2; round++) {
    await page.goBack();
    await tap(page, 'Keep editing');
    await expect(note).toHaveValue('It slows down');
    await expect(page).toHaveURL(/journal$/);
  }
  const asked = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await asked).dismiss();
  await tap(page, 'Save');
  await expect(control(page, '1. Note', 'heading')).toBeVisible();

  await tap(page, 'Add note');
  await note.fill('Never mind');
  await page.goBack();
  await tap(page, 'Discard');
  await expect(page).not.toHaveURL(/journal$/);
  await choose(page, 'Menu', 'Journal');
  await expect(page.getByText('It slows down')).toBeVisible();
  await expect(note).toBeHidden();
});

test("a run goes on through every way back from another experiment's screens", async ({ page }) => {
  await openJournal(page);
  await setUpWith(page, 'Accelerometer');
  await recordUntil(page, 1);
  const address = page.url();
  async function expectRunGoing() {
    await expect(page).toHaveURL(address);
    await expect(control(page, 'Stop')).toBeVisible();
    const seconds = await elapsedSeconds(page);
    await expect.poll(() => elapsedSeconds(page)).toBeGreaterThan(seconds);
  }

  await returnFromPhoto(page);
  await expectRunGoing();
  await page.goBack();
  await tap(page, 'New Experiment');
  await tap(page, /^Open: /);
  await expectRunGoing();
  await visitOtherJournal(page);
  await tap(page, /^Open: /);
  await expectRunGoing();
  await choose(page, 'Menu', 'Home');
  await tap(page, /^Pendulum/);
  await expect(control(page, /^Pendulum/, 'heading')).toBeVisible();
  await tap(page, /^Open: /);
  await expectRunGoing();
  await page.goBack();
  await expect(control(page, 'New Experiment')).toBeVisible();
  await page.goForward();
  await expectRunGoing();
});

test("a session goes on through the way back from another experiment's photo", async ({ page }) => {
  await openJournal(page);
  await setUpWith(page, 'Accelerometer');
  await expect(control(page, 'Start')).toBeVisible();
  await choose(page, 'Menu', 'Share Session');
  await tap(page, 'Sign in');
  await control(page, 'Email', 'textbox').fill(TEST_LOGIN.email);
  await control(page, 'Password', 'textbox').fill(TEST_LOGIN.password);
  await tap(page, 'Sign in');
  await tap(page, 'Start sharing');
  await tap(page, 'Go to the experiment');

  await returnFromPhoto(page);
  await expect(control(page, 'Start')).toBeEnabled();
  await page.goBack();
  await expect(control(page, 'New Experiment')).toBeVisible();
  await expect(control(page, /^Open: Sharing as/)).toBeVisible();
});
