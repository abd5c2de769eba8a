import { expect, test } from '@playwright/test';
import { pathToFileURL } from 'node:url';

import { TEST_LOGIN } from '../../dev/server/testLogin';
import { samplePath } from '../journal/samples';
import { deviceOf } from '../support/sizes';
import { download, openJournal, pickFromGallery, textOfPdf } from './journalSteps';
import { control, tap } from './steps';

test.use(deviceOf('tablet'));

const MARKUP = '<script>document.title="run"</script> <b>bold</b> &amp; **stars**';
const SENTENCES = [
  'Température ±0,5 °C, Größe, ciśnienie, nhiệt độ, CO₂ ≈ 4×10² → fit',
  'Период маятника растёт, қысым өзгереді',
  'Η περίοδος του εκκρεμούς αυξάνεται',
  'درجة حرارة الماء ترتفع مع الزمن',
  'טמפרטורת המים עולה עם הזמן',

  '水的温度随时间升高',
  '單擺的週期隨長度增加',
  '振り子の周期をグラフで調べる',
  '물의 온도는 시간에 따라 올라간다',
];

const THAI = 'อุณหภูมิของน้ำเพิ่มขึ้นตามเวลาที่กำหนด';

const compact = (text: string) => text.normalize('NFKC').replace(/\s/g, '');

test('a PDF holds every script, markup and answers as selectable text', async ({ page }) => {
  const long = [...SENTENCES, THAI].map(sentence =>
    Array(7)
      .fill(sentence)
      .join(sentence.includes(' ') ? ' ' : ''),
  );
  await openJournal(
    page,
    [
      MARKUP,
      ...long,
      'القوة الأولى 9.81 N (تقريبًا) لا تتغير.\n\nהכוח הוא 9.81 N (בערך).',
      'Done 😀 ' + 'x'.repeat(200),
      'line\n'.repeat(70) + 'END',
    ],
    [
      { type: 'choice', prompt: 'Which swings slower?', options: ['Long', 'Short'], correctIndex: 0, response: 'Long' },
      { type: 'text', prompt: 'Explain why.', options: [], response: 'It has further to go.' },
      { type: 'dropdown', prompt: 'Does mass matter?', options: ['Greatly', 'Hardly'], correctIndex: 1 },
    ],
  );
  await tap(page, 'Export journal');
  await page.getByLabel('Student names').fill('Group 4');
  const file = await download(page);
  const text = compact(textOfPdf(file));

  expect(text).toMatch(/^PendulumGroup4/);
  expect(text).toContain(compact(MARKUP));
  for (const sentence of SENTENCES) expect.soft(text.split(compact(sentence)).length - 1, sentence).toBe(7);
  // Poppler's layout mode detaches Thai marks. The vowel "am" is stored as a ring, any tone mark, and "aa".
  expect(compact(textOfPdf(file, '-raw')).replace(/(?<!\u0e49)\u0e4d(\u0e49?)\u0e32/g, '$1\u0e33')).toContain(
    THAI.repeat(7),
  );
  expect(text).toContain('x'.repeat(200));
  expect(text.match(/line/g)).toHaveLength(70);
  expect(text).toContain(compact('Question 1 Which swings slower? Long Correct'));
  expect(text).toContain(compact('Question 2 Explain why. It has further to go.'));
  expect(text).toContain(compact('Question 3 Does mass matter? Not answered'));
});

test('an HTML archive opens alone, with markup as text and a video that plays', async ({ page, context }) => {
  await openJournal(page, [MARKUP]);
  for (const [name, label] of [
    ['located.mp4', '2. Video'],
    ['located.gif', '3. GIF'],
  ]) {
    await tap(page, 'Add image');
    await pickFromGallery(page, samplePath(name));
    await expect(page.getByRole('img', { name: label }).first()).toBeVisible();
  }
  await tap(page, 'Play 2. Video');
  await expect(page.locator('video')).toHaveJSProperty('ended', true);
  await tap(page, 'Export journal');
  await tap(page, 'HTML archive', 'radio');
  const archive = await download(page);

  await context.setOffline(true);
  await page.goto(pathToFileURL(archive).href);
  await expect(page).toHaveTitle('Pendulum');
  await expect(page.getByText(MARKUP)).toBeVisible();
  await expect(page.locator('video')).toHaveJSProperty('videoHeight', 64);
  await expect(page.getByAltText('3. GIF')).toHaveJSProperty('naturalWidth', 64);
});

test('an upload that fails is kept across a reload, and Retry gives its link', async ({ page, request }) => {
  await openJournal(page, ['Handed in']);
  await tap(page, 'Export journal');
  await tap(page, 'Sign in to upload');
  await control(page, 'Email', 'textbox').fill(TEST_LOGIN.email);
  await control(page, 'Password', 'textbox').fill(TEST_LOGIN.password);
  await tap(page, 'Sign in');
  await page.route('**/media*', route => (route.request().method() === 'POST' ? route.abort() : route.fallback()));
  await tap(page, 'Upload for a link');
  await expect(page.getByText(/^The server cannot be reached/)).toBeVisible();

  await page.unrouteAll();
  await page.reload();
  await expect(page.getByText('Pendulum.pdf')).toBeVisible();
  await tap(page, 'Retry');
  const uploaded = await request.get(await page.getByText(/^http:/).innerText());
  expect((await uploaded.body()).toString('latin1', 0, 5)).toBe('%PDF-');
  await expect(page.getByText('Pendulum.pdf')).toBeHidden();
});
