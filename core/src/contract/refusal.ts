import { z } from 'zod';

export const errorReply = z.object({ code: z.string(), message: z.string(), field: z.string().optional() });
export type ErrorReply = z.infer<typeof errorReply>;

/** A request that is turned down on purpose. Its message is fit to show. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}

export const invalid = (message: string, field?: string): Refusal =>
  new Refusal(422, 'invalid', message, field);
export const notFound = (thing: string): Refusal =>
  new Refusal(404, 'not_found', `That ${thing} was not found`);
export const gone = (thing: string): Refusal => new Refusal(410, 'gone', `That ${thing} was deleted`);
export const conflict = (code: string, message: string, field?: string): Refusal =>
  new Refusal(409, code, message, field);
export const notAllowed = (): Refusal => new Refusal(403, 'not_allowed', 'You are not allowed to do that');

/** Parses a value, or refuses it with the first problem and the field that has it. */
export function parseOrRefuse<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
  field?: string,
): z.output<Schema> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw invalid(issue?.message ?? 'Check this value', field ?? (issue?.path.join('.') || undefined));
}
