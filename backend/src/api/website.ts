import { existsSync } from 'node:fs';
import { extname } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from '../errors';
import { packagePath } from '../paths';

const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\./;

/** Serves the web build. A path that names no file is one of the app's pages. */
export async function serveWebsite(app: FastifyInstance, root = packagePath('dist/web')) {
  const isBuilt = existsSync(root);
  if (isBuilt) {
    await app.register(fastifyStatic, {
      root,
      preCompressed: true,
      cacheControl: false,
      setHeaders(reply, path) {
        const caching = HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache';
        reply.header('cache-control', caching);
      },
    });
  }
  app.setNotFoundHandler((request, reply) => {
    const [path = ''] = request.url.split('?');
    const isPage =
      /^(GET|HEAD)$/.test(request.method) && !path.startsWith('/api/') && !extname(path);
    if (!isPage || !isBuilt) throw notFound('address');
    return reply.sendFile('index.html');
  });
}
