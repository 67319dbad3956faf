import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

/** Measures the safe area again below the banner, so that a header does not clear the status bar twice. */
export function AppFrame({ banner, children }: { banner?: ReactNode; children: ReactNode }): ReactElement {
  return (
    <View className="flex-1">
      {banner}
      <SafeAreaProvider>{children}</SafeAreaProvider>
    </View>
  );
}
