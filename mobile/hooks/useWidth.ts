import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** What fits a card on the narrowest phone. */
const FIRST_GUESS = 254;

/** The width of a view, and the `onLayout` that measures it. A hidden tab measures 0, which is passed over. */
export function useWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(FIRST_GUESS);
  return [width, ({ nativeEvent: { layout } }) => setWidth((known) => Math.floor(layout.width) || known)];
}
