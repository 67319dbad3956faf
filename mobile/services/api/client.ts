import type { Session } from '@ymd/core/contract/accounts';
import { errorReply, Refusal } from '@ymd/core/contract/refusal';
import { isWrite, pathFor, type Route } from '@ymd/core/contract/route';
import { type RouteName, routes } from '@ymd/core/contract/routes';
import { SERVER_TIME_HEADER } from '@ymd/core/contract/server';
import { type AxiosAdapter, type AxiosRequestConfig, type AxiosResponse, create, isAxiosError } from 'axios';
import type { Clock } from './clock';
import { isFinal, Unreachable } from './failures';
import type { AnyArgs, ArgsThen, CallOptions, Reply } from './requests';

const TIMEOUT_MS = 20_000;
const FILE_TIMEOUT_MS = 180_000;

export type Ending = 'expired' | 'deactivated';

export interface Credentials {
  tokens(): { accessToken: string; refreshToken: string };
  onRenewed(session: Session): void;
  onEnded(why: Ending): void;
}

export interface ApiParts {
  serverUrl: string;
  clock: Clock;
  newId: () => string;
  /** Without these, only public routes answer. */
  credentials?: Credentials;
  /** Told when a request gets no answer from our server, and when one sent since then does. */
  onReach?: (reached: boolean) => void;
  adapter?: AxiosAdapter;
}

/** Each call rejects with a `Refusal` when the server says no, and with `Unreachable` when it says nothing. */
export interface Api {
  call<Name extends RouteName>(name: Name, ...rest: ArgsThen<Name, CallOptions>): Promise<Reply<Name>>;
  /** `call` for a route that is only known at run time. */
  send(name: RouteName, args: AnyArgs, options?: CallOptions): Promise<unknown>;
  download<Name extends RouteName>(name: Name, ...rest: ArgsThen<Name, CallOptions>): Promise<Uint8Array>;
}

/** The file goes last, so that the server has the other fields when it arrives. */
function formData(fileField: string, { body = {}, file }: AnyArgs): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(body))
    if (value !== undefined) form.append(name, typeof value === 'string' ? value : JSON.stringify(value));
  if (file) form.append(fileField, file as Blob);
  return form;
}

function refusalIn({ status, data, config }: AxiosResponse): Error {
  const text = config.responseType === 'arraybuffer' ? new TextDecoder().decode(data) : undefined;
  const reply = errorReply.safeParse(text ? JSON.parse(text) : data).data;
  return reply ? new Refusal(status, reply.code, reply.message, reply.field) : new Unreachable();
}

export function createApi({ serverUrl, clock, newId, credentials, onReach, adapter }: ApiParts): Api {
  const http = create({ baseURL: serverUrl, validateStatus: null, adapter });
  const lastReplies = new Map<string, { etag: string; data: unknown }>();
  let unanswered = 0;
  let renewal: Promise<void> | undefined;

  async function exchange(config: AxiosRequestConfig): Promise<AxiosResponse> {
    const correct = clock.measure();
    const unansweredBefore = unanswered;
    const response = await http.request(config).catch((error: unknown) => {
      if (config.signal?.aborted || !isAxiosError(error)) throw error;
    });
    const serverTime = Number(response?.headers[SERVER_TIME_HEADER]);
    if (!response || !(serverTime > 0)) {
      unanswered += 1;
      onReach?.(false);
      throw new Unreachable();
    }
    // Reconnecting reads everything again. If an older request could report it, one route that always fails would loop.
    if (unanswered === unansweredBefore) onReach?.(true);
    correct(serverTime);
    if (response.status >= 400) throw refusalIn(response);
    return response;
  }

  async function trade({ tokens, onRenewed, onEnded }: Credentials): Promise<void> {
    try {
      const body = { refreshToken: tokens().refreshToken };
      onRenewed((await send('auth.refresh', { body })) as Session);
    } catch (error) {
      if (!(error instanceof Refusal) || !(error.status === 401 || isFinal(error))) throw error;
      onEnded(error.code === 'deactivated' ? 'deactivated' : 'expired');
      // As a 401, so that the write that met it is kept and not taken for refused.
      throw new Refusal(401, error.code, error.message);
    }
  }

  /** Callers at the same time share one request. */
  function renew(who: Credentials): Promise<void> {
    return (renewal ??= trade(who).finally(() => (renewal = undefined)));
  }

  async function signed(
    config: AxiosRequestConfig,
    who: Credentials,
    mayRenew = true,
  ): Promise<AxiosResponse> {
    const { accessToken } = who.tokens();
    try {
      return await exchange({
        ...config,
        headers: { ...config.headers, Authorization: `Bearer ${accessToken}` },
      });
    } catch (error) {
      if (!(error instanceof Refusal) || error.status !== 401) throw error;
      if (error.code === 'deactivated' || !mayRenew) {
        who.onEnded(error.code === 'deactivated' ? 'deactivated' : 'expired');
        throw error;
      }
      if (who.tokens().accessToken === accessToken) await renew(who);
      return signed(config, who, false);
    }
  }

  function request(name: RouteName, args: AnyArgs, options: CallOptions, extra: AxiosRequestConfig) {
    const route: Route = routes[name];
    const { onProgress } = options;
    const config: AxiosRequestConfig = {
      method: route.method,
      url: pathFor(route, args.params),
      params: args.query,
      data: route.upload ? formData(route.upload.field, args) : route.body && (args.body ?? {}),
      signal: options.signal,
      timeout: options.timeoutMs ?? (route.upload || extra.responseType ? FILE_TIMEOUT_MS : TIMEOUT_MS),
      onUploadProgress: onProgress && (({ progress }) => onProgress(progress ?? 0)),
      ...extra,
      headers: {
        ...extra.headers,
        ...(isWrite(route) && { 'Idempotency-Key': options.key ?? newId() }),
        // Left alone, axios calls a request with no body, and a phone's form, URL-encoded.
        ...(route.upload
          ? { 'Content-Type': 'multipart/form-data' }
          : !route.body && { 'Content-Type': false }),
      },
    };
    return credentials && route.access !== 'public' ? signed(config, credentials) : exchange(config);
  }

  async function send(name: RouteName, args: AnyArgs = {}, options: CallOptions = {}): Promise<unknown> {
    const address = routes[name].method === 'GET' ? JSON.stringify([name, args]) : undefined;
    const last = address === undefined ? undefined : lastReplies.get(address);
    const headers = last && { 'If-None-Match': last.etag };
    const response = await request(name, args, options, { headers });
    if (last && response.status === 304) return last.data;
    const { etag } = response.headers;
    if (address && etag) lastReplies.set(address, { etag, data: response.data });
    return response.status === 204 ? undefined : response.data;
  }

  async function download(
    name: RouteName,
    args: AnyArgs = {},
    options: CallOptions = {},
  ): Promise<Uint8Array> {
    return new Uint8Array((await request(name, args, options, { responseType: 'arraybuffer' })).data);
  }

  return { call: send as Api['call'], send, download: download as Api['download'] };
}
