import type { Staff } from '@ymd/core/contract/accounts';
import type { Parsed } from '@ymd/core/contract/route';
import type { RouteName, Routes } from '@ymd/core/contract/routes';
import type { Lookups } from '../db/lookups';
import type { Stores } from '../db/stores';
import type { Settings } from '../settings';

/** The active staff member who is calling, with the permissions they hold at this moment. */
export type Actor = Staff;

export type Body<Name extends RouteName> = Parsed<Routes[Name], 'body'>;
export type Query<Name extends RouteName> = Parsed<Routes[Name], 'query'>;

export interface AccessClaims {
  ministryId: string;
  sessionId: string;
  /** Epoch seconds. */
  exp: number;
}

/** What lies outside any one ministry. Only sign-in, and work that cannot be in a route's own transaction, needs it. */
export interface Server {
  settings: Settings;
  /** Epoch milliseconds. The server reads the time nowhere else. */
  clock: () => number;
  stores: Stores;
  lookups: Lookups;
  secret: string;
  signAccessToken: (claims: AccessClaims) => string;
  /** Where links point: PUBLIC_URL, else the address that the server listens on. Never a request's headers. */
  origin: () => string;
  /** Logs a failure without its message, which may hold what someone typed. */
  logFailure: (error: unknown, during: string) => void;
}
