import { join, sep } from 'node:path';

import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { appSections } from '../../contracts/screenPaths';

const CONTENT_POLICY = [
  "default-src 'self'",
  "script-src 'self' 'wasm-unsafe-eval'",
  // react-native-web writes its styles into the page.
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' blob: data:",
  "media-src 'self' blob: data:",
  "font-src 'self' blob: data:",
  "worker-src 'self' blob:",
  // The user may point the app at another Kymo server.
  "connect-src 'self' blob: data: http: https: ws: wss:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'self'",
].join('; ');

export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  // Only these have a hash of their content in their names.
  const assets = join(root, 'assets', sep);
  await app.register(fastifyStatic, {
    root,
    index: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, path) {
      reply.header('cache-control', path.startsWith(assets) ? 'public, max-age=31536000, immutable' : 'no-cache');
      reply.header('content-security-policy', CONTENT_POLICY);
      reply.header('vary', 'accept-encoding');
    },
  });
  for (const path of ['/', ...appSections().flatMap(section => [`/${section}`, `/${section}/*`])]) {
    app.get(path, (_request, reply) => reply.sendFile('index.html'));
  }
}
