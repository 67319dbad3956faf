import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isoDay } from '@ymd/core/calendar/days';
import type { StudentAttendance } from '@ymd/core/contract/trends';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/Menu';
import { Text } from '@/components/ui/Text';
import { useStudentAttendance } from '@/hooks/useStats';
import { useToday } from '@/hooks/useToday';
import { formatDay, formatRelativeDay } from '@/lib/dates';
import { openEventStats } from '@/lib/statsLinks';
import { Figures } from './Figures';
import { YearStrip } from './YearStrip';

const SHOWN_FIRST = 3;

function History({ recent, rate, weeks, lastAttendedOn }: StudentAttendance): ReactElement {
  const { t } = useTranslation();
  const today = isoDay(useToday());
  const [all, setAll] = useState(false);
  if (rate === null) return <Text>{t('trends.student.none')}</Text>;
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-x-3">
        <Text variant="title">{t('trends.percent', { percent: Math.round(rate) })}</Text>
        <View className="shrink">
          <Text tone="strong">
            {t('trends.student.rate', {
              came: recent.filter(({ present }) => present).length,
              count: recent.length,
            })}
          </Text>
          {lastAttendedOn ? (
            <Text variant="meta">
              {t('trends.student.lastCame', { date: formatRelativeDay(lastAttendedOn, today) })}
            </Text>
          ) : null}
        </View>
      </View>
      <YearStrip weeks={weeks} />
      <View className="-mx-4 -mb-2 border-t border-line">
        {(all ? recent : recent.slice(0, SHOWN_FIRST)).map(({ eventId, name, date, present }) => (
          <MenuRow
            key={eventId}
            icon={present ? Check : Minus}
            tint={present ? 'green' : 'grey'}
            label={name}
            detail={formatDay(date, 'full')}
            value={t(present ? 'trends.student.came' : 'trends.student.missed')}
            onPress={() => openEventStats(eventId)}
          />
        ))}
        {recent.length > SHOWN_FIRST && (
          <Button
            small
            variant="link"
            label={
              all ? t('trends.student.showFewer') : t('trends.student.showAll', { count: recent.length })
            }
            onPress={() => setAll(!all)}
          />
        )}
      </View>
    </>
  );
}

export function StudentAttendanceCard({ studentId }: { studentId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('trends.attendance')}>
      <Figures compact query={useStudentAttendance(studentId)}>
        {(attendance) => <History {...attendance} />}
      </Figures>
    </Card>
  );
}
