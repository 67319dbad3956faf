import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListExpired } from '@/components/names/ListExpired';
import { SidedNames } from '@/components/names/SidedNames';
import { Screen } from '@/components/ui/Screen';
import { useHeldList } from '@/stores/selections';

export default function Names(): ReactElement {
  const { t } = useTranslation();
  const list = useHeldList(useLocalSearchParams<{ list: string }>().list);
  if (list) return <SidedNames list={list} />;
  return (
    <Screen title={t('names.title')}>
      <ListExpired />
    </Screen>
  );
}
