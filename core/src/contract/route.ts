import { z } from 'zod';
import type { Access } from './access';
import { itemsOf, stamped } from './values';

/**
 * How a write is answered when its Idempotency-Key has been seen. Receipts hold no content, so:
 * `{read}` names the GET route that answers with the record as it is now, `sameReply` keeps a reply
 * made only of ids and counts, and `runAgain` suits a write that is harmless to repeat.
 */
type OnRepeat = { read: string } | 'sameReply' | 'runAgain';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Each `:name` is an id. */
  path: string;
  summary: string;
  access: Access;
  /** Any active staff member may call the route with a body that sets only these fields. */
  openFields?: readonly string[];
  /** Replaces the default of an id for each `:name`. */
  params?: z.ZodObject;
  query?: z.ZodType;
  body?: z.ZodType;
  /** A multipart request with one file. `body` then describes its other fields. */
  upload?: { field: string; maxBytes: number };
  /** Without `reply` or `download`, the answer is 204. */
  reply?: z.ZodType;
  /** The content type of the file that the route answers with, always or on request. */
  download?: string;
  status?: 201 | 202;
  /** A POST that only reads: it opens no write transaction. */
  readOnly?: true;
  /** Required of every signed-in write that has a `reply`. */
  onRepeat?: OnRepeat;
}

export type RouteTable = Record<string, Route>;

export function defineRoutes<const Table extends RouteTable>(table: Table): Table {
  return table;
}

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type ParamsOf<R extends Route> = Record<ParamNames<R['path']>, string>;
export type ReplyOf<R extends Route> = R extends { reply: infer Schema } ? z.output<Schema> : void;
/** A query or body as a caller sends it. */
export type Sent<R extends Route, Part extends 'query' | 'body'> =
  R extends Record<Part, infer Schema> ? z.input<Schema> : undefined;
/** A query or body once it is parsed. */
export type Parsed<R extends Route, Part extends 'query' | 'body'> =
  R extends Record<Part, infer Schema> ? z.output<Schema> : undefined;

export function paramNames(route: Route): string[] {
  return Array.from(route.path.matchAll(/:(\w+)/g), (match) => match[1] as string);
}

export function pathFor(route: Route, params: Record<string, string> = {}): string {
  return route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
}

export function isWrite(route: Route): boolean {
  return route.method !== 'GET' && !route.readOnly;
}

/** A DELETE has no body, so its stamp travels in the query. */
export const stampQuery = z.object(stamped);

interface Resource<Item, Create, Update> {
  /** The singular, for summaries. */
  one: string;
  record: Item;
  create: Create;
  update: Update;
  read?: Access;
  write: Access;
}

type Plain<Method, Path, Rest> = { method: Method; path: Path; summary: string; access: Access } & Rest;
type ResourceRoutes<Things extends string, Item extends z.ZodType, Create, Update> = Record<
  `${Things}.list`,
  Plain<'GET', `/${Things}`, { reply: z.ZodObject<{ items: z.ZodArray<Item> }> }>
> &
  Record<`${Things}.get`, Plain<'GET', `/${Things}/:id`, { reply: Item }>> &
  Record<`${Things}.create`, Plain<'POST', `/${Things}`, { body: Create; reply: Item }>> &
  Record<`${Things}.update`, Plain<'PATCH', `/${Things}/:id`, { body: Update; reply: Item }>> &
  Record<`${Things}.remove`, Plain<'DELETE', `/${Things}/:id`, unknown>>;

/** The five usual routes of a record, named `things.list`, `.get`, `.create`, `.update` and `.remove`. */
export function resource<
  Things extends string,
  Item extends z.ZodType,
  Create extends z.ZodType,
  Update extends z.ZodType,
>(
  things: Things,
  { one, record, create, update, read = 'staff', write }: Resource<Item, Create, Update>,
): ResourceRoutes<Things, Item, Create, Update> {
  const all = `/${things}`;
  const each = `${all}/:id`;
  const saves = { access: write, reply: record, onRepeat: { read: `${things}.get` } };
  const table: RouteTable = {
    [`${things}.list`]: {
      method: 'GET',
      path: all,
      summary: `List ${things}`,
      access: read,
      reply: itemsOf(record),
    },
    [`${things}.get`]: { method: 'GET', path: each, summary: `Read one ${one}`, access: read, reply: record },
    [`${things}.create`]: {
      method: 'POST',
      path: all,
      summary: `Add one ${one}`,
      body: create,
      status: 201,
      ...saves,
    },
    [`${things}.update`]: {
      method: 'PATCH',
      path: each,
      summary: `Change one ${one}`,
      body: update,
      ...saves,
    },
    [`${things}.remove`]: { method: 'DELETE', path: each, summary: `Delete one ${one}`, access: write },
  };
  return table as ResourceRoutes<Things, Item, Create, Update>;
}

type MembershipRoutes<Name extends string, Path> = Record<
  `${Name}.add`,
  Plain<'PUT', Path, { body: z.ZodOptional<typeof stampQuery> }>
> &
  Record<`${Name}.remove`, Plain<'DELETE', Path, { query: typeof stampQuery }>>;

/** The two routes that change one element of a set, named `name.add` and `name.remove`. */
export function membership<Name extends string, Path extends string>(
  name: Name,
  path: Path,
  { access, add, remove }: { access: Access; add: string; remove: string },
): MembershipRoutes<Name, Path> {
  const table: RouteTable = {
    [`${name}.add`]: { method: 'PUT', path, summary: add, access, body: stampQuery.optional() },
    [`${name}.remove`]: { method: 'DELETE', path, summary: remove, access, query: stampQuery },
  };
  return table as MembershipRoutes<Name, Path>;
}
