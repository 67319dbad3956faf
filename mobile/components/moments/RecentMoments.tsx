import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { useMoments } from '@/hooks/useMoments';
import { MomentRow } from './MomentRow';
import { NoMoments } from './NoMoments';

const SHOWN = 3;

export function RecentMoments(): ReactElement {
  const { t } = useTranslation();
  const moments = useMoments().items;
  const seeAll = { label: t('common.seeAll'), onPress: () => router.push('/moments') };
  return (
    <Section title={t('moments.recent')} action={moments.length > SHOWN ? seeAll : undefined}>
      <Card flush>
        {moments.length === 0 && <NoMoments compact />}
        {moments.slice(0, SHOWN).map((moment) => (
          <MomentRow key={moment.id} moment={moment} />
        ))}
        <Button
          small
          variant="link"
          icon={Plus}
          label={t('moments.add')}
          onPress={() => router.push('/moments/new')}
        />
      </Card>
    </Section>
  );
}
