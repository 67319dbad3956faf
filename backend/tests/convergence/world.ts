import { DAY_MS } from '@ymd/core/calendar/days';
import { PERMISSIONS } from '@ymd/core/contract/access';
import type { Session } from '@ymd/core/contract/accounts';
import { pathFor } from '@ymd/core/contract/route';
import { type RouteName, routes } from '@ymd/core/contract/routes';
import { buildApp } from '../../src/app';
import { migrate } from '../../src/db/migrate';
import { prune } from '../../src/db/prune';
import { IN_MEMORY, openSqlite } from '../../src/db/sqlite';
import { readSettings } from '../../src/settings';
import { PASSWORD } from '../../testing/client';
import { EXAMPLE_NOW } from '../../testing/server';

const permissions = (on: boolean) => Object.fromEntries(PERMISSIONS.map((name) => [name, on]));

export type World = Awaited<ReturnType<typeof createWorld>>;

/** The real server, on a clock that moves only when it is moved, with an admin and three volunteers. */
export async function createWorld() {
  const time = { now: Date.parse(EXAMPLE_NOW) };
  const database = openSqlite(IN_MEMORY);
  await migrate(database);
  const settings = readSettings({ PUBLIC_URL: 'http://127.0.0.1' });
  const start = async () => (await buildApp({ database, settings, clock: () => time.now })).app;
  let app = await start();
  let admin: Session | undefined;

  /** The admin's own calls, over a line that never fails. */
  async function call(name: RouteName, params?: Record<string, string>, payload?: object): Promise<any> {
    const { method } = routes[name];
    const headers = { authorization: `Bearer ${admin?.accessToken}` };
    const reply = await app.inject({ method, url: pathFor(routes[name], params), headers, payload });
    if (reply.statusCode === 401 && name !== 'auth.refresh') {
      admin = await call('auth.refresh', {}, { refreshToken: admin?.refreshToken });
      return call(name, params, payload);
    }
    if (reply.statusCode >= 300) throw new Error(`${name} answered ${reply.body}`);
    return reply.body ? reply.json() : undefined;
  }

  const person = (name: string) => ({ firstName: name, lastName: 'Leader', email: `${name}@example.org` });
  const ministry = { ministryName: 'Example Youth', timeZone: 'America/Chicago' };
  admin = await call('auth.signup', {}, { ...ministry, ...person('pat'), password: PASSWORD });
  const sessions: Session[] = [];
  for (const name of ['ana', 'bo', 'cy']) {
    const { token } = await call('auth.invite', {}, { ...person(name), permissions: permissions(true) });
    sessions.push(await call('auth.verifyLink', {}, { token }));
  }

  const trust = ({ staff }: Session, on: boolean) =>
    call('staff.update', { id: staff.id }, { permissions: permissions(on) });
  const restart = async () => {
    await app.close();
    app = await start();
  };
  /** As if a month had passed, for the receipts alone. */
  const pruneReceipts = () => prune(database, time.now + 31 * DAY_MS);
  const close = async () => {
    await app.close();
    await database.close();
  };
  return { time, app: () => app, call, sessions, trust, restart, pruneReceipts, close };
}

/** Random choices that the seed alone decides. */
export function dice(seed: number) {
  let state = Math.imul(seed, 0x9e3779b9);
  const below = (limit: number) => {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) % limit;
  };
  let made = 0;
  const hex = (value: number, length: number) => value.toString(16).padStart(length, '0');
  return {
    below,
    oneIn: (odds: number) => below(odds) === 0,
    pick: <Item>(items: readonly Item[]) => items[below(items.length || 1)],
    id: () => `${hex(below(2 ** 32), 8)}-${hex(++made, 4)}-4000-8000-${hex(seed, 12)}`,
  };
}
export type Dice = ReturnType<typeof dice>;
