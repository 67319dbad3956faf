import { displayName } from '@ymd/core/people/names';
import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FingerprintSetting } from '@/components/profile/FingerprintSetting';
import { Avatar } from '@/components/ui/Avatar';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { MenuGroup, MenuRow } from '@/components/ui/Menu';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useMe } from '@/hooks/useMe';

export default function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const name = displayName(me);
  const password = useApiQuery('auth.password').data?.isSet === false ? 'setPassword' : 'changePassword';
  return (
    <DetailScreen title={name} subtitle={me.email} leading={<Avatar name={name} size={64} />}>
      <MenuGroup title={t('accounts.profile.title')}>
        <MenuRow
          icon={User}
          label={t('accounts.profile.edit')}
          onPress={() => router.push('/profile/edit')}
        />
        <MenuRow
          icon={Users}
          tint="teal"
          label={t('accounts.profile.myStudents')}
          onPress={() => router.push(`/staff/${me.id}`)}
        />
      </MenuGroup>
      <MenuGroup title={t('accounts.profile.security')}>
        <FingerprintSetting />
        <MenuRow
          icon={KeyRound}
          tint="gold"
          label={t(`accounts.profile.${password}`)}
          onPress={() => router.push('/profile/password')}
        />
      </MenuGroup>
      <MenuGroup>
        <MenuRow
          destructive
          icon={Trash}
          label={t('accounts.profile.delete')}
          onPress={() => router.push('/profile/delete')}
        />
      </MenuGroup>
    </DetailScreen>
  );
}
