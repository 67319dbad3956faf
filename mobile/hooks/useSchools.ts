import type { School } from '@ymd/core/contract/roster';
import { t } from '@/lib/i18n';
import { namedInOrder } from './namedInOrder';
import { recordWrites } from './recordWrites';
import { type List, useList } from './useList';

export function useSchools(): List<School> {
  return useList('schools.list', { arrange: namedInOrder });
}

export const schoolWrites = recordWrites('schools', {
  describe: ({ name }) => t('sync.things.school', { name }),
});
