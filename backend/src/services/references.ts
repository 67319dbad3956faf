import { gone, notFound, Refusal } from '@ymd/core/contract/refusal';
import type { Stored } from '../db/kinds';
import type { RecordTable } from '../db/records';
import type { Store } from '../db/store';

/**
 * An optional reference in a write. One to a record that was deleted meanwhile becomes blank, as it
 * would have if the write had arrived first.
 */
export async function optionalReference<Item extends Stored, Id extends string | null | undefined>(
  table: RecordTable<Item>,
  id: Id,
  field: string,
): Promise<Id | string | null> {
  return id ? ((await table.survivors([id], field))[0] ?? null) : id;
}

/**
 * The student whom an id stands for now: themselves, or the one they were merged into. An erased one is a 410.
 * The id is usually part of the address, so one that this ministry never had is a 404.
 */
export async function survivingStudent(store: Store, id: string): Promise<string> {
  const [survivor] = await store.students.survivors([id], 'studentId').catch((error: unknown) => {
    throw error instanceof Refusal ? notFound('student') : error;
  });
  if (!survivor) throw gone('student');
  return survivor;
}
