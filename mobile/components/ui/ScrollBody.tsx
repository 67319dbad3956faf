import { type ReactElement, type ReactNode, useRef } from 'react';
import {
  type LayoutChangeEvent,
  Platform,
  ScrollView,
  type ScrollViewProps,
  TextInput,
  View,
} from 'react-native';
import { useRefreshControl } from './useRefreshControl';

interface Props extends Pick<ScrollViewProps, 'onScroll'> {
  /** Runs from edge to edge, above the padded content. */
  band?: ReactNode;
  onRefresh?: () => unknown;
  children: ReactNode;
}

const ROOM_FOR_ERROR = 48;

export function ScrollBody({ band, onRefresh, onScroll, children }: Props): ReactElement {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const lastHeight = useRef(0);

  // The keyboard makes the page shorter, which can leave the field being typed in below its end.
  const revealFocusedField = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    const shrank = layout.height < lastHeight.current;
    lastHeight.current = layout.height;
    if (!shrank || !content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_x, y, _width, height) => {
      const offset = y + height + ROOM_FOR_ERROR - layout.height;
      if (offset > 0) scroll.current?.scrollTo({ y: offset });
    });
  };

  return (
    <ScrollView
      ref={scroll}
      tabIndex={0}
      className="flex-1"
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      onScroll={onScroll}
      scrollEventThrottle={16}
      onLayout={Platform.OS === 'web' ? undefined : revealFocusedField}
    >
      <View ref={content} collapsable={false}>
        {band}
        <View className="gap-4 p-4 pb-8">{children}</View>
      </View>
    </ScrollView>
  );
}
