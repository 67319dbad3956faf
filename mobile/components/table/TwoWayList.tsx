import { FlashList } from '@shopify/flash-list';
import { createContext, type ReactElement, type ReactNode, use, useState } from 'react';
import { Animated, type NativeScrollEvent, type NativeSyntheticEvent, View } from 'react-native';
import { ListCell } from '@/components/ui/ListCell';
import { useDrawDistance } from '@/components/ui/useDrawDistance';

export interface TwoWayListProps<Row> {
  /** Of the whole table, which may be far wider than the screen. */
  width: number;
  header: ReactElement;
  footer: ReactElement;
  rows: readonly Row[];
  rowKey: (row: Row) => string;
  renderRow: (row: Row) => ReactElement;
  onSideways: (offset: number) => void;
}

const Sideways = createContext<Animated.Value | number>(0);

/** Rows that scroll both ways between a header and a footer that stay in view. Only the visible rows are mounted. */
export function TwoWayList<Row>(props: TwoWayListProps<Row>): ReactElement {
  const { width, header, footer, rows, rowKey, renderRow, onSideways } = props;
  const [drawDistance, drawAhead] = useDrawDistance();
  const [offset] = useState(() => new Animated.Value(0));
  const onScroll = Animated.event([{ nativeEvent: { contentOffset: { x: offset } } }], {
    useNativeDriver: true,
    listener: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
      onSideways(nativeEvent.contentOffset.x),
  });
  return (
    <Sideways value={offset}>
      <Animated.ScrollView
        horizontal
        bounces={false}
        onScroll={onScroll}
        scrollEventThrottle={1}
        keyboardShouldPersistTaps="handled"
      >
        <View style={{ width }}>
          {header}
          <FlashList
            CellRendererComponent={ListCell}
            drawDistance={drawDistance}
            onScroll={drawAhead}
            data={rows}
            keyExtractor={rowKey}
            renderItem={({ item }) => renderRow(item)}
            // Holding a row in place would follow it down the table when the order changes.
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
          />
          {footer}
        </View>
      </Animated.ScrollView>
    </Sideways>
  );
}

/** Stays at the left edge, by moving right as far as the table has scrolled. */
export function Frozen({ children }: { children: ReactNode }): ReactElement {
  const translateX = use(Sideways);
  return <Animated.View style={{ zIndex: 1, transform: [{ translateX }] }}>{children}</Animated.View>;
}
