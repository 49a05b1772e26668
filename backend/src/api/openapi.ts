import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

/** The page at `/api/docs`, generated from the routes' schemas. */
export async function serveOpenApi(app: FastifyInstance) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Oversize Transport Navigation', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform(input) {
      const { schema, url } = jsonSchemaTransform(input);
      const access = input.route.config?.access;
      return {
        url,
        schema: {
          ...schema,
          hide: !access,
          tags: url.split('/').slice(3, 4),
          description: `Access: ${access}`,
          security: access === 'public' ? [] : [{ bearer: [] }],
        },
      };
    },
  });
  await app.register(swaggerUi, { routePrefix: '/api/docs' });
}
