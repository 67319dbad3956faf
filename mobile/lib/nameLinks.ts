import { router } from 'expo-router';
import type { Audience } from '@ymd/core/contract/care';
import { holdList, type NameList } from '@/stores/selections';

const paramsFor = (list: NameList): Record<string, string> =>
  list.groupId ? { groupId: list.groupId } : { list: holdList(list) };

export function openNames(list: NameList): void {
  router.push({ pathname: '/names', params: { list: holdList(list) } });
}

export function openReport(list: NameList): void {
  router.push({ pathname: '/report', params: paramsFor(list) });
}

export function openComposer(list: NameList, { audience }: { audience?: Audience } = {}): void {
  router.push({ pathname: '/compose', params: { ...paramsFor(list), ...(audience && { audience }) } });
}
