import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { addUser } from '../../server/accounts/users';
import { greetingOf, stopOnSignal } from '../../server/commands/serve';
import { packagePath } from '../../server/packageRoot';
import { readSettings } from '../../server/settings';
import { startServer } from '../../server/start';
import { startMailSink } from '../server/mailSink';
import { TEST_LOGIN } from '../server/testLogin';

async function runDemo(): Promise<void> {
  const dataFolder = await mkdtemp(join(tmpdir(), 'kymo-demo-'));
  const sink = await startMailSink(({ to, code }) => console.log(`Mail to ${to}, with the code ${code}`));
  // No other setting is taken from outside, so the test login can never land in a real database.
  const { PORT, KYMO_HOST } = process.env;
  const settings = readSettings({ PORT, KYMO_HOST, KYMO_DATA: dataFolder, ...sink.environment });
  const server = await startServer(settings, { webFolder: packagePath('dist/demo') });
  await addUser(server.backend, TEST_LOGIN.email, TEST_LOGIN.password);
  stopOnSignal(async () => {
    await Promise.all([server.close(), sink.close()]);
    await rm(dataFolder, { recursive: true, force: true });
  });
  console.log(await greetingOf(server));
  console.log(`Test login: ${TEST_LOGIN.email}, password ${TEST_LOGIN.password}`);
  console.log("Mail is printed here and not sent. The server's data is deleted when the demo stops.");
}

runDemo().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
