import { type RouteName, routes } from '@ymd/core/contract/routes';
import type { Fields } from '../api/requests';
import { type Batch, BATCHES, type Command, elementKey, elementsOf } from './command';

type Items = readonly Fields[];

/**
 * What a write does to a list that the phone holds. The same effect shows the write while it waits,
 * and puts it in the cache once the server has taken it, so the screen does not change in between.
 */
interface Effect {
  list: RouteName;
  /** The list belongs to the record in the write's `:id`, as marks belong to an event. */
  perRecord?: true;
  apply(items: Items, command: Command, reply?: Fields): Items;
}

const change = (items: Items, id: unknown, edit: (item: Fields) => Fields): Items =>
  items.map((item) => (item.id === id ? edit(item) : item));

const RECORD_EFFECTS: Record<string, Effect['apply']> = {
  create(items, { body, shown, stamp }, reply) {
    const made = reply ?? { createdAt: stamp, updatedAt: stamp, ...body, ...shown };
    return items.some(({ id }) => id === made.id)
      ? change(items, made.id, (had) => reply ?? had)
      : [...items, made];
  },
  update: (items, { params, body, shown }, reply) =>
    change(items, params?.id, (item) =>
      reply?.id === item.id ? (reply as Fields) : { ...item, ...body, ...shown },
    ),
  remove: (items, { params }) => items.filter(({ id }) => id !== params?.id),
};

/** A record's list of students, such as a parent's children. */
function studentSet(list: RouteName, field: string, adds: boolean, countField?: string): Effect {
  return {
    list,
    apply: (items, { params }) =>
      change(items, params?.id, (item) => {
        const before = item[field] as string[];
        const others = before.filter((id) => id !== params?.studentId);
        const after = adds ? [...others, params?.studentId] : others;
        const count = countField && { [countField]: Number(item[countField]) + after.length - before.length };
        return { ...item, [field]: after, ...count };
      }),
  };
}

const connects =
  ({ params }: Command) =>
  ({ staffId, studentId }: Fields): boolean =>
    staffId === params?.id && studentId === params?.studentId;

/** Marks and ticks. One that another phone changed later stays, as it will on the server. */
function stampedSet(list: RouteName, stampField: string): Effect {
  return {
    list,
    perRecord: true,
    apply(items, command) {
      const batch = BATCHES[command.route] as Batch;
      const [element = {}] = elementsOf(command, batch);
      const key = elementKey(element, batch);
      const [first = ''] = batch.identity;
      const had = items.find((item) => item[first] === element[first] && elementKey(item, batch) === key);
      if (had && (had[stampField] as string) > command.stamp) return items;
      const changed = { ...had, ...element, ...command.shown, [stampField]: command.stamp };
      return had ? items.map((item) => (item === had ? changed : item)) : [...items, changed];
    },
  };
}

const SET_EFFECTS: Partial<Record<RouteName, Effect>> = {
  'parentLinks.add': studentSet('parents.list', 'studentIds', true),
  'parentLinks.remove': studentSet('parents.list', 'studentIds', false),
  'groupMembers.add': studentSet('groups.list', 'memberIds', true, 'memberCount'),
  'groupMembers.remove': studentSet('groups.list', 'memberIds', false, 'memberCount'),
  'staffStudents.add': {
    list: 'connections.list',
    apply: (items, command) =>
      items.some(connects(command)) ? items : [...items, { id: command.id, ...command.shown }],
  },
  'staffStudents.remove': {
    list: 'connections.list',
    apply: (items, command) => items.filter((item) => !connects(command)(item)),
  },
  'attendance.mark': stampedSet('attendance.list', 'markedAt'),
  'ticks.set': stampedSet('ticks.list', 'updatedAt'),
};

/** Any other write under `/things/:id`, such as a photo, changes the fields that it shows or is answered with. */
const amend: Effect['apply'] = (items, { params, shown }, reply) =>
  change(items, params?.id, (item) => ({ ...item, ...shown, ...reply }));

function effectOf(route: RouteName): Effect | undefined {
  const [, things] = routes[route].path.split('/');
  const list = `${things}.list` as RouteName;
  const [prefix, verb = ''] = route.split('.');
  const apply = (prefix === things && RECORD_EFFECTS[verb]) || amend;
  return SET_EFFECTS[route] ?? (list in routes ? { list, apply } : undefined);
}

const EFFECTS = new Map((Object.keys(routes) as RouteName[]).map((route) => [route, effectOf(route)]));

/** The list that a command changes, and the id of the record that owns that list, if one does. */
export function listChangedBy({ route, params }: Command): { list: RouteName; ownerId?: string } | undefined {
  const effect = EFFECTS.get(route);
  return effect && { list: effect.list, ownerId: effect.perRecord && params?.id };
}

/** A list with these writes made. Items that they do not touch keep their identity. */
export function withWrites<Item>(
  items: readonly Item[],
  commands: readonly Command[],
  reply?: unknown,
): readonly Item[] {
  return commands.reduce(
    (list, command) => EFFECTS.get(command.route)?.apply(list, command, reply as Fields | undefined) ?? list,
    items as Items,
  ) as readonly Item[];
}
