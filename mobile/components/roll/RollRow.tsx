import { displayName } from '@ymd/core/people/names';
import { memo, type ReactElement } from 'react';
import { StudentRow } from '@/components/students/StudentRow';
import { PersonRow } from '@/components/ui/PersonRow';
import { marking } from '@/hooks/useAttendance';
import { type RollPerson, typeOf } from '@/hooks/useRoll';
import { t } from '@/lib/i18n';
import { attempt } from '@/stores/attempt';
import { save } from '@/stores/writes';

interface Props {
  eventId: string;
  eventName: string;
  person: RollPerson;
  present: boolean;
  last: boolean;
}

/** Every prop is a plain value or a cached record, so a tap redraws only the row that it changes. */
export const RollRow = memo(function RollRow({
  eventId,
  eventName,
  person,
  present,
  last,
}: Props): ReactElement {
  const event = { id: eventId, name: eventName };
  const row = {
    checked: present,
    last,
    onPress: () => attempt(() => save(marking(event, person, typeOf(person), !present))),
  };
  if ('role' in person)
    return <PersonRow name={displayName(person)} detail={t('events.roll.staff')} {...row} />;
  return <StudentRow student={person} {...row} />;
});
