import { useWindowDimensions } from 'react-native';
import { MAX_TEXT_SCALE } from '@/constants/theme';
import { addedTextScale } from '@/services/device/textScale';

/** How much larger than usual text is drawn, from 1 to 2. Unlike `fontScale`, it holds in a browser too. */
export function useTextScale(): number {
  const { fontScale } = useWindowDimensions();
  return Math.min(MAX_TEXT_SCALE, Math.max(1, fontScale * addedTextScale));
}

/** The window's width in points of usual text: it halves when text is twice as large. */
export function useRoomForText(): number {
  return useWindowDimensions().width / useTextScale();
}

/** The room below which a row cannot hold words beside anything else. */
const CRAMPED_BELOW = 270;

/** Whether text is so large for this window that rows should stack, and drop their pictures. */
export function useCramped(): boolean {
  return useRoomForText() < CRAMPED_BELOW;
}
