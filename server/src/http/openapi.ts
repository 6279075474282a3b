import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransformer } from 'fastify-type-provider-yup';

import { DEFAULT_ACCESS } from './access';
import { failure } from './answers';

const FAILURE = {
  description: 'A refusal or a fault',
  content: { 'application/json': { schema: { $ref: 'Failure#' } } },
};

/** Serves the API's description, made from the schemas of the routes that are added after it. */
export async function describeApi(api: FastifyInstance): Promise<void> {
  const { schema: converted } = jsonSchemaTransformer({ schema: { body: failure }, url: '' });
  api.addSchema({ $id: 'Failure', ...converted.body });

  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Quorate', version: '1.0.0' },
      components: { securitySchemes: { deviceToken: { type: 'http', scheme: 'bearer' } } },
    },
    refResolver: { buildLocalReference: ({ $id }) => String($id) },
    transform({ schema: declared, url, route }) {
      const { schema } = jsonSchemaTransformer({ schema: declared, url });
      const { access = DEFAULT_ACCESS } = route.config ?? {};
      const security = access === 'anyone' ? [] : [{ deviceToken: [] }];
      const response = { ...schema.response, default: FAILURE };
      for (const status of [204, 304]) if (response[status]) response[status] = { type: 'null' };
      return { url, schema: { ...schema, security, response, 'x-access': access } };
    },
  });

  api.get('/openapi.json', { config: { access: 'anyone' }, schema: { hide: true } }, async () =>
    api.swagger()
  );
}
