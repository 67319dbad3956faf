import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { keyboardHeight, onKeyboardHeight } from '@/services/device/keyboard';

/** How much of the window's bottom the keyboard covers. Drawn edge to edge, neither platform resizes for it. */
export function useKeyboardHeight(): number {
  const [height, setHeight] = useState(keyboardHeight);
  const { bottom } = useSafeAreaInsets();
  useEffect(() => onKeyboardHeight(setHeight), []);
  // Android measures the keyboard from the top of its navigation bar.
  return height > 0 && Platform.OS === 'android' ? height + bottom : height;
}
