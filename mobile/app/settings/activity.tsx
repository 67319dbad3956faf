import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityRow } from '@/components/settings/ActivityRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { ListScreen } from '@/components/ui/Screen';
import { useApiQuery } from '@/hooks/useApiQuery';

export default function ActivityScreen(): ReactElement {
  const { t } = useTranslation();
  const log = useApiQuery('audit.list');
  const nothing = (
    <EmptyState icon={ScrollText} title={t('accounts.audit.empty')} message={t('accounts.audit.hint')} />
  );
  return (
    <ListScreen
      title={t('accounts.audit.title')}
      data={log.data?.items ?? []}
      keyExtractor={({ id }) => id}
      renderItem={({ item, last }) => <ActivityRow entry={item} last={last} />}
      onRefresh={log.refetch}
      empty={<QueryState query={log}>{() => nothing}</QueryState>}
    />
  );
}
