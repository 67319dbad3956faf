import { invalid, parseOrRefuse } from '@ymd/core/contract/refusal';
import { paramNames, type Route } from '@ymd/core/contract/route';
import { id } from '@ymd/core/contract/values';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { AnyCall, UploadedFile } from '../routes/handler';
import { tooLarge } from './errors';

export function paramsSchema(route: Route): z.ZodObject {
  return route.params ?? z.object(Object.fromEntries(paramNames(route).map((name) => [name, id])));
}

async function readUpload(
  request: FastifyRequest,
  { field, maxBytes }: NonNullable<Route['upload']>,
): Promise<{ file: UploadedFile; fields: object }> {
  const missing = invalid(`Send the file as multipart form data, in the field “${field}”`, field);
  const fields: Record<string, unknown> = {};
  let file: UploadedFile | undefined;
  try {
    for await (const part of request.parts({ limits: { fileSize: maxBytes, files: 1, fields: 20 } })) {
      if (part.type === 'field') fields[part.fieldname] = part.value;
      else if (part.fieldname === field) file = { name: part.filename, bytes: await part.toBuffer() };
      else part.file.resume();
    }
  } catch (error) {
    throw error instanceof request.server.multipartErrors.RequestFileTooLargeError
      ? tooLarge(field, maxBytes)
      : missing;
  }
  if (!file) throw missing;
  return { file, fields };
}

/** Makes the function that checks a request against its route's schemas. A bad value is a 422 that names its field. */
export function inputReader(route: Route): (request: FastifyRequest) => Promise<Omit<AnyCall, 'server'>> {
  const params = paramsSchema(route);
  return async (request) => {
    const upload = route.upload && (await readUpload(request, route.upload));
    return {
      params: parseOrRefuse(params, request.params),
      query: route.query && parseOrRefuse(route.query, request.query),
      body: route.body && parseOrRefuse(route.body, upload?.fields ?? request.body ?? {}),
      file: upload?.file,
    };
  };
}
