import { existsSync } from 'node:fs';

import { packagePath } from '../packageRoot';
import { readSettings } from '../settings';
import { type RunningServer, startServer } from '../start';

export interface ServeFlags {
  host?: string;
  port?: string;
  tlsCert?: string;
  tlsKey?: string;
}

/** What a person who has just started the server needs to know. */
export async function greetingOf({ address, classroomAddresses, backend }: RunningServer): Promise<string> {
  const { settings, db } = backend;
  const [classroom, ...others] = classroomAddresses;
  const hasUsers = await db.selectFrom('users').select('id').limit(1).executeTakeFirst();
  // In a checkout, where npm starts it, the command is not on the path.
  const command = process.env.npm_lifecycle_event ? 'npx kymo' : 'kymo';
  return [
    `Kymo is running at ${address}`,
    classroom
      ? `Classroom address: ${classroom}`
      : 'Only this computer can reach it. To let a class join, set KYMO_HOST=0.0.0.0 or pass --host 0.0.0.0.',
    others.length > 0 && `It also answers at ${others.join(', ')}. KYMO_PUBLIC_URL picks the one for join links.`,
    `Data: ${settings.databaseUrl ? 'PostgreSQL' : settings.dataFolder}`,
    !hasUsers && !settings.mail && `Hosting a session needs an account. Create one with: ${command} user add EMAIL`,
  ]
    .filter(Boolean)
    .join('\n');
}

export function stopOnSignal(stop: () => Promise<void>): void {
  let stopping: Promise<void> | undefined;
  // npm passes on a Ctrl-C that the terminal has already delivered, so a signal may come twice.
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => void (stopping ??= stop().finally(() => process.exit())));
}

export async function serve({ host, port, tlsCert, tlsKey }: ServeFlags): Promise<void> {
  const flags = { KYMO_HOST: host, PORT: port, KYMO_TLS_CERT: tlsCert, KYMO_TLS_KEY: tlsKey };
  const server = await startServer(readSettings({ ...process.env, ...flags }));
  stopOnSignal(server.close);
  console.log(await greetingOf(server));
  if (!existsSync(packagePath('dist/web/index.html'))) {
    console.error('The web app is not built, so only the API is served. Build it with: npm run build');
  }
}
