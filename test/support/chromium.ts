import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Playwright's launch options for the Chromium named by CHROMIUM, or else the one on PATH. */
export function chromiumOptions(args: string[] = []) {
  const onPath = (process.env.PATH ?? '').split(delimiter).flatMap(folder => NAMES.map(name => join(folder, name)));
  return {
    executablePath: process.env.CHROMIUM ?? onPath.find(path => existsSync(path)),
    args: ['--disable-quic', ...args],
  };
}
