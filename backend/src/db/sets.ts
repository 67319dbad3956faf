import type { Connection } from '@ymd/core/contract/roster';
import { Codec, columnName } from './codec';
import type { Row } from './database';
import { type Stamp, stampOf, wins } from './merge';
import { rowsAmong, type Scope } from './scope';

/** An element stays when it is taken out, with `present` off, so that an older write cannot put it back. */
export type Element<Fields> = Fields & Stamp & { present: boolean };
export type ElementChange<Fields> = Fields & { present: boolean; updatedAt?: string };

export interface SetKind<Fields> {
  table: string;
  /** The fields that say whose set it is. */
  owner: readonly (keyof Fields & string)[];
  /** The field that says which person the element is. */
  member: keyof Fields & string;
  codec: Codec<Element<Fields>>;
  /** Settles what the winning change stores, given the element it replaces; null keeps the one that is held. */
  settle?: (incoming: Element<Fields>, held: Element<Fields>) => Element<Fields> | null;
}

export function setKind<Fields>(
  kind: Omit<SetKind<Fields>, 'codec'>,
  others: readonly (keyof Fields & string)[] = [],
): SetKind<Fields> {
  const fields = [...kind.owner, kind.member, ...others, 'stamp'].map((field) => [field, 'plain']);
  return { ...kind, codec: new Codec({ ...Object.fromEntries(fields), present: 'flag', stamped: 'flag' }) };
}

export interface TickFields {
  checklistId: string;
  itemId: string;
  studentId: string;
  updatedBy: string;
}

export const SETS = {
  parentLinks: setKind<{ parentId: string; studentId: string }>({
    table: 'parent_links',
    owner: ['parentId'],
    member: 'studentId',
  }),
  groupMembers: setKind<{ groupId: string; studentId: string }>({
    table: 'group_members',
    owner: ['groupId'],
    member: 'studentId',
  }),
  ticks: setKind<TickFields>({ table: 'ticks', owner: ['checklistId', 'itemId'], member: 'studentId' }, [
    'updatedBy',
  ]),
  connections: setKind<Connection>(
    {
      table: 'connections',
      owner: ['staffId'],
      member: 'studentId',
      // Connecting twice is one connection, and it dates from the first time.
      settle: (incoming, held) => (held.present ? { ...incoming, id: held.id, since: held.since } : incoming),
    },
    ['id', 'since'],
  ),
};

export interface Applied<Fields> {
  before: Element<Fields> | undefined;
  after: Element<Fields>;
}

/** One ministry's sets of one kind. They change one element at a time, so two phones never undo each other's work. */
export class SetTable<Fields extends object> {
  constructor(
    private readonly scope: Scope,
    private readonly kind: SetKind<Fields>,
  ) {}

  /** The elements with these values, those taken out included. */
  async where(values: Partial<Fields>): Promise<Element<Fields>[]> {
    return ((await this.matching(values).execute()) as Row[]).map((row) => this.kind.codec.fromRow(row));
  }

  /** Applies the changes that are newer than what is held, and gives those. The ids in them must exist. */
  async change(changes: readonly ElementChange<Fields>[]): Promise<Applied<Fields>[]> {
    const { owner, member, settle } = this.kind;
    const sets = new Map<string, ElementChange<Fields>[]>();
    for (const change of changes) {
      const key = owner.map((field) => change[field]).join();
      if (!sets.get(key)?.push(change)) sets.set(key, [change]);
    }
    const applied: Applied<Fields>[] = [];
    for (const set of sets.values()) {
      const whose = Object.fromEntries(owner.map((field) => [field, set[0]?.[field]])) as Partial<Fields>;
      const rows = await rowsAmong(
        this.matching(whose),
        columnName(member),
        set.map((change) => change[member] as string),
      );
      const before = new Map(
        rows.map((row) => this.kind.codec.fromRow(row)).map((element) => [element[member], element]),
      );
      const after: typeof before = new Map();
      for (const change of set) {
        const incoming: Element<Fields> = { ...change, ...stampOf(change.updatedAt, this.scope.now) };
        const held = after.get(incoming[member]) ?? before.get(incoming[member]);
        if (held && !wins(incoming, held.stamp)) continue;
        const settled = held && settle ? settle(incoming, held) : incoming;
        if (settled) after.set(incoming[member], settled);
      }
      for (const [key, element] of after) applied.push({ before: before.get(key), after: element });
    }
    await this.put(applied.map(({ after }) => after));
    return applied;
  }

  /** Stores elements as they are, whatever is held. */
  async put(elements: readonly Element<Fields>[]): Promise<void> {
    const { table, owner, member, codec } = this.kind;
    const rows = elements.map((element) => Object.assign(codec.toRow(element), { rev: this.scope.revision }));
    await this.scope.insert(table, rows, [...owner, member].map(columnName));
  }

  /** Gives one student's elements to another. Deleting the first student then removes the old ones. */
  async transfer(from: string, to: string): Promise<void> {
    const { member } = this.kind;
    const of = (id: string): Promise<Element<Fields>[]> => this.where({ [member]: id } as Partial<Fields>);
    await this.put(this.joined(await of(from), await of(to), to));
  }

  /** What `to` holds in each set that `moving` is in, once the two are one person. Present beats absent. */
  joined(
    moving: readonly Element<Fields>[],
    held: readonly Element<Fields>[],
    to: string,
  ): Element<Fields>[] {
    const setOf = (element: Fields): string => this.kind.owner.map((field) => element[field]).join();
    const heldBySet = new Map(held.map((element) => [setOf(element), element]));
    return moving.map((element) => {
      const other = heldBySet.get(setOf(element)) ?? element;
      const kept = element.present && !other.present ? element : other;
      const { stamp, stamped } = element.stamp > other.stamp ? element : other;
      return { ...kept, [this.kind.member]: to, stamp, stamped };
    });
  }

  private matching(values: Partial<Fields>): ReturnType<Scope['select']> {
    const all = this.scope.select(this.kind.table).selectAll();
    return Object.entries(values).reduce(
      (query, [field, value]) => query.where(columnName(field), '=', value),
      all,
    );
  }
}
