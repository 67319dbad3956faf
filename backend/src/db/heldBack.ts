import type { Roll } from '@ymd/core/attendance/roll';
import type { NewEvent } from '@ymd/core/imports/plan';
import { chunks, type Row } from './database';
import { KINDS } from './kinds';
import { RecordTable } from './records';
import { unpackRoll } from './rolls';
import { rowsAmong, Scope, UNSEEN } from './scope';

/** The same transaction, writing rows that nobody sees until they are released. */
export const unseen = ({ queries, ministryId, now }: Scope): Scope =>
  new Scope(queries, ministryId, UNSEEN, now);

/**
 * Events that nobody sees: an import's before its transaction, and an undone import's after it. Their marks can then
 * be written or deleted a few at a time. Each event is there with all its marks, or not at all.
 */
export class HeldBackEvents {
  constructor(private readonly scope: Scope) {}

  /** Its series may be the import's own, so that comes with `release`. */
  async add(event: NewEvent): Promise<void> {
    await new RecordTable(unseen(this.scope), KINDS.events).createMany([{ ...event, seriesId: null }]);
  }

  /** How many students are marked at each. */
  async sizes(): Promise<Map<string, number>> {
    const events = (await this.scope
      .select('events')
      .select('id')
      .where('rev', '=', UNSEEN)
      .execute()) as Row[];
    const ids = events.map(({ id }) => id as string);
    const rolls = await this.rolls(ids);
    return new Map(ids.map((id) => [id, rolls.get(id)?.seats.length ?? 0]));
  }

  /** By event, for those of `ids` that are still there. */
  async rolls(ids: readonly string[]): Promise<Map<string, Roll>> {
    const rows = await rowsAmong(this.scope.select('rolls').selectAll(), 'event_id', ids);
    return new Map(rows.map((row) => [row.event_id as string, unpackRoll(row)]));
  }

  async release(event: NewEvent): Promise<void> {
    const rev = this.scope.revision;
    const columns = { ...KINDS.events.codec.toRow(event), rev };
    await this.scope.update('events').set(columns).where('id', '=', event.id).execute();
    await this.scope.update('rolls').set({ rev }).where('event_id', '=', event.id).execute();
  }

  /** Deletes events as far as anyone can tell, and leaves their marks for `discard`. */
  async withdraw(ids: readonly string[]): Promise<void> {
    for (const some of chunks(ids)) {
      await this.scope
        .update('events')
        .set({ rev: UNSEEN, series_id: null })
        .where('id', 'in', some)
        .execute();
      await this.scope.update('rolls').set({ rev: UNSEEN }).where('event_id', 'in', some).execute();
    }
    await new RecordTable(this.scope, KINDS.events).bury(ids);
  }

  /** Takes its marks along, and leaves no tombstone. One that has been released meanwhile stays. */
  async discard(id: string): Promise<void> {
    await this.scope.delete('events').where('id', '=', id).where('rev', '=', UNSEEN).execute();
  }
}
