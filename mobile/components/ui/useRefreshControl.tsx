import { type ReactElement, useState } from 'react';
import { Platform, RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '@/hooks/useTheme';

/** Pull to refresh, which spins until `onRefresh` settles. Browsers have no such gesture. */
export function useRefreshControl(onRefresh?: () => unknown): ReactElement<RefreshControlProps> | undefined {
  const [refreshing, setRefreshing] = useState(false);
  const { colors } = useTheme();
  if (!onRefresh || Platform.OS === 'web') return undefined;

  const refresh = (): void => {
    setRefreshing(true);
    void Promise.allSettled([onRefresh()]).then(() => setRefreshing(false));
  };
  // On iOS the spinner would otherwise be drawn behind the header's gradient.
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={colors.gold}
      style={{ zIndex: 1 }}
    />
  );
}
