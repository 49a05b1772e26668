import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import Fastify from 'fastify';
import { sendError } from './api/error-handler';
import { checkInput } from './api/input';
import { serveOpenApi } from './api/openapi';
import { apiV1 } from './api/v1/router';
import { serveWebsite } from './api/website';
import type { Context } from './context';

/** The server's own origin only. MapLibre and pdf.js need blobs, workers and WebAssembly. */
const CONTENT_POLICY = {
  defaultSrc: ["'self'"],
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  // React Native for Web writes its styles at run time.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'blob:', 'data:'],
  fontSrc: ["'self'", 'blob:', 'data:'],
  mediaSrc: ["'self'", 'blob:', 'data:'],
  connectSrc: ["'self'", 'blob:', 'data:'],
  workerSrc: ["'self'", 'blob:'],
  objectSrc: ["'none'"],
  baseUri: ["'self'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

/** The app before it is ready, so that the caller may still add hooks. */
export function buildApp(context: Context) {
  const { logLevel, trustedProxies, corsOrigins } = context.config;
  const app = Fastify({
    logger: { level: logLevel },
    trustProxy: trustedProxies,
    frameworkErrors: sendError,
    // Of silence, so that a slow upload from a cab goes through and a dead one is dropped.
    connectionTimeout: 180_000,
  });
  checkInput(app);
  // Response schemas type the handlers and describe the API. Checking 200,000 points against one
  // at every request would stall the server.
  app.setSerializerCompiler(() => (data) => JSON.stringify(data));
  app.setErrorHandler(sendError);

  app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    // Whatever ends TLS in front of the server sets this.
    strictTransportSecurity: false,
  });
  if (corsOrigins) {
    app.register(cors, {
      origin: corsOrigins,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: ['link', 'etag', 'content-range'],
    });
  }
  app.register(async (site) => {
    await serveOpenApi(site);
    await site.register(apiV1, { prefix: '/api/v1', context });
    await serveWebsite(site);
  });
  return app;
}
