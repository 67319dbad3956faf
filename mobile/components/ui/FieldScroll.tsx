import { type ReactElement, useRef } from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';
import { focusedField } from '@/services/device/keyboard';

/** For the field's error, and the toast that comes with it. */
const ROOM_BELOW = 96;

/** Keeps the field being typed in on show when the keyboard shortens the view, or the text grows. */
export function FieldScroll({ children, onScroll, ...rest }: ScrollViewProps): ReactElement {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const view = useRef({ top: 0, height: 0 });

  const reveal = (): void => {
    if (!content.current || view.current.height === 0) return;
    focusedField(content.current)?.measureLayout(content.current, (_x, y, _width, height) => {
      // With little room, the field matters more than the space under it.
      const margin = Math.max(0, Math.min(ROOM_BELOW, view.current.height - height));
      const top = y + height + margin - view.current.height;
      if (top > view.current.top) scroll.current?.scrollTo({ y: top, animated: false });
    });
  };

  return (
    <ScrollView
      ref={scroll}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={(event) => {
        view.current.top = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
      }}
      onLayout={({ nativeEvent: { layout } }) => {
        view.current.height = layout.height;
        reveal();
      }}
      onContentSizeChange={reveal}
      {...rest}
    >
      <View ref={content} collapsable={false}>
        {children}
      </View>
    </ScrollView>
  );
}
