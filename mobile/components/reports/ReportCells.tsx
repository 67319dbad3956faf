import type { Cell, ReportColumn, ReportRow } from '@ymd/core/contract/reports';
import { formatOf } from '@ymd/core/reports/columns';
import type { Kind } from '@ymd/core/reports/scope';
import { type Sort, totalOf } from '@ymd/core/reports/view';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { memo, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { openNames } from '@/lib/nameLinks';
import { cellText, COLUMN_SHAPES, headingOf, totalText } from '@/lib/reportText';
import type { Side } from '@/stores/selections';

const aligned = (kind: Kind): string => (COLUMN_SHAPES[kind].centred ? 'px-1 text-center' : 'px-2.5');

interface HeadingProps {
  column: ReportColumn;
  sort: Sort;
  onSort: (key: string) => void;
}

export function SortHeading({ column, sort, onSort }: HeadingProps): ReactElement {
  const { t } = useTranslation();
  const { title, detail, full } = headingOf(column);
  const { centred } = COLUMN_SHAPES[formatOf(column.key).kind];
  const order = sort.key === column.key && (sort.descending ? 'descending' : 'ascending');
  const align = centred ? 'text-center' : '';
  return (
    <Touchable
      aria-label={t(`reports.${order || 'sortBy'}`, { column: full })}
      onPress={() => onSort(column.key)}
      className={`min-h-12 grow flex-row items-center gap-0.5 py-1 ${centred ? 'justify-center px-0.5' : column.key === 'name' ? '' : 'px-2.5'}`}
    >
      <View className="shrink">
        <Text
          variant="meta"
          weight="semibold"
          tone={order ? 'link' : 'body'}
          numberOfLines={3}
          className={align}
        >
          {title}
        </Text>
        {detail ? (
          <Text variant="tiny" numberOfLines={1} className={align}>
            {detail}
          </Text>
        ) : null}
      </View>
      {order && <Icon as={sort.descending ? ArrowDown : ArrowUp} size={13} strokeWidth={2.5} tone="link" />}
    </Touchable>
  );
}

interface ValueProps {
  value: Cell;
  kind: Kind;
  region: string;
}

export const ValueCell = memo(function ValueCell({ value, kind, region }: ValueProps): ReactElement {
  if (value === null) {
    return (
      <Text tone="muted" className={aligned(kind)}>
        –
      </Text>
    );
  }
  const text = cellText(value, kind, region);
  if (kind === 'mark') {
    // A filled dot against a speck, which needs no colour and is far cheaper to draw than an icon.
    const dot = value ? 'h-4 w-4 bg-success' : 'h-1 w-1 bg-outline';
    return <View accessible role="img" aria-label={text} className={`self-center rounded-full ${dot}`} />;
  }
  return (
    <Text
      tone={value === true ? 'success' : 'body'}
      weight={value === true ? 'semibold' : 'normal'}
      numberOfLines={kind === 'longText' ? 4 : 2}
      className={`py-0.5 ${aligned(kind)}`}
    >
      {text}
    </Text>
  );
});

/** A column's total, which opens the students behind it. */
export function TotalCell({
  column,
  rows,
}: {
  column: ReportColumn;
  rows: readonly ReportRow[];
}): ReactElement | null {
  const { t } = useTranslation();
  const total = useMemo(() => totalOf(rows, column.key), [rows, column.key]);
  if (!total) return null;
  const { kind } = formatOf(column.key);
  const { full } = headingOf(column);
  const text = totalText(total, kind);
  const { measure, studentIds } = total;
  const side = (value: boolean): Side => {
    const label = cellText(value, kind, '');
    return {
      label,
      title: t('reports.totals.side', { column: full, side: label.toLowerCase() }),
      studentIds: rows.filter((row) => row[column.key] === value).map(({ studentId }) => studentId),
    };
  };
  const open = (): void =>
    openNames(
      measure === 'yes'
        ? { ...side(true), sides: [side(true), side(false)] }
        : { title: t(`reports.totals.names.${measure}`, { column: full }), studentIds },
    );
  return (
    <Touchable
      aria-label={t('reports.totals.open', { column: full, total: text })}
      onPress={open}
      className="min-h-12 justify-center"
    >
      <Text weight="semibold" tone="link" className={aligned(kind)}>
        {text}
      </Text>
    </Touchable>
  );
}
