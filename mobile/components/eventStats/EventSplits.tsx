import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { EventStats } from '@ymd/core/contract/trends';
import { ShareRow } from '@/components/trends/ShareRow';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { EventComparison } from './EventComparison';

const SPLITS = [
  ['gender', 'violet'],
  ['grade', 'link'],
  ['school', 'teal'],
] as const;

interface Props {
  stats: EventStats;
  onOpen: (label: string, count: number, students: EventStats['present']) => void;
}

/** Who came to an event, by gender, grade and school. */
export function EventSplits({ stats, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const { students, guests, previous, present } = stats;
  if (students === 0)
    return (
      <EmptyState icon={Users} title={t('trends.event.nobody')} message={t('trends.event.nobodyHint')} />
    );
  return (
    <>
      {guests > 0 && <Notice message={t('trends.event.guests', { count: guests })} />}
      {previous && <EventComparison students={students} previous={previous} />}
      {SPLITS.filter(([by]) => stats[by].length > 0).map(([by, tone]) => (
        <Card key={by} title={t(`trends.breakdown.by.${by}`)}>
          <View className="-my-1.5">
            {stats[by].map(({ key, ...row }) => (
              <ShareRow
                key={key}
                {...row}
                tone={tone}
                onPress={() =>
                  onOpen(
                    row.label,
                    row.count,
                    present.filter((student) => student[by] === key),
                  )
                }
              />
            ))}
          </View>
        </Card>
      ))}
    </>
  );
}
