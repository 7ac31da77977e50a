import swagger from '@fastify/swagger';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { VERSION } from '../common/version.js';

const bearer = (description) => ({ type: 'http', scheme: 'bearer', description });

/** Serves an OpenAPI description made from the schemas of the routes that are registered after this. */
export function describeApi(app) {
  app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Courier Delivery Order', version: VERSION },
      components: {
        securitySchemes: {
          courier: bearer('The token from POST /auth/login'),
          dispatch: bearer("The server's DISPATCH_KEY"),
        },
      },
    },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });
  app.register(async (scope) =>
    scope.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger()),
  );
}
