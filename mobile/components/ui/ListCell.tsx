import { type ReactElement, type Ref, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * FlashList's cell. A browser reports a layout a moment late, and FlashList throws if the list has
 * shrunk by then, so a report goes to the row that the cell holds now, or nowhere once it is gone.
 */
export function ListCell({ onLayout, ref, style, children }: ViewProps & { ref?: Ref<View> }): ReactElement {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => {
      report.current = undefined;
    };
  }, [onLayout]);
  return (
    <View ref={ref} style={style} onLayout={(event) => report.current?.(event)}>
      {children}
    </View>
  );
}
