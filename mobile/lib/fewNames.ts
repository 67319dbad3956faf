import { listNames } from '@ymd/core/texting/mergeFields';
import { t } from './i18n';

/** "Ava, Ben and Cy", or "Ava, Ben and 12 more". */
export function fewNames(names: readonly string[]): string {
  if (names.length <= 3) return listNames(names);
  return t('texting.namesAndMore', { names: names.slice(0, 2).join(', '), count: names.length - 2 });
}
