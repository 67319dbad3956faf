import { zodResolver } from '@hookform/resolvers/zod';
import type { StoredChecklist } from '@ymd/core/attendance/snapshot';
import { checklistDraft } from '@ymd/core/contract/checklists';
import { refuseIfNamed } from '@ymd/core/groups/references';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { TextField } from '@/components/ui/form/TextField';
import { MenuGroup } from '@/components/ui/Menu';
import { changedFields } from '@/hooks/recordWrites';
import { checklistWrites } from '@/hooks/useChecklists';
import { useGroups } from '@/hooks/useGroups';
import { goBack } from '@/lib/navigation';
import { newId } from '@/services/device/ids';
import { type ChecklistDraft, ItemFields } from './ItemFields';

interface Props {
  groupId: string;
  checklist?: StoredChecklist;
}

/** Leaves out the server's counts, which would make every item look changed. */
function draftOf({ title, items }: ChecklistDraft): ChecklistDraft {
  return { title, items: items.map(({ id, text }) => ({ id, text })) };
}

export function ChecklistForm({ groupId, checklist }: Props): ReactElement {
  const { t } = useTranslation();
  const groups = useGroups().items;
  const [before] = useState(() => draftOf(checklist ?? { title: '', items: [] }));
  const form = useForm({ resolver: zodResolver(checklistDraft), defaultValues: before });

  const save = ({ title, items: typed }: ChecklistDraft): void => {
    // Items get their ids here, so that they can be ticked before the server has seen them.
    const items = typed.length > 0 ? typed : [{ id: newId(), text: title }];
    if (!checklist) return router.replace(`/checklists/${checklistWrites.create({ groupId, title, items })}`);
    const removed = before.items.filter(({ id }) => !items.some((item) => item.id === id));
    refuseIfNamed(
      groups,
      removed.map(({ id }) => id),
      'checklist item',
    );
    checklistWrites.update(checklist.id, changedFields(before, { title, items }));
    goBack();
  };

  const onDelete = checklist && {
    label: t('checklists.form.delete'),
    title: t('checklists.form.deleteTitle', { title: checklist.title }),
    message: t('checklists.form.deleteMessage'),
    remove: () => {
      refuseIfNamed(
        groups,
        checklist.items.map(({ id }) => id),
        'checklist',
      );
      checklistWrites.remove(checklist.id);
      // The form goes back by one screen, which would be the deleted checklist's own grid.
      if (router.canGoBack()) router.back();
    },
  };

  return (
    <FormScreen
      form={form}
      title={t(checklist ? 'checklists.edit' : 'checklists.new')}
      onSave={save}
      onDelete={onDelete}
    >
      <MenuGroup>
        <TextField
          control={form.control}
          name="title"
          label={t('checklists.form.title')}
          placeholder={t('checklists.form.titleExample')}
          autoFocus={!checklist}
        />
      </MenuGroup>
      <ItemFields control={form.control} checklistId={checklist?.id} />
    </FormScreen>
  );
}
