import type { ReactElement } from 'react';
import { EditStaff } from '@/components/staff/EditStaff';
import { WithRecord } from '@/components/ui/WithRecord';
import { useCan } from '@/hooks/useMe';
import { useRouteId } from '@/hooks/useRouteId';
import { useStaffMember } from '@/hooks/useStaff';

export default function EditStaffScreen(): ReactElement {
  return (
    <WithRecord query={useStaffMember(useRouteId())} allowed={useCan('admin')}>
      {(staff) => <EditStaff staff={staff} />}
    </WithRecord>
  );
}
