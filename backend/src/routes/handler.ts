import type { ParamsOf, Parsed, ReplyOf, Route, RouteTable } from '@ymd/core/contract/route';
import type { Actor, Server } from '../services/context';
import type { Download } from '../services/download';
import type { Written } from '../services/written';

type Store = ReturnType<Server['stores']['read']>;

export interface UploadedFile {
  name: string;
  bytes: Buffer;
}

interface Input<R extends Route> {
  server: Server;
  params: ParamsOf<R>;
  query: Parsed<R, 'query'>;
  body: Parsed<R, 'body'>;
  file: R extends { upload: object } ? UploadedFile : undefined;
}

interface SignedIn {
  actor: Actor;
  sessionId: string;
  /** In a write, bound to the route's one transaction. */
  store: Store;
  /** Runs once the write is on disk, before the reply. For what cannot be rolled back, such as mail. */
  afterCommit: (work: () => Promise<void>) => void;
  /** Runs before the reply, however the call ends. For tidying up after `prepare`: its failure is only logged. */
  atEnd: (work: () => Promise<unknown>) => void;
}

export type Call<R extends Route> = Input<R> & (R extends { access: 'public' } ? unknown : SignedIn);
type Json<R extends Route> = ReplyOf<R> | Written<ReplyOf<R>>;
type Answer<R extends Route> = R extends { download: string }
  ? (R extends { reply: object } ? Json<R> : never) | Download
  : Json<R>;
type Handle<R extends Route> = (call: Call<R>) => Promise<Answer<R>>;

/**
 * A write with slow work to do first, such as reading a file or hashing a password. `prepare` runs before
 * the transaction, with a store that only reads, and gives the handler that runs inside it.
 */
interface TwoStep<R extends Route> {
  prepare: (call: Call<R>) => Promise<Handle<R>>;
}

export type Handler<R extends Route> = Handle<R> | TwoStep<R>;
export type Handlers<Table extends RouteTable> = { [Name in keyof Table]: Handler<Table[Name]> };

/** A call of any route, as the code that dispatches them all sees it. */
export type AnyCall = {
  server: Server;
  params: object;
  query: unknown;
  body: unknown;
  file?: UploadedFile;
} & Partial<SignedIn>;
export type AnyHandle = (call: AnyCall) => Promise<unknown>;
export type AnyHandler = AnyHandle | { prepare: (call: AnyCall) => Promise<AnyHandle> };
