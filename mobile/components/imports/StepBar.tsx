import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { BottomBar } from '@/components/ui/BottomBar';
import { Notice } from '@/components/ui/Notice';

/** A step's buttons, under whatever went wrong with them: the top of a long step is out of sight. */
export function StepBar({ error, children }: { error: Error | null; children: ReactNode }): ReactElement {
  return (
    <BottomBar>
      {error && (
        <View className="w-full">
          <Notice tone="error" message={error.message} />
        </View>
      )}
      {children}
    </BottomBar>
  );
}
