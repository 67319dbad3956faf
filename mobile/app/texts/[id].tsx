import type { ReactElement } from 'react';
import { TextRun } from '@/components/texting/TextRun';
import { useRouteId } from '@/hooks/useRouteId';

export default function TextRunScreen(): ReactElement {
  const id = useRouteId();
  return <TextRun key={id} id={id} />;
}
