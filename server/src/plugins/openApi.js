import swagger from '@fastify/swagger';
import fastifyPlugin from 'fastify-plugin';

export default fastifyPlugin(async function registerOpenApi(app) {
  await app.register(swagger, {
    openapi: {
      info: { title: 'Naranhi API', version: '1.0.0' },
      components: { securitySchemes: { bearerAuth: { type: 'http', scheme: 'bearer' } } },
      security: [{ bearerAuth: [] }],
    },
    refResolver: { buildLocalReference: (schema) => schema.$id },
    transform: ({ schema, url, route: { config } }) => ({
      url,
      schema: {
        ...schema,
        ...(config?.isPublic && { security: [] }),
        // A multipart handler reads its parts as streams, so its body is documented, not validated.
        ...(config?.multipartBody && {
          consumes: ['multipart/form-data'],
          body: config.multipartBody,
        }),
      },
    }),
  });
});
