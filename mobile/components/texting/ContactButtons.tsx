import { displayName } from '@ymd/core/people/names';
import { displayPhone } from '@ymd/core/people/phones';
import { isParent, peopleFor, type Person, studentsNamed, whoRefused } from '@ymd/core/texting/recipients';
import { router } from 'expo-router';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { MenuGroup, MenuRow } from '@/components/ui/Menu';
import { Sheet } from '@/components/ui/Sheet';
import { useCall } from '@/hooks/useCall';
import { useDirectory } from '@/hooks/useDirectory';
import { useCan, useMinistry } from '@/hooks/useMe';
import { toast } from '@/stores/overlays';

type Channel = 'call' | 'text';
const ICONS = { call: Phone, text: MessageSquare };

interface Props {
  studentId: string;
  /** Wide buttons with words, for a bottom bar. The default is round ones, for a row. */
  labelled?: boolean;
}

/** Call and Text for one student. Where a parent has a number too, it asks whom. */
export function ContactButtons({ studentId, labelled }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { region } = useMinistry();
  const channels: Channel[] = useCan('sendTexts') ? ['call', 'text'] : ['call'];
  const directory = useDirectory().data;
  const call = useCall();
  const [asking, setAsking] = useState<{ channel: Channel; open: boolean }>();
  const [student] = directory ? studentsNamed(directory, [studentId]) : [];
  if (!directory || !student) return null;

  const name = displayName(student);
  const people = peopleFor(directory, student, { audience: 'both' }).filter(({ phone }) => phone !== null);
  const close = (): void => setAsking((asked) => asked && { ...asked, open: false });

  const reach = (channel: Channel, person: Person): void => {
    close();
    if (channel === 'call') return void call(studentId, person);
    const parent = isParent(person) && { audience: 'parents', parentId: person.id };
    router.push({ pathname: '/compose', params: { studentId, ...parent } });
  };

  const begin = (channel: Channel): void => {
    if (people.some(isParent)) setAsking({ channel, open: true });
    // The composer says why a student cannot be texted, and offers the fix.
    else if (channel === 'text' || people.length > 0) reach(channel, student);
    else toast(t('texting.contact.noNumber', { name }), { tone: 'info' });
  };

  return (
    <View className={`flex-row gap-2 ${labelled ? 'grow flex-wrap' : ''}`}>
      {channels.map((channel) => {
        const label = t(`texting.contact.${channel}`, { name });
        const shared = { icon: ICONS[channel], onPress: () => begin(channel) };
        return labelled ? (
          <Button
            key={channel}
            {...shared}
            label={t(`texting.contact.${channel}Label`)}
            aria-label={label}
            variant={channel === 'text' ? 'primary' : 'secondary'}
            className="grow"
          />
        ) : (
          <IconButton key={channel} {...shared} label={label} variant="tinted" />
        );
      })}
      {asking && (
        <Sheet open={asking.open} onClose={close} title={t(`texting.contact.${asking.channel}Label`)}>
          <MenuGroup>
            {people.map((person) => {
              const refused = asking.channel === 'text' && whoRefused(directory, person) !== undefined;
              const role = isParent(person)
                ? (person.relation ?? t('texting.contact.parent'))
                : t('texting.contact.student');
              const number = refused
                ? t('texting.skipped.doNotText')
                : displayPhone(person.phone ?? '', region);
              return (
                <MenuRow
                  key={person.id}
                  icon={ICONS[asking.channel]}
                  label={displayName(person)}
                  detail={`${role} · ${number}`}
                  disabled={refused}
                  onPress={() => reach(asking.channel, person)}
                />
              );
            })}
          </MenuGroup>
        </Sheet>
      )}
    </View>
  );
}
