import type { Page } from '@playwright/test';
import axe from 'axe-core';

/** Runs in the page. A screen, menu or dialog takes a few frames to arrive, get its role and fade in. */
function isAtRest() {
  const front = [...document.querySelectorAll('[aria-modal]')].at(-1);
  if (document.querySelector('[aria-haspopup][aria-expanded=true]') && !front?.querySelector('[role=menu]'))
    return false;
  const dialogs = document.querySelectorAll('[aria-modal]:not([data-menu])').length;
  const hasScreen = [...document.querySelectorAll('main')].some(main => main.checkVisibility());
  if (!hasScreen || dialogs < document.querySelectorAll('[data-scrim]').length) return false;
  const fading = [...(front?.querySelectorAll<HTMLElement>('[style*=opacity]:has(h1)') ?? [])];
  return !front || (front.role === 'dialog' && fading.every(({ style }) => style.opacity === '1'));
}

/** What axe rates serious or critical, contrast included. */
export async function accessFaults(page: Page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  // A menu's action starts only after the frame in which the menu closes.
  await page.evaluate(
    () =>
      new Promise(done => requestAnimationFrame(() => setTimeout(() => requestIdleCallback(done, { timeout: 200 })))),
  );
  await page.waitForFunction(isAtRest);
  const { violations } = await page.evaluate(() => {
    const front = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document;
    return (window as unknown as { axe: typeof axe }).axe.run(front, { resultTypes: ['violations'] });
  });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '')}`));
}

/** Runs in the page. Controls under 44 dp, and text that is cut short, sticks out or breaks inside a word. */
export function layoutFaults() {
  const faults: string[] = [];
  const front = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
  const shown = (selector: string) =>
    [...front.querySelectorAll<HTMLElement>(selector)].filter(
      element =>
        element.checkVisibility({ opacityProperty: true }) &&
        element.closest('header, main, [aria-modal]') &&
        !element.closest('[aria-hidden=true]'),
    );

  const roles = ['radio', 'switch', 'checkbox', 'tab', 'menuitem', 'slider', 'link'].map(role => `[role=${role}]`);
  for (const control of shown(`button, input, textarea, ${roles}`)) {
    const { offsetWidth: width, offsetHeight: height } = control;
    if (Math.min(width, height) < 44) faults.push(`${width}×${height}: ${control.ariaLabel ?? control.innerText}`);
  }

  function sticksOut(text: HTMLElement) {
    const { left, right, top, bottom } = text.getBoundingClientRect();
    let [across, down] = [true, true];
    for (let frame = text.parentElement; frame; frame = frame.parentElement) {
      const { overflowX, overflowY, display } = getComputedStyle(frame);
      across &&= overflowX !== 'auto';
      down &&= overflowY !== 'auto';
      const box = frame.getBoundingClientRect();
      if (frame.role === 'row') return false;
      if (display === 'contents' || box.height === 0) continue;
      if (across && (left < box.left - 9 || right > box.right + 9)) return true;
      if (down && (top < box.top - 9 || bottom > box.bottom + 9)) return true;
    }
    return false;
  }

  function breaksInWord(text: HTMLElement) {
    const node = text.firstChild;
    if (!(node instanceof Text)) return false;
    return [...node.data.matchAll(/[\p{sc=Latn}\p{sc=Cyrl}\p{sc=Grek}\p{sc=Arab}\p{sc=Hebr}]{2,}/gu)].some(word => {
      const range = new Range();
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      return new Set([...range.getClientRects()].map(box => box.top)).size > 1;
    });
  }

  for (const text of shown('[dir=auto]:not(input, textarea)').filter(element => element.innerText.trim())) {
    const isCut = text.scrollWidth > text.clientWidth + 1 || text.scrollHeight > text.clientHeight + 12;
    const fault = isCut ? 'cut' : sticksOut(text) ? 'sticks out' : breaksInWord(text) ? 'broken word' : null;
    if (fault) faults.push(`${fault}: ${text.innerText.slice(0, 60)}`);
  }
  return faults;
}
