import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import Fastify from 'fastify';
import { afterAll, expect, test } from 'vitest';
import { sendError } from '../../src/api/error-handler';
import { serveWebsite } from '../../src/api/website';
import { startTestServer } from '../support';
import { cleanUp, scratchFolder } from '../support/process';

const { app } = await startTestServer();
const SCRIPT = `entry-${'0a'.repeat(16)}.js`;
const root = join(scratchFolder(), 'web');
mkdirSync(root);
writeFileSync(join(root, '../private.txt'), 'private');
writeFileSync(join(root, 'index.html'), 'the app');
writeFileSync(join(root, SCRIPT), 'script');
writeFileSync(join(root, `${SCRIPT}.br`), brotliCompressSync('script'));
const site = Fastify().setErrorHandler(sendError);
await serveWebsite(site, root);
afterAll(cleanUp);

test('pages get the app, which is never cached, and missing files do not', async () => {
  for (const url of ['/', '/office/permits/ABC/edit?tab=a.b']) {
    expect(await site.inject(url)).toMatchObject({
      body: 'the app',
      headers: { 'cache-control': 'no-cache' },
    });
  }
  for (const url of ['/gone.js', '/api/v1/nothing', '/..%2fprivate.txt']) {
    expect((await site.inject(url)).statusCode).toBeGreaterThanOrEqual(400);
  }
});

test('hashed files are immutable and sent precompressed', async () => {
  const { headers } = await site.inject({
    url: `/${SCRIPT}`,
    headers: { 'accept-encoding': 'br' },
  });
  expect(headers['content-encoding']).toBe('br');
  expect(headers['cache-control']).toContain('immutable');
});

test('the content policy names no other host, and upgrades nothing', async () => {
  const policy = (await app.inject('/api/v1/health')).headers['content-security-policy'];
  expect(policy).toContain("default-src 'self'");
  expect(policy).not.toMatch(/http|\*|upgrade|'unsafe-eval'/);
});

test('the API description is generated from the schemas', async () => {
  const { paths } = (await app.inject('/api/docs/json')).json();
  const { schema } = paths['/api/v1/permits/redeem'].post.requestBody.content['application/json'];
  expect(schema.required).toEqual(['code', 'permitId']);
  expect((await app.inject('/api/docs')).headers['content-type']).toContain('html');
});
