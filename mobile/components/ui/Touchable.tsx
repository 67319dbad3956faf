import type { ReactElement } from 'react';
import { Platform, Pressable, type PressableProps } from 'react-native';
import { haptics } from '@/services/device/haptics';

export interface TouchableProps extends Omit<PressableProps, 'onPress'> {
  onPress: () => unknown;
}

/** Everything tappable: a button by default, which dims and gives a light haptic when pressed. */
export function Touchable({ onPress, className = '', ...rest }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      className={`active:opacity-60 ${rest.disabled ? 'opacity-40' : ''} ${className}`}
      onPress={() => {
        haptics.tap();
        onPress();
      }}
      {...rest}
    />
  );
}

/** Says that a button is on. Browsers allow no `selected` on a button, and phones know no `pressed`. */
export function pressedState(on: boolean | undefined): Record<string, boolean | undefined> {
  return { [Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected']: on };
}
