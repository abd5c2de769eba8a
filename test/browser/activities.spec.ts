import { expect, test, type Page } from '@playwright/test';

import { exampleActivity } from '../activities/examples';
import { samplePath } from '../journal/samples';
import { dragByMouse, dragByTouch, openBuilder, pointOf, tileOf } from './builderSteps';
import { download, pickFromGallery, textOfPdf } from './journalSteps';
import { choose, control, tap } from './steps';

const fill = (page: Page, name: string, text: string) => control(page, name, 'textbox').fill(text);

async function addMedia(page: Page, kind: string, file: string, caption: string) {
  await choose(page, 'Add tile', kind);
  await pickFromGallery(page, samplePath(file));
  await expect(page.getByRole('dialog').getByRole('button', { name: /^(Play|Pause)/ })).toBeVisible();
  await fill(page, 'Caption', caption);
  await tap(page, 'Done');
}

async function addQuestion(page: Page, type: string, prompt: string, options: string[] = [], right?: string) {
  await choose(page, 'Add tile', 'Assessment');
  await tap(page, type, 'radio');
  await fill(page, 'Question', prompt);
  for (const [index, option] of options.entries()) await fill(page, `Option ${index + 1}`, option);
  if (right) {
    await choose(page, /^Right answer/, right);
    await fill(page, 'Feedback (optional)', 'The table pushes up.');
  }
  await tap(page, 'Done');
}

async function buildActivity(page: Page) {
  await page.goto('/library?tab=mine');
  await tap(page, 'New activity');
  await fill(page, 'Title', 'Bouncing phone');
  await choose(page, 'Add a measurement', 'Acceleration z (m/s²)');
  await tap(page, 'Next');

  for (const kind of ['Bar', 'Meter', 'Digits', 'Table']) await choose(page, 'Add tile', kind);
  await tap(page, 'Add page');
  await choose(page, 'Add tile', 'Text');
  await expect(control(page, 'Text', 'menuitem')).toBeHidden();
  await expect(control(page, 'Text', 'textbox')).toBeFocused();
  await tap(page, 'Heading');
  await page.keyboard.type('Think it over\nThe unit is m/s');
  await tap(page, 'Superscript');
  await page.keyboard.type('2');
  await expect(control(page, 'Text', 'textbox')).toHaveValue('## Think it over\nThe unit is m/s^2^');
  await tap(page, 'Done');
  await addMedia(page, 'Image', 'located.gif', 'The spring');
  await addMedia(page, 'Video', 'located.mp4', 'A trial run');
  await addQuestion(page, 'Multiple choice', 'What does it read at rest?', ['Zero', 'About 9.8'], 'About 9.8');
  await addQuestion(page, 'Drop-down list', 'Which axis moved?', ['The x-axis', 'The z-axis']);
  await addQuestion(page, 'Free text', 'What did you see?');
  await expect(control(page, 'Add tile')).toBeDisabled();
  await tap(page, 'Save');

  const started = page.waitForEvent('download');
  await choose(page, 'Options for Bouncing phone', 'Hand out as a file');
  const path = test.info().outputPath((await started).suggestedFilename());
  await (await started).saveAs(path);
  return path;
}

test('a teacher builds an activity with every kind of tile, and a student opens its file, records, answers and exports', async ({
  page: teacher,
  browser,
}) => {
  const file = await buildActivity(teacher);

  const page = await browser.newPage();
  await page.goto('/');
  const chooser = page.waitForEvent('filechooser');
  await choose(page, 'Menu', 'Open a file');
  await (await chooser).setFiles(file);
  await tap(page, /^Bouncing phone/);
  await tap(page, 'Connect sensors');
  await tap(page, /^Accelerometer/);
  await tap(page, /^(Next|Done)$/);
  await tap(page, 'Start');
  await page.waitForTimeout(1200);
  await tap(page, 'Stop');
  await tap(page, 'Analyse');
  await tap(page, 'Snapshot');
  await page.goBack();
  await tap(page, 'Next');

  await expect(control(page, 'Think it over', 'heading')).toBeVisible();
  await expect(control(page, 'The spring', 'img').first()).toBeVisible();
  await expect(control(page, /^Play.*A trial run/)).toBeVisible();
  await expect(page.getByText('The table pushes up.')).toBeHidden();
  await tap(page, 'Zero', 'radio');
  await expect(page.getByText('Not quite. The table pushes up.')).toBeVisible();
  await tap(page, 'About 9.8', 'radio');
  await choose(page, /^Which axis moved/, 'The z-axis');
  await fill(page, 'What did you see?', 'A steady wave');

  await tap(page, 'Hand in');
  const report = textOfPdf(await download(page));
  expect(report).toMatch(/What does it read at rest\?[^?]*About 9\.8/);
  expect(report).toMatch(/Which axis moved\?[^?]*The z-axis/);
  expect(report).toMatch(/What did you see\?[^?]*A steady wave/);

  await page.goto('/');
  await tap(page, /^Bouncing phone 1 run/);
  await expect(control(page, '2 of 2')).toBeVisible();
  await expect(control(page, 'What did you see?', 'textbox')).toHaveValue('A steady wave');
  await expect(control(page, 'About 9.8', 'radio')).toBeChecked();
  await page.close();
});

test('tiles move and resize by mouse, touch and keyboard, with undo, and are not left without a question', async ({
  page,
}) => {
  const expectAt = (kind: string, column: number, row: number, width: number, height: number) =>
    expect(tileOf(page, kind)).toHaveAccessibleName(
      `${kind}: column ${column}, row ${row}, width ${width}, height ${height}`,
    );
  await openBuilder(page, 'Dashboard');

  await dragByMouse(page, await pointOf(page, 'Graph', 1, 1), -170, 0);
  await expectAt('Graph', 1, 1, 6, 8);
  await dragByTouch(page, await pointOf(page, 'Digits'), 0, 240);
  await expectAt('Digits', 9, 5, 4, 4);
  await expectAt('Meter', 9, 1, 4, 4);
  await dragByTouch(page, await pointOf(page, 'Digits', 0, 0), -340, 0);
  await expectAt('Digits', 5, 5, 8, 4);
  await expectAt('Graph', 1, 1, 4, 8);

  await tileOf(page, 'Meter').press('ArrowLeft');
  await page.keyboard.press('Shift+ArrowUp');
  await expectAt('Meter', 8, 1, 4, 3);
  await page.keyboard.press('Control+z');
  await expectAt('Meter', 8, 1, 4, 4);
  await page.keyboard.press('Delete');
  await expect(tileOf(page, 'Meter')).toBeHidden();
  await page.keyboard.press('Control+z');
  await tap(page, 'Undo');
  await expectAt('Meter', 9, 1, 4, 4);

  await tileOf(page, 'Graph').press('Enter');
  await tap(page, 'Cancel');
  await tap(page, 'Go back');
  await tap(page, 'Keep editing');
  await choose(page, 'Menu', 'Home');
  await tap(page, 'Discard');
  await expect(control(page, 'New Experiment')).toBeVisible();
});

test("the Page Builder edits a new experiment, and the browser's Back asks before dropping changes", async ({
  page,
}) => {
  await page.goto('/');
  await tap(page, 'New Experiment');
  await tap(page, /^Accelerometer/);
  await tap(page, 'Next');
  await tap(page, 'Graph and table', 'radio');
  await tap(page, 'Page Builder');
  await choose(page, 'Add tile', 'Meter');
  await expect(tileOf(page, 'Meter')).toBeVisible();

  await tap(page, 'Add page');
  await expect(page.getByRole('tab')).toHaveCount(2);
  await page.keyboard.press('Control+z');
  await expect(page.getByRole('tab')).toHaveCount(1);

  await page.evaluate(() => history.back());
  await tap(page, 'Keep editing');
  await expect(page).toHaveURL(/pages$/);
  await tap(page, 'Save');
  await tap(page, 'Next');
  for (const kind of ['Graph', 'Table', 'Meter']) await expect(control(page, new RegExp(`: ${kind}$`))).toBeVisible();
});

test('online activities outlast the network and a reload, and an invalid one hides no other', async ({ page }) => {
  const json = [exampleActivity({ title: 'Broken', minutes: 0 }), exampleActivity({ title: 'Swings' })];
  await page.route('**/activities', route => route.fulfill({ json }));
  await page.goto('/library?tab=online');
  await tap(page, 'Show why');
  await expect(page.getByText(/not a valid activity: minutes/)).toBeVisible();

  await page.route('**/activities', route => route.abort());
  await page.reload();
  await expect(page.getByText('Online activities unavailable')).toBeVisible();
  await tap(page, /^Swings/);
  await expect(control(page, 'Set-up diagram', 'img')).toBeVisible();
});
