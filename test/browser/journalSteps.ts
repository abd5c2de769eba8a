import { expect, test, type Page } from '@playwright/test';
import { strToU8, zipSync } from 'fflate';
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';

import type { Experiment } from '../../contracts/experiment';
import { KYMO_VERSION, MANIFEST_PATH } from '../../contracts/kymoFile';
import type { Assessment, Tile } from '../../contracts/page';
import { choose, tap } from './steps';

type Question = Omit<Assessment, 'id' | 'tileId'>;

function experimentFile(notes: string[], questions: Question[]) {
  const [id, createdAt] = [randomUUID(), new Date().toISOString()];
  const tiles = questions.map((question, y): Tile => {
    const tileId = randomUUID();
    return {
      id: tileId,
      kind: 'assessment',
      x: 0,
      y: y * 2,
      w: 12,
      h: 2,
      config: { ...question, id: randomUUID(), tileId },
    };
  });
  const experiment: Experiment = {
    id,
    title: 'Pendulum',
    createdAt,
    updatedAt: createdAt,
    pages: [{ id: randomUUID(), experimentId: id, order: 0, title: '', tiles }],
    pageIndex: 0,
    inputs: [],
    formulas: [],
    nextRunNumber: 1,
    hiddenRunIds: [],
    setup: { mode: 'continuous', rateHz: 100, start: { kind: 'manual' }, stop: { kind: 'manual' }, typedColumns: [] },
  };
  const journal = notes.map((text, order) => ({
    id: randomUUID(),
    experimentId: id,
    kind: 'note',
    text,
    order,
    createdAt,
  }));
  const manifest = { format: 'kymo', version: KYMO_VERSION, kind: 'experiment', experiment, journal };
  return zipSync({
    [MANIFEST_PATH]: strToU8(JSON.stringify({ ...manifest, runs: [], series: [], fits: [], media: [] })),
  });
}

/** Opens the journal of a new experiment that already holds these notes and questions. */
export async function openJournal(page: Page, notes: string[] = [], questions: Question[] = []) {
  await page.goto('/');
  const chooser = page.waitForEvent('filechooser');
  await choose(page, 'Menu', 'Open a file');
  const buffer = Buffer.from(experimentFile(notes, questions));
  await (await chooser).setFiles({ name: 'Pendulum.kymo', mimeType: 'application/zip', buffer });
  await expect(page).toHaveURL(/experiment/);
  await page.goto(new URL('journal', page.url()).href);
}

export async function pickFromGallery(page: Page, path: string) {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Choose from gallery');
  await (await chooser).setFiles(path);
}

/** Presses Download on the export screen, and gives the file's path. */
export async function download(page: Page) {
  const started = page.waitForEvent('download');
  await tap(page, 'Download');
  const file = await started;
  const path = test.info().outputPath(file.suggestedFilename());
  await file.saveAs(path);
  return path;
}

/** Read by Poppler, without the direction marks that it adds. */
export function textOfPdf(path: string, ...options: string[]) {
  return execFileSync('pdftotext', [...options, path, '-'], { encoding: 'utf8' }).replace(/[\u202a-\u202e]/g, '');
}
