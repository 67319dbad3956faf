import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';

/** The page: a centred column in a wide window. */
export function Column({ wide, children }: { wide?: boolean; children: ReactNode }): ReactElement {
  const { left, right } = useSafeAreaInsets();
  return (
    <View className="flex-1 items-center bg-page" style={{ paddingLeft: left, paddingRight: right }}>
      <View className={`w-full flex-1 ${wide ? 'max-w-wide' : 'max-w-column'}`}>{children}</View>
    </View>
  );
}

export interface FrameProps {
  wide?: boolean;
  /** A `BottomBar`, pinned above the keyboard and the home bar. */
  bottomBar?: ReactNode;
  children: ReactNode;
}

/** A screen that covers the tab bar, and so must itself stay clear of the keyboard and the home bar. */
export function Frame({ wide, bottomBar, children }: FrameProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const keyboard = useKeyboardHeight();
  return (
    <Column wide={wide}>
      {children}
      {bottomBar}
      <View className={bottomBar ? 'bg-card' : ''} style={{ height: Math.max(bottom, keyboard) }} />
    </Column>
  );
}
