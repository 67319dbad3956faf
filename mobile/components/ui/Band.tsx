import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

interface Props {
  colors: readonly [string, string, ...string[]];
  children: ReactNode;
}

/** The part of a gradient header that scrolls away under the bar. */
export function Band({ colors, children }: Props): ReactElement {
  return (
    <View>
      {/* Fills the gap that pulling down past the top would open. */}
      <View className="absolute inset-x-0 -top-[600px] h-[601px]" style={{ backgroundColor: colors[0] }} />
      <LinearGradient colors={colors}>{children}</LinearGradient>
    </View>
  );
}

const LONG_TITLE = 16;

/** A long title in a band is set smaller. */
export function titleVariant(title: string): 'heading' | 'title' {
  return title.length > LONG_TITLE ? 'heading' : 'title';
}
