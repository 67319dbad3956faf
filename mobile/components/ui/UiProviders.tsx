import '@/global.css';
import '@/lib/i18n';
import '@/services/device/pageGuard';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { Platform, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useTheme } from '@/hooks/useTheme';
import { OverlayHost } from './OverlayHost';

/** Goes inside the query client's provider, because sheets are drawn here and may read queries. */
export function UiProviders({ children }: { children: ReactNode }): ReactElement | null {
  const { colors, scheme } = useTheme();
  const [loaded, failed] = useFonts({ Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold });
  const navigationTheme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.page } };
  }, [colors, scheme]);

  // A browser swaps a font in when it arrives. A phone would keep the one it first drew with.
  if (!loaded && !failed && Platform.OS !== 'web') return null;
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <ThemeProvider value={navigationTheme}>
        <StatusBar style="light" />
        <View className="flex-1 overflow-hidden bg-page">
          <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
          <OverlayHost />
        </View>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
