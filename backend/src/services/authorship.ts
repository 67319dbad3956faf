import { may } from '@ymd/core/contract/access';
import { gone, notAllowed } from '@ymd/core/contract/refusal';
import type { Store } from '../db/store';
import type { Actor } from './context';

export function requireAuthorOrAdmin(actor: Actor, record: { staffId: string }): void {
  if (record.staffId !== actor.id && !may(actor, 'admin')) throw notAllowed();
}

/** The students that a moment or contact is about, as they stand now. If all were erased, it is a 410. */
export async function someStudents(store: Store, ids: readonly string[]): Promise<string[]> {
  const studentIds = await store.students.survivors(ids, 'studentIds');
  if (studentIds.length === 0) throw gone('student');
  return studentIds;
}
