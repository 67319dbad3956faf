import type { ComponentProps, ReactElement } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

/**
 * A FlashList cell that drops a late layout event. FlashList 2 forgets a row as soon as it starts to
 * draw a shorter list, even while the row is still mounted, and throws if its layout arrives then.
 */
export function ListCell({
  index,
  onLayout,
  ...view
}: ComponentProps<typeof View> & { index: number }): ReactElement {
  const report = (event: LayoutChangeEvent): void => {
    try {
      onLayout?.(event);
    } catch (error) {
      if (!(error instanceof Error && error.message.startsWith('index out of bounds'))) throw error;
    }
  };
  return <View {...view} onLayout={report} />;
}
