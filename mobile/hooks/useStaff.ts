import type { Staff } from '@ymd/core/contract/accounts';
import { memo } from '@ymd/core/memo';
import { byName } from '@ymd/core/people/names';
import { findIn, type Found, type List, useList } from './useList';

const inOrder = memo((staff: readonly Staff[]) => [...staff].sort(byName));

/** Every staff member by name, deactivated ones included. */
export function useStaff(): List<Staff> {
  return useList('staff.list', { arrange: inOrder });
}

export function useStaffMember(id: string): Found<Staff> {
  return findIn(useStaff(), id);
}
