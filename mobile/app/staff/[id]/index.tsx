import type { ReactElement } from 'react';
import { StaffDetail } from '@/components/staff/StaffDetail';
import { WithStaff } from '@/components/staff/WithStaff';

export default function StaffScreen(): ReactElement {
  return <WithStaff>{(staff) => <StaffDetail staff={staff} />}</WithStaff>;
}
