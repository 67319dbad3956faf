import type { Snapshot } from '@ymd/core/attendance/snapshot';
import { sql } from 'kysely';
import { takeTurns } from '../turns';
import type { Codec } from './codec';
import { chunks, type Row } from './database';
import { KINDS } from './kinds';
import type { MinistryState } from './ministries';
import { unpackRoll } from './rolls';
import type { Scope } from './scope';
import { type Element, type SetKind, SETS } from './sets';
import { buildSnapshot } from './snapshot';

interface Source<Item> {
  table: string;
  entry: (row: Row) => [key: string, item: Item];
}

const records = <Item>({ table, codec }: { table: string; codec: Codec<Item> }): Source<Item> => ({
  table,
  entry: (row) => [row.id as string, codec.fromRow(row)],
});

const elements = <Fields>({ table, codec, owner, member }: SetKind<Fields>): Source<Element<Fields>> => ({
  table,
  entry: (row) => {
    const element = codec.fromRow(row);
    return [[...owner, member].map((field) => element[field]).join(), element];
  },
});

const SOURCES = {
  staff: records(KINDS.staff),
  schools: records(KINDS.schools),
  students: records(KINDS.students),
  parents: records(KINDS.parents),
  series: records(KINDS.series),
  events: records(KINDS.events),
  groups: records(KINDS.groups),
  checklists: records(KINDS.checklists),
  contacts: records(KINDS.contacts),
  parentLinks: elements(SETS.parentLinks),
  groupMembers: elements(SETS.groupMembers),
  connections: elements(SETS.connections),
  ticks: elements(SETS.ticks),
  rolls: {
    table: 'rolls',
    entry: (row: Row): [string, ReturnType<typeof unpackRoll>] => [row.event_id as string, unpackRoll(row)],
  },
};

type SourceName = keyof typeof SOURCES;
export type Tables = {
  [Name in SourceName]: ReadonlyMap<string, ReturnType<(typeof SOURCES)[Name]['entry']>[1]>;
};

/** The sets whose elements a foreign key deletes with a record, by the field of their key that names it. */
const CASCADES: Partial<Record<SourceName, Record<string, string>>> = {
  parentLinks: { parents: 'parentId', students: 'studentId' },
  groupMembers: { groups: 'groupId', students: 'studentId' },
  connections: { staff: 'staffId', students: 'studentId' },
  ticks: { checklists: 'checklistId', students: 'studentId' },
};
/** A group takes its checklists and their ticks with it, and leaves no tombstone for either. */
const READ_AGAIN_WITHOUT_GROUP: readonly SourceName[] = ['checklists', 'ticks'];

/** The keys of a table's rows that went with these deleted records. */
function keysLost(name: SourceName, held: ReadonlyMap<string, object>, deleted: readonly Row[]): string[] {
  const idsOf = (table: string): string[] =>
    deleted.flatMap(({ kind, id }) => (kind === table ? (id as string) : []));
  const lost = idsOf(name === 'rolls' ? 'events' : SOURCES[name].table);
  for (const [table, field] of Object.entries(CASCADES[name] ?? {})) {
    const ids = new Set<unknown>(idsOf(table));
    if (ids.size > 0) for (const [key, element] of held) if (ids.has((element as Row)[field])) lost.push(key);
  }
  return lost;
}

const ROWS_A_TURN = 100;

/** A ministry's rows at one revision, and the snapshot made of them. Nothing in it ever changes. */
export interface Mirror {
  revision: number;
  epoch: string;
  tables: Tables;
  snapshot: Snapshot;
}

/** Makes the mirror of `state` from an older one, reading only the rows written since. `scope` must see exactly that state. */
export async function advance(
  older: Mirror | undefined,
  scope: Scope,
  state: MinistryState,
): Promise<Mirror> {
  const usable =
    older?.epoch === state.epoch &&
    older.revision <= state.revision &&
    older.snapshot.ministry.timeZone === state.ministry.timeZone;
  const base = usable ? older : undefined;
  const since = base?.revision ?? 0;
  const changed = base && (await changedTables(scope, since));
  const deleted = changed?.has('tombstones')
    ? ((await scope.select('tombstones').select(['kind', 'id']).where('rev', '>', since).execute()) as Row[])
    : [];
  const reread = deleted.some(({ kind }) => kind === 'groups') ? READ_AGAIN_WITHOUT_GROUP : [];

  const pause = takeTurns();
  const tables: Record<string, ReadonlyMap<string, unknown>> = {};
  for (const name of Object.keys(SOURCES) as SourceName[]) {
    const { table, entry } = SOURCES[name];
    const held = reread.includes(name) ? undefined : base?.tables[name];
    const gone = held ? keysLost(name, held, deleted) : [];
    if (held && gone.length === 0 && !changed?.has(table)) {
      tables[name] = held;
      continue;
    }
    const next = new Map<string, unknown>(held);
    for (const key of gone) next.delete(key);
    const rows = (await scope
      .select(table)
      .selectAll()
      .where('rev', '>', held ? since : 0)
      .execute()) as Row[];
    for (const some of chunks(rows, ROWS_A_TURN)) {
      await pause();
      for (const row of some) next.set(...(entry(row) as [string, unknown]));
    }
    tables[name] = next;
  }
  return {
    revision: state.revision,
    epoch: state.epoch,
    tables: tables as Tables,
    snapshot: await buildSnapshot(state, tables as Tables, base),
  };
}

const LATEST_REVISIONS = sql.raw(
  [...Object.values(SOURCES).map(({ table }) => table), 'tombstones']
    .map((table) => `(select max(rev) from ${table} where ministry_id = ministries.id) as ${table}`)
    .join(),
);

/** One round trip, in place of one for each table. */
async function changedTables({ queries, ministryId }: Scope, since: number): Promise<Set<string>> {
  const { rows } =
    await sql<Row>`select ${LATEST_REVISIONS} from ministries where id = ${ministryId}`.execute(queries);
  const latest = rows[0] as Record<string, number | null>;
  return new Set(Object.keys(latest).filter((table) => (latest[table] ?? 0) > since));
}
