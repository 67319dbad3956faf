import { router } from 'expo-router';
import { LIMITS } from '@ymd/core/contract/limits';
import { createManagedGroup } from '@/hooks/useGroups';
import { t } from '@/lib/i18n';
import { attempt } from '@/stores/attempt';
import { prompt, toast } from '@/stores/overlays';
import type { NameList } from '@/stores/selections';

/** Asks for a name, and saves the list as a managed group. */
export async function saveAsGroup({ title, studentIds }: NameList): Promise<void> {
  const name = await prompt({
    title: t('names.saveAsGroup'),
    message: t('names.saveMessage'),
    label: t('names.groupName'),
    initialValue: title.slice(0, LIMITS.nameLength),
    confirmLabel: t('common.save'),
  });
  if (name === null) return;
  attempt(() => {
    const id = createManagedGroup(name, studentIds);
    const action = { label: t('names.openGroup'), onPress: () => router.push(`/groups/${id}`) };
    toast(t('names.savedAs', { name }), { action });
  });
}
