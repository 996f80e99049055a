import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { errorBodySchema } from '@burger/domain/schemas';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { Api } from './index';

export async function serveOpenApi(app: Api): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Burger ordering API',
        description: 'Amounts are halalas and times are ISO 8601.',
        version: '1',
      },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform: ({ schema, ...rest }) =>
      jsonSchemaTransform({
        ...rest,
        schema: {
          ...schema,
          hide: !rest.url.startsWith('/api/') || schema?.hide,
          tags: rest.url.split('/').slice(2, 3),
          security: rest.route.config?.access === 'public' ? [] : [{ token: [] }],
          response: { ...(schema?.response as object), '4xx': errorBodySchema },
        },
      }),
  });
  await app.register(swaggerUi, { routePrefix: '/api/docs', validatorUrl: false });
}
