import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconType } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  icon: IconType;
  message: string;
  /** Gold, for something that the person must deal with. */
  urgent?: boolean;
  onPress?: () => unknown;
}

/** A line across the top of the app, given to `AppFrame`. */
export function Banner({ icon, message, urgent, onPress }: Props): ReactElement {
  const { top } = useSafeAreaInsets();
  const tone = urgent ? 'on-gold' : 'on-header';
  const box = `flex-row items-center justify-center gap-2 px-4 py-1.5 ${urgent ? 'bg-gold' : 'bg-glass-strong'}`;
  const content = (
    <>
      <Icon as={icon} size={16} tone={tone} />
      <Text variant="meta" weight="semibold" tone={tone} className="shrink">
        {message}
      </Text>
    </>
  );
  return (
    <View role="status" aria-live="polite" className="bg-header" style={{ paddingTop: top }}>
      {onPress ? (
        <Touchable onPress={onPress} className={`min-h-11 ${box}`}>
          {content}
          <Icon as={ChevronRight} size={16} tone={tone} />
        </Touchable>
      ) : (
        <View className={box}>{content}</View>
      )}
    </View>
  );
}
