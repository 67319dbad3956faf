export const PERMISSIONS = [
  'editStudents',
  'viewMoments',
  'manageGroups',
  'manageEvents',
  'sendTexts',
] as const;
export type Permission = (typeof PERMISSIONS)[number];

/** Who may call a route: anyone, any active staff member, the holder of a permission, or an admin. */
export type Access = 'public' | 'staff' | Permission | 'admin';

export interface Holder {
  role: 'admin' | 'staff';
  permissions: Record<Permission, boolean>;
}

/** Whether an active staff member meets a rule. An admin holds every permission. */
export function may(holder: Holder, access: Access): boolean {
  if (holder.role === 'admin' || access === 'public' || access === 'staff') return true;
  return access !== 'admin' && holder.permissions[access];
}
