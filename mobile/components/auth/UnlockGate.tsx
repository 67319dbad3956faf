import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useLock } from '@/hooks/useLock';
import { LockScreen } from './LockScreen';

/** At launch nothing behind it is mounted, so nothing is read. Later it only covers, so that a half-filled form survives. */
export function UnlockGate({ children }: PropsWithChildren): ReactElement {
  const { locked, unlock, fallBackToPassword } = useLock();
  return (
    <View className="flex-1">
      <View className="flex-1" aria-hidden={locked !== false}>
        {locked !== 'atLaunch' && children}
      </View>
      {locked && <LockScreen onUnlock={unlock} onUsePassword={fallBackToPassword} />}
    </View>
  );
}
