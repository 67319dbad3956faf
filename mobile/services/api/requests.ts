import type { ParamsOf, ReplyOf, Sent } from '@ymd/core/contract/route';
import type { RouteName, Routes } from '@ymd/core/contract/routes';

/** A browser uploads a Blob. React Native reads the file itself from a description. */
export type FilePart = Blob | { uri: string; name: string; type: string };

type Part<Key extends string, Value> = [Value] extends [undefined]
  ? Partial<Record<Key, undefined>>
  : Record<never, never> extends Value
    ? Partial<Record<Key, Value>>
    : Record<Key, Value>;

/** What a call to a route takes. A part is required when the route requires something in it. */
export type Args<Name extends RouteName> = Part<'params', ParamsOf<Routes[Name]>> &
  Part<'query', Sent<Routes[Name], 'query'>> &
  Part<'body', Sent<Routes[Name], 'body'>> & { file?: FilePart };

/** The arguments after a route's name: they can be left out when the route needs none. */
export type ArgsThen<Name extends RouteName, Options> =
  Record<never, never> extends Args<Name>
    ? [args?: Args<Name>, options?: Options]
    : [args: Args<Name>, options?: Options];

export type Reply<Name extends RouteName> = ReplyOf<Routes[Name]>;

export type Fields = Record<string, unknown>;

/** `Args` of a route that is only known at run time. */
export interface AnyArgs {
  params?: Record<string, string>;
  query?: Fields;
  body?: Fields;
  file?: FilePart;
}

export interface CallOptions {
  /** Sent as Idempotency-Key. A write without one gets a new one. */
  key?: string;
  signal?: AbortSignal;
  timeoutMs?: number;
  /** How much of an upload has gone, from 0 to 1. */
  onProgress?: (share: number) => void;
}
