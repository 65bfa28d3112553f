import { errorReply } from '@bike/protocol/errors';
import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

/** Describes the routes that are added after it, from the schemas that they validate with. */
export async function describeApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Bike Trip Recorder', version: '1' },
      components: {
        securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      },
    },
    transform: (route) => {
      const response = { ...(route.schema?.response as object | undefined), default: errorReply };
      const { schema, url } = jsonSchemaTransform({ ...route, schema: { ...route.schema, response } });
      // A streamed body has no schema to validate with, so it is described here.
      const upload = route.route.method === 'PUT' &&
        !route.schema?.body && {
          consumes: ['application/octet-stream'],
          body: { type: 'string', format: 'binary' },
        };
      return { schema: { ...schema, ...upload }, url: url.replace('*', ':key') };
    },
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}
