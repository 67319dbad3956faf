import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useFonts } from 'expo-font';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { gradients } from '@/constants/theme';

interface Props {
  onUnlock: () => Promise<void>;
  onUsePassword: () => Promise<void>;
}

export function LockScreen({ onUnlock, onUsePassword }: Props): ReactElement {
  const { t } = useTranslation();
  // It is drawn before the providers that load the app's fonts.
  const [loaded, failed] = useFonts({ Inter_400Regular, Inter_600SemiBold });
  useEffect(() => void onUnlock(), [onUnlock]);
  return (
    <LinearGradient colors={gradients.header} style={StyleSheet.absoluteFill}>
      <StatusBar style="light" />
      {(loaded || failed) && (
        <ScrollView contentContainerClassName="grow items-center justify-center gap-3 px-8 py-16">
          <View className="mb-3 h-[100px] w-[100px] items-center justify-center rounded-full bg-gold-tint">
            <Icon as={Fingerprint} size={52} tone="gold" strokeWidth={1.5} />
          </View>
          <Text variant="title" weight="semibold" role="heading" tone="on-header">
            {t('accounts.lock.title')}
          </Text>
          <Text tone="on-header-muted" className="max-w-xs text-center">
            {t('accounts.lock.hint')}
          </Text>
          <View className="mt-6 w-full max-w-xs gap-3">
            <Button variant="gold" label={t('accounts.lock.unlock')} onPress={onUnlock} />
            <Button variant="glass" label={t('accounts.lock.usePassword')} onPress={onUsePassword} />
          </View>
        </ScrollView>
      )}
    </LinearGradient>
  );
}
