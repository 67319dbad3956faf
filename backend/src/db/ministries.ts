import { randomUUID } from 'node:crypto';
import type { Ministry } from '@ymd/core/contract/accounts';
import { takeTurns } from '../turns';
import { Codec } from './codec';
import type { Queries, Row } from './database';
import type { Fields } from './kinds';
import { mergeFields, stampOf } from './merge';
import type { Scope } from './scope';

/** A ministry, and where its data stands. */
export interface MinistryState {
  ministry: Ministry;
  /** Goes up by one with each write. */
  revision: number;
  /** Changes with a restore, after which a revision may mean something else. */
  epoch: string;
  studentSeats: number;
}

const codec = new Codec<Ministry>({
  id: 'plain',
  name: 'plain',
  timeZone: 'plain',
  region: 'plain',
  createdAt: 'instant',
  updatedAt: 'instant',
});

export function ministryState(row: Row): MinistryState {
  return {
    ministry: codec.fromRow(row),
    revision: row.revision as number,
    epoch: row.epoch as string,
    studentSeats: row.student_seats as number,
  };
}

async function ministryRow(queries: Queries, id: string): Promise<Row | undefined> {
  return queries.selectFrom('ministries').selectAll().where('id', '=', id).executeTakeFirst();
}

export async function findMinistry(queries: Queries, id: string): Promise<MinistryState | undefined> {
  const row = await ministryRow(queries, id);
  return row && ministryState(row);
}

/** The first statement of every write. Its row lock makes a ministry's writes take turns on both engines. */
export async function bumpRevision(queries: Queries, id: string): Promise<MinistryState | undefined> {
  const row = await queries
    .updateTable('ministries')
    .set((eb) => ({ revision: eb('revision', '+', 1) }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
  return row && ministryState(row);
}

export async function insertMinistry(
  queries: Queries,
  fields: Fields<Ministry>,
  now: number,
): Promise<MinistryState> {
  const row = {
    ...codec.toRow(fields),
    id: randomUUID(),
    created_at: now,
    updated_at: now,
    stamps: JSON.stringify({ '*': now }),
    revision: 1,
    epoch: randomUUID(),
    student_seats: 0,
    school_seats: 0,
  };
  await queries.insertInto('ministries').values(row).execute();
  return ministryState(row);
}

export async function updateMinistry(
  scope: Scope,
  changes: Partial<Fields<Ministry>> & { updatedAt?: string },
): Promise<Ministry> {
  const row = (await ministryRow(scope.queries, scope.ministryId)) as Row;
  const incoming = stampOf(changes.updatedAt, scope.now);
  const { accepted, stamps } = mergeFields<Ministry>(JSON.parse(row.stamps as string), changes, incoming, {
    fields: ['name', 'timeZone', 'region'],
  });
  const columns = {
    ...codec.toRow(accepted),
    updated_at: Math.max(row.updated_at as number, incoming.stamp),
    stamps: JSON.stringify(stamps),
  };
  await scope.queries.updateTable('ministries').set(columns).where('id', '=', scope.ministryId).execute();
  return codec.fromRow({ ...row, ...columns });
}

/** Tables that name a student without an index, so that each student deleted before them would search them all. */
const SETS_OF_STUDENTS = ['ticks', 'group_members', 'connections', 'parent_links'];

/** Takes every row of the ministry with it. Marks are nearly all of those, and go an event at a time so that other requests run. */
export async function deleteMinistry(scope: Scope): Promise<void> {
  const pause = takeTurns();
  for (const { id } of (await scope.select('events').select('id').orderBy('id').execute()) as Row[]) {
    await scope.delete('events').where('id', '=', id).execute();
    await pause();
  }
  for (const table of SETS_OF_STUDENTS) await scope.delete(table).execute();
  await scope.queries.deleteFrom('ministries').where('id', '=', scope.ministryId).execute();
}
