import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useCan } from '@/hooks/useMe';
import { useMoments } from '@/hooks/useMoments';
import { MomentRow } from './MomentRow';
import { NoMoments } from './NoMoments';

export function StudentMoments({ studentId }: { studentId: string }): ReactElement {
  const { t } = useTranslation();
  const seesOthers = useCan('viewMoments');
  const moments = useMoments().items.filter(({ studentIds }) => studentIds.includes(studentId));
  const [shown, setShown] = useState(5);
  const add = (): void => router.push({ pathname: '/moments/new', params: { studentIds: studentId } });
  return (
    <Card
      flush
      title={t('moments.title')}
      action={<Button small variant="link" icon={Plus} label={t('moments.add')} onPress={add} />}
    >
      {moments.length === 0 && <NoMoments compact />}
      {moments.slice(0, shown).map((moment, at) => (
        <MomentRow key={moment.id} moment={moment} studentId={studentId} last={at === moments.length - 1} />
      ))}
      {moments.length > shown && (
        <Button small variant="link" label={t('moments.older')} onPress={() => setShown(shown + 20)} />
      )}
      {!seesOthers && (
        <Text variant="meta" className="px-4 pb-3">
          {t('moments.onlyYours')}
        </Text>
      )}
    </Card>
  );
}
