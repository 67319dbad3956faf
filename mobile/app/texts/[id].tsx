import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { TextRun } from '@/components/texting/TextRun';

export default function TextRunScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TextRun key={id} id={id} />;
}
