import { displayName } from '@ymd/core/people/names';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { PersonRow } from '@/components/ui/PersonRow';
import { QueryState } from '@/components/ui/QueryState';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useMarks } from '@/hooks/useAttendance';
import { useStaff } from '@/hooks/useStaff';

type Props = Pick<SheetProps, 'open' | 'onClose'> & { eventId: string };

/** The names behind an event's count of staff, and so behind its ratio. */
export function StaffSheet({ open, onClose, eventId }: Props): ReactElement {
  const { t } = useTranslation();
  const marks = useMarks(eventId);
  const presentIds = new Set(marks.items.filter(({ present }) => present).map(({ personId }) => personId));
  const staff = useStaff().items.filter(({ id }) => presentIds.has(id));
  return (
    <Sheet open={open} onClose={onClose} title={t('trends.event.staffPresent')}>
      {staff.length > 0 ? (
        <Card flush>
          {staff.map((person) => (
            <PersonRow
              key={person.id}
              name={displayName(person)}
              last={person === staff.at(-1)}
              onPress={() => {
                onClose();
                router.push(`/staff/${person.id}`);
              }}
            />
          ))}
        </Card>
      ) : (
        <QueryState compact query={marks}>
          {() => <Text className="px-1">{t('trends.chart.noStaff')}</Text>}
        </QueryState>
      )}
    </Sheet>
  );
}
