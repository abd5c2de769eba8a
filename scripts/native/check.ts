import { mkdirSync, rmSync } from 'node:fs';

import { bundleFaults } from './bundles';
import { creditFaults } from './credits';
import { catalogueFaults } from './iosTexts';
import { linkingFaults } from './linking';
import { projectFaults } from './projects';
import { OUTPUT, PLATFORMS } from './tools';

type Step = [name: string, faults: () => string[] | Promise<string[]>];

const STEPS: Step[] = [
  ['Manifest, Gradle, Podfile and Info.plist', projectFaults],
  ['Translated permission texts', catalogueFaults],
  ['Autolinking and codegen', linkingFaults],
  ...PLATFORMS.map((platform): Step => [`Release bundle and hermesc for ${platform}`, () => bundleFaults(platform)]),
  ['Licences', creditFaults],
];

async function main(): Promise<void> {
  rmSync(OUTPUT, { recursive: true, force: true });
  mkdirSync(OUTPUT, { recursive: true });
  for (const [name, step] of STEPS) {
    const faults = await Promise.resolve()
      .then(step)
      .catch((error: unknown) => [String(error)]);
    console.log([`${faults.length === 0 ? 'ok    ' : 'FAILED'} ${name}`, ...faults].join('\n  '));
    if (faults.length > 0) process.exitCode = 1;
  }
}

void main();
