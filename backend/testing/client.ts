import { randomUUID } from 'node:crypto';
import type { Session, Staff } from '@ymd/core/contract/accounts';
import type { ErrorReply } from '@ymd/core/contract/refusal';
import { type ParamsOf, pathFor, type ReplyOf, type Route, type Sent } from '@ymd/core/contract/route';
import { type RouteName, type Routes, routes } from '@ymd/core/contract/routes';
import { request } from 'node:http';

export const PASSWORD = 'a quiet harbour at dusk';

export interface Request<Name extends RouteName> {
  params?: ParamsOf<Routes[Name]>;
  query?: Sent<Routes[Name], 'query'>;
  body?: Sent<Routes[Name], 'body'>;
  /** For an upload route; `body` then gives its other fields. */
  file?: { name: string; bytes: Uint8Array | string };
  headers?: Record<string, string>;
}

export interface Response<Body> {
  status: number;
  headers: Record<string, string | string[] | undefined>;
  bytes: Buffer;
  /** `performance.now()` at the last byte, before any parsing. */
  receivedAt: number;
  /** Parsed, where the reply is JSON. */
  body: Body;
}

async function encode(
  route: Route,
  { body, file }: Pick<Request<RouteName>, 'body' | 'file'>,
): Promise<{ type?: string; bytes?: Buffer }> {
  if (!file)
    return body === undefined ? {} : { type: 'application/json', bytes: Buffer.from(JSON.stringify(body)) };
  const form = new FormData();
  for (const [name, value] of Object.entries(body ?? {}))
    form.set(name, typeof value === 'string' ? value : JSON.stringify(value));
  form.set(route.upload?.field ?? 'file', new Blob([Buffer.from(file.bytes)]), file.name);
  const encoded = new globalThis.Response(form);
  return {
    type: encoded.headers.get('content-type') ?? undefined,
    bytes: Buffer.from(await encoded.arrayBuffer()),
  };
}

/** Calls the API over HTTP, typed from the contract. It uses node:http, since jest-expo replaces `fetch`. */
export class Client {
  constructor(
    readonly url: string,
    public accessToken?: string,
  ) {}

  /** The reply, whatever its status. */
  async send<Name extends RouteName>(
    name: Name,
    input: Request<Name> = {},
  ): Promise<Response<ReplyOf<Routes[Name]> & ErrorReply>> {
    const route: Route = routes[name];
    const query = Object.entries(input.query ?? {}).flatMap(([key, value]) =>
      value == null ? [] : [[key, String(value)] as [string, string]],
    );
    const { type, bytes } = await encode(route, input as Request<RouteName>);
    const path = pathFor(route, input.params) + (query.length > 0 ? `?${new URLSearchParams(query)}` : '');
    return this.raw(route.method, path, bytes, { ...(type && { 'content-type': type }), ...input.headers });
  }

  /** The reply's body. A refusal throws. */
  async call<Name extends RouteName>(name: Name, input: Request<Name> = {}): Promise<ReplyOf<Routes[Name]>> {
    const { status, body } = await this.send(name, input);
    if (status >= 300) throw new Error(`${name} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  }

  raw<Body>(
    method: string,
    path: string,
    content?: Buffer | string,
    headers: Record<string, string> = {},
  ): Promise<Response<Body>> {
    const all = {
      ...(this.accessToken && { authorization: `Bearer ${this.accessToken}` }),
      ...(content !== undefined && { 'content-length': Buffer.byteLength(content) }),
      ...headers,
    };
    return new Promise((resolve, reject) => {
      request(this.url + path, { method, headers: all }, (reply) => {
        reply.toArray().then((chunks) => {
          const receivedAt = performance.now();
          const bytes = Buffer.concat(chunks);
          const isJson =
            bytes.length > 0 &&
            reply.headers['content-type']?.startsWith('application/json') &&
            !reply.headers['content-encoding'];
          resolve({
            status: reply.statusCode ?? 0,
            headers: reply.headers,
            bytes,
            receivedAt,
            body: isJson ? JSON.parse(bytes.toString()) : undefined,
          });
        }, reject);
      })
        .on('error', reject)
        .end(content);
    });
  }
}

/** A signed-in staff member. Like the app, it refreshes an expired token once, so a test may move the clock. */
export class Member extends Client {
  constructor(
    url: string,
    public session: Session,
  ) {
    super(url, session.accessToken);
  }

  get staff(): Staff {
    return this.session.staff;
  }

  override async raw<Body>(...asked: Parameters<Client['raw']>): Promise<Response<Body>> {
    const reply = await super.raw<Body>(...asked);
    if (reply.status !== 401 || (reply.body as ErrorReply).code !== 'unauthenticated') return reply;
    const renewed = await new Client(this.url).send('auth.refresh', {
      body: { refreshToken: this.session.refreshToken },
    });
    if (renewed.status !== 200) return reply;
    this.session = renewed.body;
    this.accessToken = renewed.body.accessToken;
    return super.raw<Body>(...asked);
  }

  /** Invites someone and signs them in through their link. */
  async invite(person: Partial<Sent<Routes['auth.invite'], 'body'>> = {}): Promise<Member> {
    const body = { firstName: 'Val', lastName: 'Volunteer', email: `${randomUUID()}@example.org`, ...person };
    const { token } = await this.call('auth.invite', { body });
    return new Member(this.url, await new Client(this.url).call('auth.verifyLink', { body: { token } }));
  }
}

/** Creates a ministry in Chicago and gives its admin. */
export async function signUp(
  url: string,
  fields: Partial<Sent<Routes['auth.signup'], 'body'>> = {},
): Promise<Member> {
  const body = {
    ministryName: 'Example Youth',
    timeZone: 'America/Chicago',
    firstName: 'Pat',
    lastName: 'Pastor',
    email: `${randomUUID()}@example.org`,
    password: PASSWORD,
    ...fields,
  };
  return new Member(url, await new Client(url).call('auth.signup', { body }));
}

export async function signIn(url: string, email: string, password: string = PASSWORD): Promise<Member> {
  return new Member(url, await new Client(url).call('auth.login', { body: { email, password } }));
}
