// Under --global, npm prepares a git URL without its development dependencies, and then links to a folder that it deletes.
import { existsSync } from 'node:fs';

if (!existsSync('node_modules/vite')) {
  console.error('Kymo is built with its development dependencies, and they are not installed.');
  console.error('For a global install from git, run `npm pack URL` and install the file that it makes.');
  process.exit(1);
}
