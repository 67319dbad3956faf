import type { Roll } from '@ymd/core/attendance/roll';
import type { NewEvent } from '@ymd/core/imports/plan';
import type { Row } from './database';
import { KINDS } from './kinds';
import { RecordTable } from './records';
import { unpackRoll } from './rolls';
import { rowsAmong, Scope } from './scope';

/** Snapshots read the rows above this revision, and every other read needs an id that nobody has been told. */
const UNSEEN = 0;

/** The same transaction, writing rows that nobody sees until they are released. */
export const unseen = ({ queries, ministryId, now }: Scope): Scope =>
  new Scope(queries, ministryId, UNSEEN, now);

/** Events that an import has written ahead of its own transaction. Each is there with all its marks, or not at all. */
export class HeldBackEvents {
  constructor(private readonly scope: Scope) {}

  /** Its series may be the import's own, so that comes with `release`. */
  async add(event: NewEvent): Promise<void> {
    await new RecordTable(unseen(this.scope), KINDS.events).createMany([{ ...event, seriesId: null }]);
  }

  async ids(): Promise<string[]> {
    const rows = await this.scope.select('events').select('id').where('rev', '=', UNSEEN).execute();
    return (rows as Row[]).map(({ id }) => id as string);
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

  /** Takes its marks along, and leaves no tombstone. One that has been released meanwhile stays. */
  async discard(id: string): Promise<void> {
    await this.scope.delete('events').where('id', '=', id).where('rev', '=', UNSEEN).execute();
  }
}
