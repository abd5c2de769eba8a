import { readFile } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { createSecureContext } from 'node:tls';

import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyInstance } from 'fastify';

import { BYTES_PER_MB } from '../contracts/mediaLimits';

import { accountRoutes } from './accounts/routes';
import { activityRoutes } from './activities/routes';
import { type Backend, openBackend, type Surroundings } from './backend';
import { blaming, causeOf } from './causes';
import { clearExpired } from './housekeeping';
import { classroomAddresses, localAddress } from './http/addresses';
import { answerErrors } from './http/refusal';
import { statusRoutes } from './http/statusRoutes';
import { serveWebApp } from './http/webApp';
import { packagePath } from './packageRoot';
import { relayRoute } from './relay/route';
import { sessionRoutes } from './sessions/routes';
import type { Settings } from './settings';
import { cloudRoutes } from './uploads/cloudRoutes';
import { mediaRoutes } from './uploads/mediaRoutes';
import { partRoutes } from './uploads/partRoutes';

const HOUSEKEEPING_MS = 60_000;

export interface ServerOptions extends Partial<Surroundings> {
  webFolder?: string;
  catalogueFolder?: string;
}

export interface RunningServer {
  backend: Backend;
  address: string;
  classroomAddresses: string[];
  close: () => Promise<void>;
}

async function readTls({ certFile, keyFile }: NonNullable<Settings['tls']>): Promise<{ cert: Buffer; key: Buffer }> {
  const cert = await blaming('KYMO_TLS_CERT (--tls-cert)', () => readFile(certFile));
  const key = await blaming('KYMO_TLS_KEY (--tls-key)', () => readFile(keyFile));
  await blaming('KYMO_TLS_CERT and KYMO_TLS_KEY are not a matching pair of PEM files', () =>
    createSecureContext({ cert, key }),
  );
  return { cert, key };
}

async function addRoutes(app: FastifyInstance, backend: Backend, options: ServerOptions): Promise<void> {
  answerErrors(app, backend.log);
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers({
      'x-content-type-options': 'nosniff',
      'referrer-policy': 'no-referrer',
      'cache-control': 'no-store',
    });
    done();
  });
  // Many HTTP clients label every request as JSON, also those with no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    parseJson(request, body || '{}', done),
  );
  // Any origin may call: there are no cookies, so another site's page has no token to use.
  await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 7200 });
  await app.register(rateLimit, { global: false, cache: 100_000 });
  await app.register(multipart);
  await relayRoute(app, backend);
  for (const routes of [statusRoutes, accountRoutes, sessionRoutes, mediaRoutes, cloudRoutes, partRoutes]) {
    await routes(app, backend);
  }
  activityRoutes(app, backend, options.catalogueFolder);
  await serveWebApp(app, options.webFolder ?? packagePath('dist/web'));
}

export async function startServer(settings: Settings, options: ServerOptions = {}): Promise<RunningServer> {
  const https = settings.tls ? await readTls(settings.tls) : null;
  const backend = await openBackend(settings, options);
  const app: FastifyInstance = Fastify({
    https,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    bodyLimit: BYTES_PER_MB,
    requestTimeout: 3_600_000,
    connectionTimeout: 120_000,
    forceCloseConnections: true,
  });

  let tidying = Promise.resolve();
  const housekeeper = setInterval(() => {
    tidying = clearExpired(backend).catch((error: unknown) => backend.log(`Housekeeping: ${causeOf(error)}`));
  }, HOUSEKEEPING_MS);

  async function close(): Promise<void> {
    clearInterval(housekeeper);
    await Promise.all([app.close(), tidying]);
    await backend.close();
  }

  try {
    await addRoutes(app, backend, options);
    await app.ready();
    await blaming('KYMO_HOST (--host) or PORT (--port)', () =>
      app.listen({ host: settings.host, port: settings.port }),
    );
  } catch (error) {
    await close();
    throw error;
  }
  const bound = app.server.address() as AddressInfo;
  return {
    backend,
    close,
    address: localAddress(settings, bound),
    classroomAddresses: classroomAddresses(settings, bound),
  };
}
