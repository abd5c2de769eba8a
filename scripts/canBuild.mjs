// Under --global, npm before 12 prepares a git URL without its development dependencies. Installing them here would not
// help, since npm has already replaced the package's folder with a link to a clone that it deletes.
// https://github.com/npm/cli/issues/9406
import { existsSync } from 'node:fs';

if (!existsSync('node_modules/vite')) {
  console.error('Kymo is built with its development dependencies, and they are not installed.');
  console.error('For a global install from git, use npm 12, or run `npm pack URL` and install the file that it makes.');
  process.exit(1);
}
