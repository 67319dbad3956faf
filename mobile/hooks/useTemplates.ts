import type { Template } from '@ymd/core/contract/care';
import { t } from '@/lib/i18n';
import { namedInOrder } from './namedInOrder';
import { recordWrites } from './recordWrites';
import { type List, useList } from './useList';

export function useTemplates(): List<Template> {
  return useList('templates.list', { arrange: namedInOrder });
}

export const templateWrites = recordWrites('templates', {
  describe: ({ name }) => t('sync.things.template', { name }),
});
