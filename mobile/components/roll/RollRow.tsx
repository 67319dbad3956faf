import type { MinistryEvent } from '@ymd/core/contract/events';
import { displayName } from '@ymd/core/people/names';
import { memo, type ReactElement } from 'react';
import { PersonRow } from '@/components/ui/PersonRow';
import { marking } from '@/hooks/useAttendance';
import { type RollPerson, typeOf } from '@/hooks/useRoll';
import { attempt } from '@/stores/attempt';
import { save } from '@/stores/writes';

interface Props {
  eventId: MinistryEvent['id'];
  eventName: string;
  person: RollPerson;
  detail: string;
  present: boolean;
  last: boolean;
}

/** Every prop is a plain value or a cached record, so a tap redraws only the row that it changes. */
export const RollRow = memo(function RollRow({
  eventId,
  eventName,
  person,
  detail,
  present,
  last,
}: Props): ReactElement {
  const event = { id: eventId, name: eventName };
  return (
    <PersonRow
      name={displayName(person)}
      detail={detail}
      checked={present}
      last={last}
      onPress={() => attempt(() => save(marking(event, person, typeOf(person), !present)))}
    />
  );
});
