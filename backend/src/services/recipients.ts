import type { Audience } from '@ymd/core/contract/care';
import type { Reach } from '@ymd/core/contract/texting';
import { groupMembers } from '@ymd/core/groups/members';
import { byId } from '@ymd/core/memo';
import { findRecipients } from '@ymd/core/texting/recipients';
import type { Store } from '../db/store';

export async function recipientsOfGroup(store: Store, groupId: string, audience: Audience): Promise<Reach> {
  const snapshot = await store.snapshot();
  const studentIds = groupMembers(snapshot, groupId, store.today).map(({ id }) => id);
  return findRecipients(snapshot, { studentIds, audience });
}

export async function recipientsOfStudents(
  store: Store,
  ids: readonly string[],
  audience: Audience,
): Promise<Reach> {
  const snapshot = await store.snapshot();
  const known = byId(snapshot.students);
  // Only a merged, erased or foreign id needs the database.
  const studentIds = ids.every((id) => known.has(id))
    ? ids
    : await store.students.survivors(ids, 'studentIds');
  return findRecipients(snapshot, { studentIds, audience });
}
