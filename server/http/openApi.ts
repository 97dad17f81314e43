import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { ErrorReply } from '#domain/api/common';
import { ACCESS_DESCRIPTIONS } from './access.ts';
import { sharedReply } from './sharedReplies.ts';

/** Serves /openapi.json, in which each operation states who may call it, in words and as `x-access`. */
export async function describeRoutes(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Haircut salon companion API', version: '1' },
      components: {
        securitySchemes: {
          idToken: { type: 'http', scheme: 'bearer', bearerFormat: 'Firebase ID token' },
          feedKey: { type: 'http', scheme: 'bearer' },
        },
      },
    },
    transform: (document) => {
      const { schema = {}, route } = document;
      const access = route.config?.access ?? 'public';
      const described = {
        ...schema,
        description: [schema.description, `Access: ${ACCESS_DESCRIPTIONS[access]}`].filter(Boolean).join('\n\n'),
        response: { ...(schema.response as object), default: ErrorReply },
        security: access === 'public' ? [] : [{ [access === 'feed' ? 'feedKey' : 'idToken']: [] }],
        'x-access': access,
      };
      return jsonSchemaTransform({ ...document, schema: described });
    },
  });

  app.get(
    '/openapi.json',
    { config: { access: 'public' }, schema: { summary: 'This document' } },
    sharedReply({ revisionOf: async () => '', build: async () => app.swagger() }),
  );
}
