import type { ReportColumn, ReportRow } from '@ymd/core/contract/reports';
import { formatOf } from '@ymd/core/reports/columns';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NameCell } from '@/components/table/NameCell';
import { Table, type TableColumn } from '@/components/table/Table';
import { ContactButtons } from '@/components/texting/ContactButtons';
import { Checkbox } from '@/components/ui/Checkbox';
import { Text } from '@/components/ui/Text';
import { useMinistry } from '@/hooks/useMe';
import type { ReportView } from '@/hooks/useReportView';
import { COLUMN_SHAPES } from '@/lib/reportText';
import { SortHeading, TotalCell, ValueCell } from './ReportCells';

const rowKey = ({ studentId }: ReportRow): string => studentId;

const isEvent = ({ key }: ReportColumn): boolean => formatOf(key).kind === 'mark';

/** A phone shows only a grid's first few columns, and the recent events are the ones that matter. */
function latestEventFirst(columns: readonly ReportColumn[]): ReportColumn[] {
  const events = columns.filter(isEvent);
  return columns.map((column) => (isEvent(column) && events.pop()) || column);
}

function BesideBox({ box, children }: { box: ReactNode; children: ReactNode }): ReactElement {
  return (
    <View className="flex-row items-center">
      <View className="w-11">{box}</View>
      <View className="flex-1">{children}</View>
    </View>
  );
}

export function ReportTable({ title, view }: { title: string; view: ReportView }): ReactElement {
  const { t } = useTranslation();
  const { region } = useMinistry();
  const { shown, sort, sortBy, selectedIds, select } = view;
  const { rows } = shown;
  const [nameColumn, ...others] = shown.columns as [ReportColumn, ...ReportColumn[]];
  const isSelected = ({ studentId }: ReportRow): boolean => selectedIds.has(studentId);

  const names: TableColumn<ReportRow> = {
    key: nameColumn.key,
    width: 148,
    header: (
      <BesideBox
        box={
          <Checkbox
            label={t('reports.selectAll')}
            checked={rows.every(isSelected)}
            onChange={(on) => select(rows, on)}
          />
        }
      >
        <SortHeading column={nameColumn} sort={sort} onSort={sortBy} />
      </BesideBox>
    ),
    cell: (row) => (
      <BesideBox
        box={
          <Checkbox
            label={t('reports.select', { name: String(row.name) })}
            checked={isSelected(row)}
            onChange={(on) => select([row], on)}
          />
        }
      >
        <NameCell studentId={row.studentId} name={String(row.name)} />
      </BesideBox>
    ),
    footer: (
      <Text variant="meta" weight="semibold" tone="body" className="pl-11">
        {t('reports.totals.title')}
      </Text>
    ),
  };

  const contact: TableColumn<ReportRow> = {
    key: 'contact',
    width: 104,
    header: (
      <Text variant="meta" weight="semibold" tone="body" className="text-center">
        {t('reports.contact')}
      </Text>
    ),
    cell: ({ studentId }) => (
      // The key keeps a recycled row from inheriting another student's open sheet.
      <View key={studentId} className="items-center py-1">
        <ContactButtons studentId={studentId} />
      </View>
    ),
  };

  const values = latestEventFirst(others).map((column): TableColumn<ReportRow> => {
    const { kind } = formatOf(column.key);
    return {
      key: column.key,
      width: COLUMN_SHAPES[kind].width,
      header: <SortHeading column={column} sort={sort} onSort={sortBy} />,
      cell: (row) => <ValueCell value={row[column.key] ?? null} kind={kind} region={region} />,
      footer: <TotalCell column={column} rows={rows} />,
    };
  });
  // Call and Text would push the figures off a phone's screen, so they lead only where numbers do.
  const startsWithPhone = others[0] !== undefined && formatOf(others[0].key).kind === 'phone';

  return (
    <Table
      label={t('reports.table', { title })}
      frozen={names}
      columns={startsWithPhone ? [contact, ...values] : [...values, contact]}
      rows={rows}
      rowKey={rowKey}
      isHighlighted={isSelected}
    />
  );
}
