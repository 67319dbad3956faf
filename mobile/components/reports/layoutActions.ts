import { LIMITS } from '@ymd/core/contract/limits';
import { foldName } from '@ymd/core/people/names';
import { type LayoutChoice, type Layouts, layoutWrites } from '@/hooks/useLayouts';
import { t } from '@/lib/i18n';
import { attempt } from '@/stores/attempt';
import { confirmDelete, prompt, toast } from '@/stores/overlays';

/** Asks for a name. Keeping a saved layout's own name changes that layout; any new name makes another. */
export async function saveLayout({ choices, chosen, choose }: Layouts, fields: string[]): Promise<void> {
  const named = (name: string): LayoutChoice | undefined =>
    choices.find((choice) => foldName(choice.name) === foldName(name));
  const own = chosen.saved ? chosen : undefined;
  const name = await prompt({
    title: t('reports.layouts.save'),
    message: t('reports.layouts.saveHint'),
    label: t('reports.layouts.name'),
    confirmLabel: t('common.save'),
    initialValue: own?.name,
    maxLength: LIMITS.nameLength,
    validate: (typed) => ((named(typed) ?? own) === own ? undefined : t('reports.layouts.nameTaken')),
  });
  if (name === null) return;
  attempt(() => {
    const id = named(name)?.id;
    if (id) layoutWrites.update(id, { name, fields });
    choose(id ?? layoutWrites.create({ name, fields }));
    toast(t('reports.layouts.saved'));
  });
}

export async function deleteLayout({ id, name }: LayoutChoice): Promise<void> {
  const sure = await confirmDelete(
    t('reports.layouts.deleteTitle', { name }),
    t('reports.layouts.deleteHint'),
  );
  if (sure) attempt(() => layoutWrites.remove(id));
}
