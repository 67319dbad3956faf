import type { Stored } from './kinds';
import type { Stamps } from './merge';
import type { RecordTable } from './records';
import { rowsAmong } from './scope';

/** Sets fields without stamping them, so that a person's edit wins even if it is still on its way. */
export async function fillFields(table: RecordTable<Stored>, id: string, values: object): Promise<void> {
  const scope = table['scope'];
  const columns = { ...table.kind.codec.toRow(values), rev: scope.revision };
  await scope.update(table.kind.table).set(columns).where('id', '=', id).execute();
}

/** When each field of these records was last edited. One that was never edited is absent, as is a deleted record. */
export async function editsOf(
  table: RecordTable<Stored>,
  ids: readonly string[],
): Promise<Map<string, Stamps>> {
  const rows = await rowsAmong(table['scope'].select(table.kind.table).select(['id', 'stamps']), 'id', ids);
  return new Map(
    rows.map((row) => {
      const { '*': made, ...edited } = JSON.parse(row.stamps as string) as Stamps;
      return [row.id as string, edited];
    }),
  );
}
