import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCramped } from '@/hooks/useTextScale';
import { goBack } from '@/lib/navigation';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface TopBarProps {
  title: string;
  subtitle?: string;
  /** Round `IconButton`s. */
  actions?: ReactNode;
  onBack?: () => unknown;
}

/** The bar stays in view, so its text grows less than the page's, as in the phones' own apps. */
export const BAR_TEXT_SCALE = 1.25;

export function TopBar({ title, subtitle, actions, onBack = goBack }: TopBarProps): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  // The back button's side grows to match the actions, which keeps the title centred.
  const [side, setSide] = useState(44);
  const cramped = useCramped();
  return (
    <View className="flex-row items-center gap-2 bg-header px-4 pb-2" style={{ paddingTop: top + 8 }}>
      <View style={{ width: cramped ? 44 : Math.min(side, 72) }}>
        <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onBack} />
      </View>
      <View className="flex-1">
        {title !== '' && (
          <Text
            variant="row"
            weight="semibold"
            tone="on-header"
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
            className="text-center"
          >
            {title}
          </Text>
        )}
        {subtitle ? (
          <Text
            variant="meta"
            tone="on-header-muted"
            numberOfLines={1}
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
            className="text-center"
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View
        className="min-w-11 flex-row justify-end gap-2"
        onLayout={(event) => setSide(Math.max(44, event.nativeEvent.layout.width))}
      >
        {actions}
      </View>
    </View>
  );
}
