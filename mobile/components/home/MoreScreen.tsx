import { type Access, may } from '@ymd/core/contract/access';
import { displayName } from '@ymd/core/people/names';
import Constants from 'expo-constants';
import { router } from 'expo-router';
import Cake from 'lucide-react-native/icons/cake';
import Church from 'lucide-react-native/icons/church';
import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import School from 'lucide-react-native/icons/school';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Upload from 'lucide-react-native/icons/upload';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignOut } from '@/components/auth/useSignOut';
import { Card } from '@/components/ui/Card';
import type { IconType } from '@/components/ui/Icon';
import { MenuGroup, MenuRow } from '@/components/ui/Menu';
import { PersonRow } from '@/components/ui/PersonRow';
import { TabScreen } from '@/components/ui/TabScreen';
import { Text } from '@/components/ui/Text';
import type { Tint } from '@/constants/theme';
import { useMe, useMinistry } from '@/hooks/useMe';
import type { home } from '@/locales/en/home';

type Word = keyof typeof home.more;

/** Each link opens the route of its own name. */
const MENU: { title: Word; links: { name: Word; icon: IconType; tint: Tint; needs?: Access }[] }[] = [
  {
    title: 'people',
    links: [
      { name: 'parents', icon: UsersRound, tint: 'blue' },
      { name: 'staff', icon: ShieldCheck, tint: 'violet' },
      { name: 'schools', icon: School, tint: 'teal' },
    ],
  },
  {
    title: 'care',
    links: [
      { name: 'birthdays', icon: Cake, tint: 'pink' },
      { name: 'moments', icon: NotebookPen, tint: 'gold' },
      { name: 'templates', icon: MessageSquareText, tint: 'green', needs: 'sendTexts' },
    ],
  },
  {
    title: 'ministry',
    links: [
      { name: 'import', icon: Upload, tint: 'blue', needs: 'admin' },
      { name: 'export', icon: Download, tint: 'teal', needs: 'admin' },
      { name: 'settings', icon: Settings, tint: 'grey' },
    ],
  },
];

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const ministry = useMinistry();
  const signOut = useSignOut();
  return (
    <TabScreen title={t('common.tabs.more')} subtitle={ministry.name} subtitleIcon={Church}>
      <Card flush>
        <PersonRow
          last
          name={displayName(me)}
          detail={t('home.profile')}
          onPress={() => router.push('/profile')}
        />
      </Card>
      {MENU.map(({ title, links }) => (
        <MenuGroup key={title} title={t(`home.more.${title}`)}>
          {links
            .filter(({ needs = 'staff' }) => may(me, needs))
            .map(({ name, icon, tint }) => (
              <MenuRow
                key={name}
                icon={icon}
                tint={tint}
                label={t(`home.more.${name}`)}
                onPress={() => router.push(`/${name}`)}
              />
            ))}
        </MenuGroup>
      ))}
      <MenuGroup>
        <MenuRow destructive icon={LogOut} label={t('home.signOut')} onPress={signOut} />
      </MenuGroup>
      <Text variant="meta" className="text-center">
        {t('home.version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </TabScreen>
  );
}
