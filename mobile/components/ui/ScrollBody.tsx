import type { ReactElement, ReactNode } from 'react';
import { type ScrollViewProps, View } from 'react-native';
import { FieldScroll } from './FieldScroll';
import { useRefreshControl } from './useRefreshControl';

interface Props extends Pick<ScrollViewProps, 'onScroll'> {
  /** Runs from edge to edge, above the padded content. */
  band?: ReactNode;
  onRefresh?: () => unknown;
  children: ReactNode;
}

export function ScrollBody({ band, onRefresh, onScroll, children }: Props): ReactElement {
  return (
    <FieldScroll style={{ flex: 1 }} refreshControl={useRefreshControl(onRefresh)} onScroll={onScroll}>
      {band}
      <View className="gap-4 p-4 pb-8">{children}</View>
    </FieldScroll>
  );
}
