import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListExpired } from '@/components/names/ListExpired';
import { ReportScreen } from '@/components/reports/ReportScreen';
import { NotAllowed } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useCan } from '@/hooks/useMe';
import { useNamedList } from '@/hooks/useNamedList';

export default function Report(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ list?: string; groupId?: string }>();
  const allowed = useCan('manageGroups');
  const list = useNamedList(params);
  if (allowed && list?.data) return <ReportScreen list={{ ...list.data, groupId: params.groupId }} />;

  const waiting = list ? <QueryState query={list}>{() => null}</QueryState> : <ListExpired />;
  return <Screen title={t('reports.title')}>{allowed ? waiting : <NotAllowed />}</Screen>;
}
