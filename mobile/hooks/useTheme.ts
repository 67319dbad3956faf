import { useColorScheme } from 'react-native';
import { type Colors, palettes } from '@/constants/theme';

/** The theme's colours, for props that take no class. */
export function useTheme(): { colors: Colors; scheme: 'light' | 'dark' } {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return { colors: palettes[scheme], scheme };
}
