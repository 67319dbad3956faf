import type { Staff } from '@ymd/core/contract/accounts';
import { displayName } from '@ymd/core/people/names';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { savedAndBack } from '@/components/ui/form/FormScreen';
import { changedFields } from '@/hooks/recordWrites';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useMe } from '@/hooks/useMe';
import { toast } from '@/stores/overlays';
import { StaffForm, type StaffValues } from './StaffForm';

export function EditStaff({ staff }: { staff: Staff }): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const update = useApiMutation('staff.update');
  const remove = useApiMutation('staff.remove');
  const [opened] = useState(staff);
  const params = { id: staff.id };

  // Only what was changed here, so that saving cannot hand back a permission that another admin just took away.
  const save = async ({ permissions, ...values }: StaffValues): Promise<void> => {
    const body = {
      ...changedFields(opened, values),
      permissions: changedFields(opened.permissions, permissions),
    };
    await update.mutateAsync({ params, body });
    savedAndBack();
  };

  const onDelete = {
    label: t('accounts.staff.delete'),
    title: t('accounts.staff.deleteTitle', { name: displayName(staff) }),
    message: t('accounts.staff.deleteMessage'),
    remove: () => remove.mutateAsync({ params }).then(() => toast(t('accounts.staff.deleted'))),
    leave: () => router.dismissTo('/staff'),
  };

  return <StaffForm staff={opened} onSave={save} onDelete={staff.id === me.id ? undefined : onDelete} />;
}
