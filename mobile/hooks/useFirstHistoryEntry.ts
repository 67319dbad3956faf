import { useNavigationContainerRef } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';

/**
 * The router files a browser's first page as a bare path, without its screens' keys. Going Back to that would start
 * the screens afresh under Home's address, so the page is filed again as it stands.
 */
export function useFirstHistoryEntry(): void {
  const navigation = useNavigationContainerRef();
  useEffect(() => {
    if (Platform.OS === 'web') navigation.resetRoot(navigation.getRootState());
  }, [navigation]);
}
