import { displayName } from '@ymd/core/people/names';
import { memo, type ReactElement, use } from 'react';
import { StudentRow } from '@/components/students/StudentRow';
import { PersonRow } from '@/components/ui/PersonRow';
import { marking } from '@/hooks/useAttendance';
import { type RollPerson, typeOf } from '@/hooks/useRoll';
import { t } from '@/lib/i18n';
import { attempt } from '@/stores/attempt';
import { save } from '@/stores/writes';
import { AttendanceContext } from './attendanceContext';

interface Props {
  eventId: string;
  eventName: string;
  person: RollPerson;
  last: boolean;
}

/** Every prop is a plain value or a cached record, so a tap redraws only the row that it changes. */
const Row = memo(function Row({
  eventId,
  eventName,
  person,
  present,
  last,
}: Props & { present: boolean }): ReactElement {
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

export function RollRow(props: Props): ReactElement {
  return <Row {...props} present={use(AttendanceContext).present.has(props.person.id)} />;
}
