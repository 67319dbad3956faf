import type { Member } from '@ymd/core/contract/groups';
import type { NameList } from '@/stores/selections';

/** Members as a list of names in which each row says why. */
export function namesWithReasons(title: string, members: readonly Member[]): NameList {
  return {
    title,
    studentIds: members.map(({ id }) => id),
    notes: new Map(members.map(({ id, reason }) => [id, reason ?? ''])),
  };
}
