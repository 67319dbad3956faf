import { errorReply } from '@ymd/core/contract/refusal';
import type { Route } from '@ymd/core/contract/route';
import { type RouteName, routes } from '@ymd/core/contract/routes';
import { memo } from '@ymd/core/memo';
import { z } from 'zod';
import type { AnyArgs, Fields } from '../api/requests';

const fields = z.record(z.string(), z.unknown());

/** One write as it is stored. Phones hold these across upgrades, so a change needs a new version. */
const command = z.object({
  version: z.literal(1),
  id: z.string(),
  route: z.custom<RouteName>((name) => typeof name === 'string' && name in routes),
  params: z.record(z.string(), z.string()).optional(),
  query: fields.optional(),
  body: fields.optional(),
  /** A picture to upload, as the device keeps it. */
  photo: z.string().optional(),
  /** When the person made the change, by the corrected clock. No two in a queue are equal. */
  stamp: z.iso.datetime(),
  /** The device's own time then, from which the stamp is worked out again if its clock proves wrong. */
  deviceTime: z.number(),
  /** What the person did, in words fit to show. */
  label: z.string(),
  /** Fields that the server will fill in, for screens to show until it has. Never sent. */
  shown: fields.optional(),
  refusal: errorReply.extend({ status: z.int() }).optional(),
});
export type Command = z.infer<typeof command>;
export type Write = Omit<Command, 'version' | 'id' | 'stamp' | 'deviceTime' | 'refusal'>;

/** Undefined for text that this version cannot read. */
export function readCommand(text: string | undefined): Command | undefined {
  try {
    return command.parse(JSON.parse(text ?? ''));
  } catch {
    return undefined;
  }
}

export interface Batch {
  /** The body's list. */
  field: string;
  /** The fields that name one element of it. */
  identity: string[];
}

/** Routes that take many elements at once. Each element is a command of its own until it is sent. */
export const BATCHES: Partial<Record<RouteName, Batch>> = {
  'attendance.mark': { field: 'marks', identity: ['personId'] },
  'ticks.set': { field: 'ticks', identity: ['itemId', 'studentId'] },
};

export function elementsOf(write: Write, batch: Batch): Fields[] {
  return write.body?.[batch.field] as Fields[];
}

export function elementKey(element: Fields, batch: Batch): string {
  return batch.identity.map((field) => element[field]).join();
}

/** The request for one command, or for several of one batch, where an element's last change stands. */
export function argsFor(commands: [Command, ...Command[]]): AnyArgs {
  const [{ route: name, params, query, body, stamp }] = commands;
  const route: Route = routes[name];
  const batch = BATCHES[name];
  if (batch) {
    const latest = new Map<string, Fields>();
    for (const each of commands)
      for (const element of elementsOf(each, batch))
        latest.set(elementKey(element, batch), { ...element, updatedAt: each.stamp });
    return { params, body: { [batch.field]: [...latest.values()] } };
  }
  if (!route.body) return { params, query: route.query ? { ...query, updatedAt: stamp } : undefined };
  const made = name.endsWith('.create') && { createdAt: stamp };
  return { params, query, body: { ...made, ...body, updatedAt: stamp } };
}

const ID = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';
const ANY_ID = new RegExp(ID, 'g');
const OWN_ID = new RegExp(`"id":"(${ID})"`, 'g');

/** Every record that a command names, at any depth. */
export const idsNamed = memo(
  ({ params, body }: Command): string[] => JSON.stringify([params, body]).match(ANY_ID) ?? [],
);

/** The records that exist only once a command is taken: a new record and any parts made with it. */
const idsMade = memo(({ route, body = {} }: Command): string[] =>
  route.endsWith('.create')
    ? Array.from(JSON.stringify(body).matchAll(OWN_ID), ([, id]) => id as string)
    : [],
);

/** The commands that name a record which one of `causes` makes, directly or through each other. */
export function dependents(commands: readonly Command[], causes: readonly Command[]): Command[] {
  // A record that is gone may have been merged into another, where the writes that name it still belong.
  const missing = new Set(causes.filter(({ refusal }) => refusal?.status !== 410).flatMap(idsMade));
  if (missing.size === 0) return [];
  return commands.filter((each) => {
    if (!idsNamed(each).some((id) => missing.has(id)) || causes.some(({ id }) => id === each.id))
      return false;
    for (const id of idsMade(each)) missing.add(id);
    return true;
  });
}
