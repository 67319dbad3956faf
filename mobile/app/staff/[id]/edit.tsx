import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AdminOnly } from '@/components/staff/AdminOnly';
import { EditStaff } from '@/components/staff/EditStaff';
import { WithStaff } from '@/components/staff/WithStaff';

export default function EditStaffScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <AdminOnly title={t('accounts.staff.edit')}>
      <WithStaff>{(staff) => <EditStaff staff={staff} />}</WithStaff>
    </AdminOnly>
  );
}
