import { execFileSync, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { eventually } from '../support/server';

const DEBIAN_POSTGRES = '/usr/lib/postgresql';

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await new Promise(resolve => probe.close(resolve));
  return String(port);
}

function daemon(
  url: string,
  folder: string,
  readyText: string,
  [program, ...args]: string[],
  options: SpawnOptions = {},
) {
  let stop = async () => {};
  return {
    url,
    async start() {
      const child = spawn(program, args, { ...options, cwd: folder, stdio: 'pipe' });
      await once(child, 'spawn');
      const exited = once(child, 'exit');
      stop = async () => {
        child.kill('SIGINT');
        await exited;
      };
      let output = '';
      for (const stream of [child.stdout, child.stderr]) stream.on('data', text => (output += text));
      await eventually(() => output.includes(readyText) || child.exitCode !== null, 60_000);
      if (child.exitCode !== null) throw new Error(output);
    },
    stop: () => stop(),
    async close() {
      await stop();
      rmSync(folder, { recursive: true });
    },
  };
}

export type Daemon = ReturnType<typeof daemon>;

export async function temporaryRedis() {
  const port = await freePort();
  const command = ['redis-server', '--bind', '127.0.0.1', '--port', port, '--save', ''];
  return daemon(`redis://127.0.0.1:${port}`, mkdtempSync(join(tmpdir(), 'kymo-redis-')), 'Ready to accept', command);
}

export async function temporaryPostgres() {
  // Debian keeps these programs off the path.
  const bin = existsSync(DEBIAN_POSTGRES)
    ? join(DEBIAN_POSTGRES, readdirSync(DEBIAN_POSTGRES).sort().at(-1)!, 'bin')
    : '';
  const folder = mkdtempSync(join(tmpdir(), 'kymo-postgres-'));
  // PostgreSQL refuses to run as root.
  const idOfNobody = (flag: string) => Number(execFileSync('id', [flag, 'nobody']));
  const owner = process.getuid?.() === 0 ? { uid: idOfNobody('-u'), gid: idOfNobody('-g') } : undefined;
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const setUp = ['-D', folder, '-U', 'kymo', '--auth=trust', '--no-sync', '--no-locale', '--encoding=UTF8'];
  execFileSync(join(bin, 'initdb'), setUp, { ...owner, cwd: folder });
  const port = await freePort();
  const command = [join(bin, 'postgres'), '-D', folder, '-h', '127.0.0.1', '-p', port, '-k', folder, '-F'];
  return daemon(`postgres://kymo@127.0.0.1:${port}/postgres`, folder, 'ready to accept', command, owner);
}
