import { isoDay } from '@ymd/core/calendar/days';
import { dayOf } from '@ymd/core/calendar/zones';
import type { Contact } from '@ymd/core/contract/care';
import { byId } from '@ymd/core/memo';
import { displayName } from '@ymd/core/people/names';
import { lastContacts } from '@ymd/core/texting/contactLog';
import { formatRelativeDay } from '@/lib/dates';
import { t } from '@/lib/i18n';
import { useContacts } from './useContacts';
import { useMe, useMinistry } from './useMe';
import { useStaff } from './useStaff';
import { useToday } from './useToday';

/** Words for the parts of a log entry: "Texted", "2 days ago" and "you". */
export function useContactWords(): (contact: Contact) => { what: string; when: string; who: string } {
  const me = useMe();
  const { timeZone } = useMinistry();
  const staff = byId(useStaff().items);
  const today = useToday();
  return ({ channel, audience, createdAt, staffId }) => {
    const day = Math.min(today, dayOf(createdAt, timeZone));
    const leader = staff.get(staffId);
    return {
      what: t(`texting.log.what.${channel}.${audience}`),
      when:
        today - day < 7
          ? t('texting.log.when', { count: today - day })
          : t('texting.log.on', { date: formatRelativeDay(isoDay(day), isoDay(today)) }),
      who: staffId === me.id ? t('texting.log.you') : leader ? displayName(leader) : t('texting.log.someone'),
    };
  };
}

/** "Texted 2 days ago by you", or undefined for a student whom nobody has contacted. */
export function useLastContact(studentId: string | undefined): string | undefined {
  const wordsFor = useContactWords();
  const contact = lastContacts(useContacts().items).get(studentId ?? '');
  return contact && t('texting.log.last', wordsFor(contact));
}
