import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { namesQuery } from '@ymd/core/contract/trends';
import { FigureNames } from '@/components/trends/FigureNames';
import { NotFound } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export default function NamesBehindFigure(): ReactElement {
  const params = useLocalSearchParams<{ label?: string }>();
  const query = namesQuery.safeParse(params).data;
  if (query) return <FigureNames query={query} label={params.label} />;
  return (
    <Screen title="">
      <NotFound />
    </Screen>
  );
}
