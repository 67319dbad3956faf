import { type ComponentProps, type ReactElement, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * A FlashList cell that drops a late layout event. FlashList 2.0 throws when one arrives for a row
 * that a search or filter has just removed.
 */
export function ListCell({
  index,
  onLayout,
  ...view
}: ComponentProps<typeof View> & { index: number }): ReactElement {
  const shownIndex = useRef<number>(undefined);
  useLayoutEffect(() => {
    shownIndex.current = index;
    return () => {
      shownIndex.current = undefined;
    };
  }, [index]);
  return <View {...view} onLayout={(event) => shownIndex.current === index && onLayout?.(event)} />;
}
