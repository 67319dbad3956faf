import type { ReactElement } from 'react';
import { StaffDetail } from '@/components/staff/StaffDetail';
import { WithRecord } from '@/components/ui/WithRecord';
import { useRouteId } from '@/hooks/useRouteId';
import { useStaffMember } from '@/hooks/useStaff';

export default function StaffScreen(): ReactElement {
  return (
    <WithRecord query={useStaffMember(useRouteId())}>{(staff) => <StaffDetail staff={staff} />}</WithRecord>
  );
}
