import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import type { TwoWayListProps } from './TwoWayList';
import { ListCell } from '@/components/ui/ListCell';
import { useDrawDistance } from '@/components/ui/useDrawDistance';

const stuckAt = (edge: 'top' | 'bottom' | 'left'): ViewStyle =>
  ({ position: 'sticky', [edge]: 0, zIndex: 1 }) as unknown as ViewStyle;

/** A browser scrolls one box both ways and holds sticky parts itself. Moving them from script would lag a frame. */
export function TwoWayList<Row>(props: TwoWayListProps<Row>): ReactElement {
  const { width, header, footer, rows, rowKey, renderRow, onSideways } = props;
  const [drawDistance, drawAhead] = useDrawDistance();
  return (
    <FlashList
      CellRendererComponent={ListCell}
      drawDistance={drawDistance}
      data={rows}
      keyExtractor={rowKey}
      renderItem={({ item }) => renderRow(item)}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={stuckAt('top')}
      ListFooterComponent={footer}
      ListFooterComponentStyle={stuckAt('bottom')}
      contentContainerStyle={{ width }}
      overrideProps={{ style: { overflowX: 'auto' } }}
      onScroll={({ nativeEvent }) => {
        if (nativeEvent.contentOffset.y > 0) drawAhead();
        onSideways(nativeEvent.contentOffset.x);
      }}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

export function Frozen({ children }: { children: ReactNode }): ReactElement {
  return <View style={stuckAt('left')}>{children}</View>;
}
