import { relative, sep } from 'node:path';

import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** The export names each file in these folders after its content. */
const HASHED_FOLDERS = ['_expo', 'assets'];
const APP_PAGES = ['/', '/join', '/join/*', '/app', '/app/*'];

export async function serveBrowserApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(staticFiles, {
    root,
    index: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, path) {
      const hashed = HASHED_FOLDERS.some((folder) => relative(root, path).startsWith(folder + sep));
      reply.header('cache-control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
  for (const page of APP_PAGES) app.get(page, (_request, reply) => reply.sendFile('index.html'));
}
