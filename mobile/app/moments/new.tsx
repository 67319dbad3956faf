import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MomentForm } from '@/components/moments/MomentForm';
import { useHeldList } from '@/stores/selections';

export default function NewMomentScreen(): ReactElement {
  const { studentIds, list } = useLocalSearchParams<{ studentIds?: string; list?: string }>();
  return <MomentForm studentIds={useHeldList(list)?.studentIds ?? studentIds?.split(',')} />;
}
