import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { useCramped, useTextScale } from '@/hooks/useTextScale';
import { useWidth } from '@/hooks/useWidth';
import { columnWindow, WINDOW_STEP } from './columnWindow';
import { Frozen, TwoWayList } from './TwoWayList';

export interface TableColumn<Row> {
  key: string;
  /** At normal text size. Columns grow with the text, and to fill a wide screen. */
  width: number;
  header: ReactNode;
  cell: (row: Row) => ReactNode;
  footer?: ReactNode;
}

interface Props<Row> {
  label: string;
  /** Stays in view while the other columns scroll. */
  frozen: TableColumn<Row>;
  columns: readonly TableColumn<Row>[];
  rows: readonly Row[];
  rowKey: (row: Row) => string;
  isHighlighted?: (row: Row) => boolean;
}

const FROZEN_SHARE = { least: 0.2, most: 0.55 };
const sum = (numbers: readonly number[]): number => numbers.reduce((all, one) => all + one, 0);

/** A card with a frozen first column, a header and a totals row. It fills the height that it is given. */
export function Table<Row>({
  label,
  frozen,
  columns,
  rows,
  rowKey,
  isHighlighted,
}: Props<Row>): ReactElement {
  const [room, onLayout] = useWidth();
  // Null until the table is first scrolled sideways.
  const [offset, setOffset] = useState<number | null>(null);
  const textScale = useTextScale();
  // Very large text leaves no room beside a name, so each name gets a line above its cells.
  const stacked = useCramped();

  const beside = stacked
    ? 0
    : Math.round(
        Math.min(room * FROZEN_SHARE.most, Math.max(room * FROZEN_SHARE.least, frozen.width * textScale)),
      );
  const scale = Math.max(textScale, (room - beside) / sum(columns.map(({ width }) => width)));
  const widths = columns.map(({ width }) => Math.floor(width * scale));
  const { first, end, before } = columnWindow(widths, offset ?? 0, room);
  const width = Math.max(room, beside + sum(widths));

  const line = (
    role: 'columnheader' | 'cell',
    ground: string,
    border: string,
    draw: (column: TableColumn<Row>) => ReactNode,
  ): ReactElement => (
    <View role="row" className={`min-h-12 ${stacked ? 'items-start' : 'flex-row'} ${ground} ${border}`}>
      <Frozen>
        <View
          role={role}
          className={`grow justify-center ${stacked ? '' : 'border-r border-line'} ${ground}`}
          style={{ width: stacked ? room : beside }}
        >
          {draw(frozen)}
        </View>
      </Frozen>
      <View className="flex-row" style={{ paddingLeft: before }}>
        {columns.slice(first, end).map((column, at) => (
          <View key={column.key} role={role} className="justify-center" style={{ width: widths[first + at] }}>
            {draw(column)}
          </View>
        ))}
      </View>
    </View>
  );

  return (
    <View className="flex-1 overflow-hidden rounded-card border border-line bg-card">
      <View role="table" aria-label={label} className="flex-1" onLayout={onLayout}>
        <TwoWayList
          width={width}
          rows={rows}
          rowKey={rowKey}
          header={line('columnheader', 'bg-card', 'border-b border-outline', ({ header }) => header)}
          renderRow={(row) =>
            line('cell', isHighlighted?.(row) ? 'bg-chosen' : 'bg-card', 'border-b border-line', ({ cell }) =>
              cell(row),
            )
          }
          footer={line('cell', 'bg-card', 'border-t border-outline', (column) =>
            stacked && column === frozen ? null : column.footer,
          )}
          onSideways={(x) =>
            (x > 0 || offset !== null) && setOffset(Math.round(x / WINDOW_STEP) * WINDOW_STEP)
          }
        />
      </View>
      {/* Columns can end exactly at the card's edge, which would hide that there are more. */}
      {width > room && offset === null && (
        <View pointerEvents="none" className="absolute right-0 top-9 rounded-l-full bg-primary py-1 pl-0.5">
          <Icon as={ChevronsRight} size={16} tone="on-primary" />
        </View>
      )}
    </View>
  );
}
