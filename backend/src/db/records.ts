import { randomUUID } from 'node:crypto';
import { gone, invalid, notFound } from '@ymd/core/contract/refusal';
import { sql } from 'kysely';
import { takeTurns } from '../turns';
import { chunks, type Row } from './database';
import type { Fields, Kind, Stored } from './kinds';
import { mergeFields, type Stamp, stampHeld, stampOf, type Stamps, wins } from './merge';
import { rowsAmong, type Scope, UNSEEN } from './scope';
import { bounded, settle, type Tally, withStep } from './tally';

export type NewRecord<Item> = Fields<Item> & Partial<Pick<Stored, 'id' | 'createdAt' | 'updatedAt'>>;
/** Without `updatedAt` a change is made now, and wins. */
export type Changes<Item> = Partial<Fields<Item>> & { updatedAt?: string };

const RECORDS_A_TURN = 100;

/** One ministry's records of one kind. A deleted record leaves a tombstone, so that nothing resurrects it. */
export class RecordTable<Item extends Stored> {
  constructor(
    private readonly scope: Scope,
    readonly kind: Kind<Item>,
  ) {}

  /** Oldest first; with `latest`, only so many, newest first. */
  async all(latest?: number): Promise<Item[]> {
    const query = this.scope.select(this.kind.table).selectAll();
    const ordered = latest
      ? query.orderBy('rev', 'desc').limit(latest)
      : query.orderBy('created_at').orderBy('id');
    return ((await ordered.execute()) as Row[]).map((row) => this.kind.codec.fromRow(row));
  }

  /** The moments or contacts about a student, oldest first. */
  async about(studentId: string): Promise<Item[]> {
    const query = this.scope
      .select(this.kind.table)
      .selectAll()
      .where('student_ids', 'like', `%"${studentId}"%`);
    const rows = (await query.orderBy('created_at').orderBy('id').execute()) as Row[];
    return rows.map((row) => this.kind.codec.fromRow(row));
  }

  async find(id: string): Promise<Item | undefined> {
    const row = await this.row(id);
    return row && this.kind.codec.fromRow(row);
  }

  /** The record, or a 404, or a 410 if it was deleted. */
  async get(id: string): Promise<Item> {
    return (await this.find(id)) ?? this.refuse(id);
  }

  /**
   * For ids inside a request: each id's record, or the one it was merged into, or null if it was deleted.
   * An id that this ministry never had is a 422 on `field`.
   */
  async resolve(ids: readonly string[], field: string): Promise<Map<string, Item | null>> {
    const wanted = [...new Set(ids)];
    const found = new Map<string, Item | null>();
    for (const row of await rowsAmong(this.scope.select(this.kind.table).selectAll(), 'id', wanted)) {
      if (row.rev !== UNSEEN) found.set(row.id as string, this.kind.codec.fromRow(row));
    }
    for (const { id, merged_into } of await this.tombstones(wanted.filter((id) => !found.has(id)))) {
      found.set(
        id as string,
        merged_into === null ? null : ((await this.find(merged_into as string)) ?? null),
      );
    }
    if (found.size < wanted.length) throw invalid(`That ${this.kind.one} was not found`, field);
    return found;
  }

  /** As `resolve`, giving the ids that are left, once each. */
  async survivors(ids: readonly string[], field: string): Promise<string[]> {
    const found = await this.resolve(ids, field);
    return [...new Set(ids.flatMap((id) => found.get(id)?.id ?? []))];
  }

  /** The record that an earlier try of this create made, if any. A deleted one is a 410. */
  async madeBefore(id: string | undefined): Promise<Item | undefined> {
    if (id === undefined) return undefined;
    const made = await this.find(id);
    if (!made && (await this.tombstones([id])).length > 0) throw gone(this.kind.one);
    return made;
  }

  /** Repeating a create that carries its own id changes nothing. */
  async create(record: NewRecord<Item>): Promise<Item> {
    return (await this.madeBefore(record.id)) ?? ((await this.createMany([record]))[0] as Item);
  }

  /** For records that are known to be new. */
  async createMany(records: readonly NewRecord<Item>[]): Promise<Item[]> {
    const { scope, kind } = this;
    const firstSeat = await this.takeSeats(records.length);
    const rows = records.map((record, index): Row => {
      const created = stampOf(record.createdAt, scope.now).stamp;
      const { stamp } = stampOf(record.updatedAt ?? record.createdAt, scope.now);
      return {
        ...kind.codec.toRow(record as Partial<Item>),
        ...(kind.seats && { seat: firstSeat + index }),
        id: record.id ?? randomUUID(),
        ministry_id: scope.ministryId,
        rev: scope.revision,
        created_at: created,
        updated_at: stamp,
        stamps: `{"*":${stamp}}`,
      };
    });
    await scope.insert(kind.table, rows);
    return rows.map((row) => kind.codec.fromRow(row));
  }

  /** Merges changes field by field. `check` sees the result before it is stored, and may refuse it. */
  async update(
    id: string,
    changes: Changes<Item>,
    check?: (merged: Item, before: Item) => void | Promise<void>,
  ): Promise<Item> {
    const { scope, kind } = this;
    const row = (await this.row(id)) ?? (await this.refuse(id));
    const before = kind.codec.fromRow(row);
    const columns = this.changedColumns(row, changes);
    if (!columns) return before;
    const merged = kind.codec.fromRow({ ...row, ...columns });
    await check?.(merged, before);
    await scope.update(kind.table).set(columns).where('id', '=', id).execute();
    return merged;
  }

  /** As `update` for each of these ids that has a record, in a few statements. */
  async updateMany(changes: ReadonlyMap<string, Changes<Item>>): Promise<void> {
    const { scope, kind } = this;
    const pause = takeTurns();
    for (const ids of chunks([...changes.keys()], RECORDS_A_TURN)) {
      const rows = await rowsAmong(scope.select(kind.table).selectAll(), 'id', ids);
      for (const row of rows)
        Object.assign(row, this.changedColumns(row, changes.get(row.id as string) as Changes<Item>));
      await scope.insert(kind.table, rows, ['id']);
      await pause();
    }
  }

  /** Moves the kind's tally. Steps add up in any order, and only a later total beats one. */
  async step(id: string, by: number, updatedAt: string | undefined): Promise<Item> {
    const { scope, kind } = this;
    const tally = kind.tally as Tally;
    const row = (await this.row(id)) ?? (await this.refuse(id));
    const held = JSON.parse(row.stamps as string) as Stamps;
    const made = stampOf(updatedAt, scope.now);
    if (!wins(made, stampHeld(held, tally.field))) return kind.codec.fromRow(row);
    const columns = {
      ...this.touched(row, made, withStep(held, tally, made.stamp, by)),
      [tally.field]: bounded(tally, (row[tally.field] as number) + by),
    };
    await scope.update(kind.table).set(columns).where('id', '=', id).execute();
    return kind.codec.fromRow({ ...row, ...columns });
  }

  /** Blanks a column that names a record about to be deleted. Stamps stay, so that an edit still on its way can fill it. */
  async forget(column: string, id: string): Promise<void> {
    await this.scope
      .update(this.kind.table)
      .set({ [column]: null, rev: this.scope.revision })
      .where(column, '=', id)
      .execute();
  }

  async remove(id: string): Promise<void> {
    await this.get(id);
    await this.removeMany([id]);
  }

  /** Deletes records, with the rows that belong to them. Later writes that name one land on `mergedInto`, if given. */
  async removeMany(ids: readonly string[], mergedInto: string | null = null): Promise<void> {
    const { scope, kind } = this;
    for (const chunk of chunks(ids)) {
      await scope.delete(kind.table).where('id', 'in', chunk).execute();
      if (mergedInto)
        await scope
          .update('tombstones')
          .set({ merged_into: mergedInto })
          .where('kind', '=', kind.table)
          .where('merged_into', 'in', chunk)
          .execute();
    }
    await this.bury(ids, mergedInto);
  }

  /** Leaves the tombstones of records that are gone. */
  async bury(ids: readonly string[], mergedInto: string | null = null): Promise<void> {
    const { scope, kind } = this;
    const tombstones = ids.map((id) => ({
      kind: kind.table,
      id,
      merged_into: mergedInto,
      rev: scope.revision,
    }));
    await scope.insert('tombstones', tombstones, ['kind', 'id']);
  }

  /** What to store of changes to a row, or nothing if none of them wins. */
  private changedColumns(row: Row, changes: Changes<Item>): Row | undefined {
    const { scope, kind } = this;
    const incoming = stampOf(changes.updatedAt, scope.now);
    const { accepted, stamps } = mergeFields<Item>(
      JSON.parse(row.stamps as string),
      changes as Partial<Item>,
      incoming,
      kind,
    );
    if (Object.keys(accepted).length === 0) return undefined;
    const columns = kind.codec.toRow(accepted);
    const { tally } = kind;
    if (tally && tally.field in columns)
      columns[tally.field] = settle(stamps, tally, columns[tally.field] as number, incoming);
    return { ...this.touched(row, incoming, stamps), ...columns };
  }

  private touched(row: Row, { stamp }: Stamp, stamps: Stamps): Row {
    const updated = Math.max(row.updated_at as number, stamp);
    return { rev: this.scope.revision, updated_at: updated, stamps: JSON.stringify(stamps) };
  }

  private async row(id: string): Promise<Row | undefined> {
    const query = this.scope.select(this.kind.table).selectAll().where('id', '=', id);
    const row = (await query.executeTakeFirst()) as Row | undefined;
    return row?.rev === UNSEEN ? undefined : row;
  }

  private tombstones(ids: readonly string[]): Promise<Row[]> {
    return rowsAmong(
      this.scope.select('tombstones').select(['id', 'merged_into']).where('kind', '=', this.kind.table),
      'id',
      ids,
    );
  }

  private async refuse(id: string): Promise<never> {
    throw (await this.tombstones([id])).length > 0 ? gone(this.kind.one) : notFound(this.kind.one);
  }

  /** Reserves seats for new records, and gives the first. */
  private async takeSeats(count: number): Promise<number> {
    const { seats } = this.kind;
    if (!seats || count === 0) return 0;
    const taken = await this.scope.queries
      .updateTable('ministries')
      .set({ [seats]: sql`${sql.ref(seats)} + ${count}` })
      .where('id', '=', this.scope.ministryId)
      .returning(seats)
      .executeTakeFirstOrThrow();
    return (taken as Record<typeof seats, number>)[seats] - count + 1;
  }
}
