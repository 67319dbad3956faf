import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

/** A row of main actions. Give its buttons `className="grow"`, and they wrap when the text is large. */
export function BottomBar({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center gap-2 border-t border-line bg-card px-4 py-3">
      {children}
    </View>
  );
}
