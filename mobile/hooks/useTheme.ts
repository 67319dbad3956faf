import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';
import { type Colors, palettes } from '@/constants/theme';

// react-native-web's useColorScheme subscribes anew on every render, and can miss a change in between.
function subscribe(onChange: () => void): () => void {
  const listener = Appearance.addChangeListener(onChange);
  return () => listener.remove();
}

/** The theme's colours, for props that take no class. */
export function useTheme(): { colors: Colors; scheme: 'light' | 'dark' } {
  const scheme = useSyncExternalStore(subscribe, Appearance.getColorScheme) === 'dark' ? 'dark' : 'light';
  return { colors: palettes[scheme], scheme };
}
