import { expect, test, type Page } from '@playwright/test';
import { readFileSync, readdirSync } from 'node:fs';

import { APP_URL } from '../support/addresses';
import { chromiumOptions } from '../support/chromium';
import { textOfPdf } from './journalSteps';
import { guideFor, type Guide } from './tour/guide';

const ACTIVITIES = 'App/Assets/Activities';
const MICROPHONE = ['--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream'];

test.use({
  baseURL: APP_URL,
  locale: 'ja-JP',
  hasTouch: false,
  serviceWorkers: 'allow',
  launchOptions: chromiumOptions([...MICROPHONE, '--disable-3d-apis']),
});

/** Tabs to a control and presses Enter on it. */
async function press({ page, find }: Guide, ...name: Parameters<Guide['find']>) {
  await expect(find(...name)).toBeEnabled();
  const control = (await find(...name).elementHandle())!;
  for (let tabs = 0; !(await control.evaluate(element => element === document.activeElement)); tabs++) {
    expect(tabs, `Tab reaches ${name}`).toBeLessThan(50);
    await page.keyboard.press('Tab');
  }
  await page.keyboard.press('Enter');
}

/** Another address makes the same worker count as a new version. */
async function installUpdate(page: Page) {
  await page.evaluate(() => navigator.serviceWorker.register('/sw.js?next').then(() => undefined));
  await expect
    .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state))
    .toBe('installed');
}

test('check 9: after one visit, a whole lab works offline in Japanese, by keyboard and without WebGL', async ({
  page,
  context,
}) => {
  const guide = guideFor(page, 'ja');
  const { find, see, tap, text } = guide;
  const requested: string[] = [];
  context.on('request', request => requested.push(`${request.method()} ${request.url().replace(APP_URL, '')}`));
  page.on('websocket', socket => requested.push(socket.url()));
  await page.addInitScript(() => {
    navigator.storage.persist = async () => !!(sessionStorage.askedToPersist = 'yes');
  });

  await test.step('one visit installs it', async () => {
    await page.goto('/');
    await expect.poll(() => page.evaluate(async () => (await (await caches.open('on-demand')).keys()).length)).toBe(2);
    const { installabilityErrors } = await (await context.newCDPSession(page)).send('Page.getInstallabilityErrors');
    expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
    await context.setOffline(true);
    await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
    await page.reload();
    await expect(
      page.evaluate(() => fetch('/assets/on-demand/none')),
      'the worker is offline too',
    ).rejects.toThrow();
  });

  await test.step('the lab', async () => {
    await press(guide, 'home.openActivity');
    await expect(find('library.title', 'heading')).toBeFocused();
    await press(guide, /^Build a quiet box /);
    await press(guide, 'player.connect');
    await press(guide, 'measurementNames.sound-level…');
    await see('calibration.open');
    await page.goBack();
    await expect(find('live.sensors')).toBeFocused();
    await press(guide, 'common.next');
    await press(guide, /./, 'textbox');
    await page.keyboard.insertText('音は小さくなる');
    await press(guide, 'common.next');
    await press(guide, 'live.start');
    await expect(page.getByRole('timer')).toContainText(/0:0[2-9]/);
    await page.keyboard.press('Space');
    await expect(find('live.start')).toBeFocused();
    await see('displays.spoken.graph…', 'img');

    await press(guide, 'live.analyse');
    await see('statistics.mean…', 'group');
    await page.reload();
    await press(guide, 'fit.tool');
    await expect(find('fit.type.linear…', 'menuitem')).toBeFocused();
    for (const key of ['ArrowDown', 'Enter']) await page.keyboard.press(key);
    await see('fit.type.quadratic', 'heading');
    await expect(find('fit.tool')).toBeFocused();
    await press(guide, 'analysis.snapshot');
    await expect(page.getByText(text('journal.snapshotSaved'))).toBeAttached();
    await press(guide, 'common.screenHelp');
    await see('analysis.title', 'heading');
    await expect(page).toHaveURL('/help/Analysis');
    await press(guide, 'help.allTopics');
    await find('help.search', 'searchbox').fill('bluetooth');
    await see('help.topics.sensorNotFound');
    for (const title of ['help.related', 'statistics.title', /^Build a quiet box/]) {
      await page.goBack();
      await see(title, 'heading');
    }

    await press(guide, 'common.menu');
    await press(guide, 'home.renameTitle', 'menuitem');
    await expect(find('common.name', 'textbox')).toBeFocused();
    await page.keyboard.insertText('静かな箱');
    await page.keyboard.press('Enter');
    await expect(find('common.menu')).toBeFocused();
    for (const step of ['common.next', 'common.next', 'player.finish']) await press(guide, step);
    const download = page.waitForEvent('download');
    await press(guide, 'journalExport.download');
    const report = textOfPdf(await (await download).path());
    for (const part of ['静かな箱', '音は小さくなる', text('report.unanswered')]) expect(report).toContain(part);
    expect(await page.evaluate(() => sessionStorage.askedToPersist)).toBe('yes');
  });

  await test.step('all 14 activities open', async () => {
    const files = readdirSync(ACTIVITIES).filter(file => file.endsWith('.json'));
    expect(files).toHaveLength(14);
    await page.goto('/library');
    for (const file of files) {
      const { title } = JSON.parse(readFileSync(`${ACTIVITIES}/${file}`, 'utf8'));
      await page.getByText(title, { exact: true }).click();
      await see('common.next');
      await page.goBack();
    }
  });

  await test.step('an update waits while a run records', async () => {
    await context.setOffline(false);
    await tap('common.goBack');
    for (const step of ['home.newExperiment', 'measurementNames.sound-level…', 'common.next']) await tap(step);
    await see('setup.title', 'heading');
    for (const step of ['common.next', 'live.start']) await tap(step);
    await installUpdate(page);
    await tap('live.mark');
    await tap('live.stop');
  });

  const ownFile =
    /^GET (blob:|data:|\/(assets\/|early\.js|sw\.js|workbox-|icon|manifest\.|index\.html|experiment\/|library$|$))/;
  expect(new Set(requested.filter(request => !ownFile.test(request)))).toEqual(new Set(['GET /on-demand/ja.js']));
  expect(requested.filter(request => /NotoSans(KR|SC|TC)_/.test(request))).toEqual([]);
});
