import { PERMISSIONS } from '@ymd/core/contract/access';
import type { Staff } from '@ymd/core/contract/accounts';
import { conflict, gone, invalid } from '@ymd/core/contract/refusal';
import { memo } from '@ymd/core/memo';
import { foldName } from '@ymd/core/people/names';
import { isDuplicate } from '../db/database';
import type { Store } from '../db/store';
import type { Actor, Body } from './context';
import { localised } from './people';

/** Moments and contacts name their author, so a deleted account leaves a blank row, marked by an address that cannot exist. */
const DELETED = '@deleted.invalid';
const deletedEmail = (id: string): string => id + DELETED;
const isDeleted = ({ id, email }: Staff): boolean => email === deletedEmail(id);

const isActiveAdmin = ({ role, active }: Staff): boolean => active && role === 'admin';

/** What the activity log records of a person's access. */
export const accessOf = ({ role, permissions }: Staff): Record<string, boolean> => ({
  admin: role === 'admin',
  ...permissions,
});

/** With such an address an admin could keep an account that no other admin sees, or can switch off. */
function refuseDeletedEmail(email: string | undefined): void {
  if (email?.endsWith(DELETED)) throw invalid('Check email address', 'email');
}

function refuseTakenEmail(error: unknown): never {
  throw isDuplicate(error)
    ? conflict('email_taken', 'That email address already has an account', 'email')
    : error;
}

async function hasOtherAdmin(store: Store, id: string): Promise<boolean> {
  return (await store.staff.all()).some((other) => other.id !== id && isActiveAdmin(other));
}

/** Safe under two requests at once, because a ministry's writes take turns. */
async function keepAnAdmin(store: Store, after: Staff, before: Staff): Promise<void> {
  if (isActiveAdmin(before) && !isActiveAdmin(after) && !(await hasOtherAdmin(store, before.id)))
    throw conflict('last_admin', 'A ministry needs an admin. Make someone else an admin first');
}

export const listStaff = memo((staff: readonly Staff[]) => ({
  items: staff.filter((each) => !isDeleted(each)),
}));

export async function getStaff(store: Store, id: string): Promise<Staff> {
  const staff = await store.staff.get(id);
  if (isDeleted(staff)) throw gone('staff member');
  return staff;
}

/** Permissions that are not given are not granted. */
export async function addStaff(
  store: Store,
  person: Body<'auth.invite'>,
  passwordHash: string | null,
): Promise<Staff> {
  refuseDeletedEmail(person.email);
  const { firstName, lastName, email, phone = null, role = 'staff' } = localised(store, person);
  const permissions = Object.fromEntries(
    PERMISSIONS.map((name) => [name, person.permissions?.[name] ?? false]),
  ) as Staff['permissions'];
  const staff = await store.staff
    .create({ firstName, lastName, email, phone, role, permissions, active: true })
    .catch(refuseTakenEmail);
  await store.accounts.open(staff.id, passwordHash);
  return staff;
}

export async function updateStaff(
  actor: Actor,
  store: Store,
  id: string,
  body: Body<'staff.update'>,
): Promise<Staff> {
  const before = await getStaff(store, id);
  refuseDeletedEmail(body.email);
  const permissions = body.permissions && { ...before.permissions, ...body.permissions };
  const after = await store.staff
    .update(id, { ...localised(store, body), permissions }, (merged) => keepAnAdmin(store, merged, before))
    .catch(refuseTakenEmail);

  const emailChanged = after.email !== before.email;
  // A link that went to a mistyped address must not outlive the correction.
  if (emailChanged || !after.active) await store.accounts.dropLinks(id);
  const was: Record<string, boolean> = { ...accessOf(before), active: before.active, emailChanged: false };
  const changed = Object.entries({ ...accessOf(after), active: after.active, emailChanged }).filter(
    ([name, value]) => value !== was[name],
  );
  if (changed.length > 0) await store.audit(actor.id, 'permissions', id, Object.fromEntries(changed));
  return after;
}

export async function deleteAccount(actor: Actor, store: Store, id: string): Promise<void> {
  const before = await getStaff(store, id);
  const blank = {
    firstName: 'Former',
    lastName: 'staff',
    phone: null,
    email: deletedEmail(id),
    active: false,
  };
  await store.staff.update(id, blank, (merged) => keepAnAdmin(store, merged, before));
  await store.accounts.close(id);
  const connections = await store.connections.where({ staffId: id });
  await store.connections.change(connections.map((connection) => ({ ...connection, present: false })));
  await store.audit(actor.id, 'accountDeleted', id);
}

export async function deleteMinistry(actor: Actor, store: Store, typedName: string): Promise<void> {
  if (foldName(typedName) !== foldName(store.ministry.name))
    throw invalid('That is not the ministry’s name', 'name');
  if (await hasOtherAdmin(store, actor.id))
    throw conflict(
      'other_admins',
      'The ministry has another admin, so you cannot delete it. You can delete your own account',
    );
  await store.deleteMinistry();
}
