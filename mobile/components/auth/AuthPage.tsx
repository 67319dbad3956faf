import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import icon from '@/assets/icon.png';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { cardShadow, gradients } from '@/constants/theme';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';

interface Props {
  title: string;
  /** Leaves out the app's name, to make room for a long form. */
  compact?: boolean;
  children: ReactNode;
}

/** The page behind everything that comes before a sign-in. */
export function AuthPage({ title, compact, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const keyboard = useKeyboardHeight();
  return (
    <LinearGradient
      colors={gradients.signIn}
      locations={[0, 0.6, 1]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ flex: 1, paddingTop: top, paddingBottom: Math.max(bottom, keyboard) }}
    >
      <ScrollBody>
        {!compact && (
          <View className="items-center gap-1.5 pb-4 pt-10">
            <Image
              source={icon}
              accessibilityLabel=""
              style={{ width: 88, height: 88, borderRadius: 24, marginBottom: 12 }}
            />
            <Text variant="title" tone="on-header" className="text-center">
              {t('common.appName')}
            </Text>
            <Text tone="on-header" className="text-center">
              {t('accounts.signIn.tagline')}
            </Text>
          </View>
        )}
        <View className="w-full max-w-md gap-4 self-center rounded-[28px] bg-card p-5" style={cardShadow}>
          <Text variant="heading" role="heading" className="text-center">
            {title}
          </Text>
          {children}
        </View>
      </ScrollBody>
    </LinearGradient>
  );
}
