import { router } from 'expo-router';
import Church from 'lucide-react-native/icons/church';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FingerprintSetting } from '@/components/profile/FingerprintSetting';
import { BirthdaySettings } from '@/components/settings/BirthdaySettings';
import { MenuGroup, MenuRow } from '@/components/ui/Menu';
import { Screen } from '@/components/ui/Screen';
import { useCan, useMinistry } from '@/hooks/useMe';

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { name } = useMinistry();
  const isAdmin = useCan('admin');
  return (
    <Screen title={t('accounts.settings.title')}>
      <BirthdaySettings />
      <MenuGroup title={t('accounts.profile.security')}>
        <FingerprintSetting />
      </MenuGroup>
      {isAdmin && (
        <MenuGroup title={t('accounts.settings.ministry')}>
          <MenuRow
            icon={Church}
            label={name}
            detail={t('accounts.settings.details')}
            onPress={() => router.push('/settings/ministry')}
          />
          <MenuRow
            icon={GraduationCap}
            tint="gold"
            label={t('accounts.schoolYear.title')}
            onPress={() => router.push('/settings/school-year')}
          />
          <MenuRow
            icon={ScrollText}
            tint="teal"
            label={t('accounts.audit.title')}
            detail={t('accounts.audit.hint')}
            onPress={() => router.push('/settings/activity')}
          />
        </MenuGroup>
      )}
    </Screen>
  );
}
