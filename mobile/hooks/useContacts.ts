import type { Contact } from '@ymd/core/contract/care';
import { memo } from '@ymd/core/memo';
import { t } from '@/lib/i18n';
import { nameOf } from './nameOf';
import { recordWrites } from './recordWrites';
import { type List, useList } from './useList';
import { currentProfile } from './useMe';

const newestFirst = memo((contacts: readonly Contact[]) =>
  [...contacts].sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1)),
);

/** The log of texts and calls, the newest first. */
export function useContacts(): List<Contact> {
  return useList('contacts.list', { arrange: newestFirst });
}

export const contactWrites = recordWrites('contacts', {
  describe: ({ channel, studentIds }) =>
    t(`sync.things.${channel}`, {
      count: studentIds.length,
      name: nameOf('students.list', studentIds[0] ?? ''),
    }),
  defaults: () => ({ staffId: currentProfile().staff.id, audience: 'students', outcome: 'opened' }) as const,
});
