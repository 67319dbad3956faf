import { router } from 'expo-router';
import type { Audience } from '@ymd/core/contract/care';
import { holdList, type NameList } from '@/stores/selections';

interface NameActions {
  openNames: (list: NameList) => void;
  openReport: (list: NameList) => void;
  openComposer: (list: NameList, options?: { audience?: Audience }) => void;
}

const paramsFor = (list: NameList): Record<string, string> =>
  list.groupId ? { groupId: list.groupId } : { list: holdList(list) };

const actions: NameActions = {
  openNames: (list) => router.push({ pathname: '/names', params: { list: holdList(list) } }),
  openReport: (list) => router.push({ pathname: '/report', params: paramsFor(list) }),
  openComposer: (list, { audience } = {}) =>
    router.push({ pathname: '/compose', params: { ...paramsFor(list), ...(audience && { audience }) } }),
};

/** What can be done with any list of students. */
export function useNameActions(): NameActions {
  return actions;
}
