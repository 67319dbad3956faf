import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { ListCell } from './ListCell';
import { useDrawDistance } from './useDrawDistance';
import { useRefreshControl } from './useRefreshControl';

type Passed = 'data' | 'keyExtractor' | 'getItemType' | 'extraData' | 'onScroll';

export interface ListProps<Item> extends Pick<FlashListProps<Item>, Passed> {
  /** Rows are recycled, so keep their state outside them. */
  renderItem: (row: { item: Item; index: number; last: boolean }) => ReactElement | null;
  /** `grouped` joins the rows into one card, `cards` spaces them, and `plain` adds nothing. */
  rows?: 'grouped' | 'cards' | 'plain';
  /** Scrolls away above the rows. */
  header?: ReactNode;
  empty?: ReactNode;
  footer?: ReactNode;
  onRefresh?: () => unknown;
}

function rowClass(rows: ListProps<unknown>['rows'], first: boolean, last: boolean): string {
  if (rows === 'plain') return '';
  if (rows === 'cards') return 'px-4 pb-3';
  // Each row reaches a pixel under the next, or the page shows through where a row ends between pixels.
  const ends = `${first ? 'rounded-t-card border-t' : ''} ${last ? 'rounded-b-card border-b' : '-mb-px pb-px'}`;
  return `mx-4 overflow-hidden border-x border-line bg-card ${ends}`;
}

export function List<Item>(props: ListProps<Item> & { band?: ReactNode }): ReactElement {
  const { renderItem, rows, band, header, empty, footer, onRefresh, onScroll, ...list } = props;
  const [drawDistance, drawAhead] = useDrawDistance();
  const lastIndex = (list.data?.length ?? 0) - 1;
  return (
    <FlashList
      {...list}
      drawDistance={drawDistance}
      onScroll={(event) => {
        drawAhead();
        onScroll?.(event);
      }}
      CellRendererComponent={ListCell}
      renderItem={({ item, index }) => (
        <View className={rowClass(rows, index === 0, index === lastIndex)}>
          {renderItem({ item, index, last: index === lastIndex })}
        </View>
      )}
      ListHeaderComponent={
        <>
          {band}
          <View className={header ? 'gap-3 px-4 pb-3 pt-4' : 'h-3'}>{header}</View>
        </>
      }
      ListEmptyComponent={<View className="px-4">{empty}</View>}
      ListFooterComponent={<View className="gap-4 p-4">{footer}</View>}
      // Holding a row in place would scroll the search field away as the results change.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      // A browser would drop the focus on every scroll, its own included.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      refreshControl={useRefreshControl(onRefresh)}
    />
  );
}
