import Columns3 from 'lucide-react-native/icons/columns-3';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LastUpdated } from '@/components/sync/LastUpdated';
import { ChipRow } from '@/components/ui/Chip';
import { EmptyState, NothingMatches } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useLayouts } from '@/hooks/useLayouts';
import { usePeriod } from '@/hooks/usePeriod';
import { useReport } from '@/hooks/useReport';
import { useReportView } from '@/hooks/useReportView';
import type { NameList } from '@/stores/selections';
import { ColumnsSheet } from './ColumnsSheet';
import { LayoutChip } from './LayoutChip';
import { PeriodChips } from './PeriodChips';
import { ReportBar } from './ReportBar';
import { ReportTable } from './ReportTable';

export function ReportScreen({ list }: { list: NameList }): ReactElement {
  const { t } = useTranslation();
  const { title, groupId } = list;
  const layouts = useLayouts(groupId);
  const period = usePeriod(layouts.fields);
  const query = useReport(list, layouts.fields, period.options, layouts.settled);
  const [search, setSearch] = useState('');
  const [choosingColumns, setChoosingColumns] = useState(false);
  const view = useReportView(query.data, search);

  const total = query.data?.rows.length ?? list.studentIds.length;
  const shown = query.data ? view.shown.rows.length : total;
  const subtitle = [
    shown < total ? t('reports.someOf', { shown, total }) : t('common.students', { count: total }),
    ...(view.selected.length > 0 ? [t('reports.selected', { count: view.selected.length })] : []),
  ].join(' · ');
  const heading = { title, groupId, about: [layouts.chosen.name, ...period.words] };
  const stale = query.isPlaceholderData;

  const content = (): ReactElement => {
    if (total === 0)
      return <EmptyState icon={Users} title={t('reports.nobody')} message={t('reports.nobodyHint')} />;
    if (shown === 0) return <NothingMatches onClear={() => setSearch('')} />;
    // Other columns make a new table, which starts at its left edge.
    return <ReportTable key={view.shown.columns.map(({ key }) => key).join()} title={title} view={view} />;
  };

  return (
    <Screen
      wide
      scroll={false}
      title={title}
      subtitle={subtitle}
      actions={
        <IconButton
          icon={Columns3}
          label={t('reports.columns.title')}
          onPress={() => setChoosingColumns(true)}
        />
      }
      bottomBar={query.data && total > 0 && <ReportBar view={view} heading={heading} stale={stale} />}
    >
      <View className="gap-1 px-4 pt-3">
        <SearchField value={search} onChange={setSearch} label={t('reports.search')} />
        <ChipRow>
          <LayoutChip layouts={layouts} />
          <PeriodChips period={period} />
        </ChipRow>
        <LastUpdated query={query} />
      </View>
      <View aria-busy={stale} className={`flex-1 px-2 pb-2 pt-1 ${stale ? 'opacity-50' : ''}`}>
        <QueryState query={query}>{content}</QueryState>
      </View>
      <ColumnsSheet
        open={choosingColumns}
        onClose={() => setChoosingColumns(false)}
        layouts={layouts}
        groupId={groupId}
      />
    </Screen>
  );
}
