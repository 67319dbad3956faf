import type { Template } from '@ymd/core/contract/care';
import { t } from '@/lib/i18n';
import { namedInOrder } from './namedInOrder';
import { recordWrites } from './recordWrites';
import { type List, useList } from './useList';

export function useTemplates(): List<Template> {
  return useList('templates.list', { arrange: namedInOrder });
}

const STARTERS = ['missed', 'welcome', 'birthday', 'slip'] as const;

export type Wording = Pick<Template, 'id' | 'name' | 'body'>;

/** The ready-made messages, less any that the ministry has saved under the same name. */
export function startersBeside(saved: readonly Template[]): Wording[] {
  return STARTERS.map((id) => ({
    id,
    name: t(`texting.templates.starters.${id}.name`),
    body: t(`texting.templates.starters.${id}.body`),
  })).filter((starter) => !saved.some(({ name }) => name === starter.name));
}

export const templateWrites = recordWrites('templates', {
  describe: ({ name }) => t('sync.things.template', { name }),
});
