import type { Member } from '@ymd/core/contract/groups';
import type { NameList } from '@/stores/selections';

/** Members as a list of names in which each row says why, a line for each rule. */
export function namesWithReasons(title: string, members: readonly Member[]): NameList {
  return {
    title,
    studentIds: members.map(({ id }) => id),
    notes: new Map(members.map(({ id, reason }) => [id, reason?.replaceAll(' · ', '\n') ?? ''])),
  };
}
