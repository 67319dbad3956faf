import swagger from '@fastify/swagger';
import { errorReply } from '@ymd/core/contract/refusal';
import type { Route } from '@ymd/core/contract/route';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { paramsSchema } from './input';

/** A route as the reference shows it. Requests are checked by `input.ts`, from the same schemas. */
export function describeRoute(name: string, route: Route): FastifySchema {
  const { summary, access, openFields, query, reply, download, upload } = route;
  const open = openFields ? ` Any staff member may set: ${openFields.join(', ')}.` : '';
  const body = upload
    ? z.object({ [upload.field]: z.file(), ...(route.body as z.ZodObject | undefined)?.shape })
    : route.body;
  const success = reply ?? (download ? z.file().describe(download) : z.undefined().describe('Done'));
  return {
    operationId: name,
    summary,
    description: `Access: ${access}.${open}`,
    security: access === 'public' ? [] : [{ bearer: [] }],
    params: paramsSchema(route),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(upload && { consumes: ['multipart/form-data'] }),
    response: { [route.status ?? (reply || download ? 200 : 204)]: success, default: errorReply },
  };
}

export async function serveOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Youth Ministry Database', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
}
