import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Trend } from '@ymd/core/contract/trends';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useCan } from '@/hooks/useMe';

/** Whether a trend has no event, this year or last, and nobody new. */
export function isBlank({ points, yearAgo, summary }: Trend): boolean {
  return (
    summary.newStudents === 0 &&
    [...points, ...yearAgo].every(({ events, eventsWithoutRoll }) => events + eventsWithoutRoll === 0)
  );
}

export function NoAttendance(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={ChartLine}
      title={t('trends.noRolls')}
      message={t('trends.noRollsHint')}
      action={{ label: t('trends.goToEvents'), onPress: () => router.navigate('/events') }}
    >
      {useCan('admin') && (
        <Button variant="link" label={t('trends.importHistory')} onPress={() => router.push('/import')} />
      )}
    </EmptyState>
  );
}
