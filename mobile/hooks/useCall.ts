import { displayName } from '@ymd/core/people/names';
import { isParent, type Person } from '@ymd/core/texting/recipients';
import { t } from '@/lib/i18n';
import { dial } from '@/services/device/calls';
import { newId } from '@/services/device/ids';
import { attempt } from '@/stores/attempt';
import { toast } from '@/stores/overlays';
import { contactWrites } from './useContacts';

async function call(studentId: string, person: Person): Promise<void> {
  if (person.phone === null) return;
  try {
    await dial(person.phone);
  } catch {
    return toast(t('texting.contact.callFailed'), { tone: 'info' });
  }
  const audience = isParent(person) ? 'parents' : 'students';
  const id = newId();
  if (!attempt(() => contactWrites.create({ id, studentIds: [studentId], channel: 'call', audience })))
    return;
  toast(t('texting.contact.callLogged', { name: displayName(person) }), {
    action: { label: t('common.undo'), onPress: () => attempt(() => contactWrites.remove(id)) },
  });
}

/** Dials a student or one of their parents, and logs the call on the student. */
export function useCall(): typeof call {
  return call;
}
