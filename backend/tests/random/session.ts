import { randomUUID } from 'node:crypto';
import { PERMISSIONS } from '@ymd/core/contract/access';
import { errorReply } from '@ymd/core/contract/refusal';
import { routes } from '@ymd/core/contract/routes';
import type { TestServer } from '../../testing/server';
import { type Ministry, placeholders, plantMinistry } from '../accessMinistry';
import { ACCESS } from '../accessTable';
import { failedReads, refusedSaves } from './aftermath';
import { DamagingClient } from './damage';
import type { RandomRequest } from './requests';

/** These end the caller's sign-in, or their ministry, so they get a ministry of their own. */
const LAST_ACTS = ['auth.logout', 'auth.deleteMe', 'auth.setPassword', 'ministry.remove'];

const USED_ONCE = ['newEmail', 'linkToken', 'item'];

export interface Outcome {
  /** The route of each request that succeeded. */
  served: string[];
  faults: string[];
}

async function plant(api: TestServer): Promise<Ministry> {
  const ministry = await plantMinistry(api, 'Random');
  await ministry.grant(PERMISSIONS);
  // Requests about a volunteer get another, so that the one who sends them is never deactivated.
  ministry.replace('volunteer');
  return ministry;
}

/** Sends the requests to a new ministry in turn, then reads and saves all that they left there. */
export async function runSession(api: TestServer, requests: readonly RandomRequest[]): Promise<Outcome> {
  const shared = await plant(api);
  let spare: Ministry | undefined;
  const seen = new Set([await shared.idOf('student')]);
  const outcome: Outcome = { served: [], faults: [] };

  for (const request of requests) {
    const { route, sample, by, damage } = request;
    const ministry = LAST_ACTS.includes(route) ? (spare ??= await plant(api)) : shared;
    async function idOf(kind: string): Promise<string> {
      if (kind.startsWith('seen')) return [...seen][Number(kind.slice(4)) % seen.size];
      // A record cannot be made once what it belongs to is deleted.
      const id = await ministry.idOf(kind).catch(() => void ministry.replace(kind));
      if (id && ministry === shared && !/admin|Email|Token/.test(kind)) seen.add(id);
      return id ?? randomUUID();
    }
    const who = ministry[route === 'auth.deleteMe' ? 'volunteer' : by];
    const { status, body } = await ministry.send(
      damage ? new DamagingClient(who, damage) : who,
      route,
      sample,
      idOf,
    );

    if (status < 300) outcome.served.push(route);
    else if (status >= 500 || !errorReply.safeParse(body).success)
      outcome.faults.push(
        `${status} for ${JSON.stringify(request)}: ${api.logs.at(-1) ?? JSON.stringify(body)}`,
      );

    if (status < 300 && ministry === spare) spare = undefined;
    // What a random request made is what later ones are about, and what is gone is made afresh.
    const [made] = placeholders(ACCESS[route.replace(/\.create$/, '.remove')]?.[1]?.params);
    if (status === 201 && route.endsWith('.create') && made) ministry.replace(made, body.id);
    if (
      [401, 410].includes(status) ||
      (status < 300 && (routes[route].method === 'DELETE' || route === 'students.merge'))
    )
      for (const kind of placeholders(sample)) ministry.replace(kind);
    for (const kind of USED_ONCE) ministry.replace(kind);
  }
  outcome.faults.push(...(await failedReads(shared.admin)), ...(await refusedSaves(shared.admin)));
  return outcome;
}
