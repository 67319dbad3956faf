import type { Layout } from '@ymd/core/contract/reports';
import { isFieldName, itemFields } from '@ymd/core/reports/columns';
import { READY_LAYOUTS, type ReadyLayoutName, readyFields } from '@ymd/core/reports/layouts';
import { t } from '@/lib/i18n';
import { namedInOrder } from './namedInOrder';
import { recordWrites } from './recordWrites';
import { useChecklists, useGroupChecklists } from './useChecklists';
import { useList } from './useList';
import { usePreference } from './usePreference';

export const layoutWrites = recordWrites('layouts', {
  describe: ({ name }) => t('reports.layouts.described', { name }),
});

export interface LayoutChoice extends Pick<Layout, 'id' | 'name' | 'fields'> {
  hint?: string;
  /** Saved by the ministry, as opposed to ready-made. */
  saved: boolean;
}

export interface Layouts {
  choices: LayoutChoice[];
  chosen: LayoutChoice;
  /** What the report asks for: the name, then the chosen layout's fields or the person's edit of them. */
  fields: string[];
  edited: boolean;
  /** False while the lists that `fields` depends on are on their way. */
  settled: boolean;
  choose: (id: string, fields?: string[]) => void;
}

const READY_NAMES = Object.keys(READY_LAYOUTS) as ReadyLayoutName[];

/** The ready-made and saved layouts, and the one that this person last used. */
export function useLayouts(groupId: string | undefined): Layouts {
  const saved = useList('layouts.list', { arrange: namedInOrder });
  const checklists = useChecklists();
  const ownItems = itemFields(useGroupChecklists(groupId)).map(({ key }) => key);
  const [last, setLast] = usePreference<{ id: string; fields?: string[] } | null>('reportLayout', null);

  const choices: LayoutChoice[] = [
    ...READY_NAMES.map((id) => ({
      id,
      name: t(`reports.layouts.${id}.name`),
      hint: t(`reports.layouts.${id}.hint`),
      fields: readyFields(id, ownItems),
      saved: false,
    })),
    ...saved.items.map((layout) => ({ ...layout, saved: true })),
  ];
  const chosen = choices.find(({ id }) => id === last?.id) ?? (choices[0] as LayoutChoice);
  const edit = chosen.id === last?.id ? last.fields : undefined;

  // A layout outlives the checklist items that it names.
  const items = new Set(itemFields(checklists.items).map(({ key }) => key));
  const usable = (fields: string[]): string[] =>
    [...new Set(['name', ...fields])].filter((field) => isFieldName(field) || items.has(field));
  const fields = usable(edit ?? chosen.fields);

  return {
    choices,
    chosen,
    fields,
    edited: fields.join() !== usable(chosen.fields).join(),
    settled: !saved.isLoading && !checklists.isLoading,
    choose: (id, edited) => setLast({ id, fields: edited }),
  };
}
