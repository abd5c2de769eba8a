#!/usr/bin/env node
import { Command, Option } from 'commander';

import type { ServeFlags } from './commands/serve';
import { VERSION } from './packageRoot';

// Each command loads its own code, so that managing an account does not wait for the web server's.
const kymo = new Command('kymo').description("Kymo's server, and the tools to run it in a school.").version(VERSION);

kymo
  .command('serve')
  .description('serve the app, its API and live sessions')
  .addOption(
    new Option('--host <address>', 'listen on this address; 0.0.0.0 lets a class in (default: 127.0.0.1)').env(
      'KYMO_HOST',
    ),
  )
  .addOption(new Option('--port <number>', 'listen on this port (default: 5966)').env('PORT'))
  .addOption(new Option('--tls-cert <file>', 'certificate chain in PEM, for HTTPS').env('KYMO_TLS_CERT'))
  .addOption(new Option('--tls-key <file>', 'private key in PEM, for HTTPS').env('KYMO_TLS_KEY'))
  .action(async (flags: ServeFlags) => (await import('./commands/serve')).serve(flags));

const user = kymo.command('user').description('manage accounts');
user
  .command('add <email>')
  .description('create an account, with a password from a prompt or standard input')
  .action(async (email: string) => (await import('./commands/user')).add(email));
user
  .command('list')
  .description('list the accounts, with the storage that each uses')
  .action(async () => (await import('./commands/user')).list());
user
  .command('reset <email>')
  .description('set a new password, and sign the account out everywhere')
  .action(async (email: string) => (await import('./commands/user')).reset(email));
user
  .command('remove <email>')
  .description('delete an account, with its files and sessions')
  .action(async (email: string) => (await import('./commands/user')).remove(email));

const activity = kymo.command('activity').description("manage the school's own lab activities");
activity
  .command('add <file>')
  .description('put a .kymo activity file or a JSON activity in the online catalogue')
  .action(async (file: string) => (await import('./commands/activity')).add(file));
activity
  .command('list')
  .description('list the activities that were added')
  .action(async () => (await import('./commands/activity')).list());
activity
  .command('remove <id>')
  .description('take an added activity out of the catalogue')
  .action(async (id: string) => (await import('./commands/activity')).remove(id));

kymo.parseAsync().catch((error: Error) => {
  console.error(`kymo: ${error.message}`);
  process.exitCode = 1;
});
